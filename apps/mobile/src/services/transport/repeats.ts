import { isRefusal, Refusal } from "@booth/protocol";

const PAUSES_MS = [300, 1000, 2000];
/** Leaves room for one more try after a request that timed out. */
const PATIENCE_MS = 25_000;
const UNANSWERED =
  "The server didn't answer, so we can't tell if that worked. Check your connection. It is safe to try again.";

/** Whether the request may have been carried out all the same. */
export const isUnanswered = (error: unknown): boolean =>
  error instanceof Refusal && error.isRetryable;

/** For a change that is safe to repeat. */
export async function untilAnswered<Reply>(
  send: () => Promise<Reply>,
): Promise<Reply> {
  const giveUpAt = Date.now() + PATIENCE_MS;
  for (let tries = 0; ; tries += 1) {
    try {
      return await send();
    } catch (error) {
      const pause = PAUSES_MS[tries];
      if (!isUnanswered(error) || !pause || Date.now() > giveUpAt) {
        throw isRefusal(error, "offline")
          ? new Refusal("offline", UNANSWERED)
          : error;
      }
      await new Promise((resolve) => setTimeout(resolve, pause));
    }
  }
}
