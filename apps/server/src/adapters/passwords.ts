import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { Refusal } from "@booth/protocol";
import pLimit from "p-limit";

interface Cost {
  N: number;
  r: number;
  p: number;
}

/** One of OWASP's equally strong scrypt settings: this one takes 32 MiB a hash. */
const COST: Cost = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;
const MAX_QUEUED = 100;
/** Half of the app's own limit, so that it hears `busy` and asks again before it would give up. */
const MAX_WAIT_MS = 10_000;

// A crowd signing in must not take all of libuv's threads, or memory without bound.
const limit = pLimit(2);

/** `gone` fires when the caller hangs up, and their turn then costs nothing. */
function derive(
  password: string,
  salt: string,
  cost: Cost,
  gone: AbortSignal,
): Promise<Buffer> {
  if (limit.pendingCount >= MAX_QUEUED) throw new Refusal("busy");
  // Keyboards differ in how they encode the same accented letter.
  const text = password.normalize("NFKC");
  const options = { ...cost, maxmem: 256 * cost.N * cost.r };
  const giveUpAt = performance.now() + MAX_WAIT_MS;
  return limit(() => {
    gone.throwIfAborted();
    if (performance.now() > giveUpAt) throw new Refusal("busy");
    return new Promise<Buffer>((resolve, reject) => {
      scrypt(text, salt, KEY_BYTES, options, (error, key) =>
        error ? reject(error) : resolve(key),
      );
    });
  });
}

/** The hash names its own cost, so raising `COST` locks nobody out. */
export async function hashPassword(
  password: string,
  gone: AbortSignal,
): Promise<string> {
  const salt = randomBytes(16).toString("base64url");
  const key = (await derive(password, salt, COST, gone)).toString("base64url");
  return ["scrypt", COST.N, COST.r, COST.p, salt, key].join("$");
}

/** Takes as long with no hash as with one, so that its timing gives nothing away. */
export async function checkPassword(
  password: string,
  hash: string | null,
  gone: AbortSignal,
): Promise<boolean> {
  if (hash === null) {
    await hashPassword(password, gone);
    return false;
  }
  const [, N, r, p, salt = "", key = ""] = hash.split("$");
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const derived = await derive(password, salt, cost, gone);
  return timingSafeEqual(derived, Buffer.from(key, "base64url"));
}
