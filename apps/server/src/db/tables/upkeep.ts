export interface UpkeepTables {
  instances: { id: string; beatAt: number; stopped: 0 | 1 };
  tries: { key: string; count: number; resetAt: number };
}
