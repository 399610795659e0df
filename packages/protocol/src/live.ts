import type { Booth } from "./booth";

// Live frames have a WebSocket of their own, so that none queues before a clock probe.
// Its address is `/live?booth=ID&device=ID`, and its subprotocols are this one and the token.
export const LIVE_PATH = "/live";
export const LIVE_PROTOCOL = "booth-live-1";

export const FRAME_JPEG_QUALITY = 0.5;
export const MAX_FRAME_SIDE = 320;
export const MAX_FRAME_BYTES = 32 * 1024;

/** Only among friends, and only until Strip Lab. */
export const hasLiveFrames = ({ kind, state }: Booth): boolean =>
  kind === "private" && (state === "waiting" || state === "shooting");

/** The one device of a seat that may send and see frames: the one that holds its camera. */
export const isLiveDevice = (booth: Booth, userId: string, deviceId: string) =>
  hasLiveFrames(booth) &&
  booth.seats.some(
    (seat) => seat.person.id === userId && seat.cameraDeviceId === deviceId,
  );

export interface LiveFrame {
  /** A still stays on show. A moving frame goes stale unless another follows. */
  kind: "moving" | "still";
  userId: string;
  jpeg: Uint8Array;
}

export type LiveMessage =
  | LiveFrame
  | { kind: "hidden"; userId: string }
  | { kind: "ping" }
  /** A server under load asks for this pause between frames. */
  | { kind: "pong"; pauseMs: number };

// The first byte is the kind. A frame goes on with its sender's id in ASCII, and then the JPEG.
const KINDS = ["moving", "still", "hidden", "ping", "pong"] as const;
const JPEG_AT = 1 + 36;
const PAUSE_STEP_MS = 10;

export function encodeLive(message: LiveMessage): Uint8Array<ArrayBuffer> {
  const kind = KINDS.indexOf(message.kind);
  if (message.kind === "ping") return Uint8Array.of(kind);
  if (message.kind === "pong")
    return Uint8Array.of(kind, message.pauseMs / PAUSE_STEP_MS);

  const jpeg = message.kind === "hidden" ? [] : message.jpeg;
  const bytes = new Uint8Array(JPEG_AT + jpeg.length);
  bytes.set([kind, ...new TextEncoder().encode(message.userId)]);
  bytes.set(jpeg, JPEG_AT);
  return bytes;
}

/** Null for anything else, such as a kind that a newer server has added. */
export function decodeLive(bytes: Uint8Array): LiveMessage | null {
  const kind = KINDS[bytes[0] ?? -1];
  if (kind === "ping") return { kind };
  if (kind === "pong")
    return { kind, pauseMs: (bytes[1] ?? 0) * PAUSE_STEP_MS };
  if (!kind || bytes.length < JPEG_AT) return null;

  const userId = new TextDecoder().decode(bytes.subarray(1, JPEG_AT));
  return kind === "hidden"
    ? { kind, userId }
    : { kind, userId, jpeg: bytes.subarray(JPEG_AT) };
}
