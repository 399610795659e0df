import { Refusal, type Session } from "@booth/protocol";
import { hashOf, newSecret } from "../../adapters/secrets";
import type { Repositories } from "../../repositories/store";
import { toAccount, type User } from "../../repositories/userRepository";
import type { Dependencies } from "../dependencies";

const SESSION_LIFE_MS = 90 * 24 * 60 * 60 * 1000;

export interface Caller {
  userId: string;
}

export class SessionService {
  constructor(private readonly deps: Dependencies) {}

  async issue(userId: string, tx: Repositories = this.deps.store) {
    const token = newSecret();
    await tx.sessions.insert({
      tokenHash: hashOf(token),
      userId,
      expiresAt: this.deps.clock.now() + SESSION_LIFE_MS,
    });
    return token;
  }

  /** Signs in a user who has shown who they are, and whose row the transaction holds. */
  async open(tx: Repositories, user: User): Promise<Session> {
    if (user.standing !== "active") throw new Refusal("suspended");
    return { token: await this.issue(user.id, tx), account: toAccount(user) };
  }

  async authenticate(
    token: string,
    access: "account" | "person",
  ): Promise<Caller> {
    const { store, expiryClock } = this.deps;
    const session = await store.sessions.findLive(
      hashOf(token),
      expiryClock.now(),
    );
    if (!session) throw new Refusal("unauthorized");
    if (access === "person" && session.displayName === null) {
      throw new Refusal("profile_needed");
    }
    return { userId: session.userId };
  }

  /** Voids reset links too. After the commit, the caller disconnects the user's sockets. */
  async revokeAll(tx: Repositories, userId: string): Promise<void> {
    await tx.sessions.removeAllOf(userId);
    await tx.oneTimeSecrets.removeAllOf(userId);
  }

  async revoke(token: string): Promise<void> {
    const userId = await this.deps.store.sessions.remove(hashOf(token));
    if (userId) this.deps.publisher.disconnect(userId);
  }
}
