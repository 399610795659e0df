import { Duplex } from "node:stream";

const LATENCY_MS = 15;

export type Direction = "up" | "down";

/** One person's way to the server: connections in memory, which can be slow or lose what they carry. */
export class Link {
  /** Until when it was, or will be, at fault. */
  troubledUntil = 0;
  private readonly heldUntil = { up: 0, down: 0 };
  private readonly lostUntil = { up: 0, down: 0 };

  /** `accept` hands the far end to the server, and is false while that is down. */
  constructor(private readonly accept: (socket: Duplex) => boolean) {}

  /** What is sent in this time arrives at its end, in order. */
  hold(direction: Direction, ms: number): void {
    this.troubledUntil = this.heldUntil[direction] = Date.now() + ms;
  }

  /** What is sent in this time never arrives, and at its end those connections break. */
  lose(directions: Direction[], ms: number): void {
    this.troubledUntil = Date.now() + ms;
    for (const direction of directions)
      this.lostUntil[direction] = this.troubledUntil;
  }

  connect(): Duplex {
    const near: Duplex = this.end("up", () => far);
    const far: Duplex = this.end("down", () => near);
    const isReached =
      Date.now() >= this.lostUntil.up &&
      this.accept(Object.assign(far, { remoteAddress: "127.0.0.1" }));
    if (!isReached) setTimeout(() => near.destroy(), LATENCY_MS);
    return near;
  }

  private end(direction: Direction, other: () => Duplex): Duplex {
    let isBroken = false;
    const carry = (bytes: Buffer | null) => {
      if (isBroken) return;
      const lostMs = this.lostUntil[direction] - Date.now();
      const heldMs = Math.max(0, this.heldUntil[direction] - Date.now());
      isBroken = lostMs > 0 || bytes === null;
      if (lostMs > 0)
        setTimeout(
          () => [end, other()].forEach((each) => each.destroy()),
          lostMs,
        );
      else setTimeout(() => other().push(bytes), heldMs + LATENCY_MS);
    };
    const end: Duplex = new Duplex({
      allowHalfOpen: false,
      read: () => undefined,
      writev(chunks, done) {
        carry(Buffer.concat(chunks.map(({ chunk }) => chunk as Buffer)));
        done();
      },
      final(done) {
        carry(null);
        done();
      },
      destroy(_error, done) {
        carry(null);
        done();
      },
    });
    return end;
  }
}
