import { randomUUID } from "node:crypto";
import { Refusal, type Session, type SignInForm } from "@booth/protocol";
import { checkPassword, hashPassword } from "../../adapters/passwords";
import type { Dependencies } from "../dependencies";
import type { TryLimit, TryLimiter } from "../runtime/tryLimiter";
import type { SessionService } from "./sessionService";

const WINDOW_MS = 15 * 60 * 1000;
const FAMILIAR_FOR_MS = 90 * 24 * 60 * 60 * 1000;
const NO_PASSWORD =
  "This account has no password. Continue with the provider that you signed up with, or choose “Forgot password?” to add one.";

const limit = (key: string, max: number): TryLimit => ({
  key,
  max,
  windowMs: WINDOW_MS,
});

// A party, a school or a mobile network shares one address, so these two are loose.
const missesFrom = (address: string) => limit(`password-from:${address}`, 200);
export const signUpsFrom = (address: string) =>
  limit(`sign-up-from:${address}`, 500);

/** Used up once the right password has come from this address. */
const familiarity = (passwordHash: string, address: string): TryLimit => ({
  key: `familiar:${passwordHash}:${address}`,
  max: 1,
  windowMs: FAMILIAR_FOR_MS,
});

interface Requester {
  address: string;
  gone: AbortSignal;
}

/** Signing up and in with an email and a password. */
export class PasswordService {
  constructor(
    private readonly deps: Dependencies,
    private readonly sessions: SessionService,
    private readonly tries: TryLimiter,
  ) {}

  async signUp(
    form: SignInForm,
    { address, gone }: Requester,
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
      return this.sessions.open(tx, user);
    });
  }

  async signIn(
    form: SignInForm,
    { address, gone }: Requester,
  ): Promise<Session> {
    const { store } = this.deps;
    const found = await store.users.findByEmail(form.email);
    const hash = found?.passwordHash ?? null;

    await this.tries.check([missesFrom(address)]);
    // Keyed by the password's hash, so a new password starts afresh.
    const limits = await this.guessLimits(hash ?? form.email, address);
    const isRight = await this.tries.spendOn(limits, () =>
      checkPassword(form.password, hash, gone),
    );
    if (!found || !hash || !isRight) {
      await this.tries.spend([missesFrom(address)]);
      throw new Refusal(
        "wrong_password",
        found && !hash ? NO_PASSWORD : undefined,
      );
    }
    await this.tries.refund(limits);
    await this.tries.restart(familiarity(hash, address));

    return store.transaction(async (tx) => {
      const user = await tx.users.hold(found.id);
      // A reset may have replaced the password while we were checking it.
      if (user?.passwordHash !== hash) throw new Refusal("wrong_password");
      return this.sessions.open(tx, user);
    });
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
