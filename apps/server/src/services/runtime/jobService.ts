import type { FollowingClock } from "../../adapters/followingClock";
import type { BoothChanges } from "../booth/boothChanges";
import type { Dependencies } from "../dependencies";
import { InstanceService } from "./instanceService";
import type { DiskReserve } from "../media/diskReserve";
import type { OrphanService } from "../media/orphanService";
import type { PresenceService } from "../booth/presenceService";
import { publishOutbox } from "./outbox";
import { RepeatingJob } from "./repeatingJob";
import type { AccountStatusService } from "../account/accountStatusService";
import type { NameOnlyService } from "../account/nameOnlyService";

const DEADLINES_MS = 250;
const BEAT_MS = 1000;
const EXPIRY_MS = 60 * 1000;
const ORPHANS_MS = 10 * 60 * 1000;

/**
 * What happens with no request behind it. Every instance sweeps for due booths; the booth's lock
 * and a reducer that ignores a repeat make each deadline fire once.
 */
export class JobService {
  private readonly instance: InstanceService;
  private readonly stopping = new AbortController();
  private jobs: RepeatingJob[] = [];
  private hasMedia = true;

  constructor(
    private readonly deps: Dependencies,
    private readonly changes: BoothChanges,
    private readonly presence: PresenceService,
    private readonly orphans: OrphanService,
    private readonly reserve: DiskReserve,
    private readonly accountStatus: AccountStatusService,
    private readonly nameOnly: NameOnlyService,
  ) {
    this.instance = new InstanceService(deps, changes, presence.instanceId);
  }

  /** Whether the database took the last beat, and the media store passed its last check. */
  get isHealthy(): boolean {
    return this.instance.isServing && this.hasMedia;
  }

  get hasRoom(): boolean {
    return !this.reserve.isReached;
  }

  /** `follower` is the services' clock, unless a test has given them its own. */
  async start(follower?: FollowingClock): Promise<void> {
    const { deps, instance, orphans, stopping } = this;
    await this.reserve.check();
    await instance.beat();
    await instance.forgetDead();

    const every = (ms: number, name: string, work: () => Promise<unknown>) =>
      new RepeatingJob(name, ms, work, deps.log);
    // Each has a loop of its own, so that a long pass over the booths never delays a beat.
    this.jobs = [
      every(DEADLINES_MS, "deadlines", () => this.fireDeadlines()),
      every(BEAT_MS, "beat", () => instance.beat(follower)),
      every(BEAT_MS, "instances", () => instance.forgetDead()),
      every(BEAT_MS, "media", () => this.checkMedia()),
      every(BEAT_MS, "disk", () => this.reserve.check()),
      every(BEAT_MS, "scrub", deps.finishScrub),
      every(BEAT_MS, "drops", () => this.presence.retryDrops()),
      every(BEAT_MS, "outbox", () => publishOutbox(deps)),
      every(EXPIRY_MS, "expiry", () => this.removeExpired()),
      every(EXPIRY_MS, "deletions", () => this.accountStatus.finishDeletions()),
      every(ORPHANS_MS, "unused names", () => this.nameOnly.removeUnused()),
      every(ORPHANS_MS, "orphans", () => orphans.sweepIfDue(stopping.signal)),
    ];
    for (const job of this.jobs) job.start();
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.jobs.map((job) => job.stop()));
    await this.instance.recordStop().catch((err: unknown) => {
      this.deps.log.warn({ err }, "The stop could not be recorded");
    });
  }

  async fireDeadlines(): Promise<void> {
    const { store, clock } = this.deps;
    // After an outage, deadlines wait until the time lost has been excused.
    if (!this.instance.isServing) return;
    const dueIds = await store.booths.dueIds(clock.now());
    await this.changes.dispatchAll(dueIds, { type: "tick" });
  }

  async removeExpired(): Promise<void> {
    const { store, expiryClock } = this.deps;
    const now = expiryClock.now();
    await store.tries.removeExpired(now);
    await store.sessions.removeExpired(now);
    await store.oneTimeSecrets.removeExpired(now);
  }

  private async checkMedia(): Promise<void> {
    try {
      await this.deps.media.check();
      this.hasMedia = true;
    } catch (error) {
      this.hasMedia = false;
      throw error;
    }
  }
}
