import { z } from "zod";
import { AdditionId } from "./catalogue";
import type { Endpoint } from "./endpoint";

/** Each id is also the pack's product id in a store, which sets its price. */
export const PACKS = [
  { id: "emulsion_50", emulsion: 50 },
  { id: "emulsion_120", emulsion: 120 },
  { id: "emulsion_300", emulsion: 300 },
  { id: "emulsion_800", emulsion: 800 },
] as const;

/** The store of the local `Billing`, whose receipts are fake. */
export const TEST_STORE = "test";

export const Receipt = z.object({
  /** Who took the payment, and so which verifier reads the proof. */
  store: z.string().max(40),
  packId: z.string().max(100),
  proof: z.string().min(1).max(12_000),
});
export type Receipt = z.infer<typeof Receipt>;

export const Wallet = z.object({
  emulsion: z.int().nonnegative(),
  /** Bought and free alike. */
  ownedIds: z.array(AdditionId),
  /** The stores whose receipts the server would take from this caller. */
  stores: z.array(z.string()),
});
export type Wallet = z.infer<typeof Wallet>;

export const walletApi = {
  wallet: {
    method: "GET",
    path: "/api/wallet",
    summary: "My Emulsion and my additions",
    access: "person",
    reply: Wallet,
  },
  redeemReceipt: {
    method: "POST",
    path: "/api/wallet/receipts",
    summary: "Verify a pack's receipt and credit it, once",
    access: "registered",
    body: Receipt,
    reply: Wallet,
  },
  buyAddition: {
    method: "PUT",
    path: "/api/wallet/additions/:additionId",
    summary: "Buy an addition with Emulsion. One already owned costs nothing",
    access: "registered",
    params: z.object({ additionId: AdditionId }),
    reply: Wallet,
  },
} as const satisfies Record<string, Endpoint>;
