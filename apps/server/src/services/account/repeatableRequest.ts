import { Refusal } from "@booth/protocol";
import { hashOf } from "../../adapters/secrets";
import type { Repositories } from "../../repositories/store";
import type { User } from "../../repositories/userRepository";
import type { Dependencies } from "../dependencies";

const KIND = "doneRequest";
/** Someone whose reply was lost may not open the app again for days. */
const LIFE_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * A change that uses up what allowed it: a free email, a link, a password or a session. Its sender
 * gives it a random key, so that a repeat after a lost reply is told of its success. With no key,
 * nothing is remembered.
 */
export class RepeatableRequest {
  private readonly hash: string | undefined;

  /** `subject` says what is asked for, so that a key answers for nothing else. */
  constructor(
    private readonly deps: Dependencies,
    key: string | undefined,
    subject: string,
  ) {
    this.hash = key && hashOf(`${key} ${subject}`);
  }

  /** In the change's own transaction. It is forgotten when that user's sessions are ended. */
  markDone(tx: Repositories, userId: string): Promise<void> {
    return this.insert(tx, { userId, payload: "null" });
  }

  /** The same for a deletion, whose mark must outlive the user's row. */
  markDeleted(tx: Repositories, userId: string): Promise<void> {
    return this.insert(tx, { userId: null, payload: JSON.stringify(userId) });
  }

  /**
   * Throws `error` again, unless it is a refusal of something that was done already. Then it gives
   * the user for whom it was done, if they still exist.
   */
  async recover(error: unknown): Promise<User | undefined> {
    if (!this.hash || !(error instanceof Refusal)) throw error;
    const { store, clock } = this.deps;
    const mark = await store.oneTimeSecrets.findLive(
      KIND,
      this.hash,
      clock.now(),
    );
    if (!mark) throw error;
    return store.users.find(
      mark.userId ?? (JSON.parse(mark.payload) as string),
    );
  }

  private async insert(
    tx: Repositories,
    mark: { userId: string | null; payload: string },
  ): Promise<void> {
    const { hash } = this;
    if (!hash) return;
    const expiresAt = this.deps.clock.now() + LIFE_MS;
    // A repeat can overtake the first try, so there may be a mark to replace.
    await tx.oneTimeSecrets.takeLive(KIND, hash, 0);
    await tx.oneTimeSecrets.insert({ ...mark, kind: KIND, hash, expiresAt });
  }
}
