import type { FollowingClock } from "../../adapters/followingClock";
import type { BoothChanges } from "../booth/boothChanges";
import type { Dependencies } from "../dependencies";

/** A gap this long between any instances' beats means that none was serving. */
const OUTAGE_MS = 2500;
export const DEAD_AFTER_MS = 10_000;

/** This instance's life among the others: its beat, its clock, outages, and their deaths. */
export class InstanceService {
  /** Null from a failed beat or a jump of the clock until the time lost has been excused. */
  private servingSince: number | null = null;
  private hasBeaten = false;
  private hasJumped = false;

  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly id: string,
  ) {}

  get isServing(): boolean {
    return this.servingSince !== null;
  }

  async beat(follower?: FollowingClock): Promise<void> {
    const { store, clock, publisher } = this.deps;
    try {
      if (follower) await this.keepTime(follower);
      if (!this.isServing) await this.excuseOutage();
      const wasKnown = await store.instances.beat(this.id, clock.now());
      if (this.hasBeaten) {
        // Another instance took us for dead and forgot our connections, so they must sync again.
        if (!wasKnown) publisher.disconnectLocal();
        if (!this.isServing) publisher.catchUp();
      }
      this.hasBeaten = true;
      this.hasJumped = false;
      this.servingSince ??= clock.now();
    } catch (error) {
      this.servingSince = null;
      throw error;
    }
  }

  /** Marks as away whoever was connected to an instance that is gone. */
  async forgetDead(): Promise<void> {
    const { store, clock, publisher, settings } = this.deps;
    const now = clock.now();
    const instances = await store.instances.all();
    const { servingSince } = this;
    if (servingSince === null) return;

    // The others get as long to return from an outage as to miss beats. SQLite has no others.
    const isOverdue = (beatAt: number) =>
      !settings.databaseUrl ||
      // A beat far in the future is from before the clock was set back.
      Math.min(Math.abs(now - beatAt), now - servingSince) > DEAD_AFTER_MS;
    const dead = instances.filter(
      ({ id, stopped, beatAt }) =>
        id !== this.id && (stopped || isOverdue(beatAt)),
    );
    if (dead.length === 0) return;

    const instanceIds = dead.map(({ id }) => id);
    await this.changes.dispatchAll(await store.booths.occupiedIds(), {
      type: "loseInstances",
      instanceIds,
    });
    await store.instances.remove(instanceIds);
    // One that crashed may have committed a change and never published it.
    if (dead.some(({ stopped }) => !stopped)) publisher.catchUp();
  }

  recordStop(): Promise<void> {
    const { store, clock } = this.deps;
    // The last good beat stays, so that an outage which is still going on is excused in full.
    return store.instances.stop(
      this.id,
      this.isServing ? clock.now() : undefined,
    );
  }

  private async keepTime(follower: FollowingClock): Promise<void> {
    const { store, publisher, settings, log, expiryClock } = this.deps;
    if (await follower.creep()) return;
    // Alone, a wrong date harms no countdown. Among others, disagreeing does more harm than a jump.
    if (
      !settings.databaseUrl &&
      (await store.booths.isCountingDown(follower.now()))
    )
      return;

    this.servingSince = null;
    const from = follower.now();
    await follower.jump();
    expiryClock.noticeGap(from);
    this.hasJumped = true;
    log.warn("The clock was far off, and has been set");
    // Phones measure the clock afresh when they connect.
    publisher.disconnectLocal();
  }

  /** Comes before our own beat, which would hide the gap from the other instances. */
  private async excuseOutage(): Promise<void> {
    const { store, clock, expiryClock } = this.deps;
    const instances = await store.instances.all();
    const since = Math.max(...instances.map(({ beatAt }) => beatAt));
    const gap = instances.length > 0 ? clock.now() - since : 0;
    if (Math.abs(gap) > OUTAGE_MS) {
      expiryClock.noticeGap(since);
      await this.changes.dispatchAll(await store.booths.occupiedIds(), {
        type: this.hasJumped || gap < 0 ? "followClock" : "excuseOutage",
        since,
      });
    }
  }
}
