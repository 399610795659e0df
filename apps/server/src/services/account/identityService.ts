import { randomUUID } from "node:crypto";
import { Refusal, type Session } from "@booth/protocol";
import type { Identity } from "../../adapters/identityProvider";
import type { Repositories } from "../../repositories/store";
import type { User } from "../../repositories/userRepository";
import type { Dependencies } from "../dependencies";
import type { SessionService } from "./sessionService";

/** Decides whose account a provider's identity opens. */
export class IdentityService {
  constructor(
    private readonly deps: Dependencies,
    private readonly sessions: SessionService,
  ) {}

  signIn({ issuer, subject, verifiedEmail }: Identity): Promise<Session> {
    return this.deps.store.transaction(async (tx) => {
      const knownId = await tx.identities.userIdOf(issuer, subject);
      const user = knownId
        ? await tx.users.hold(knownId)
        : await this.findOrCreate(tx, verifiedEmail);
      // Either check fails only when another request changed this identity just now.
      if (!user) throw new Refusal("social_failed");
      const identity = { issuer, authSubject: subject, userId: user.id };
      if (!knownId && !(await tx.identities.insert(identity))) {
        throw new Refusal("social_failed");
      }
      return this.sessions.open(tx, user);
    });
  }

  private async findOrCreate(
    tx: Repositories,
    email: string | null,
  ): Promise<User | undefined> {
    const created = await tx.users.insert({
      id: randomUUID(),
      email,
      emailVerified: email ? 1 : 0,
      createdAt: this.deps.clock.now(),
    });
    if (created || !email) return created;

    // Whoever typed this email at sign-up may not own it, and would share the account.
    const holder = await tx.users.findByEmail(email);
    if (!holder?.emailVerified) throw new Refusal("password_account");
    return tx.users.hold(holder.id);
  }
}
