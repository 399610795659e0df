import { randomUUID } from "node:crypto";
import { Refusal, type Session, type SignInForm } from "@booth/protocol";
import { checkPassword, hashPassword } from "../../adapters/passwords";
import type { Dependencies } from "../dependencies";
import type { SessionService } from "./sessionService";
import type { TryLimiter } from "../runtime/tryLimiter";

const WINDOW_MS = 15 * 60 * 1000;

export const triesAtEmail = (email: string) => ({
  key: `password:${email}`,
  max: 10,
  windowMs: WINDOW_MS,
});
// A party, a school or a mobile network shares one address, so these two are loose.
const missesFrom = (address: string) => ({
  key: `password-from:${address}`,
  max: 200,
  windowMs: WINDOW_MS,
});
const signUpsFrom = (address: string) => ({
  key: `sign-up-from:${address}`,
  max: 500,
  windowMs: WINDOW_MS,
});

/** Signing up and in with an email and a password. */
export class PasswordService {
  constructor(
    private readonly deps: Dependencies,
    private readonly sessions: SessionService,
    private readonly tries: TryLimiter,
  ) {}

  async signUp(form: SignInForm, address: string): Promise<Session> {
    const { store, clock } = this.deps;
    await this.tries.spend([signUpsFrom(address)]);
    const passwordHash = await hashPassword(form.password);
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

  async signIn(form: SignInForm, address: string): Promise<Session> {
    const { store } = this.deps;
    await this.tries.check([missesFrom(address)]);
    // Counted before the check, so that guesses sent all at once are limited too.
    await this.tries.spend([triesAtEmail(form.email)]);

    const found = await store.users.findByEmail(form.email);
    const hash = found?.passwordHash ?? null;
    if (!(await checkPassword(form.password, hash)) || !found) {
      await this.tries.spend([missesFrom(address)]);
      throw new Refusal("wrong_password");
    }
    await this.tries.forgive(triesAtEmail(form.email));

    return store.transaction(async (tx) => {
      const user = await tx.users.hold(found.id);
      // A reset may have replaced the password while we were checking it.
      if (user?.passwordHash !== hash) throw new Refusal("wrong_password");
      return this.sessions.open(tx, user);
    });
  }
}
