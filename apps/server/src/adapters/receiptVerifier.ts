import { TEST_STORE, type Receipt } from "@booth/protocol";

interface Payment {
  /** The store's own id for it: the same for every copy of its receipt. */
  id: string;
  /** What the store says was paid for. The receipt's own claim counts for nothing. */
  packId: string;
}

export interface ReceiptVerifier {
  readonly store: string;
  /** Null when the store disowns the receipt. If the store can't be asked it throws, and the app tries again later. */
  verify(receipt: Receipt): Promise<Payment | null>;
}

/** Believes every receipt, so it is only for a local run. */
export const testVerifier: ReceiptVerifier = {
  store: TEST_STORE,
  verify: ({ proof, packId }) => Promise.resolve({ id: proof, packId }),
};
