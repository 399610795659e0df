import crypto from "node:crypto";
import { syncBuiltinESMExports } from "node:module";
import { accountApi } from "@booth/protocol";
import { expect, onTestFinished, test, vi } from "vitest";
import { PASSWORD, signUp } from "./signUp";
import { useServer } from "./useServer";

const t = useServer({ env: { TRUST_PROXY: "loopback" } });
const ANN = "ann@example.com";

/** Stands in for a slow core, by holding each hash back until it is released. */
function holdHashes() {
  const { scrypt } = crypto;
  let release;
  const gate = new Promise((resolve) => (release = resolve));
  const spy = vi
    .spyOn(crypto, "scrypt")
    .mockImplementation((password, salt, length, _cost, done) =>
      gate.then(() => scrypt(password, salt, length, { N: 2 }, done)),
    );
  syncBuiltinESMExports();
  onTestFinished(() => {
    spy.mockRestore();
    syncBuiltinESMExports();
  });
  return release;
}

async function signInFrom(address, password = PASSWORD) {
  const response = await fetch(t.server.url + accountApi.signIn.path, {
    method: "POST",
    headers: { "content-type": "application/json", "x-forwarded-for": address },
    body: JSON.stringify({ email: ANN, password }),
  });
  return (await response.json()).code ?? "signed in";
}

async function guessesHeard(addresses) {
  const codes = await Promise.all(
    addresses.map((address) => signInFrom(address, "a wrong guess")),
  );
  return codes.filter((code) => code === "wrong_password").length;
}

const rowsOf = (table) =>
  t.server.app.db.selectFrom(table).selectAll().execute();
const triesCounted = async () =>
  Math.max(0, ...(await rowsOf("tries")).map(({ count }) => count));

test("a stranger's guesses do not lock the owner out, even at a new address", async () => {
  await signUp(t.server, ANN);
  expect(await guessesHeard(Array(12).fill("192.0.2.1"))).toBe(5);
  expect(await signInFrom("192.0.2.1")).toBe("too_many_tries");
  expect(await signInFrom("198.51.100.1")).toBe("signed in");
});

test("many addresses get ten guesses between them, and the owner still signs in from her own", async () => {
  await signUp(t.server, ANN);
  await signInFrom("198.51.100.1");
  const crowd = Array.from({ length: 14 }, (_, n) => `192.0.2.${n + 1}`);
  expect(await guessesHeard(crowd)).toBe(10);
  for (const address of ["127.0.0.1", "198.51.100.1"])
    expect(await signInFrom(address)).toBe("signed in");
  expect(await guessesHeard(crowd)).toBe(0);
});

test("200 people who sign up faster than the server hashes all get in, each counted once", async () => {
  const release = holdHashes();
  const { accounts } = t.server.client();
  const answers = [];
  t.server.app.http.server.on("request", (_, response) =>
    response.on("finish", () => answers.push(response.statusCode)),
  );
  const sessions = Promise.all(
    Array.from({ length: 200 }, (_, n) =>
      accounts.signUp({ email: `${n}@example.com`, password: PASSWORD }),
    ),
  );
  await expect.poll(() => answers.length).toBeGreaterThan(90);
  expect(new Set(answers)).toEqual(new Set([429]));
  release();

  expect(await sessions).toHaveLength(200);
  expect(crypto.scrypt).toHaveBeenCalledTimes(200);
  expect(await triesCounted()).toBe(200);
});

test("a sign-up whose caller has gone is not hashed, and makes no account", async () => {
  const release = holdHashes();
  const { http } = t.server.client();
  const responses = [];
  t.server.app.http.server.on("request", (_, response) =>
    responses.push(response),
  );
  const leaving = new AbortController();
  const signUps = Promise.allSettled(
    Array.from({ length: 6 }, (_, n) =>
      http.call(
        accountApi.signUp,
        { body: { email: `${n}@example.com`, password: PASSWORD } },
        { signal: leaving.signal },
      ),
    ),
  );
  await expect.poll(triesCounted).toBe(6);
  let closed = 0;
  for (const response of responses) response.on("close", () => (closed += 1));
  leaving.abort();
  await signUps;
  await expect.poll(() => closed).toBe(6);
  release();

  // Only the two that were being hashed already.
  await expect.poll(triesCounted).toBe(2);
  await signUp(t.server, ANN);
  expect(crypto.scrypt).toHaveBeenCalledTimes(3);
  expect(await rowsOf("users")).toMatchObject([{ email: ANN }]);
});
