import { accountApi } from "@booth/protocol";
import { expect, test } from "vitest";
import { seat } from "./factories";
import { PASSWORD } from "./signUp";
import { sitDown } from "./sitDown";
import { useServer } from "./useServer";

const t = useServer({ settings: { demandsHttps: true } });

const send = ({ method, path }, headers) =>
  fetch(t.server.url + path, { method, headers });
const cookiesOf = async ({ token }) =>
  (
    await send(accountApi.saveCookie, { authorization: `Bearer ${token}` })
  ).headers.getSetCookie();
const sendWith = (cookies, endpoint = accountApi.restoreFromCookie) =>
  send(endpoint, {
    cookie: cookies.map((line) => line.split(";")[0]).join("; "),
  });

async function guestOfAda() {
  const ada = await t.server.phone("Ada");
  const dev = await sitDown(t.server, (await seat([ada])).code, "Dev");
  return { ada, dev, cookies: await cookiesOf(dev) };
}

test("only someone with only a name gets the cookie, which works at one endpoint and with its mark", async () => {
  const { ada, dev, cookies } = await guestOfAda();
  const [hidden, mark] = cookies;
  expect(hidden.split("; ").slice(1).sort()).toEqual([
    "HttpOnly",
    "Max-Age=34560000",
    "Path=/api/sessions/cookie",
    "SameSite=Strict",
    "Secure",
  ]);
  expect(mark).not.toContain(dev.token);
  expect(await cookiesOf(ada)).toEqual([]);

  expect(await (await sendWith(cookies)).json()).toMatchObject({
    token: dev.token,
    account: { id: dev.userId },
  });
  expect((await sendWith(cookies, accountApi.me)).status).toBe(401);
  for (const part of [[hidden], [mark], [hidden, "restorable=1"]]) {
    expect((await sendWith(part)).status).toBe(401);
  }
});

test.each([
  ["a sign-out", ({ dev }) => dev.accounts.signOut(dev.token)],
  [
    "a merge into an old account",
    ({ dev }) =>
      t.server
        .createUser("Devin")
        .then(({ token }) => dev.accounts.merge(dev.token, token)),
  ],
  [
    "a merge into a new account",
    ({ dev }) =>
      dev.accounts
        .signUp({ email: "dev@example.test", password: PASSWORD })
        .then(({ token }) => dev.accounts.merge(dev.token, token)),
  ],
])("it restores nothing after %s", async (_, end) => {
  const guest = await guestOfAda();
  await end(guest);
  expect((await sendWith(guest.cookies)).status).toBe(401);
});
