import { isRefusal, Refusal } from "@booth/protocol";
import type { Caller } from "../account/sessionService";
import type { Dependencies } from "../dependencies";
import type { TryLimit, TryLimiter } from "../runtime/tryLimiter";
import type { DiskReserve } from "./diskReserve";

const DAY_MS = 24 * 60 * 60 * 1000;
const NO_ROOM = "The server has no room for more. Tell whoever runs it.";
const USED_UP =
  "You or your network have sent as much as this server takes in a day. Try again tomorrow.";

export interface Uploader extends Caller {
  address: string;
}

/** What a person and an address may store. It counts stored bytes, since a small upload can grow. */
export class StorageQuota {
  constructor(
    private readonly deps: Dependencies,
    private readonly tries: TryLimiter,
    private readonly reserve: DiskReserve,
  ) {}

  /** Runs `save` if there is room for that many bytes, and refuses otherwise. */
  async spendOn<T>(
    { userId, address }: Uploader,
    bytes: number,
    save: () => Promise<T>,
  ): Promise<T> {
    await this.reserve.check();
    if (this.reserve.isReached) throw new Refusal("unavailable", NO_ROOM);

    const { storedMbADayForPerson, storedMbADayForAddress } =
      this.deps.settings.limits;
    // In kilobytes, to fit the database's 32-bit counts.
    const limit = (key: string, megabytes: number): TryLimit => ({
      key,
      max: megabytes * 1000,
      cost: Math.ceil(bytes / 1000),
      windowMs: DAY_MS,
    });
    const limits = [
      limit(`stored-by:${userId}`, storedMbADayForPerson),
      limit(`stored-from:${address}`, storedMbADayForAddress),
    ];
    return this.tries.spendOn(limits, save).catch((error: unknown) => {
      throw isRefusal(error, "too_many_tries")
        ? new Refusal("too_many_tries", USED_UP)
        : error;
    });
  }
}
