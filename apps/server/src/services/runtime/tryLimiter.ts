import { Refusal } from "@booth/protocol";
import { hashOf } from "../../adapters/secrets";
import type { Repositories } from "../../repositories/store";
import type { Dependencies } from "../dependencies";

export interface TryLimit {
  /** What is tried, and by whom. */
  key: string;
  max: number;
  windowMs: number;
  /** How much of `max` this try uses, if more than one. */
  cost?: number;
}

// Keys hold emails and addresses, which need not be kept.
const storedKey = ({ key }: TryLimit) => hashOf(key);

/** Counts tries in the database, so that a limit holds across instances and restarts. */
export class TryLimiter {
  constructor(private readonly deps: Dependencies) {}

  async isUsedUp(limits: TryLimit[]): Promise<boolean> {
    const { store, expiryClock } = this.deps;
    const maxOf = new Map(limits.map((limit) => [storedKey(limit), limit.max]));
    const counts = await store.tries.counts(
      [...maxOf.keys()],
      expiryClock.now(),
    );
    return counts.some(({ key, count }) => count >= (maxOf.get(key) ?? 0));
  }

  /** Refuses once any limit is used up, and counts nothing. */
  async check(limits: TryLimit[]): Promise<void> {
    if (await this.isUsedUp(limits)) throw new Refusal("too_many_tries");
  }

  /** Counts a try, or refuses it if it is one too many. A refused try counts towards nothing. */
  spend(limits: TryLimit[]): Promise<void> {
    return this.deps.store.transaction((tx) => this.spendIn(tx, limits));
  }

  /** The same as part of a change, which spares it a flush to the disk. */
  async spendIn(tx: Repositories, limits: TryLimit[]): Promise<void> {
    for (const limit of limits) {
      if ((await this.count(tx, limit)) > limit.max)
        throw new Refusal("too_many_tries");
    }
  }

  /** Counted before the work, so that tries sent all at once are limited, and not if it fails. */
  async spendOn<T>(limits: TryLimit[], work: () => Promise<T>): Promise<T> {
    await this.spend(limits);
    try {
      return await work();
    } catch (error) {
      await this.refund(limits);
      throw error;
    }
  }

  async refund(limits: TryLimit[]): Promise<void> {
    const { tries } = this.deps.store;
    for (const limit of limits)
      await tries.takeBack(storedKey(limit), limit.cost);
  }

  /** Starts a new window with one try in it. */
  async restart(limit: TryLimit): Promise<void> {
    await this.deps.store.tries.remove(storedKey(limit));
    await this.count(this.deps.store, limit);
  }

  private count({ tries }: Repositories, limit: TryLimit): Promise<number> {
    return tries.add(
      storedKey(limit),
      this.deps.expiryClock.now(),
      limit.windowMs,
      limit.cost,
    );
  }
}
