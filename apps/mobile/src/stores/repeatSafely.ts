import { isRefusal, Refusal } from "@booth/protocol";
import { storedSecret } from "../services/device/storage/secrets";
import { newId } from "../services/device/system/newId";

const PAUSES_MS = [300, 1000, 2000];
/** Leaves room for one more try after a request that timed out. */
const PATIENCE_MS = 25_000;
const UNANSWERED =
  "The server didn't answer, so we can't tell if that worked. Check your connection. It is safe to try again.";

/** Kept until a change has succeeded, so that a later press, a reload and another tab repeat it too. */
const stored = storedSecret("requestKey");
let key: string | undefined;

export const pendingRequestKey = async (): Promise<string | undefined> =>
  (await stored.read()) ?? key;

/** Whether the request may have been carried out all the same. */
export const isUnanswered = (error: unknown): boolean =>
  error instanceof Refusal && error.isRetryable;

async function untilAnswered<Reply>(
  send: () => Promise<Reply>,
): Promise<Reply> {
  const giveUpAt = Date.now() + PATIENCE_MS;
  for (let tries = 0; ; tries += 1) {
    try {
      return await send();
    } catch (error) {
      const pause = PAUSES_MS[tries];
      if (!isUnanswered(error) || !pause || Date.now() > giveUpAt) {
        throw isRefusal(error, "offline")
          ? new Refusal("offline", UNANSWERED)
          : error;
      }
      await new Promise((resolve) => setTimeout(resolve, pause));
    }
  }
}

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
