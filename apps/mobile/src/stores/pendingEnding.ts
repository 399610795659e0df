import { z } from "zod";
import { client } from "../services/appClient";
import { storedSecret } from "../services/device/storage/secrets";
import { revoke } from "./revocations";

/** A request that ends the session of `token` on the server. */
const SessionEnding = z.union([
  z.object({ kind: z.literal("delete"), token: z.string() }),
  z.object({
    kind: z.literal("merge"),
    token: z.string(),
    accountToken: z.string(),
  }),
]);
export type SessionEnding = z.infer<typeof SessionEnding>;

const stored = storedSecret("pendingEnding");

/** The one that was sent and is not answered yet. It outlives a restart. */
export const pendingEnding = {
  async read(): Promise<SessionEnding | undefined> {
    return SessionEnding.safeParse(JSON.parse((await stored.read()) ?? "null"))
      .data;
  },

  /** Signs out of an account that an earlier merge signed in to, and that nothing uses now. */
  async set(next: SessionEnding | null): Promise<void> {
    const last = await pendingEnding.read();
    await Promise.allSettled([
      next ? stored.write(JSON.stringify(next)) : stored.remove(),
    ]);
    const inUse = [
      client.credentials.token,
      next?.kind === "merge" && next.accountToken,
    ];
    if (last?.kind === "merge" && !inUse.includes(last.accountToken)) {
      await revoke(last.accountToken);
    }
  },
};
