import { randomUUID } from "node:crypto";
import {
  Refusal,
  type Account,
  type EmailChange,
  type PasswordChange,
  type Session,
  type SignInForm,
} from "@booth/protocol";
import { checkPassword, hashPassword } from "../../adapters/passwords";
import { toAccount, type User } from "../../repositories/userRepository";
import type { Dependencies } from "../dependencies";
import type { TryLimit, TryLimiter } from "../runtime/tryLimiter";
import { RepeatableRequest } from "./repeatableRequest";
import {
  holdUnchanged,
  type Caller,
  type SessionService,
} from "./sessionService";

const WINDOW_MS = 15 * 60 * 1000;
const FAMILIAR_FOR_MS = 90 * 24 * 60 * 60 * 1000;
const NO_PASSWORD =
  "This account has no password. Continue with the provider that you signed up with, or choose “Forgot password?” to add one.";
const NOT_CURRENT = "That is not your current password.";

const limit = (key: string, max: number): TryLimit => ({
  key,
  max,
  windowMs: WINDOW_MS,
});

// A party, a school or a mobile network shares one address, so these two are loose.
const missesFrom = (address: string) => limit(`password-from:${address}`, 200);
export const signUpsFrom = (address: string) =>
  limit(`sign-up-from:${address}`, 2000);

/** Used up once the right password has come from this address. */
const familiarity = (passwordHash: string, address: string): TryLimit => ({
  key: `familiar:${passwordHash}:${address}`,
  max: 1,
  windowMs: FAMILIAR_FOR_MS,
});

export interface Requester {
  address: string;
  gone: AbortSignal;
  requestKey?: string;
}
interface SignedInRequester extends Requester {
  caller: Caller;
  token: string;
}

/** Signing up and in with an email and a password, and changing either. */
export class PasswordService {
  constructor(
    private readonly deps: Dependencies,
    private readonly sessions: SessionService,
    private readonly tries: TryLimiter,
  ) {}

  signUp(form: SignInForm, requester: Requester): Promise<Session> {
    const request = new RepeatableRequest(
      this.deps,
      requester.requestKey,
      `sign up ${form.email}`,
    );
    return this.createAccount(form, requester, request).catch(
      async (error: unknown) => {
        const user = await request.recover(error);
        if (
          !user ||
          !(await checkPassword(
            form.password,
            user.passwordHash,
            requester.gone,
          ))
        )
          throw error;
        return this.sessions.openUnchanged(user);
      },
    );
  }

  async signIn(form: SignInForm, requester: Requester): Promise<Session> {
    const user = await this.deps.store.users.findByEmail(form.email);
    const hash = user?.passwordHash ?? null;
    const isRight = await this.tryPassword(
      form.password,
      hash,
      form.email,
      requester,
    );
    if (user && isRight) return this.sessions.openUnchanged(user);
    throw new Refusal(
      "wrong_password",
      user && !hash ? NO_PASSWORD : undefined,
    );
  }

  /** Signs every other device out. */
  async changePassword(
    { currentPassword, password }: PasswordChange,
    requester: SignedInRequester,
  ): Promise<void> {
    const { store, publisher } = this.deps;
    const { caller, token, gone, requestKey } = requester;
    const request = new RepeatableRequest(
      this.deps,
      requestKey,
      `change password ${token}`,
    );
    try {
      const user = await this.confirmCaller(currentPassword, requester);
      const passwordHash = await hashPassword(password, gone);
      await store.transaction(async (tx) => {
        await holdUnchanged(tx, user);
        await tx.users.update(user.id, { passwordHash });
        await this.sessions.revokeAll(tx, user.id, token);
        await request.markDone(tx, user.id);
      });
      publisher.disconnect(caller.userId);
    } catch (error) {
      const user = await request.recover(error);
      if (!user || !(await checkPassword(password, user.passwordHash, gone)))
        throw error;
    }
  }

  /** Nobody has shown that the new email is theirs, and links mailed to the old one must not work. */
  async changeEmail(
    { currentPassword, email }: EmailChange,
    requester: SignedInRequester,
  ): Promise<Account> {
    const confirmed = await this.confirmCaller(currentPassword, requester);
    // Like a sign-up, this tells whether an email has an account.
    await this.tries.spend([signUpsFrom(requester.address)]);
    return this.deps.store.transaction(async (tx) => {
      const user = await holdUnchanged(tx, confirmed);
      if (user.email === email) return toAccount(user);
      if (await tx.users.findByEmail(email)) {
        throw new Refusal("email_taken", "Another account has this email.");
      }
      await tx.users.update(user.id, { email, emailVerified: 0 });
      await tx.oneTimeSecrets.removeAllOf(user.id);
      return toAccount({ ...user, email });
    });
  }

  private async createAccount(
    form: SignInForm,
    { address, gone }: Requester,
    request: RepeatableRequest,
  ): Promise<Session> {
    const { store, clock } = this.deps;
    const passwordHash = await this.tries.spendOn([signUpsFrom(address)], () =>
      hashPassword(form.password, gone),
    );
    // They were told that it failed, and their next try would find the email taken.
    gone.throwIfAborted();
    await this.tries.restart(familiarity(passwordHash, address));
    return store.transaction(async (tx) => {
      const user = await tx.users.insert({
        id: randomUUID(),
        email: form.email,
        passwordHash,
        createdAt: clock.now(),
      });
      if (!user) throw new Refusal("email_taken");
      await request.markDone(tx, user.id);
      return this.sessions.open(tx, user);
    });
  }

  private async confirmCaller(
    password: string,
    requester: SignedInRequester,
  ): Promise<User> {
    const user = await this.deps.store.users.find(requester.caller.userId);
    if (
      user &&
      (await this.tryPassword(password, user.passwordHash, user.id, requester))
    )
      return user;
    throw new Refusal("wrong_password", NOT_CURRENT);
  }

  /** Counts a wrong one as a guess: at `hash`, or at `name` where there is no password to guess. */
  private async tryPassword(
    password: string,
    hash: string | null,
    name: string,
    { address, gone }: Requester,
  ): Promise<boolean> {
    await this.tries.check([missesFrom(address)]);
    // Keyed by the password's hash, so a new password starts afresh.
    const limits = await this.guessLimits(hash ?? name, address);
    const isRight = await this.tries.spendOn(limits, () =>
      checkPassword(password, hash, gone),
    );
    if (!hash || !isRight) {
      await this.tries.spend([missesFrom(address)]);
      return false;
    }
    await this.tries.refund(limits);
    await this.tries.restart(familiarity(hash, address));
    return true;
  }

  /**
   * All unfamiliar addresses share ten guesses, so more of them guess no faster, and one can use
   * only half. An address that the owner has signed in from has ten of its own.
   */
  private async guessLimits(
    target: string,
    address: string,
  ): Promise<TryLimit[]> {
    const fromHere = `password:${target}:${address}`;
    return (await this.tries.isUsedUp([familiarity(target, address)]))
      ? [limit(fromHere, 10)]
      : [limit(fromHere, 5), limit(`password:${target}`, 10)];
  }
}
