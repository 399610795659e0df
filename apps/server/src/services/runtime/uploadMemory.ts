import { Refusal } from "@booth/protocol";
import type { Limits } from "../../config/limits";

/** An upload may take a quarter of what is free, so large ones always leave room for cuts. */
const SHARE_OF_FREE = 1 / 4;
/** An upload is sure of its place only while it is on course to arrive in this time. */
const ARRIVE_WITHIN_MS = 5000;
/** Above any cut that the app makes. A larger upload pushes no other out. */
const SMALL_BYTES = 2 * 1024 * 1024;

export interface Upload {
  readonly userId: string;
  readonly bytes: number;
  /** How much has arrived, from 0 to 1. */
  readonly progress: number;
  /** Stops reading, answers `busy` and gives the memory back. */
  evict(): void;
}

/** Shares this instance's memory among the uploads under way. */
export class UploadMemory {
  private readonly startedAt = new Map<Upload, number>();
  private readonly countOf = new Map<string, number>();
  private heldBytes = 0;

  constructor(private readonly limits: Limits) {}

  /** Sets memory aside for a body before it is read, or refuses. */
  reserve(upload: Upload): void {
    const { userId, bytes } = upload;
    const count = () => this.countOf.get(userId) ?? 0;
    if (count() >= this.limits.uploadsForAccount || !this.makeRoom(bytes))
      throw new Refusal("busy");
    this.startedAt.set(upload, performance.now());
    this.countOf.set(userId, count() + 1);
    this.heldBytes += bytes;
  }

  release(upload: Upload): void {
    if (!this.startedAt.delete(upload)) return;
    const left = (this.countOf.get(upload.userId) ?? 1) - 1;
    if (left > 0) this.countOf.set(upload.userId, left);
    else this.countOf.delete(upload.userId);
    this.heldBytes -= upload.bytes;
  }

  /** Those that have sent least go first, so on a crowded Wi-Fi the nearly finished still finish. */
  private makeRoom(bytes: number): boolean {
    const fits = () =>
      bytes <= (this.limits.uploadBytes - this.heldBytes) * SHARE_OF_FREE;
    if (fits() || bytes > SMALL_BYTES) return fits();

    const now = performance.now();
    const slow = [...this.startedAt]
      .filter(
        ([{ progress }, at]) =>
          progress < Math.min(1, (now - at) / ARRIVE_WITHIN_MS),
      )
      .sort(([one], [other]) => one.progress - other.progress);
    for (const [upload] of slow) {
      upload.evict();
      if (fits()) return true;
    }
    return false;
  }
}
