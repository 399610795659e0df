import { Receipt } from "@booth/protocol";
import { keyValue } from "./keyValue";

const keyOf = (userId: string) => `uncreditedReceipts:${userId}`;

/** Packs paid for but not yet credited. They outlast a sign-out, and wait for the same person. */
export const uncreditedReceipts = {
  async of(userId: string): Promise<Receipt[]> {
    return (await keyValue.read(keyOf(userId), Receipt.array())) ?? [];
  },

  async add(userId: string, receipt: Receipt): Promise<void> {
    await keyValue.write(keyOf(userId), [...(await this.of(userId)), receipt]);
  },

  async remove(userId: string, { proof }: Receipt): Promise<void> {
    const rest = (await this.of(userId)).filter((kept) => kept.proof !== proof);
    await (rest.length > 0
      ? keyValue.write(keyOf(userId), rest)
      : keyValue.remove(keyOf(userId)));
  },
};
