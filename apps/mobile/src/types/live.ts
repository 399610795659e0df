import type { PictureTake } from "./takes";

/** Makes the small square JPEGs that friends see, at most `side` pixels wide. */
export interface FrameSource {
  /** The viewfinder as it is now, mirrored as a cut is. */
  grab(side: number): Promise<Uint8Array>;
  shrink(take: PictureTake, side: number): Promise<Uint8Array>;
  /** A grab that begins this close to the shutter could delay it. */
  quietMs: number;
}

/** A friend's newest frame. */
export interface Tile {
  jpeg: Uint8Array;
  /** It is their shot, and stays until they move on. */
  isStill: boolean;
  /** No frame has followed it for a while. */
  isStale: boolean;
}

export interface LiveState {
  /** I have pressed "Show me live" for this booth. */
  isChosen: boolean;
  /** The server holds a frame of mine. */
  isSeen: boolean;
}

export interface LiveTileProps {
  name: string;
  tile: Tile;
}
