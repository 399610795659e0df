import { Signal } from "./signal";

interface Choice {
  value: unknown;
  send: () => Promise<unknown>;
}

/**
 * Saves choices so that the last one wins. For each key one request is under way at a time, and of
 * the choices made meanwhile only the newest follows it.
 */
export class LatestChoices {
  readonly changed = new Signal();
  private readonly newest = new Map<string, Choice>();

  /** `onError` hears only of a last choice that failed. */
  constructor(private readonly onError: (error: unknown) => void) {}

  /** The newest choice, until the server has answered it. */
  pending(key: string): { value: unknown } | undefined {
    return this.newest.get(key);
  }

  choose(key: string, value: unknown, send: Choice["send"]): void {
    const isSending = this.newest.has(key);
    const choice = { value, send };
    this.newest.set(key, choice);
    this.changed.emit();
    if (!isSending) void this.save(key, choice);
  }

  /** For signing out: what waits must not be sent as the next person. */
  clear(): void {
    this.newest.clear();
    this.changed.emit();
  }

  private async save(key: string, choice: Choice): Promise<void> {
    try {
      await choice.send();
    } catch (error) {
      if (this.newest.get(key) === choice) this.onError(error);
    }
    const next = this.newest.get(key);
    if (next && next !== choice) return this.save(key, next);
    this.newest.delete(key);
    this.changed.emit();
  }
}
