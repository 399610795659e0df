import { Account, type Booth, type Session } from "@booth/protocol";
import { create } from "zustand";
import { PRIVATE } from "../config/storage";
import { client, media } from "../services/appClient";
import { keyValue } from "../services/device/storage/keyValue";
import { storedSecret } from "../services/device/storage/secrets";
import { Signal } from "../utils/signal";
import { showSuccess } from "../utils/toast";
import { resumeRevocations, revoke } from "./revocations";

const ACCOUNT_KEY = `${PRIVATE}account`;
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
  } else if (remembered) {
    await clearDevice();
  }
  if (useSessionStore.getState().stage === "restoring") {
    useSessionStore.setState({ stage: "signedOut" });
  }
}

/** Picks up changes made on another device. If the server is out of reach, what we have stands. */
export async function refreshAccount(): Promise<void> {
  if (!client.credentials.token) return;
  const before = useSessionStore.getState().account;
  const fetched = await client.accounts.me().catch(() => null);
  // A save that was answered meanwhile may be the newer of the two.
  if (fetched && useSessionStore.getState().account === before) {
    showAccount(fetched);
  }
}

/** True if another tab of this browser has signed in, whose session is now this one's too. */
export async function joinOtherTabsSession(): Promise<boolean> {
  if (!client.credentials.token && (await sessionToken.read())) {
    await restoreSession();
  }
  return useSessionStore.getState().account !== null;
}

/** Signs in to an account. Whoever had only a name on this device becomes part of it. */
export async function signIn(session: Session): Promise<void> {
  // After a visit to a provider, the page has loaded anew and only the device remembers.
  const token = client.credentials.token ?? (await sessionToken.read());
  const before =
    useSessionStore.getState().account ??
    (await keyValue.read(ACCOUNT_KEY, Account));
  if (!token || !before?.isNameOnly) return beginSession(session);

  const account = await endingSession(() =>
    client.accounts.merge(token, session.token),
  ).catch(async (error: unknown) => {
    await revoke(session.token);
    throw error;
  });
  await beginSession({ ...session, account });
  showSuccess("Your rolls are now in your account.");
}

/** For a request that ends the session on the server, which the socket would take for an expiry. */
export async function endingSession<T>(request: () => Promise<T>): Promise<T> {
  client.realtime.disconnect();
  try {
    return await request();
  } catch (error) {
    if (useSessionStore.getState().account) client.realtime.connect();
    throw error;
  }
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
    if (await sessionToken.read()) await clearDevice();
  }
  client.credentials.set({ token, userId: account.id });
  // A device that cannot store the token still has a session until the app closes.
  await Promise.allSettled([sessionToken.write(token)]);
  showAccount(account);
  if (account.displayName !== null) client.realtime.connect();
  if (booth) client.tracker.accept(booth);
  if (replaced) await revoke(replaced);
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
    endSession({ hasExpired: false }),
  ]);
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
  if (stored === null || stored === token) await clearDevice();
}
