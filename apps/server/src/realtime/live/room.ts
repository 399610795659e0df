import {
  decodeLive,
  DEFAULT_LOOK_ID,
  hasLiveFrames,
  isLiveDevice,
  jpegSide,
  MAX_FRAME_SIDE,
  type Booth,
  type LookId,
  type Seat,
} from "@booth/protocol";
import type { WebSocket } from "ws";
import { Viewer } from "./viewer";

// Three times what the app sends, so that a stalled link's backlog passes.
const MESSAGES_A_SECOND = 60;
const BYTES_A_SECOND = 256 * 1024;
/** A newcomer is not greeted with a moving frame older than this. */
const FRESH_MS = 1500;

export interface Device {
  userId: string;
  deviceId: string;
}

interface Member extends Device {
  socket: WebSocket;
  viewer: Viewer;
  /** Who may see this member's stills: those that it names, or else those seated when it came. */
  audience: string[];
  /** Since the last `beat`. */
  received: { messages: number; bytes: number };
}

interface Shown {
  frame: Uint8Array;
  freshUntil: number;
  /** Only a still has one. */
  audience: string[] | null;
}

const isFor = (userId: string, { audience }: Shown) =>
  audience?.includes(userId) ?? true;

const pairOf = (one: string, other: string) =>
  one < other ? one + other : other + one;

/** One booth's live frames: the newest of each seat, in memory and undecoded. */
export class LiveRoom {
  /** Handshakes under way, for which the room must go on following its booth. */
  admitting = 0;
  private booth: Booth | undefined;
  private readonly members = new Map<string, Member>();
  private readonly newest = new Map<string, Shown>();
  /** A block holds for as long as the room lasts. */
  private readonly blockedPairs = new Set<string>();

  constructor(private readonly pauseMs: () => number) {}

  get devices(): Device[] {
    return [...this.members.values()];
  }

  /** Of a booth that has frames. */
  get seats(): Seat[] {
    return this.booth && hasLiveFrames(this.booth) ? this.booth.seats : [];
  }

  get lookId(): LookId {
    return this.booth?.lookId ?? DEFAULT_LOOK_ID;
  }

  admits({ userId, deviceId }: Device): boolean {
    return !!this.booth && isLiveDevice(this.booth, userId, deviceId);
  }

  /** Takes any revision, and ends the frames of whoever has lost their seat or its camera. */
  follow(booth: Booth): void {
    if (booth.revision <= (this.booth?.revision ?? 0)) return;
    this.booth = booth;
    for (const member of this.members.values()) {
      if (!this.admits(member)) this.remove(member.userId);
    }
    for (const senderId of this.newest.keys()) {
      if (this.hasBackdrop(senderId)) this.hide(senderId);
    }
  }

  block(userId: string, otherId: string): void {
    this.blockedPairs.add(pairOf(userId, otherId));
    this.members.get(userId)?.viewer.hide(otherId);
    this.members.get(otherId)?.viewer.hide(userId);
  }

  add(device: Device, socket: WebSocket): void {
    const { userId } = device;
    this.remove(userId);
    const received = { messages: 0, bytes: 0 };
    const audience = this.seats.map(({ person }) => person.id);
    const member = {
      ...device,
      socket,
      received,
      audience,
      viewer: new Viewer(socket),
    };
    this.members.set(userId, member);

    const isCurrent = () => this.members.get(userId) === member;
    socket.on("message", (bytes: Buffer) => {
      if (isCurrent() && !this.receive(member, bytes)) this.remove(userId);
    });
    socket.on("ping", (bytes) => {
      if (isCurrent() && !isWithinLimits(member, bytes)) this.remove(userId);
    });
    socket.on("error", () => socket.terminate());
    socket.on("close", () => isCurrent() && this.remove(userId));

    for (const [senderId, shown] of this.newest) {
      if (performance.now() < shown.freshUntil)
        this.pass(senderId, shown, member);
    }
  }

  remove(userId: string): void {
    this.members.get(userId)?.socket.terminate();
    this.members.delete(userId);
    this.hide(userId);
  }

  /** Call it every second. */
  beat(): void {
    for (const member of this.members.values()) {
      member.received = { messages: 0, bytes: 0 };
      member.viewer.ping();
    }
  }

  /** Passes an encoded frame on to the other seats. */
  show(senderId: string, frame: Uint8Array, isStill: boolean): void {
    if (this.hasBackdrop(senderId)) return;
    const freshUntil = isStill ? Infinity : performance.now() + FRESH_MS;
    const audience = isStill
      ? (this.members.get(senderId)?.audience ?? [])
      : null;
    const shown = { frame, freshUntil, audience };
    this.newest.set(senderId, shown);
    for (const member of this.members.values())
      this.pass(senderId, shown, member);
  }

  private pass(senderId: string, shown: Shown, { userId, viewer }: Member) {
    if (this.maySee(userId, senderId) && isFor(userId, shown))
      viewer.show(senderId, shown.frame);
    else viewer.hide(senderId);
  }

  /** A frame would show the room that their locked cut leaves out. */
  private hasBackdrop(senderId: string): boolean {
    return this.seats.some(
      ({ person, cut }) => cut?.hasBackdrop && person.id === senderId,
    );
  }

  private hide(senderId: string): void {
    this.newest.delete(senderId);
    for (const { viewer } of this.members.values()) viewer.hide(senderId);
  }

  private maySee(userId: string, senderId: string): boolean {
    const { blockedPairs } = this;
    if (userId === senderId) return false;
    return (
      blockedPairs.size === 0 || !blockedPairs.has(pairOf(userId, senderId))
    );
  }

  /** False for anything that the app would never send. */
  private receive(member: Member, bytes: Uint8Array): boolean {
    const message = isWithinLimits(member, bytes) && decodeLive(bytes);
    if (!message || message.kind === "pong") return false;
    if (message.kind === "ping") {
      member.viewer.answer(message.ms, this.pauseMs());
      return true;
    }
    if (message.kind === "audience") {
      member.audience = message.userIds;
      return true;
    }
    if (message.userId !== member.userId) return false;
    if (message.kind === "hidden") this.hide(member.userId);
    else if (jpegSide(message.jpeg) > MAX_FRAME_SIDE) return false;
    else this.show(member.userId, bytes, message.kind === "still");
    return true;
  }
}

function isWithinLimits({ received }: Member, bytes: Uint8Array): boolean {
  received.messages += 1;
  received.bytes += bytes.length;
  return (
    received.messages <= MESSAGES_A_SECOND && received.bytes <= BYTES_A_SECOND
  );
}
