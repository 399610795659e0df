import { Refusal, type Session } from "@booth/protocol";
import { hashPassword } from "../../adapters/passwords";
import type { Dependencies } from "../dependencies";
import type { SessionService } from "./sessionService";
import { OneTimeSecrets } from "./oneTimeSecrets";
import type { TryLimiter } from "../runtime/tryLimiter";

const HOUR_MS = 60 * 60 * 1000;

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
    wasMailed: boolean;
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

      const mail = resetMail(await this.makeLink(user.id, true));
      await mailer.send({ ...mail, to: email }).catch((err: unknown) => {
        log.error({ err }, "A reset link could not be mailed");
        throw new Refusal("mail_failed");
      });
    });
  }

  async makeLink(userId: string, wasMailed = false): Promise<string> {
    const { publicUrl, port } = this.deps.settings;
    const token = await this.links.issue({ userId, wasMailed }, userId);
    return `${publicUrl ?? `http://localhost:${port}`}/reset-password?token=${token}`;
  }

  async check(token: string): Promise<{ email: string | null }> {
    const link = await this.links.peek(token);
    const user = link && (await this.deps.store.users.find(link.userId));
    if (!user) throw new Refusal("link_expired");
    return { email: user.email };
  }

  /** Signs the person in here, and out everywhere else. */
  async reset(
    token: string,
    password: string,
    gone: AbortSignal,
  ): Promise<Session> {
    const { store, publisher } = this.deps;
    const link = await this.links.peek(token);
    if (!link) throw new Refusal("link_expired");
    const passwordHash = await hashPassword(password, gone);

    const session = await store.transaction(async (tx) => {
      const user = await tx.users.update(link.userId, {
        passwordHash,
        ...(link.wasMailed && { emailVerified: 1 }),
      });
      if (!user || !(await this.links.take(token, tx))) {
        throw new Refusal("link_expired");
      }
      await this.sessions.revokeAll(tx, user.id);
      return this.sessions.open(tx, user);
    });
    publisher.disconnect(link.userId);
    return session;
  }
}
