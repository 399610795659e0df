export interface RuntimeTables {
  /** One row, whose id tells this database from any other. */
  installation: { id: string };
  instances: { id: string; beatAt: number; stopped: 0 | 1 };
  relay: { id: string; leftAt: number; messages: string };
  tries: { key: string; count: number; resetAt: number };
}
