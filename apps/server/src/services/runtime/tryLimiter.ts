import { Refusal } from "@booth/protocol";
import { hashOf } from "../../adapters/secrets";
import type { Dependencies } from "../dependencies";

export interface TryLimit {
  /** What is tried, and by whom. */
  key: string;
  max: number;
  windowMs: number;
}

// Keys hold emails and addresses, which need not be kept.
const storedKey = ({ key }: TryLimit) => hashOf(key);

/** Counts tries in the database, so that a limit holds across instances and restarts. */
export class TryLimiter {
  constructor(private readonly deps: Dependencies) {}

  /** Refuses once any limit is used up, and counts nothing. */
  async check(limits: TryLimit[]): Promise<void> {
    const { store, clock } = this.deps;
    const maxOf = new Map(limits.map((limit) => [storedKey(limit), limit.max]));
    const counts = await store.tries.counts([...maxOf.keys()], clock.now());
    if (counts.some(({ key, count }) => count >= (maxOf.get(key) ?? 0))) {
      throw new Refusal("too_many_tries");
    }
  }

  /** Counts a try, and refuses it if it is one too many. */
  async spend(limits: TryLimit[]): Promise<void> {
    const { store, clock } = this.deps;
    for (const limit of limits) {
      const key = storedKey(limit);
      const count = await store.tries.add(key, clock.now(), limit.windowMs);
      if (count > limit.max) throw new Refusal("too_many_tries");
    }
  }

  forgive(limit: TryLimit): Promise<void> {
    return this.deps.store.tries.remove(storedKey(limit));
  }
}
