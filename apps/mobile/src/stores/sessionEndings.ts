// A merge and a deletion end the session on the server. If their reply is lost, that must not be
// taken for an expiry.
import type { Session } from "@booth/protocol";
import { client } from "../services/appClient";
import { isUnanswered } from "../services/transport/repeats";
import { showNotice, showSuccess } from "../utils/toast";
import { pendingEnding, type SessionEnding } from "./pendingEnding";
import { repeatSafely } from "./repeatSafely";
import {
  beginSession,
  endSession,
  leaveEndedSession,
  nameOnlyToken,
  sessionBegan,
  useSessionStore,
} from "./session";

const { accounts, credentials, cuts, realtime, tracker } = client;
const CUTS_REMAIN =
  "Your account is closed, but some of your cuts are still in their strips. The server keeps trying to remove them.";

/** It is the same person, so their takes stay, and they are told if the merge cost them their seat. */
async function beginMergedSession(session: Session): Promise<void> {
  const { draft } = cuts;
  const { lastBoothId } = tracker;
  const stopListening = sessionBegan.on(() => {
    tracker.lastBoothId ??= lastBoothId;
    if (draft) cuts.adopt(draft);
  });
  await beginSession(session).finally(stopListening);
}

const sendMerge = (token: string, accountToken: string) =>
  repeatSafely(
    () => accounts.merge(token, accountToken),
    async (account) => {
      await beginMergedSession({ token: accountToken, account });
      showSuccess("Your rolls are now in your account.");
    },
  );

const sendDeletion = () =>
  repeatSafely(
    (key) => accounts.deleteAccount(key),
    async ({ isComplete }) => {
      await endSession({ hasExpired: false });
      if (isComplete) showSuccess("Your account has been deleted.");
      else showNotice(CUTS_REMAIN);
    },
  );

async function send(ending: SessionEnding): Promise<void> {
  await pendingEnding.set(ending);
  realtime.disconnect();
  try {
    await (ending.kind === "merge"
      ? sendMerge(ending.token, ending.accountToken)
      : sendDeletion());
    await pendingEnding.set(null);
  } catch (error) {
    if (!isUnanswered(error)) await pendingEnding.set(null);
    if (useSessionStore.getState().account) realtime.connect();
    throw error;
  }
}

let sending: Promise<void> | null = null;
const sendOnce = (ending: SessionEnding): Promise<void> =>
  (sending ??= send(ending).finally(() => (sending = null)));

/** Signs in to an account. Whoever had only a name on this device becomes part of it. */
export async function signIn(session: Session): Promise<void> {
  const token = await nameOnlyToken();
  await (token
    ? sendOnce({ kind: "merge", token, accountToken: session.token })
    : beginSession(session));
}

export async function deleteAccount(): Promise<void> {
  const { token } = credentials;
  if (token) await sendOnce({ kind: "delete", token });
}

/** The server no longer accepts the token. If that is our own doing, asking again gets the reply. */
export async function handleRejection(): Promise<void> {
  const { token } = credentials;
  const pending = await pendingEnding.read();
  if (sending || token !== credentials.token) return;
  if (pending?.token !== token) return leaveEndedSession();
  await sendOnce(pending).catch(async (error: unknown) => {
    // Otherwise the socket is turned away again, which leads back here.
    if (!isUnanswered(error)) await leaveEndedSession();
  });
}
