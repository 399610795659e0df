import type { PictureTake } from "./takes";

/** Makes the small square JPEGs that friends see, at most `side` pixels wide. */
export interface FrameSource {
  /** The viewfinder as it is now, mirrored as a cut is. */
  grab(side: number): Promise<Uint8Array>;
  shrink(take: PictureTake, side: number): Promise<Uint8Array>;
  /** A grab that begins this close to the shutter could delay it. */
  quietMs: number;
  /** The camera's rest between the end of one grab and the next. */
  restMs?: number;
}

/** A friend's newest frame. */
export interface Tile {
  jpeg: Uint8Array;
  /** It is their shot, and stays until they move on. */
  isStill: boolean;
  /** No frame has followed it for a while. */
  isStale: boolean;
}

export interface LiveDevices {
  WebSocket: typeof WebSocket;
  frames: FrameSource;
}

/** What live frames add to the shoot's snapshot. */
export interface LiveFacts {
  /** I have pressed "Show me live" for this booth. */
  isLiveChosen: boolean;
  /** The picture on show was shot live or revealed since, to friends who are still here. */
  isShotShared: boolean;
  /** I pressed "Show me live" just now, or my cell has said for a while that I am going live. */
  isWarned: boolean;
  /** "blocked": the booth can be reached and its frames can't, as behind some proxies. */
  liveLink: "up" | "down" | "blocked";
}

/** What my cell shows on the others' screens. */
export type FriendsView =
  | "nothing"
  /** Nothing yet, and then the camera with no further press. */
  | "soon"
  | "camera"
  /** My last picture, while the camera is muted. */
  | "paused"
  /** The picture that I am reviewing. */
  | "shot"
  /** My locked cut, which every seat sees. */
  | "cut";

export interface LiveTileProps {
  name: string;
  tile: Tile;
}
