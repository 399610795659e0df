import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { seat } from "./factories";
import { clientOf, PASSWORD, signIn, signUp, tokenIn } from "./signUp";
import { sitDown } from "./sitDown";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();
const ANN = { email: "ann@example.com", password: PASSWORD };
const NEW_PASSWORD = "a new password";
const [KEY, OTHER_KEY] = [randomUUID(), randomUUID()];

const resetToken = async ({ userId }) =>
  tokenIn(await t.server.app.services.resets.makeLink(userId));

test("a repeated sign-up opens the same account, also after a merge, but only with its key and password", async () => {
  const { accounts } = t.server.client();
  const [first, second] = await Promise.all(
    [1, 2].map(() => accounts.signUp(ANN, KEY)),
  );
  expect(second.account).toEqual(first.account);
  await expectRefusal(accounts.signUp(ANN, OTHER_KEY), "email_taken");
  await expectRefusal(accounts.signUp(ANN, "guessable"), "bad_request");
  await expectRefusal(
    accounts.signUp({ ...ANN, password: NEW_PASSWORD }, KEY),
    "email_taken",
  );

  const { code } = await seat([await t.server.phone("Ada")]);
  const dev = await sitDown(t.server, code, "Dev");
  const merged = await accounts.merge(dev.token, first.token);
  const third = await accounts.signUp(ANN, KEY);
  expect(await accounts.merge(dev.token, third.token)).toEqual(merged);
});

test("a repeated reset signs in, changes nothing more, and ends with the next reset", async () => {
  const ann = await signUp(t.server, ANN.email);
  const { accounts } = t.server.client();
  const token = await resetToken(ann);
  const reset = (key, password = NEW_PASSWORD) =>
    accounts.resetPassword(token, password, key);

  for (const session of await Promise.all([reset(KEY), reset(KEY)])) {
    expect((await clientOf(t.server, session).accounts.me()).id).toBe(
      ann.userId,
    );
  }
  expect(await accounts.checkResetLink(token, KEY)).toEqual({
    email: ANN.email,
  });
  await expectRefusal(
    accounts.checkResetLink(token, OTHER_KEY),
    "link_expired",
  );
  await expectRefusal(reset(OTHER_KEY), "link_expired");
  await expect(reset(KEY, "yet another")).rejects.toThrow(
    "chose first was saved",
  );

  await accounts.resetPassword(await resetToken(ann), NEW_PASSWORD);
  await expectRefusal(reset(KEY), "link_expired");
});

test("a repeated deletion says that it is done, and a session that only ended does not", async () => {
  const ann = await signUp(t.server, ANN.email);
  const signedOut = clientOf(t.server, await signIn(t.server, ANN.email));
  await signedOut.accounts.signOut(signedOut.token);
  await expectRefusal(signedOut.accounts.deleteAccount(KEY), "unauthorized");

  await ann.accounts.deleteAccount(KEY);
  await t.server.restart();
  await expect
    .poll(() => ann.accounts.deleteAccount(KEY))
    .toEqual({ isComplete: true });
  await expectRefusal(ann.accounts.deleteAccount(OTHER_KEY), "unauthorized");
});

test("a change of password and a handover can be repeated too", async () => {
  const { accounts, userId } = await signUp(t.server, ANN.email);
  const change = { currentPassword: PASSWORD, password: NEW_PASSWORD };
  await accounts.changePassword(change, KEY);
  await accounts.changePassword(change, KEY);
  await expectRefusal(
    accounts.changePassword({ ...change, password: "yet another" }, KEY),
    "wrong_password",
  );

  const code = await accounts.beginHandover();
  await accounts.finishHandover(code, KEY);
  expect((await accounts.finishHandover(code, KEY)).account.id).toBe(userId);
  await expectRefusal(accounts.finishHandover(code, OTHER_KEY), "link_expired");
});
