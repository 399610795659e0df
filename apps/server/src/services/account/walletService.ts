import { randomUUID } from "node:crypto";
import {
  findAddition,
  PACKS,
  Refusal,
  type Receipt,
  type Wallet,
} from "@booth/protocol";
import { hashOf } from "../../adapters/secrets";
import type { Repositories } from "../../repositories/store";
import type { WalletTx } from "../../repositories/walletRepository";
import type { Dependencies } from "../dependencies";
import { additionsOf, verifiersFor, type Buyer } from "./additions";

/** Emulsion: packs put it in and additions take it out. Both are safe to repeat. */
export class WalletService {
  constructor(private readonly deps: Dependencies) {}

  async show(
    buyer: Buyer,
    tx: Repositories = this.deps.store,
  ): Promise<Wallet> {
    const user = await tx.users.find(buyer.userId);
    if (!user) throw new Refusal("unauthorized");
    const owned = await additionsOf(this.deps, buyer, tx);
    return {
      emulsion: user.emulsion,
      ownedIds: owned.map(({ id }) => id),
      stores: verifiersFor(this.deps, buyer).map(({ store }) => store),
    };
  }

  async buyAddition(buyer: Buyer, additionId: string): Promise<Wallet> {
    const addition = findAddition(additionId);
    if (!addition) throw new Refusal("not_found");
    const { userId } = buyer;

    return this.change(buyer, async (tx, { emulsion, ownedIds }) => {
      if (ownedIds.includes(additionId)) return null;
      if (emulsion < addition.priceEmulsion) {
        throw new Refusal("not_enough_emulsion");
      }
      const acquiredAt = this.deps.clock.now();
      await tx.ownerships.insert({ userId, additionId, acquiredAt });
      const delta = -addition.priceEmulsion;
      return { delta, reason: "addition", ref: additionId };
    });
  }

  async redeem(buyer: Buyer, receipt: Receipt): Promise<Wallet> {
    const verifier = verifiersFor(this.deps, buyer).find(
      ({ store }) => store === receipt.store,
    );
    if (!verifier) throw new Refusal("packs_unavailable");
    const payment = await verifier.verify(receipt);
    const pack = PACKS.find(({ id }) => id === payment?.packId);
    if (!payment || !pack) throw new Refusal("receipt_refused");
    const ref = hashOf(`${verifier.store}:${payment.id}`);

    return this.change(buyer, async ({ wallets }) => {
      if (await wallets.claimPayment(ref)) {
        return { delta: pack.emulsion, reason: "purchase", ref };
      }
      if (await wallets.hasPurchase(buyer.userId, ref)) return null;
      throw new Refusal("receipt_refused");
    });
  }

  /** One change at a time to a wallet. `decide` gives null when there is nothing left to do. */
  private async change(
    buyer: Buyer,
    decide: (
      tx: Repositories,
      wallet: Wallet,
    ) => Promise<Pick<WalletTx, "delta" | "reason" | "ref"> | null>,
  ): Promise<Wallet> {
    const { store, clock, publisher } = this.deps;
    const { userId } = buyer;
    const { wallet, hasChanged } = await store.transaction(async (tx) => {
      await tx.users.hold(userId);
      const entry = await decide(tx, await this.show(buyer, tx));
      if (entry) {
        const createdAt = clock.now();
        await tx.wallets.record({
          ...entry,
          id: randomUUID(),
          userId,
          createdAt,
        });
      }
      return { wallet: await this.show(buyer, tx), hasChanged: entry !== null };
    });
    if (hasChanged) publisher.toUsers([userId], "wallet:changed", {});
    return wallet;
  }
}
