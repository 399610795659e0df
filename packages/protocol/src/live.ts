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
  /** Who may see the sender's next stills: those who were there when it was shot. */
  | { kind: "audience"; userIds: string[] }
  /** With the link's bare round trip, which the device knows best from its clock probes. */
  | { kind: "ping"; ms: number }
  /** With the pause between frames that a server under load asks for. */
  | { kind: "pong"; ms: number };

// The first byte is the kind. A frame goes on with its sender's id in ASCII, and then the JPEG;
// an audience with its ids; a ping or a pong with its milliseconds in two bytes.
const KINDS = [
  "moving",
  "still",
  "hidden",
  "ping",
  "pong",
  "audience",
] as const;
const ID_LENGTH = 36;
const EACH_ID = new RegExp(`.{${ID_LENGTH}}`, "g");
const JPEG_AT = 1 + ID_LENGTH;
const ids = new TextDecoder();

export function encodeLive(message: LiveMessage): Uint8Array<ArrayBuffer> {
  const kind = KINDS.indexOf(message.kind);
  if ("ms" in message) {
    const ms = Math.min(message.ms, 0xffff);
    return Uint8Array.of(kind, ms >> 8, ms);
  }
  if ("userIds" in message)
    return Uint8Array.of(
      kind,
      ...new TextEncoder().encode(message.userIds.join("")),
    );

  const jpeg = message.kind === "hidden" ? [] : message.jpeg;
  const bytes = new Uint8Array(JPEG_AT + jpeg.length);
  bytes.set([kind, ...new TextEncoder().encode(message.userId)]);
  bytes.set(jpeg, JPEG_AT);
  return bytes;
}

/** Null for anything else, such as a kind that a newer server has added. */
export function decodeLive(bytes: Uint8Array): LiveMessage | null {
  const kind = KINDS[bytes[0] ?? -1];
  if (kind === "ping" || kind === "pong")
    return { kind, ms: (bytes[1] ?? 0) * 256 + (bytes[2] ?? 0) };
  if (kind === "audience")
    return {
      kind,
      userIds: ids.decode(bytes.subarray(1)).match(EACH_ID) ?? [],
    };
  if (!kind || bytes.length < JPEG_AT) return null;

  const userId = ids.decode(bytes.subarray(1, JPEG_AT));
  return kind === "hidden"
    ? { kind, userId }
    : { kind, userId, jpeg: bytes.subarray(JPEG_AT) };
}
