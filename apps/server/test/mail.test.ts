import { expect, onTestFinished, test } from "vitest";
import { openMailbox } from "./mailbox";
import { signUp, SOME_PUBLIC_URL } from "./signUp";
import { expectRefusal, startServer } from "./useServer";

const ANN = "ann@example.com";

async function start(security, { trusted }) {
  const mailbox = await openMailbox(security);
  onTestFinished(mailbox.close);
  const url = new URL(mailbox.env.SMTP_URL);
  if (trusted) url.searchParams.set("tls.ca", mailbox.pem);
  const server = await startServer({
    env: { ...SOME_PUBLIC_URL, ...mailbox.env, SMTP_URL: url.href },
  });
  server.app.deps.log.level = "silent";
  const { accounts } = await signUp(server, ANN);
  return { mails: mailbox.mails, accounts };
}

test.for(["TLS", "STARTTLS"])(
  "a reset link is mailed over %s",
  async (security) => {
    const { mails, accounts } = await start(security, { trusted: true });
    await accounts.askForReset(ANN);
    expect(mails).toMatchObject([{ to: [ANN], secure: true }]);
  },
);

test.for(["TLS", "STARTTLS"])(
  "nothing goes over %s to a certificate that is not trusted, and failed mails do not use up the limit",
  async (security) => {
    const { mails, accounts } = await start(security, { trusted: false });
    for (let asked = 0; asked < 4; asked += 1)
      await expectRefusal(accounts.askForReset(ANN), "mail_failed");
    expect(mails).toEqual([]);
  },
);
