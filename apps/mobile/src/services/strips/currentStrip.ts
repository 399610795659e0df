import { Refusal, type Strip } from "@booth/protocol";
import { OWN_ROLLS_WAIT_MS } from "../../config/patience";
import type { Client } from "../client";

/**
 * A strip as it stands now, for saving, sharing or playing: someone may have withdrawn it since it
 * was opened. My own doesn't wait long for a server that hangs or fails.
 */
export async function currentStrip(
  { connectivity, credentials, strips }: Client,
  cached: Strip,
): Promise<Strip> {
  if (!connectivity.isOnline) return cached;
  const answer = strips.find(cached.id);
  if (!cached.members.some(({ person }) => person?.id === credentials.userId))
    return answer;
  return Promise.race([
    answer.catch((error: unknown) => {
      if (error instanceof Refusal && error.isRetryable) return cached;
      throw error;
    }),
    new Promise<Strip>((resolve) =>
      setTimeout(() => resolve(cached), OWN_ROLLS_WAIT_MS),
    ),
  ]);
}
