import { SOCIAL_CALLBACK_PATH, SOCIAL_START_PATH } from "@booth/protocol";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { hashOf, newSecret } from "../src/adapters/secrets";
import { TestServer } from "./harness";
import { openProvider } from "./localProvider";
import { openMailbox } from "./mailbox";
import { clientOf, publish, signUp, SOME_PUBLIC_URL, tokenIn } from "./signUp";
import { expectRefusal } from "./useServer";

const ANN = "ann@example.com";
const PHONE_RETURN = "sharedphotobooth://signed-in";
const PEOPLE = {
  ann: { email: "Ann@Example.com", email_verified: true },
  annAtWork: { email: ANN, email_verified: true },
  claimsAnn: { email: ANN, email_verified: false },
  looksLikeAnn: { email: "ａnn@example.com", email_verified: true },
  noEmail: {},
};
let provider, mailbox, server;

beforeEach(async () => {
  [provider, mailbox] = [await openProvider(PEOPLE), await openMailbox()];
  server = await TestServer.start({
    env: { ...SOME_PUBLIC_URL, ...provider.env, ...mailbox.env },
  });
  publish(server);
  provider.serve(server.url);
});
afterEach(async () => {
  await server.stop();
  provider.close();
  await mailbox.close();
});

const startUrl = (codeVerifier, changes = {}) =>
  `${server.url}${SOCIAL_START_PATH}?${new URLSearchParams({
    client_id: "acme",
    redirect_uri: PHONE_RETURN,
    state: "the app's state",
    code_challenge: hashOf(codeVerifier),
    code_challenge_method: "S256",
    ...changes,
  })}`;

/** Follows redirects as a phone's sign-in browser would, picking `who`, until an address starts with `goal`. */
async function browse(from, who, goal = PHONE_RETURN) {
  const cookies = new Map();
  let url = new URL(from);
  while (!url.href.startsWith(goal)) {
    if (url.pathname.startsWith("/interaction/")) url.search = `as=${who}`;
    const cookie = [...cookies.values()].join("; ");
    const { headers } = await fetch(url, {
      redirect: "manual",
      headers: { cookie, connection: "close" },
    });
    for (const line of headers.getSetCookie())
      cookies.set(line.split("=")[0], line.split(";")[0]);
    expect(headers.get("location"), url.href).not.toBeNull();
    url = new URL(headers.get("location"), url);
  }
  return url;
}

async function proofFor(who) {
  const codeVerifier = newSecret();
  const back = await browse(startUrl(codeVerifier), who);
  expect(back.searchParams.get("state")).toBe("the app's state");
  return { code: back.searchParams.get("code"), codeVerifier };
}
const swap = (proof) => server.client().accounts.signInSocially(proof);
const accountOf = async (who) => (await swap(await proofFor(who))).account;

describe("the visit", () => {
  test("survives a restart, and the provider's answer counts once", async () => {
    const codeVerifier = newSecret();
    const answer = await browse(
      startUrl(codeVerifier),
      "ann",
      server.url + SOCIAL_CALLBACK_PATH,
    );
    await server.restart();

    const code = (await browse(answer)).searchParams.get("code");
    expect((await swap({ code, codeVerifier })).account).toMatchObject({
      email: ANN,
      displayName: null,
    });
    const again = await browse(answer, "ann", `${server.url}/signed-in`);
    expect(again.search).toBe("?error=expired");
  });

  test("gives a code that works once, briefly, and only with its verifier", async () => {
    const [used, stolen, old] = [
      await proofFor("ann"),
      await proofFor("ann"),
      await proofFor("ann"),
    ];
    await swap(used);
    await expectRefusal(swap(used), "social_failed");
    await expectRefusal(
      swap({ ...stolen, codeVerifier: newSecret() }),
      "social_failed",
    );
    await server.pass(2 * 60 * 1000);
    await expectRefusal(swap(old), "social_failed");
  });

  test("starts only for a listed redirect, a known provider and S256", async () => {
    const statusFor = async (changes) =>
      (await fetch(startUrl("verifier", changes), { redirect: "manual" }))
        .status;
    expect(await statusFor({ redirect_uri: `${server.url}/signed-in` })).toBe(
      302,
    );
    expect(
      await statusFor({ redirect_uri: `${server.url}/signed-in/../j/ABCDEF` }),
    ).toBe(400);
    expect(await statusFor({ redirect_uri: "otherapp://signed-in" })).toBe(400);
    expect(await statusFor({ code_challenge_method: "plain" })).toBe(400);
    expect(await statusFor({ client_id: "unknown" })).toBe(404);
  });

  test("comes back with an error when the provider is down", async () => {
    provider.close();
    server.app.deps.log.level = "silent";
    const back = await browse(startUrl("verifier"));
    expect(back.searchParams.get("error")).toBe("server_error");
  });
});

describe("linking", () => {
  test("an identity always opens the same account, which only a verified email shares", async () => {
    const squatter = await accountOf("claimsAnn");
    const ann = await accountOf("ann");
    const others = [
      squatter,
      await accountOf("looksLikeAnn"),
      await accountOf("noEmail"),
    ];

    expect(await accountOf("annAtWork")).toEqual(ann);
    expect(await accountOf("claimsAnn")).toEqual(squatter);
    expect(others.map(({ email }) => email)).toEqual([null, null, null]);
    expect(new Set([ann, ...others].map(({ id }) => id)).size).toBe(4);
  });

  test("an email typed at sign-up links only after a mailed reset has proved it", async () => {
    const typist = await signUp(server, ANN);
    const { accounts } = server.client();
    expect((await accountOf("claimsAnn")).id).not.toBe(typist.userId);
    await expectRefusal(accountOf("ann"), "password_account");

    await accounts.resetPassword(
      tokenIn(await server.operate("reset-password", ANN)),
      "from the operator",
    );
    await expectRefusal(accountOf("ann"), "password_account");

    await accounts.askForReset(ANN);
    await accounts.resetPassword(
      tokenIn(mailbox.mails[0].link),
      "from the mail",
    );
    expect((await accountOf("ann")).id).toBe(typist.userId);
  });

  test("a suspended account stays shut, and a deleted one starts afresh", async () => {
    const { id } = await accountOf("ann");
    await server.operate("suspend", id);
    await expectRefusal(accountOf("ann"), "suspended");
    await server.operate("unsuspend", id);

    await clientOf(
      server,
      await swap(await proofFor("ann")),
    ).accounts.deleteAccount();
    expect((await accountOf("ann")).id).not.toBe(id);
  });
});

test("a password tried on a provider's account is told why it can't work", async () => {
  await accountOf("ann");
  await expect(
    server.client().accounts.signIn({ email: ANN, password: "any password" }),
  ).rejects.toThrow("This account has no password.");
});
