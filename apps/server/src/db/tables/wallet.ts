export interface WalletTables {
  ownerships: { userId: string; additionId: string; acquiredAt: number };
  walletTxs: {
    id: string;
    userId: string;
    delta: number;
    reason: "purchase" | "addition";
    /** The payment, or the addition. */
    ref: string;
    createdAt: number;
  };
  /** Outlives its buyer's account, so that no receipt is ever credited twice. */
  payments: { hash: string };
}
