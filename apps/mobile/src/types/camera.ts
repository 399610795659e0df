import type { Photo } from "./takes";

/** Why a seat has no camera. Such a seat is ready with the library. */
export type CameraProblem =
  | "denied"
  | "busy"
  | "missing"
  | "unplugged"
  | "insecure"
  /** The browser shows the camera, and a canvas gets nothing from it. */
  | "blank"
  /** The browser answers every reading of a canvas with a pattern. */
  | "scrambled";

export type CameraState =
  | "off"
  /** The permission has yet to be asked for. */
  | "unasked"
  | "asking"
  /** The preview is on show, and waits for its first frame. */
  | "starting"
  | "live"
  /** The system has stopped its frames for now, as during a call. */
  | "muted"
  | CameraProblem;

/** The front camera of a phone or a browser. `Preview` is the view that shows it. */
export interface CameraDriver<Preview> {
  /** Never shows a prompt. */
  permission(): Promise<"granted" | "unasked" | "denied" | "insecure">;
  /** Asks for the permission if need be. `onLost` reports a camera that stops later. */
  start(
    onLost: (problem: CameraProblem) => void,
    onMuted: (isMuted: boolean) => void,
  ): Promise<"starting" | CameraProblem>;
  stop(): void;
  show(preview: Preview | null): void;
  /**
   * Only where frames come with their time. Resolves once the frame of `moment`, by
   * `performance.now()`, is the one that `take` would get.
   */
  reach?(moment: number): Promise<void>;
  /** The viewfinder's square, mirrored as it is shown. The camera is told before this returns. */
  take(): Promise<Photo>;
  /** Only in a browser, since a computer can have several cameras. */
  choice?: {
    /** Says whether there are several, now and as they come and go. Returns how to stop. */
    watch(onChange: (hasSeveral: boolean) => void): () => void;
    /** It takes effect at the next start, and is remembered. */
    chooseNext(): Promise<void>;
  };
}

export interface CameraPreviewProps<Preview> {
  ref: (preview: Preview | null) => void;
  onLive: () => void;
  onFailure: () => void;
}

/** How a person takes back a refused permission on this platform. */
export interface PermissionHelp {
  words: string;
  openSettings?: () => void;
  /** A phone's browser, whose file input opens the camera app even on plain HTTP. */
  hasCameraApp?: boolean;
}

/** A computer's camera, open for a portrait. */
export interface Webcam<Preview> {
  state: CameraState;
  /** Each opening needs a preview of its own. */
  opening: number;
  preview: CameraPreviewProps<Preview>;
  help: PermissionHelp;
  onShoot: () => void;
  onRetry: () => void;
  onSwitch: (() => void) | null;
  onClose: () => void;
}
