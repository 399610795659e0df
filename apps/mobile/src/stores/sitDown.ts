import { isRefusal, type InviteStatus } from "@booth/protocol";
import { client } from "../services/appClient";
import { storedSecret } from "../services/device/storage/secrets";
import { newId } from "../services/device/system/newId";
import { settleInvite } from "./invite";
import { isUnanswered } from "./repeatSafely";
import { beginSession, joinBrowsersSession } from "./session";

/** Every request with the same secret is the same person, so reloads and other tabs share it. */
interface Attempt {
  code: string;
  secret: string;
  /** Set from the press until the server has answered. */
  name: string;
}

const stored = storedSecret("sitDown");
let attempt: Attempt | null = null;

async function keep(next: Attempt): Promise<Attempt> {
  attempt = next;
  const text = [next.code, next.secret, next.name].join(" ");
  await Promise.allSettled([stored.write(text)]);
  return next;
}

async function forget(): Promise<void> {
  attempt = null;
  await Promise.allSettled([stored.remove()]);
}

async function attemptAt(code: string): Promise<Attempt> {
  const [storedCode, secret, ...name] = (await stored.read())?.split(" ") ?? [];
  if (storedCode === code && secret) {
    attempt = { code, secret, name: name.join(" ") };
  }
  return attempt?.code === code
    ? attempt
    : keep({ code, secret: newId(), name: "" });
}

async function send(code: string, name: string): Promise<void> {
  if (await joinBrowsersSession()) return;
  const { secret } = await keep({ ...(await attemptAt(code)), name });
  try {
    await beginSession(await client.invites.sitDown(code, name, secret));
    settleInvite(code);
    await forget();
  } catch (error) {
    if (isRefusal(error, "unauthorized")) await forget();
    else if (!isUnanswered(error)) await keep({ code, secret, name: "" });
    throw error;
  }
}

let sending: Promise<void> | null = null;

export const sitDown = (code: string, name: string): Promise<void> =>
  (sending ??= send(code, name).finally(() => (sending = null)));

/** How the booth stands. Null once a press that was never answered, here or in another tab, has won a seat. */
export async function checkInvite(code: string): Promise<InviteStatus | null> {
  if (await joinBrowsersSession()) return null;
  const { name } = await attemptAt(code);
  if (!name) return client.invites.status(code);
  await sitDown(code, name);
  return null;
}
