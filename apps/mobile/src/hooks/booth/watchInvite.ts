import type { InviteStatus } from "@booth/protocol";
import { isUnanswered } from "../../services/transport/repeats";

const CHECK_EVERY_MS = 3000;

/** A booth tells only its members of its seats, so whoever is outside asks. Returns a function that stops. */
export function watchInvite(
  ask: () => Promise<InviteStatus | null>,
  onStatus: (status: InviteStatus) => void,
  onError?: (error: unknown) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout>;
  let isWanted = true;
  async function check() {
    try {
      const status = await ask();
      if (status && isWanted) onStatus(status);
      if (status?.state === "ended") return;
    } catch (error) {
      if (isWanted) onError?.(error);
      // Asking about a wrong code again would use up the tries of everyone at this address.
      if (!isUnanswered(error)) return;
    }
    if (isWanted) timer = setTimeout(() => void check(), CHECK_EVERY_MS);
  }
  void check();
  return () => {
    isWanted = false;
    clearTimeout(timer);
  };
}
