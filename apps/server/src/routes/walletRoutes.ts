import { walletApi } from "@booth/protocol";
import type { Services } from "../services";
import type { Route } from "./router";

export function walletRoutes(route: Route, { wallets }: Services) {
  route(walletApi.wallet, ({ caller, isLocal }) =>
    wallets.show({ ...caller, isLocal }),
  );
  route(walletApi.redeemReceipt, ({ caller, isLocal, body }) =>
    wallets.redeem({ ...caller, isLocal }, body),
  );
  route(walletApi.buyAddition, ({ caller, isLocal, params }) =>
    wallets.buyAddition({ ...caller, isLocal }, params.additionId),
  );
}
