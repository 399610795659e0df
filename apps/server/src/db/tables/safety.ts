export interface SafetyTables {
  blocks: { userId: string; blockedId: string; createdAt: number };
}
