/** The share of a link that frames may take. The rest keeps its queue empty for clock probes. */
const LINK_SHARE = 0.4;
const SAMPLES = 8;
const TIME_EVERY_MS = 400;
/** A ping this much later than the quickest means that the link has stalled. */
const STALL_MS = 500;

/**
 * Says when the next live frame may leave, on either leg. What a frame costs the link is the
 * quickest round trip of a ping sent right behind one, less the quickest of a ping sent alone.
 */
export class Pacer {
  private readonly trips = { alone: [] as number[], behind: [] as number[] };
  private readonly unanswered: { sentAt: number; kind: "alone" | "behind" }[] =
    [];
  private sentAt = -Infinity;
  private timedAt = -Infinity;
  private sent = 0;
  /** Zero until both kinds of ping have come back. */
  costMs = 0;

  /** `firstFrames` may leave before anything is known of the link. */
  constructor(private readonly firstFrames: number) {}

  /** Infinity means until the next answer. */
  waitMs(now: number): number {
    const { alone, behind } = this.trips;
    if (behind.length === 0) return this.sent < this.firstFrames ? 0 : Infinity;
    if (this.silenceMs(now) > Math.min(...alone) + STALL_MS) return Infinity;
    return Math.max(0, this.sentAt + this.costMs / LINK_SHARE - now);
  }

  /** How long the oldest ping has gone unanswered. */
  silenceMs(now: number): number {
    return now - (this.unanswered[0]?.sentAt ?? now);
  }

  /** Returns whether a ping must follow this frame. */
  noteFrame(now: number): boolean {
    this.sent += 1;
    this.sentAt = now;
    if (now < this.timedAt + TIME_EVERY_MS) return false;
    this.timedAt = now;
    this.unanswered.push({ sentAt: now, kind: "behind" });
    return true;
  }

  notePing(now: number): void {
    this.unanswered.push({ sentAt: now, kind: "alone" });
  }

  /** Answers come in the order of their pings. */
  noteAnswer(now: number): void {
    const ping = this.unanswered.shift();
    if (!ping) return;
    const trips = this.trips[ping.kind];
    if (trips.push(now - ping.sentAt) > SAMPLES) trips.shift();
    const cost = Math.min(...this.trips.behind) - Math.min(...this.trips.alone);
    this.costMs = Number.isFinite(cost) ? Math.max(0, cost) : 0;
  }
}
