import { Account, isRefusal, type Booth, type Session } from "@booth/protocol";
import { create } from "zustand";
import { PRIVATE } from "../config/storage";
import { client, media } from "../services/appClient";
import { keyValue } from "../services/device/storage/keyValue";
import { storedSecret } from "../services/device/storage/secrets";
import { sessionCookie } from "../services/device/storage/sessionCookie";
import { Signal } from "../utils/signal";
import { pendingEnding } from "./pendingEnding";
import { resumeRevocations, revoke } from "./revocations";

const ACCOUNT_KEY = `${PRIVATE}account`;
const COOKIE_RETRY_MS = 3000;
const sessionToken = storedSecret("sessionToken");

interface SessionState {
  stage: "restoring" | "signedOut" | "needsProfile" | "signedIn";
  account: Account | null;
  /** The server ended the last session, and the person did not ask for that here. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  stage: "restoring",
  account: null,
  hasExpired: false,
}));

/** A person with a profile is in: after a sign-in, Profile setup or a launch. The socket connects next. */
export const sessionBegan = new Signal<[Account]>();
/** Whoever holds something of that person's in memory drops it now. */
export const sessionEnded = new Signal();

const clearDevice = () =>
  Promise.allSettled([
    sessionToken.remove(),
    keyValue.removeAll(PRIVATE),
    media.clear(),
  ]);

/** Opens from what the device remembers, so a launch never waits for the network. */
export async function restoreSession(): Promise<void> {
  void resumeRevocations();
  const [token, remembered] = await Promise.all([
    sessionToken.read(),
    keyValue.read(ACCOUNT_KEY, Account),
  ]);
  if (token) {
    client.credentials.set({ token, userId: remembered?.id ?? "" });
    if (remembered) showAccount(remembered);
    await refreshAccount();
  } else {
    if (remembered) await clearDevice();
    await restoreUntilAnswered();
  }
  if (useSessionStore.getState().stage === "restoring") {
    useSessionStore.setState({ stage: "signedOut" });
  }
}

/** For someone with only a name, whose browser has dropped what the page stored. */
async function sessionInCookie(): Promise<Session | null> {
  if (client.credentials.token || !sessionCookie?.exists()) return null;
  try {
    return await client.accounts.restoreFromCookie();
  } catch (error) {
    if (!isRefusal(error, "unauthorized")) throw error;
    sessionCookie.disable();
    return null;
  }
}

async function restoreFromCookie(): Promise<void> {
  const session = await sessionInCookie();
  if (session && !client.credentials.token) await beginSession(session);
}

/** Resolves after the first try, so that Sign in shows while the server is out of reach. */
const restoreUntilAnswered = (): Promise<unknown> =>
  restoreFromCookie().catch(() =>
    setTimeout(() => void restoreUntilAnswered(), COOKIE_RETRY_MS),
  );

async function renewCookie({ isNameOnly }: Account): Promise<void> {
  // A tab that has yet to hear of a sign-out in another must not undo it.
  if (
    !sessionCookie ||
    (await sessionToken.read()) !== client.credentials.token
  )
    return;
  if (isNameOnly) await Promise.allSettled([client.accounts.saveCookie()]);
  else sessionCookie.disable();
}

/** Picks up changes made on another device. If the server is out of reach, what we have stands. */
export async function refreshAccount(): Promise<void> {
  if (!client.credentials.token) return;
  const before = useSessionStore.getState().account;
  const fetched = await client.accounts.me().catch(() => null);
  // A save that was answered meanwhile may be the newer of the two.
  if (fetched && useSessionStore.getState().account === before) {
    showAccount(fetched);
    void renewCookie(fetched);
  }
}

/** True if this browser has a session, from another tab or its cookie, which is now this tab's too. */
export async function joinBrowsersSession(): Promise<boolean> {
  if (!client.credentials.token) {
    await ((await sessionToken.read())
      ? restoreSession()
      : restoreFromCookie());
  }
  return useSessionStore.getState().account !== null;
}

/** Null unless someone with only a name is signed in on this device. */
export async function nameOnlyToken(): Promise<string | null> {
  // After a visit to a provider, the page has loaded anew and only the device remembers.
  const token = client.credentials.token ?? (await sessionToken.read());
  if (!token) return (await sessionInCookie())?.token ?? null;
  const account =
    useSessionStore.getState().account ??
    (await keyValue.read(ACCOUNT_KEY, Account));
  return account?.isNameOnly ? token : null;
}

/** With a `booth`, the room opens at once, while the socket connects. */
export async function beginSession({
  token,
  account,
  booth,
}: Session & { booth?: Booth }): Promise<void> {
  const { account: before } = useSessionStore.getState();
  const replaced = client.credentials.token;
  if (before?.id !== account.id) {
    if (before) await endSession({ hasExpired: false });
    // Another tab of this browser may have signed someone else in meanwhile.
    const stored = await sessionToken.read();
    if (stored && stored !== token) await clearDevice();
  }
  client.credentials.set({ token, userId: account.id });
  // A device that cannot store the token still has a session until the app closes.
  await Promise.allSettled([sessionToken.write(token)]);
  showAccount(account);
  if (account.displayName !== null) client.realtime.connect();
  if (booth) client.tracker.accept(booth);
  void renewCookie(account);
  if (replaced && replaced !== token) await revoke(replaced);
}

export function showAccount(account: Account): void {
  client.credentials.userId = account.id;
  const wasIn = useSessionStore.getState().stage === "signedIn";
  const stage = account.displayName === null ? "needsProfile" : "signedIn";
  useSessionStore.setState({ stage, account, hasExpired: false });
  void keyValue.write(ACCOUNT_KEY, account);
  if (stage === "signedIn" && !wasIn) {
    sessionBegan.emit(account);
    client.realtime.connect();
  }
}

/** Works offline too: the server hears of it at the next connection. */
export async function signOut(): Promise<void> {
  const { token } = client.credentials;
  await Promise.all([
    token && revoke(token),
    pendingEnding.set(null),
    endSession({ hasExpired: false }),
  ]);
}

/** The server has ended the session. Another tab may hold its successor, as after a merge. */
export async function leaveEndedSession(): Promise<void> {
  const { token, userId } = client.credentials;
  const stored = await sessionToken.read();
  const successor = await keyValue.read(ACCOUNT_KEY, Account);
  if (token !== client.credentials.token) return;
  if (!stored || stored === token) return endSession();

  if (successor?.id !== userId) await endSession({ hasExpired: false });
  await restoreSession();
  if (useSessionStore.getState().stage === "signedIn")
    client.realtime.connect();
}

/** The one way out, for Sign out, a 401 and a deleted account alike. */
export async function endSession({ hasExpired = true } = {}): Promise<void> {
  const { token } = client.credentials;
  client.credentials.set(null);
  client.realtime.disconnect();
  useSessionStore.setState({ stage: "signedOut", account: null, hasExpired });
  client.tracker.reset();
  sessionEnded.emit();

  // A newer session, such as one from a reset link in another tab, owns the device now.
  const stored = await sessionToken.read();
  if (stored !== null && stored !== token) return;
  sessionCookie?.disable();
  await clearDevice();
}
