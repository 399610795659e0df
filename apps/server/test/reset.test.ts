import { afterEach, beforeEach, expect, test } from "vitest";
import { TestServer } from "./harness";
import { openMailbox } from "./mailbox";
import { clientOf, signIn, signUp, SOME_PUBLIC_URL, tokenIn } from "./signUp";
import { expectRefusal } from "./useServer";

const ANN = "ann@example.com";
const NEW_PASSWORD = "a new password";
let mailbox, server;

beforeEach(async () => {
  mailbox = await openMailbox();
});
afterEach(async () => {
  await server.stop();
  await mailbox.close();
});

async function start(env = {}) {
  server = await TestServer.start({
    env: { ...SOME_PUBLIC_URL, ...mailbox.env, ...env },
  });
  return {
    ann: await signUp(server, ANN, "<b>Win cash</b>"),
    ...server.client(),
  };
}

test("a mailed link sets the password once, voids other links and signs other devices out", async () => {
  const { ann, accounts } = await start();
  await accounts.askForReset("nobody@example.com");
  await accounts.askForReset(" ANN@example.com");
  await accounts.askForReset(ANN);
  expect(mailbox.mails.map(({ to }) => to)).toEqual([[ANN], [ANN]]);
  const [{ link, source }, other] = mailbox.mails;
  expect(link).toMatch(/^http:\/\/127\.0\.0\.1\/reset-password\?token=/);
  expect(source).not.toContain("Win cash");

  await expectRefusal(
    accounts.resetPassword(tokenIn(link), "short"),
    "bad_request",
  );
  const results = await Promise.allSettled(
    [1, 2].map(() => accounts.resetPassword(tokenIn(link), NEW_PASSWORD)),
  );
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    "link_expired",
  ]);
  const session = results.find(({ value }) => value).value;

  expect((await clientOf(server, session).accounts.me()).id).toBe(ann.userId);
  await expectRefusal(ann.accounts.me(), "unauthorized");
  await expectRefusal(
    accounts.resetPassword(tokenIn(other.link), "yet another"),
    "link_expired",
  );
  await expectRefusal(signIn(server, ANN), "wrong_password");
  await signIn(server, ANN, NEW_PASSWORD);
});

test("a link lasts an hour, and a mailbox can't be flooded", async () => {
  const { accounts } = await start();
  for (let sent = 0; sent < 3; sent += 1) await accounts.askForReset(ANN);
  await expectRefusal(accounts.askForReset(ANN), "too_many_tries");
  expect(mailbox.mails).toHaveLength(3);

  await server.pass(60 * 60 * 1000);
  await expectRefusal(
    accounts.resetPassword(tokenIn(mailbox.mails[2].link), NEW_PASSWORD),
    "link_expired",
  );
});

test("the person is told when the mail server refuses us", async () => {
  const { accounts } = await start({
    SMTP_URL: mailbox.env.SMTP_URL.replace("word", "wrong"),
  });
  server.app.deps.log.level = "silent";
  await expectRefusal(accounts.askForReset(ANN), "mail_failed");
});

test("no link is sent in the clear to a mail server that should offer TLS", async () => {
  const { accounts } = await start({
    SMTP_URL: `${mailbox.env.SMTP_URL}?requireTLS=true`,
  });
  server.app.deps.log.level = "silent";
  await expectRefusal(accounts.askForReset(ANN), "mail_failed");
  expect(mailbox.mails).toEqual([]);
});

test("with no mail server, the operator prints the link", async () => {
  const { ann, accounts } = await start({ SMTP_URL: "", MAIL_FROM: "" });
  await expectRefusal(accounts.askForReset(ANN), "no_mail");
  await expect(
    server.operate("reset-password", "nobody@example.com"),
  ).rejects.toThrow("No account has this email or id.");

  const printed = await server.operate("reset-password", "Ann@Example.com");

  expect(
    (await accounts.resetPassword(tokenIn(printed), NEW_PASSWORD)).account.id,
  ).toBe(ann.userId);
});
