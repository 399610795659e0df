import { isRefusal, type InviteStatus } from "@booth/protocol";
import { client } from "../services/appClient";
import { storedSecret } from "../services/device/storage/secrets";
import { newId } from "../services/device/system/newId";
import { isUnanswered } from "../services/transport/repeats";
import type { PartyChoice } from "../types/party";
import { entryOf } from "../utils/partyOffers";
import { settleInvite } from "./invite";
import { beginSession, joinBrowsersSession } from "./session";

/** Every request with the same secret is the same person, so reloads and other tabs share it. */
interface Attempt {
  code: string;
  secret: string;
  /** Set from the press until the server has answered. */
  name: string;
  /** At a party: which button that was. */
  choice?: PartyChoice;
}

const stored = storedSecret("sitDown");
let attempt: Attempt | null = null;

async function keep(next: Attempt): Promise<Attempt> {
  attempt = next;
  const place = next.choice ? `${next.code}/${next.choice}` : next.code;
  const text = [place, next.secret, next.name].join(" ");
  await Promise.allSettled([stored.write(text)]);
  return next;
}

async function forget(): Promise<void> {
  attempt = null;
  await Promise.allSettled([stored.remove()]);
}

async function attemptAt(code: string): Promise<Attempt> {
  const [place = "", secret, ...name] = (await stored.read())?.split(" ") ?? [];
  const [storedCode, choice] = place.split("/");
  if (storedCode === code && secret) {
    attempt = {
      code,
      secret,
      name: name.join(" "),
      choice:
        choice === "sitDown" || choice === "ownBooth" ? choice : undefined,
    };
  }
  return attempt?.code === code
    ? attempt
    : keep({ code, secret: newId(), name: "" });
}

async function send(
  code: string,
  name: string,
  choice?: PartyChoice,
): Promise<void> {
  if (await joinBrowsersSession()) return;
  const { secret } = await keep({ ...(await attemptAt(code)), name, choice });
  try {
    await beginSession(
      await client.invites.sitDown(
        code,
        name,
        secret,
        choice && entryOf(choice),
      ),
    );
    settleInvite(code);
    await forget();
  } catch (error) {
    if (isRefusal(error, "unauthorized")) await forget();
    else if (!isUnanswered(error)) await keep({ code, secret, name: "" });
    throw error;
  }
}

let sending: Promise<void> | null = null;

export const sitDown = (
  code: string,
  name: string,
  choice?: PartyChoice,
): Promise<void> =>
  (sending ??= send(code, name, choice).finally(() => (sending = null)));

/** How the booth stands. Null once a press that was never answered, here or in another tab, has won a seat. */
export async function checkInvite(code: string): Promise<InviteStatus | null> {
  if (await joinBrowsersSession()) return null;
  const { name, choice } = await attemptAt(code);
  if (!name) return client.invites.status(code);
  await sitDown(code, name, choice);
  return null;
}
