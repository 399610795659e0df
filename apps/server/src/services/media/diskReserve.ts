import type { DiskSpace } from "../../adapters/diskSpace";
import type { Dependencies } from "../dependencies";

const DEFAULT_RESERVE = { mostMb: 500, shareOfDisk: 0.1 };

/** Free space that uploads may not take, since starting, deleting and removing a cut all write. */
export class DiskReserve {
  /** As of the last check. */
  isReached = false;

  constructor(private readonly deps: Dependencies) {}

  /** Measures the disks, and tells the operator of a change. */
  async check(): Promise<void> {
    const { diskSpace, log } = this.deps;
    const low = (await diskSpace()).find(
      (disk) => disk.freeMb < this.reserveMbOn(disk),
    );
    if (low && !this.isReached) {
      log.error(
        { ...low, reserveMb: this.reserveMbOn(low) },
        "The disk is nearly full, so uploads are refused. Free some space.",
      );
    }
    if (!low && this.isReached) log.warn("The disk has room for uploads again");
    this.isReached = low !== undefined;
  }

  private reserveMbOn({ sizeMb }: DiskSpace): number {
    const { mostMb, shareOfDisk } = DEFAULT_RESERVE;
    return (
      this.deps.settings.limits.diskReserveMb ??
      Math.min(mostMb, sizeMb * shareOfDisk)
    );
  }
}
