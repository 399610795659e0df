import { Account, type Session } from "@booth/protocol";
import { create } from "zustand";
import { PRIVATE } from "../config/storage";
import { client, media } from "../services/appClient";
import { keyValue } from "../services/device/storage/keyValue";
import { sessionToken } from "../services/device/storage/sessionToken";
import { Signal } from "../utils/signal";
import { useNetworkStore } from "./network";

const ACCOUNT_KEY = `${PRIVATE}account`;

interface SessionState {
  stage: "restoring" | "signedOut" | "needsProfile" | "signedIn";
  account: Account | null;
}

export const useSessionStore = create<SessionState>(() => ({
  stage: "restoring",
  account: null,
}));

/** A person with a profile is in: after a sign-in, Profile setup or a launch. The socket connects next. */
export const sessionBegan = new Signal<[Account]>();
/** Whoever holds something of that person's in memory drops it now. */
export const sessionEnded = new Signal();

/** Android cannot decrypt a value once its key is lost, which is the same as having none. */
const storedToken = () => sessionToken.read().catch(() => null);

const clearDevice = () =>
  Promise.allSettled([
    sessionToken.remove(),
    keyValue.removeAll(PRIVATE),
    media.clear(),
  ]);

/** Opens from what the device remembers, so a launch never waits for the network. */
export async function restoreSession(): Promise<void> {
  const [token, remembered] = await Promise.all([
    storedToken(),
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
  await changeAccount(async () => {
    const fetched = await client.accounts.me();
    // A save that was answered meanwhile may be the newer of the two.
    const { account } = useSessionStore.getState();
    return account && account !== before ? account : fetched;
  }).catch(() => undefined);
}

export async function beginSession({ token, account }: Session): Promise<void> {
  if (useSessionStore.getState().account) await signOut();
  // Another tab of this browser may have signed someone else in meanwhile.
  await clearDevice();
  client.credentials.set({ token, userId: account.id });
  // A device that cannot store the token still has a session until the app closes.
  await Promise.allSettled([sessionToken.write(token)]);
  showAccount(account);
}

/** Runs a call that answers with my account. An answer that outlives its session is dropped. */
export async function changeAccount(
  call: () => Promise<Account>,
): Promise<void> {
  const { token } = client.credentials;
  const account = await call();
  if (!token || token !== client.credentials.token) return;
  client.credentials.set({ token, userId: account.id });
  showAccount(account);
}

function showAccount(account: Account): void {
  const wasIn = useSessionStore.getState().stage === "signedIn";
  const stage = account.displayName === null ? "needsProfile" : "signedIn";
  useSessionStore.setState({ stage, account });
  void Promise.allSettled([keyValue.write(ACCOUNT_KEY, account)]);
  if (stage === "signedIn" && !wasIn) {
    sessionBegan.emit(account);
    client.realtime.connect();
  }
}

/** Works offline too: the device forgets the token whether or not the server hears. */
export function signOut(): Promise<void> {
  const { token } = client.credentials;
  if (token) void Promise.allSettled([client.accounts.signOut(token)]);
  return endSession();
}

/** The one way out, for Sign out, a 401 and a deleted account alike. */
export async function endSession(): Promise<void> {
  const { token } = client.credentials;
  client.credentials.set(null);
  client.realtime.disconnect();
  useSessionStore.setState({ stage: "signedOut", account: null });
  client.tracker.reset();
  useNetworkStore.setState({ socketLost: false });
  sessionEnded.emit();

  // A newer session, such as one from a reset link in another tab, owns the device now.
  const stored = await storedToken();
  if (stored === null || stored === token) await clearDevice();
}
