import type { LiveFrame } from "@booth/protocol";
import type { Tile } from "../../types/live";
import { Signal } from "../../utils/signal";

export const STALE_MS = 2000;
/** After this much longer, the portrait takes a stale tile's place. */
export const GONE_MS = 3000;

/** The friends' newest frames. They are kept nowhere else. */
export class LiveTiles {
  readonly changed = new Signal();
  private readonly tiles = new Map<
    string,
    { tile: Tile; timer?: ReturnType<typeof setTimeout> }
  >();

  of(userId: string): Tile | null {
    return this.tiles.get(userId)?.tile ?? null;
  }

  accept({ kind, userId, jpeg }: LiveFrame): void {
    this.show(userId, { jpeg, isStill: kind === "still", isStale: false });
  }

  drop(userId: string): void {
    clearTimeout(this.tiles.get(userId)?.timer);
    if (this.tiles.delete(userId)) this.changed.emit();
  }

  keepOnly(userIds: string[]): void {
    for (const userId of this.tiles.keys()) {
      if (!userIds.includes(userId)) this.drop(userId);
    }
  }

  private show(userId: string, tile: Tile): void {
    clearTimeout(this.tiles.get(userId)?.timer);
    const age = () =>
      tile.isStale
        ? this.drop(userId)
        : this.show(userId, { ...tile, isStale: true });
    const timer = tile.isStill
      ? undefined
      : setTimeout(age, tile.isStale ? GONE_MS : STALE_MS);
    this.tiles.set(userId, { tile, timer });
    this.changed.emit();
  }
}
