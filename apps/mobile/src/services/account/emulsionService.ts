import { walletApi, type Receipt, type Wallet } from "@booth/protocol";
import type { Http } from "../transport/http";

export class EmulsionService {
  constructor(private readonly http: Http) {}

  wallet(): Promise<Wallet> {
    return this.http.call(walletApi.wallet, {});
  }

  redeem(body: Receipt): Promise<Wallet> {
    return this.http.call(walletApi.redeemReceipt, { body });
  }

  buyAddition(additionId: string): Promise<Wallet> {
    return this.http.call(walletApi.buyAddition, { params: { additionId } });
  }
}
