import { isRefusal, Refusal } from "@booth/protocol";
import type { z } from "zod";
import { reportError } from "../../utils/reportError";
import { Signal } from "../../utils/signal";

const OVERDUE_MS = 3000;

/** A change that was sent and never answered may have been made, so this claims neither. */
export const unanswered = () =>
  new Refusal(
    "offline",
    "The server didn't answer, so we can't tell if that worked. Check before you try again.",
  );

/** What HTTP and the socket share about the server's answers: reading them, and waiting for them. */
export class Answers {
  /** The server says that this app is too old, or has answered in a shape that it cannot read. */
  readonly outdated = new Signal();
  readonly overdueChanged = new Signal();
  private overdue = 0;
  /** The server's time is at least this far ahead of `performance.now()`. */
  private serverAheadMs: number | undefined;

  /** Someone has waited a while to hear whether their change was made. */
  get isOverdue(): boolean {
    return this.overdue > 0;
  }

  read<Shape extends z.ZodType>(shape: Shape, answer: unknown) {
    const result = shape.safeParse(answer);
    if (result.success) return result.data;
    const paths = result.error.issues.map(({ path }) => path.join("."));
    reportError(new TypeError(`Unreadable answer at ${paths.join(", ")}`));
    this.outdated.emit();
    throw new Refusal("app_too_old");
  }

  hearTime(serverNow: number): void {
    this.serverAheadMs = serverNow - performance.now();
  }

  /**
   * For a change that a person is waiting on. `send` is given the server's time at which they will
   * have stopped waiting, after which the server refuses it: it must not happen when a stall ends.
   */
  async awaitChange<T>(
    timeoutMs: number,
    send: (notAfter?: number) => Promise<T>,
  ): Promise<T> {
    const aheadMs = this.serverAheadMs;
    const notAfter =
      aheadMs && Math.floor(performance.now() + aheadMs + timeoutMs);
    let isCounted = false;
    const timer = setTimeout(() => {
      isCounted = true;
      this.countOverdue(1);
    }, OVERDUE_MS);
    try {
      return await send(notAfter);
    } catch (error) {
      if (!isRefusal(error, "too_late")) throw error;
      // They are still waiting, so the clocks have moved apart: the device slept, say.
      this.serverAheadMs = undefined;
      return await send();
    } finally {
      clearTimeout(timer);
      if (isCounted) this.countOverdue(-1);
    }
  }

  private countOverdue(change: number): void {
    this.overdue += change;
    this.overdueChanged.emit();
  }
}
