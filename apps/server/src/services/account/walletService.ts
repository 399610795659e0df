import { randomUUID } from "node:crypto";
import {
  findAddition,
  PACKS,
  Refusal,
  TEST_STORE,
  type Receipt,
  type Wallet,
} from "@booth/protocol";
import { hashOf } from "../../adapters/secrets";
import type { Repositories } from "../../repositories/store";
import type { WalletTx } from "../../repositories/walletRepository";
import type { Dependencies } from "../dependencies";
import type { Caller } from "./sessionService";

interface Buyer extends Caller {
  /** The request came from the server's own machine, through no proxy. */
  isLocal: boolean;
}

/** Emulsion: packs put it in and additions take it out. Both are safe to repeat. */
export class WalletService {
  constructor(private readonly deps: Dependencies) {}

  async show(
    buyer: Buyer,
    tx: Repositories = this.deps.store,
  ): Promise<Wallet> {
    const user = await tx.users.find(buyer.userId);
    if (!user) throw new Refusal("unauthorized");
    const owned = await tx.ownerships.additionsOf(buyer.userId);
    return {
      emulsion: user.emulsion,
      ownedIds: owned.map(({ id }) => id),
      stores: this.verifiersFor(buyer).map(({ store }) => store),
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
    const verifier = this.verifiersFor(buyer).find(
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
  private change(
    buyer: Buyer,
    decide: (
      tx: Repositories,
      wallet: Wallet,
    ) => Promise<Pick<WalletTx, "delta" | "reason" | "ref"> | null>,
  ): Promise<Wallet> {
    const { store, clock } = this.deps;
    const { userId } = buyer;
    return store.transaction(async (tx) => {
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
      return this.show(buyer, tx);
    });
  }

  private verifiersFor({ isLocal }: Buyer) {
    const { verifiers, settings } = this.deps;
    const allowsFakes = settings.isLocalRun && isLocal;
    return verifiers.filter(({ store }) => allowsFakes || store !== TEST_STORE);
  }
}
