import { storedSecret } from "../services/device/storage/secrets";
import { newId } from "../services/device/system/newId";
import { untilAnswered } from "../services/transport/repeats";

/** Kept until a change has succeeded, so that a later press, a reload and another tab repeat it too. */
const stored = storedSecret("requestKey");
let key: string | undefined;

export const pendingRequestKey = async (): Promise<string | undefined> =>
  (await stored.read()) ?? key;

/**
 * Sends a change to an account, and again if its reply is lost. Every try has the same key, by which
 * the server gives the first one's result. `apply` does the device's part.
 */
export async function repeatSafely<Reply>(
  send: (requestKey: string) => Promise<Reply>,
  apply: (reply: Reply) => unknown,
): Promise<void> {
  const requestKey = (key = (await pendingRequestKey()) ?? newId());
  await Promise.allSettled([stored.write(requestKey)]);
  await apply(await untilAnswered(() => send(requestKey)));
  key = undefined;
  await Promise.allSettled([stored.remove()]);
}
