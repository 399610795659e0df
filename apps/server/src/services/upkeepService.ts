import type { BoothAction } from "../domain/booth/reduce";
import type { BoothChanges } from "./boothChanges";
import type { Dependencies } from "./dependencies";
import type { PresenceService } from "./presenceService";
import { publishRelayed } from "./relay";

const SWEEP_MS = 250;
const SWEEPS_A_BEAT = 4;
/** A gap this long between any instances' beats means that none was serving. */
const OUTAGE_MS = 2500;
const DEAD_AFTER_MS = 10_000;

/**
 * What happens with no request behind it. Every instance sweeps for due booths; the booth's lock
 * and a reducer that ignores a repeat make each deadline fire once.
 */
export class UpkeepService {
  private timer: NodeJS.Timeout | undefined;
  private running: Promise<void> = Promise.resolve();
  private sweeps = 0;
  private hasBeaten = false;
  private mayHaveBeenDown = true;

  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly presence: PresenceService,
  ) {}

  async start(): Promise<void> {
    await this.beat();
    this.schedule();
  }

  async stop(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    await this.running;
    await this.saveBeat(1).catch((err: unknown) => {
      this.deps.log.warn({ err }, "The stop could not be recorded");
    });
  }

  async fireDeadlines(): Promise<void> {
    const { store, clock } = this.deps;
    await this.dispatchAll(await store.booths.dueIds(clock.now()), {
      type: "tick",
    });
  }

  private schedule(): void {
    this.timer = setTimeout(() => {
      this.running = this.sweep().then(() => {
        if (this.timer) this.schedule();
      });
    }, SWEEP_MS);
  }

  private async sweep(): Promise<void> {
    try {
      this.sweeps += 1;
      if (this.mayHaveBeenDown || this.sweeps % SWEEPS_A_BEAT === 0) {
        await this.beat();
      }
      await this.fireDeadlines();
    } catch (err) {
      if (!this.mayHaveBeenDown) this.deps.log.error({ err }, "Upkeep failed");
      this.mayHaveBeenDown = true;
    }
  }

  private async beat(): Promise<void> {
    const { store, clock, publisher } = this.deps;
    const { instanceId } = this.presence;
    const instances = await store.instances.all();
    const now = clock.now();

    // Excused before our own beat is saved, which would hide the gap from the other instances.
    const lastBeatAt = Math.max(...instances.map(({ beatAt }) => beatAt));
    if (
      this.mayHaveBeenDown &&
      instances.length > 0 &&
      now - lastBeatAt > OUTAGE_MS
    ) {
      await this.dispatchAll(await store.booths.occupiedIds(), {
        type: "excuseOutage",
        since: lastBeatAt,
      });
    }
    await this.saveBeat(0);
    this.mayHaveBeenDown = false;

    // Another instance took us for dead and forgot our connections, so they must sync again.
    if (this.hasBeaten && !instances.some(({ id }) => id === instanceId)) {
      publisher.disconnectLocal();
    }
    this.hasBeaten = true;

    const instanceIds = instances
      .filter(({ stopped, beatAt }) => stopped || now - beatAt > DEAD_AFTER_MS)
      .map(({ id }) => id)
      .filter((id) => id !== instanceId);
    if (instanceIds.length > 0) {
      await this.dispatchAll(await store.booths.occupiedIds(), {
        type: "loseInstances",
        instanceIds,
      });
      await store.instances.remove(instanceIds);
    }
    await this.presence.retryDrops();
    await publishRelayed(this.deps);
    await store.tries.removeExpired(now);
  }

  private saveBeat(stopped: 0 | 1): Promise<void> {
    const { store, clock } = this.deps;
    const id = this.presence.instanceId;
    return store.instances.save({ id, beatAt: clock.now(), stopped });
  }

  private async dispatchAll(boothIds: string[], action: BoothAction) {
    for (const id of boothIds) await this.changes.dispatch(id, action);
  }
}
