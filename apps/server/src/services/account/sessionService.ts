import { Refusal, type Endpoint, type Session } from "@booth/protocol";
import { hashOf, newSecret } from "../../adapters/secrets";
import type { Repositories } from "../../repositories/store";
import { toAccount, type User } from "../../repositories/userRepository";
import type { Dependencies } from "../dependencies";

const SESSION_LIFE_MS = 90 * 24 * 60 * 60 * 1000;
/** Someone with only a name has no other way back to their strips. */
const NAME_ONLY_LIFE_MS = 400 * SESSION_LIFE_MS;

export interface Caller {
  userId: string;
  isNameOnly?: boolean;
}

/** For what lies outside a person's own booths and strips. */
export function requireAccount<Who extends Caller>(caller: Who): Who {
  if (caller.isNameOnly) throw new Refusal("account_needed");
  return caller;
}

/** A reset may have replaced the password while we were checking it. */
export async function holdUnchanged(
  tx: Repositories,
  checked: User,
): Promise<User> {
  const user = await tx.users.hold(checked.id);
  if (user?.passwordHash !== checked.passwordHash)
    throw new Refusal("wrong_password");
  return user;
}

export class SessionService {
  constructor(private readonly deps: Dependencies) {}

  async issue(
    userId: string,
    tx: Repositories = this.deps.store,
    lifeMs = SESSION_LIFE_MS,
  ) {
    const token = newSecret();
    await tx.sessions.insert({
      tokenHash: hashOf(token),
      userId,
      expiresAt: this.deps.clock.now() + lifeMs,
    });
    return token;
  }

  /** Signs in a user who has shown who they are, and whose row the transaction holds. */
  async open(tx: Repositories, user: User): Promise<Session> {
    if (user.standing !== "active") throw new Refusal("suspended");
    const lifeMs =
      user.kind === "nameOnly" ? NAME_ONLY_LIFE_MS : SESSION_LIFE_MS;
    return {
      token: await this.issue(user.id, tx, lifeMs),
      account: toAccount(user),
    };
  }

  /** The same, in a transaction of its own. */
  openUnchanged(checked: User): Promise<Session> {
    return this.deps.store.transaction(async (tx) =>
      this.open(tx, await holdUnchanged(tx, checked)),
    );
  }

  /** For a browser that has kept the token only in its cookie. An account signs in instead. */
  async restoreNameOnly(token: string): Promise<Session> {
    const session = await this.find(token);
    const user = session && (await this.deps.store.users.find(session.userId));
    if (user?.kind !== "nameOnly") throw new Refusal("unauthorized");
    return { token, account: toAccount(user) };
  }

  async authenticate(
    token: string,
    access: Exclude<Endpoint["access"], "anyone">,
  ): Promise<Caller> {
    const session = await this.find(token);
    if (!session) throw new Refusal("unauthorized");
    if (access !== "account" && session.displayName === null) {
      throw new Refusal("profile_needed");
    }
    const caller = {
      userId: session.userId,
      isNameOnly: session.kind === "nameOnly",
    };
    return access === "registered" ? requireAccount(caller) : caller;
  }

  find(token: string) {
    const { store, expiryClock } = this.deps;
    return store.sessions.findLive(hashOf(token), expiryClock.now());
  }

  /** Voids reset links too. After the commit, the caller disconnects the user's sockets. */
  async revokeAll(
    tx: Repositories,
    userId: string,
    exceptToken?: string,
  ): Promise<void> {
    await tx.sessions.removeAllOf(userId, exceptToken && hashOf(exceptToken));
    await tx.oneTimeSecrets.removeAllOf(userId);
  }

  async revoke(token: string): Promise<void> {
    const userId = await this.deps.store.sessions.remove(hashOf(token));
    if (userId) this.deps.publisher.disconnect(userId);
  }
}
