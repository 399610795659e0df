import { PACKS, TEST_STORE } from "@booth/protocol";
import type { Billing } from "../../../types/billing";
import { newId } from "./newId";

/** The local version: no money moves, and only a local run of the server takes its receipts. */
export const billing: Billing = {
  store: TEST_STORE,
  listPacks: () =>
    Promise.resolve(PACKS.map((pack) => ({ ...pack, price: "Test purchase" }))),
  buy: (packId) =>
    Promise.resolve({ store: TEST_STORE, packId, proof: newId() }),
  finish: () => Promise.resolve(),
};
