import { z } from "zod";
import { AdditionId } from "./catalogue";
import {
  Bytes,
  Id,
  MediaPath,
  Moment,
  PageQuery,
  pageOf,
  type Endpoint,
} from "./endpoint";
import { MAX_PICTURE_BYTES, MAX_VOICE_BYTES, SEAT_COUNT } from "./limits";
import { Person } from "./person";
import { Focus, STICKER_PLACES } from "./stripLayout";
import { DEFAULT_LOOK_ID, Doubt, LookId } from "./look";

// A newer server may send values that are not listed. Each is read with a `catch`, as the value
// that promises least. Only an unknown state makes the app ask for an update.

export const BoothKind = z.enum(["lobby", "private"]);
export type BoothKind = z.infer<typeof BoothKind>;

/** The spec's `archived` lasts no time: confirming archives and closes in one change. */
export const BoothState = z.enum(["waiting", "shooting", "lab", "closed"]);
export type BoothState = z.infer<typeof BoothState>;

export const Visibility = z.enum(["shown", "private"]);
export type Visibility = z.infer<typeof Visibility>;

export const CutSource = z.enum(["camera", "library"]);
export type CutSource = z.infer<typeof CutSource>;

/** What a seat without a locked cut is doing, for the others to see. */
export const SeatProgress = z.enum(["posing", "uploading", "reviewing"]);
export type SeatProgress = z.infer<typeof SeatProgress>;

/** What a seat's device is on. Anything but the booth is not ready for a countdown. */
export const Attention = z.enum([
  "booth",
  "other_app",
  "other_screen",
  "recording",
]);
export type Attention = z.infer<typeof Attention>;

export const PoseId = z.enum([
  "count",
  "catch",
  "zigzag",
  "heart",
  "look",
  "jump",
  "high-five",
  "peek",
  "no-evil",
  "lift",
  "point",
]);
export type PoseId = z.infer<typeof PoseId>;

export const Reaction = z.enum([
  "heart",
  "laugh",
  "fire",
  "thumbs-up",
  "sparkles",
]);
export type Reaction = z.infer<typeof Reaction>;

export const SeatIndex = z
  .int()
  .min(0)
  .max(SEAT_COUNT - 1);

/** A sticker, or nothing, for each fixed place on the strip. */
export const Stickers = z.array(AdditionId.nullable()).length(STICKER_PLACES);
export type Stickers = z.infer<typeof Stickers>;

export const VoiceTag = z.object({ path: MediaPath, ms: z.int() });
export type VoiceTag = z.infer<typeof VoiceTag>;

/** A locked cut. Its id is that of the take that was locked. */
export const Cut = z.object({
  id: Id,
  source: CutSource.catch("library"),
  /** For its owner, the whole upload. For the others, only what its cells show, with its backdrop. */
  picture: MediaPath,
  /** What the others get, small enough to cross a slow link at once. Neither has the look's tone. */
  preview: MediaPath,
  width: z.int(),
  height: z.int(),
  focus: Focus,
  /** It stands before the look's backdrop, in place of its room. */
  hasBackdrop: z.boolean().default(false),
  voice: VoiceTag.nullable(),
});
export type Cut = z.infer<typeof Cut>;

export const Seat = z.object({
  index: SeatIndex,
  person: Person,
  joinedAt: Moment,
  /** When the seat was last heard, or null while any of its devices is connected. */
  awaySince: Moment.nullable(),
  /** Stepped out of Strip Lab, or the booth is closed. */
  left: z.boolean(),
  /** The device that shoots for this seat: the connected one that was used last. */
  cameraDeviceId: z.string().nullable(),
  ready: z.boolean(),
  attention: Attention.catch("other_screen"),
  progress: SeatProgress.catch("posing"),
  /** Stays out of this round, as a locked seat does. */
  sitsOut: z.boolean(),
  /** While the seat's "Wait" holds the booth: when that runs out. */
  heldUntil: Moment.nullable(),
  holdsLeft: z.int(),
  /** The round that the seat's chosen picture is from. Null for a retake or a library photo. */
  chosenRound: z.int().nullable().default(null),
  cut: Cut.nullable(),
});
export type Seat = z.infer<typeof Seat>;

export const EndReason = z.enum([
  // The booth closed.
  "archived",
  "expired",
  "host_left",
  "emptied",
  // The booth went on without this person.
  "left",
  "removed",
  "away",
  "stalled",
  // A merge showed them to be someone whom a member has blocked.
  "barred",
  "party_barred",
]);
export type EndReason = z.infer<typeof EndReason>;

/** Why a person is no longer in a booth. An archived booth's strip has the booth's id. */
export const Ending = z.object({
  boothId: Id,
  /** Null for one that is newer than this code. */
  reason: EndReason.nullable().catch(null),
});
export type Ending = z.infer<typeof Ending>;

/** What a person was told that leaving would do. Either way, their cut is deleted. */
export const LeaveEffect = z.enum(["close_booth", "free_seat"]);
export type LeaveEffect = z.infer<typeof LeaveEffect>;

/** What someone whose seat or booth ended can do about it, if anything. */
export const WayBack = z.enum(["rejoin", "reopen"]).nullable().catch(null);
export type WayBack = z.infer<typeof WayBack>;

export const BoothParty = z.object({
  id: Id,
  /** The party's guests are dealt into it. Otherwise it is its host's own, and takes its own code. */
  isDealt: z.boolean(),
  /** The party is gone, so the strip can only be private. */
  isDeleted: z.boolean(),
  /** The booths from which people were moved into this one, with their takes. */
  formerIds: z.array(Id),
});
export type BoothParty = z.infer<typeof BoothParty>;

/** What someone has pressed on the way into a party's booth. */
export const PartyEntry = z.object({
  /** They were told that strips start as shown at the party, and pressed. */
  knowsParty: z.boolean().optional(),
  /** "Our own booth", in place of being dealt a seat. */
  ownBooth: z.boolean().optional(),
});
export type PartyEntry = z.infer<typeof PartyEntry>;

/** A whole booth at one revision, the same for all its members. */
export const Booth = z.object({
  id: Id,
  revision: z.int(),
  code: z.string(),
  kind: BoothKind.catch("lobby"),
  state: BoothState,
  hostId: Id,
  frameStyleId: AdditionId,
  lookId: LookId.catch(DEFAULT_LOOK_ID),
  title: z.string().default(""),
  /** The look, the frame and the title were set for this booth, and its host cannot change them. */
  isStyleFixed: z.boolean().default(false),
  /** With one, "shown" means shown at that party, and never in the Archive. */
  party: BoothParty.nullable().default(null),
  visibilityDraft: Visibility.catch("shown"),
  /** Counts each "Keep Private" in Strip Lab, so that no earlier "shown" can undo one. */
  timesKeptPrivate: z.int().default(0),
  stickers: Stickers,
  /** The booth whose members this one was opened for. */
  againOf: Id.nullable(),
  /** The taken seats, in seat order. */
  seats: z.array(Seat),
  /** While waiting: when the booth closes by itself. */
  closesAt: Moment.nullable(),
  /** When the fourth seat was taken. Null while waiting. */
  filledAt: Moment.nullable(),
  /** The host's pose card. */
  poseId: PoseId.nullable().catch(null),
  /** While a round is called: when it stops waiting for whoever is not looking. */
  waitsUntil: Moment.nullable(),
  /** Counts shared countdowns, so that each fires once. */
  round: z.int(),
  /** The moment of this round's shutter. Null until the seats are ready, and during a "Wait". */
  shutterAt: Moment.nullable(),
  /** From Strip Lab on: the day of the shoot in the host's time zone. */
  shotOn: z.iso.date().nullable(),
  endReason: EndReason.nullable().catch(null),
});
export type Booth = z.infer<typeof Booth>;

/** A booth as strangers see it. It has no code: the Lobby joins by id. */
export const LobbyBooth = z.object({
  id: Id,
  host: Person,
  seatsFilled: z.int(),
  createdAt: Moment,
});
export type LobbyBooth = z.infer<typeof LobbyBooth>;

export const LobbyPage = pageOf(LobbyBooth);
export type LobbyPage = z.infer<typeof LobbyPage>;

/** A seat offered by "Same four again", or in a booth that ran out of time and was opened again. */
export const Offer = z.object({
  boothId: Id,
  code: z.string(),
  host: Person,
  isReopened: z.boolean(),
});
export type Offer = z.infer<typeof Offer>;

const TakeParams = z.object({ boothId: Id, takeId: Id });

export const boothApi = {
  lobby: {
    method: "GET",
    path: "/api/lobby",
    summary: "Waiting Lobby booths, newest first",
    access: "registered",
    query: PageQuery,
    reply: LobbyPage,
  },
  unfinishedRolls: {
    method: "GET",
    path: "/api/rolls/unfinished",
    summary: "Booths in Strip Lab that hold a cut of mine, newest first",
    access: "person",
    query: PageQuery,
    reply: z.object({
      booths: z.array(Booth),
      nextCursor: z.string().nullable(),
    }),
  },
  uploadPicture: {
    method: "PUT",
    path: "/api/booths/:boothId/pictures/:takeId",
    summary: "Upload a picture take, under an id of the caller's choosing",
    access: "person",
    params: TakeParams,
    body: Bytes,
    maxBytes: MAX_PICTURE_BYTES,
    reply: z.object({ width: z.int(), height: z.int() }),
  },
  uploadVoice: {
    method: "PUT",
    path: "/api/booths/:boothId/voices/:takeId",
    summary: "Upload a voice take, under an id of the caller's choosing",
    access: "person",
    params: TakeParams,
    body: Bytes,
    maxBytes: MAX_VOICE_BYTES,
    reply: z.object({ ms: z.int() }),
  },
  makeBackdrop: {
    method: "PUT",
    path: "/api/booths/:boothId/backdrops/:takeId",
    summary:
      "Put a picture take of mine before the backdrop of the booth's look",
    access: "person",
    params: TakeParams,
    body: z.object({ lookId: LookId }),
    reply: z.object({
      jpeg: z.base64(),
      doubt: Doubt.nullable().catch("outline"),
    }),
  },
  cutPicture: {
    method: "GET",
    path: "/api/booths/:boothId/pictures/:takeId",
    summary: "A locked cut's picture, for the booth's members",
    access: "person",
    params: TakeParams,
    reply: Bytes,
  },
  cutPreview: {
    method: "GET",
    path: "/api/booths/:boothId/previews/:takeId",
    summary: "A small copy of a locked cut's picture, for the booth's members",
    access: "person",
    params: TakeParams,
    // A take can be locked again with another crop or backdrop, and each has its own address.
    query: z.object({ version: z.string().max(100).optional() }),
    reply: Bytes,
  },
  cutVoice: {
    method: "GET",
    path: "/api/booths/:boothId/voices/:takeId",
    summary: "A locked cut's voice tag, for the booth's members",
    access: "person",
    params: TakeParams,
    reply: Bytes,
  },
} as const satisfies Record<string, Endpoint>;
