import { expect, test } from "vitest";
import { clientOf, PASSWORD, signIn, signUp, tokenIn } from "./signUp";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();
const [MISTYPED, ANN] = ["ann@exmaple.com", "ann@example.com"];
const NEW_PASSWORD = "a new password";
const currentPassword = PASSWORD;

const mailedToken = async ({ userId }, email) =>
  tokenIn(await t.server.app.services.resets.makeLink(userId, email));

test("a new password signs the other devices out, and voids reset links", async () => {
  const ann = await signUp(t.server, ANN);
  const tablet = clientOf(t.server, await signIn(t.server, ANN));
  const link = await mailedToken(ann, ANN);

  await ann.accounts.changePassword({
    currentPassword,
    password: NEW_PASSWORD,
  });

  await ann.accounts.me();
  await expectRefusal(tablet.accounts.me(), "unauthorized");
  await expectRefusal(ann.accounts.checkResetLink(link), "link_expired");
  await expectRefusal(signIn(t.server, ANN), "wrong_password");
  await signIn(t.server, ANN, NEW_PASSWORD);
});

test("both changes need the current password, and guesses at it are limited", async () => {
  const { accounts } = await signUp(t.server, MISTYPED);
  const guess = {
    currentPassword: "a guess",
    email: ANN,
    password: NEW_PASSWORD,
  };
  for (let round = 0; round < 5; round += 1) {
    await expectRefusal(accounts.changePassword(guess), "wrong_password");
    await expectRefusal(accounts.changeEmail(guess), "wrong_password");
  }
  await expectRefusal(accounts.changeEmail(guess), "too_many_tries");
  expect((await accounts.me()).email).toBe(MISTYPED);
});

test("a new email is unverified, must be free, and voids the links to the old one", async () => {
  const { users } = t.server.app.deps.store;
  const ann = await signUp(t.server, MISTYPED);
  const { accounts, userId } = ann;
  await users.update(userId, { emailVerified: 1 });
  const link = await mailedToken(ann, MISTYPED);
  const ben = await users.find((await t.server.createUser("Ben")).userId);

  await expectRefusal(
    accounts.changeEmail({ currentPassword, email: ben.email }),
    "email_taken",
  );
  await accounts.changeEmail({ currentPassword, email: MISTYPED });
  expect((await users.find(userId)).emailVerified).toBe(1);
  await accounts.changeEmail({ currentPassword, email: " Ann@Example.com" });

  expect(await users.find(userId)).toMatchObject({
    email: ANN,
    emailVerified: 0,
  });
  const crossingLink = await mailedToken(ann, MISTYPED);
  for (const token of [link, crossingLink]) {
    await expectRefusal(
      accounts.resetPassword(token, NEW_PASSWORD),
      "link_expired",
    );
  }
  await expectRefusal(signIn(t.server, MISTYPED), "wrong_password");
  await signIn(t.server, ANN);
});

test("whoever takes a stranger's email keeps no provider's way in once its owner resets the password", async () => {
  const { identities } = t.server.app.deps.store;
  const eve = await signUp(t.server, "eve@example.com");
  await identities.insert({
    issuer: "acme",
    authSubject: "eve",
    userId: eve.userId,
  });
  await eve.accounts.changeEmail({ currentPassword, email: ANN });

  await t.server
    .client()
    .accounts.resetPassword(await mailedToken(eve, ANN), NEW_PASSWORD);

  expect(await identities.userIdOf("acme", "eve")).toBeUndefined();
});
