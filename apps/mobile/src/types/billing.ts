import type { Receipt } from "@booth/protocol";

export interface Pack {
  id: string;
  emulsion: number;
  /** As the store words it, in the buyer's currency. */
  price: string;
}

/** An app store's own billing. */
export interface Billing {
  /** Packs are on sale only when the server has a verifier for this store. */
  readonly store: string;
  listPacks(): Promise<Pack[]>;
  /** Null when the buyer backs out. A failure throws a `Refusal` with words for them. */
  buy(packId: string): Promise<Receipt | null>;
  /** Tells the store that the pack has been credited, so that it can be bought again. */
  finish(receipt: Receipt): Promise<void>;
}
