const SAMPLES = 8;
const TIME_EVERY_MS = 400;
/** A ping this much later than the quickest means that the link has stalled. */
const STALL_MS = 500;
const SILENCE_LIMIT_MS = 10_000;

/**
 * Says when the next live frame may leave, on either leg. What a frame costs the link is the
 * quickest recent round trip of a ping sent right behind one, less the link's bare round trip.
 */
export class Pacer {
  /** The quickest ever, since a recent one may have queued behind frames. */
  roundTripMs = Infinity;
  private readonly timedTrips: number[] = [];
  private readonly unanswered: { sentAt: number; isTimed: boolean }[] = [];
  private sentAt = -Infinity;
  private timedAt = -Infinity;
  private sent = 0;

  constructor(
    /** The share of the link that frames may take. The rest keeps its queue empty for clock probes. */
    private readonly share: number,
    /** How many may leave before anything is known of the link. */
    private readonly firstFrames: number,
  ) {}

  get costMs(): number {
    const { timedTrips, roundTripMs } = this;
    return timedTrips.length ? Math.min(...timedTrips) - roundTripMs : 0;
  }

  /** Infinity means until the next answer. */
  waitMs(now: number): number {
    if (this.timedTrips.length === 0)
      return this.sent < this.firstFrames ? 0 : Infinity;
    if (this.silenceMs(now) > this.roundTripMs + STALL_MS) return Infinity;
    return Math.max(0, this.sentAt + this.costMs / this.share - now);
  }

  /** The other end has stopped answering, so the connection should be given up. */
  isSilent(now: number): boolean {
    return this.silenceMs(now) > SILENCE_LIMIT_MS;
  }

  /** Returns whether a ping must follow this frame. */
  noteFrame(now: number): boolean {
    this.sent += 1;
    this.sentAt = now;
    if (now < this.timedAt + TIME_EVERY_MS) return false;
    this.timedAt = now;
    this.unanswered.push({ sentAt: now, isTimed: true });
    return true;
  }

  /** Returns whether a regular ping must be sent. While frames flow, theirs are enough. */
  notePing(now: number): boolean {
    if (now < this.timedAt + 2 * TIME_EVERY_MS) return false;
    this.unanswered.push({ sentAt: now, isTimed: false });
    return true;
  }

  /** Answers come in the order of their pings. */
  noteAnswer(now: number): void {
    const ping = this.unanswered.shift();
    if (!ping) return;
    const trip = now - ping.sentAt;
    this.noteRoundTrip(trip);
    if (ping.isTimed && this.timedTrips.push(trip) > SAMPLES)
      this.timedTrips.shift();
  }

  /** Takes a round trip that was measured elsewhere on the same link. */
  noteRoundTrip(ms: number): void {
    this.roundTripMs = Math.min(this.roundTripMs, ms);
  }

  /** How long the oldest ping has gone unanswered. */
  private silenceMs(now: number): number {
    return now - (this.unanswered[0]?.sentAt ?? now);
  }
}
