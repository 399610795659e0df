import { Signal } from "./signal";

interface Choice {
  value: unknown;
  send: () => Promise<unknown>;
}

/**
 * Saves choices so that the last one wins. A choice waits for the requests under way for its key,
 * unless it is urgent, and of those that wait only the newest is sent.
 */
export class LatestChoices {
  readonly changed = new Signal();
  private readonly newest = new Map<string, Choice>();
  private readonly underWay = new Map<string, Promise<unknown>>();

  /** `onError` hears only of a last choice that failed. */
  constructor(private readonly onError: (error: unknown) => void) {}

  /** The newest choice, until the server has answered it. */
  pending(key: string): { value: unknown } | undefined {
    return this.newest.get(key);
  }

  choose(
    key: string,
    value: unknown,
    send: Choice["send"],
    isUrgent = false,
  ): void {
    const choice = { value, send };
    this.newest.set(key, choice);
    this.changed.emit();

    const earlier = this.underWay.get(key);
    const save = () => this.save(key, choice);
    const saved = earlier && !isUrgent ? earlier.then(save) : save();
    const all = Promise.all([earlier, saved]).then(() => {
      if (this.underWay.get(key) === all) this.underWay.delete(key);
    });
    this.underWay.set(key, all);
  }

  /** For signing out: what waits must not be sent as the next person. */
  clear(): void {
    this.newest.clear();
    this.changed.emit();
  }

  private async save(key: string, choice: Choice): Promise<void> {
    const isNewest = () => this.newest.get(key) === choice;
    try {
      if (isNewest()) await choice.send();
    } catch (error) {
      if (isNewest()) this.onError(error);
    }
    if (!isNewest()) return;
    this.newest.delete(key);
    this.changed.emit();
  }
}
