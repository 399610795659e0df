import { z } from "zod";
import {
  Attention,
  Booth,
  BoothKind,
  CutSource,
  Ending,
  LeaveEffect,
  LobbyPage,
  Offer,
  PartyEntry,
  PoseId,
  Reaction,
  SeatIndex,
  SeatProgress,
  Stickers,
  Visibility,
  WayBack,
} from "./booth";
import { AdditionId } from "./catalogue";
import { Bytes, Done, Id, Moment } from "./endpoint";
import { RefusalBody } from "./errors";
import { CODE_LENGTH } from "./inviteCode";
import { Strip } from "./strip";
import { Focus } from "./stripLayout";
import { BoothStyle } from "./boothStyle";

/** Raised with each change that an older app cannot follow. */
export const APP_VERSION = 1;

/** The Socket.IO handshake's `auth`. The device id is new for each launch or browser tab. */
export const Handshake = z.object({
  token: z.string().max(200),
  deviceId: z.string().min(1).max(64),
  appVersion: z.int().default(1),
});
export type Handshake = z.infer<typeof Handshake>;

const Snapshot = z.object({ booth: Booth });

/** Socket.IO hands over a Buffer under Node and an ArrayBuffer elsewhere. */
const Attachment = z.union([
  Bytes,
  z.instanceof(ArrayBuffer).transform((buffer) => new Uint8Array(buffer)),
]);

/** What the server announces. Every booth event carries the whole booth. */
export const serverEvents = {
  /** The Lobby's first page, to watchers, whenever it differs. */
  "lobby:update": LobbyPage,
  "seat:joined": Snapshot.extend({ userId: Id }),
  "seat:left": Snapshot.extend({ userId: Id, reason: Ending.shape.reason }),
  /** The one event about a booth that changes nothing in it. */
  "seat:reacted": z.object({
    boothId: Id,
    seatIndex: SeatIndex,
    reaction: Reaction.catch("sparkles"),
  }),
  "shoot:start": Snapshot.extend({ shutterAt: Moment }),
  /** The preview rides along, so that Strip Lab opens without another round trip. */
  "cut:locked": Snapshot.extend({
    seatIndex: SeatIndex,
    preview: Attachment.optional(),
  }),
  "lab:ready": Snapshot,
  "visibility:changed": z.union([Snapshot, z.object({ strip: Strip })]),
  "booth:closed": Snapshot,
  /** Any other change: presence, readiness, progress, host or stickers. */
  "booth:changed": Snapshot,
  "booth:offered": Offer,
  /** The offered seat can no longer be taken. */
  "offer:ended": z.object({ boothId: Id }),
  /** To my own devices: a block or a removed cut has changed which strips I see. */
  "strips:changed": Done,
  "wallet:changed": Done,
  /** To its organiser: a party, its wall or its bars have changed, or it is gone. */
  "party:changed": z.object({ partyId: Id }),
};
export type ServerEvent = keyof typeof serverEvents;
export type ServerPayload<E extends ServerEvent> = z.output<
  (typeof serverEvents)[E]
>;

const InBooth = z.object({ boothId: Id });
/** About the countdown that the caller saw, so that a repeat does nothing. */
const InRound = InBooth.extend({ round: z.int() });
/** The round that my chosen picture is from, if a shared countdown took it. */
const ChosenRound = z.int().min(1).optional();
const Leaving = z.object({
  /** It holds even if the booth has filled, stopped or reached Strip Lab since the caller looked. */
  leaveEffect: LeaveEffect.optional(),
});
const Seating = Leaving.extend({
  /** An IANA name. The host's decides the date on the print. */
  timeZone: z.string().max(64),
  /** Give up a seat held elsewhere, but only if this succeeds. */
  leaveCurrent: z.boolean().default(false),
});

/** What a client can ask. Each is acknowledged, and safe to send twice. */
export const commands = {
  /** Counts this connection as present in the caller's booth, and fetches it. */
  "booth:sync": {
    input: z.object({
      /** The booth that the device last showed, to learn how it ended. */
      lastBoothId: Id.nullable(),
      /** The person is using this device now, so it takes the camera. */
      takeCamera: z.boolean(),
    }),
    reply: z.object({
      booth: Booth.nullable(),
      ending: Ending.nullable(),
      offer: Offer.nullable(),
    }),
  },
  "booth:open": {
    input: Seating.extend({
      /** Chosen by the caller, so that a repeat finds the first result. */
      boothId: Id,
      kind: BoothKind,
      frameStyleId: AdditionId,
    }),
    reply: Snapshot,
  },
  /** "Same four again". If another member asked first, the caller joins their booth. */
  "booth:again": {
    input: Seating.extend({ boothId: Id, stripId: Id }),
    reply: Snapshot,
  },
  /** The host opens a booth that ran out of time again, and the others are offered their seats. */
  "booth:reopen": {
    input: Seating.extend({ boothId: Id, expiredId: Id }),
    reply: Snapshot,
  },
  /** Whether the caller could rejoin or reopen a booth that has ended for them. */
  "booth:wayBack": { input: InBooth, reply: z.object({ way: WayBack }) },
  "booth:join": {
    input: Seating.extend({
      ...PartyEntry.shape,
      to: z.union([
        /** A booth's or a party's, in any form that `readInviteCode` takes. */
        z.object({ code: z.string().max(2000) }),
        /** A Lobby booth, or one to rejoin. */
        InBooth,
        /** A party that the caller hosts or has sat down at. */
        z.object({ partyId: Id }),
      ]),
    }),
    reply: Snapshot,
  },
  /** The host of a party's booth asks for guests to be dealt into it, or makes it their own. */
  "booth:dealing": {
    input: InBooth.extend({ isDealt: z.boolean() }),
    reply: Snapshot,
  },
  /** Any member takes up the match that a party's waiting booth was offered. */
  "booth:combine": {
    input: InBooth.extend({ otherId: Id, movesAlone: z.boolean() }),
    reply: Snapshot,
  },
  /** Steps back into the Strip Lab of an unfinished roll. */
  "booth:resume": {
    input: Seating.extend({ boothId: Id }),
    reply: Snapshot,
  },
  /** Leaves, steps out of Strip Lab or, for a waiting host, closes the booth. */
  "booth:leave": { input: InBooth.extend(Leaving.shape), reply: Done },
  "offer:decline": { input: InBooth, reply: Done },
  "seat:status": {
    input: InBooth.extend({
      ready: z.boolean(),
      progress: SeatProgress,
      attention: Attention.default("booth"),
      chosenRound: ChosenRound,
    }),
    reply: Snapshot,
  },
  /** The host of a Private booth fills its empty seats with practice guests. */
  "booth:practise": { input: InBooth, reply: Snapshot },
  /** The host removes a guest, and the booth gets a new code. */
  "seat:remove": { input: InBooth.extend({ userId: Id }), reply: Snapshot },
  /** The host replaces the code, if it is still this one. */
  "booth:newCode": {
    input: InBooth.extend({ oldCode: z.string().max(CODE_LENGTH) }),
    reply: Snapshot,
  },
  /** A seat that has locked frees one that has stalled. */
  "seat:free": { input: InBooth.extend({ userId: Id }), reply: Snapshot },
  "seat:react": { input: InBooth.extend({ reaction: Reaction }), reply: Done },
  /** The host changes any of the look, the frame and the title, while no person is locked. */
  "booth:style": {
    input: InBooth.extend(BoothStyle.partial().shape),
    reply: Snapshot,
  },
  /** The host's pose card, or none. */
  "shoot:pose": {
    input: InBooth.extend({ poseId: PoseId.nullable() }),
    reply: Snapshot,
  },
  /** "Start now": the round goes on without those it waits for. */
  "shoot:now": { input: InRound, reply: Snapshot },
  /** "Wait" holds the round until "Ready". */
  "shoot:wait": { input: InRound, reply: Snapshot },
  "shoot:ready": { input: InBooth, reply: Snapshot },
  /** "Sit this one out", or join in, which unlocks a locked cut. */
  "shoot:sitOut": {
    input: InBooth.extend({ sitsOut: z.boolean() }),
    reply: Snapshot,
  },
  /** "Again together", from any seat. */
  "shoot:again": { input: InRound, reply: Snapshot },
  "shoot:fired": {
    input: InRound.extend({ firedAt: Moment }),
    reply: Done,
  },
  "cut:lock": {
    input: InBooth.extend({
      pictureId: Id,
      voiceId: Id.nullable(),
      source: CutSource,
      focus: Focus,
      chosenRound: ChosenRound,
      /** The take as `makeBackdrop` gave it, in place of its room. */
      hasBackdrop: z.boolean().default(false),
      /** The style that was on screen. If the booth has another, the lock is refused. */
      seen: BoothStyle.optional(),
    }),
    reply: Snapshot,
  },
  "cut:unlock": { input: InBooth, reply: Snapshot },
  /** A "private" that comes after the host's Confirm makes the strip private. */
  "lab:choose": {
    input: InBooth.extend({
      visibility: Visibility,
      /** As the caller saw it. If the booth's has moved on, a "shown" is refused. */
      timesKeptPrivate: z.int().optional(),
    }),
    reply: Snapshot,
  },
  "lab:decorate": {
    input: InBooth.extend({ stickers: Stickers }),
    reply: Snapshot,
  },
  /** A host whose device cannot render makes the next member who is here the host. */
  "lab:pass": { input: InBooth, reply: Snapshot },
  "lobby:watch": { input: Done, reply: LobbyPage },
  "lobby:unwatch": { input: Done, reply: Done },
};
export type Command = keyof typeof commands;
export type CommandInput<C extends Command> = z.input<
  (typeof commands)[C]["input"]
>;
export type CommandRequest<C extends Command> = z.output<
  (typeof commands)[C]["input"]
>;
export type CommandReply<C extends Command> = z.output<
  (typeof commands)[C]["reply"]
>;

/** Any command's input may also say when, on the server's clock, it is too late to carry it out. */
export const Deadline = z.object({ notAfter: Moment });

export const Acknowledgement = z.union([
  z.object({ error: RefusalBody }),
  z.object({ reply: z.unknown() }),
]);
export type Acknowledgement = z.infer<typeof Acknowledgement>;

/** Takes no input and is acknowledged at once with the bare server time. */
export const CLOCK_PROBE = "clock:probe";
