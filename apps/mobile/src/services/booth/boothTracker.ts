import type { Booth, Ending, Seat } from "@booth/protocol";
import { Signal } from "../../utils/signal";
import type { Credentials } from "../transport/credentials";

/** The booth that I sit in, from snapshots that may come late, twice or out of order. */
export class BoothTracker {
  booth: Booth | null = null;
  /** Emits once for each newer revision, and with null when the seat is gone. */
  readonly changed = new Signal<
    [booth: Booth | null, previous: Booth | null]
  >();
  /** Emits once when a seat is gone, unless another has replaced it. */
  readonly ended = new Signal<[Ending]>();
  /** Survives `booth`, and a restart if the app restores it, until its ending is known. */
  lastBoothId: string | null = null;
  private readonly revisions = new Map<string, number>();

  constructor(private readonly credentials: Credentials) {}

  get mySeat(): Seat | undefined {
    return this.booth ? this.seatIn(this.booth) : undefined;
  }

  accept(booth: Booth, reason: Ending["reason"] = "left"): void {
    if (booth.revision <= (this.revisions.get(booth.id) ?? 0)) return;
    this.revisions.set(booth.id, booth.revision);

    const seat = this.seatIn(booth);
    if (!seat || seat.left) {
      const closedByMe =
        booth.endReason === "host_left" && booth.hostId === seat?.person.id;
      const isClosing = seat && !closedByMe && booth.state === "closed";
      this.end({
        boothId: booth.id,
        reason: isClosing ? booth.endReason : reason,
      });
      return;
    }
    const isOlderSeat = seat.joinedAt < (this.mySeat?.joinedAt ?? 0);
    if (booth.id === this.booth?.id || !isOlderSeat) this.show(booth);
  }

  end(ending: Ending): void {
    if (ending.boothId !== this.lastBoothId) return;
    this.show(null);
    this.ended.emit(ending);
  }

  /** For signing out. */
  reset(): void {
    this.revisions.clear();
    this.show(null);
  }

  private show(booth: Booth | null): void {
    const previous = this.booth;
    this.booth = booth;
    this.lastBoothId = booth?.id ?? null;
    this.changed.emit(booth, previous);
  }

  private seatIn(booth: Booth): Seat | undefined {
    return booth.seats.find(
      (seat) => seat.person.id === this.credentials.userId,
    );
  }
}
