import { Refusal, type Session } from "@booth/protocol";
import { checkPassword, hashPassword } from "../../adapters/passwords";
import type { Dependencies } from "../dependencies";
import type { SessionService } from "./sessionService";
import { OneTimeSecrets } from "./oneTimeSecrets";
import type { Requester } from "./passwordService";
import { RepeatableRequest } from "./repeatableRequest";
import type { TryLimiter } from "../runtime/tryLimiter";

const HOUR_MS = 60 * 60 * 1000;
const FIRST_TRY_SAVED =
  "The password that you chose first was saved. Enter that one.";

// Anyone can sign up with a stranger's email, so nothing that a user typed goes into a mail.
const resetMail = (link: string) => ({
  subject: "Reset your Shared Photo Booth password",
  text: [
    "Open this link to choose a new password. It works once, for an hour.",
    link,
    "If you did not ask for this, ignore it. Your password stays as it is.",
  ].join("\n\n"),
});

/** A forgotten password is replaced through a link, from a mail or from the operator. */
export class ResetService {
  private readonly links: OneTimeSecrets<{
    userId: string;
    mailedTo?: string;
  }>;

  constructor(
    private readonly deps: Dependencies,
    private readonly sessions: SessionService,
    private readonly tries: TryLimiter,
  ) {
    this.links = new OneTimeSecrets(deps, "reset", HOUR_MS);
  }

  async mailLink(email: string, address: string): Promise<void> {
    const { mailer, store, log } = this.deps;
    if (!mailer) throw new Refusal("no_mail");
    const limits = [
      { key: `reset-from:${address}`, max: 50, windowMs: HOUR_MS },
      { key: `reset:${email}`, max: 3, windowMs: HOUR_MS / 4 },
    ];
    await this.tries.spendOn(limits, async () => {
      const user = await store.users.findByEmail(email);
      if (user?.standing !== "active") return;

      const mail = resetMail(await this.makeLink(user.id, email));
      await mailer.send({ ...mail, to: email }).catch((err: unknown) => {
        log.error({ err }, "A reset link could not be mailed");
        throw new Refusal("mail_failed");
      });
    });
  }

  async makeLink(userId: string, mailedTo?: string): Promise<string> {
    const { publicUrl, port } = this.deps.settings;
    const token = await this.links.issue({ userId, mailedTo }, userId);
    return `${publicUrl ?? `http://localhost:${port}`}/reset-password?token=${token}`;
  }

  async check(
    token: string,
    requestKey?: string,
  ): Promise<{ email: string | null }> {
    const link = await this.links.peek(token);
    const user = await (link
      ? this.deps.store.users.find(link.userId)
      : this.requestOf(token, requestKey).recover(new Refusal("link_expired")));
    if (!user) throw new Refusal("link_expired");
    return { email: user.email };
  }

  /** Signs the person in here, and out everywhere else. */
  reset(
    token: string,
    password: string,
    { gone, requestKey }: Requester,
  ): Promise<Session> {
    const request = this.requestOf(token, requestKey);
    return this.replacePassword(token, password, gone, request).catch(
      async (error: unknown) => {
        const user = await request.recover(error);
        if (user && (await checkPassword(password, user.passwordHash, gone))) {
          return this.sessions.openUnchanged(user);
        }
        throw new Refusal("link_expired", FIRST_TRY_SAVED);
      },
    );
  }

  private requestOf(token: string, key?: string): RepeatableRequest {
    return new RepeatableRequest(this.deps, key, `reset ${token}`);
  }

  private async replacePassword(
    token: string,
    password: string,
    gone: AbortSignal,
    request: RepeatableRequest,
  ): Promise<Session> {
    const { store, publisher } = this.deps;
    const link = await this.links.peek(token);
    if (!link) throw new Refusal("link_expired");
    const passwordHash = await hashPassword(password, gone);

    const session = await store.transaction(async (tx) => {
      const user = await tx.users.update(link.userId, { passwordHash });
      // The email may have changed while the link was being made.
      const isMisaddressed = link.mailedTo && link.mailedTo !== user?.email;
      if (!user || isMisaddressed || !(await this.links.take(token, tx))) {
        throw new Refusal("link_expired");
      }
      if (link.mailedTo && !user.emailVerified) {
        await tx.users.update(user.id, { emailVerified: 1 });
        // Whoever typed this email may not be its owner, and must keep no way in.
        await tx.identities.removeAllOf(user.id);
      }
      await this.sessions.revokeAll(tx, user.id);
      await request.markDone(tx, user.id);
      return this.sessions.open(tx, user);
    });
    publisher.disconnect(link.userId);
    return session;
  }
}
