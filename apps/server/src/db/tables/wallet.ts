export interface WalletTables {
  ownerships: { userId: string; additionId: string; acquiredAt: number };
}
