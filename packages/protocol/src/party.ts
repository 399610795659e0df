import { z } from "zod";
import { Secret } from "./account";
import { BoothStyle, Title } from "./boothStyle";
import { AdditionId } from "./catalogue";
import {
  Bytes,
  Done,
  Id,
  MediaPath,
  Moment,
  PageQuery,
  pageOf,
  type Endpoint,
} from "./endpoint";
import { InviteOrigin } from "./invite";
import { CODE_LENGTH } from "./inviteCode";
import { DEFAULT_LOOK_ID, LookId } from "./look";
import { Person } from "./person";
import { StripPage, StripQuery } from "./strip";

/** The screen's secret follows as the fragment, which reaches no server, log or Referer. */
export const SCREEN_PATH = "screen";

export const PartyForm = BoothStyle.extend({
  title: Title.refine((title) => title !== "", "Give your party a title."),
});
export type PartyForm = z.infer<typeof PartyForm>;

export const NewParty = PartyForm.extend({
  /** Random, and chosen by the caller. A repeat with the same one is the same party, and can correct it until a guest sits down. */
  requestId: Id,
  /** An IANA name. The download's files are named by the time there. */
  timeZone: z.string().max(64),
});
export type NewParty = z.infer<typeof NewParty>;

/** A party as its organiser sees it. */
export const Party = z.object({
  id: Id,
  title: z.string(),
  frameStyleId: AdditionId,
  lookId: LookId.catch(DEFAULT_LOOK_ID),
  /** Null once the party has ended. */
  code: z.string().nullable(),
  createdAt: Moment,
  /** When it ended, or when it will end by itself. */
  endsAt: Moment,
  /** Some screen's link works. */
  hasScreen: z.boolean(),
  guestCount: z.int(),
  /** Of those on the wall. */
  stripCount: z.int(),
});
export type Party = z.infer<typeof Party>;

export const MyParties = z.object({
  /** Newest first, ended ones too. */
  hosted: z.array(Party),
  /** Those that I have sat down at, and can sit down at again. */
  joined: z.array(Party.pick({ id: true, title: true })),
});
export type MyParties = z.infer<typeof MyParties>;

export const PartyGuest = z.object({
  person: Person,
  joinedAt: Moment,
  isBarred: z.boolean(),
});
export type PartyGuest = z.infer<typeof PartyGuest>;

/** Another waiting booth that mine is offered. */
export const BoothMatch = z.object({
  otherId: Id,
  seatsFilled: z.int(),
  /** It has one seat left, too few for all of us, so only whoever accepts moves. */
  movesAlone: z.boolean(),
});
export type BoothMatch = z.infer<typeof BoothMatch>;

/** Who waits at a party, as one guest sees it. Booths that would refuse them are left out. */
export const PartySeats = z.object({
  hasEnded: z.boolean(),
  /** The empty seats that others are waiting to fill. */
  seatsFree: z.int(),
  match: BoothMatch.nullable(),
});
export type PartySeats = z.infer<typeof PartySeats>;

export const ScreenStrip = z.object({ id: Id, print: MediaPath });
export type ScreenStrip = z.infer<typeof ScreenStrip>;

/** All that a screen's link gives. It names nobody. */
export const PartyScreen = InviteOrigin.extend({
  title: z.string(),
  code: Party.shape.code,
  isLocalHttps: z.boolean(),
  seatsFree: z.int(),
  /** The newest on the wall, newest first. */
  strips: z.array(ScreenStrip),
});
export type PartyScreen = z.infer<typeof PartyScreen>;

const params = z.object({ partyId: Id });
const FOR_ORGANISER = { access: "person", params } as const;
const BAR = {
  path: "/api/parties/:partyId/bars/:personId",
  access: "person",
  params: params.extend({ personId: Id }),
  reply: Done,
} as const;

export const partyApi = {
  host: {
    method: "POST",
    path: "/api/parties",
    summary: "Host a party",
    access: "registered",
    body: NewParty,
    reply: Party,
  },
  mine: {
    method: "GET",
    path: "/api/parties",
    summary: "The parties that I host, and those that I am a guest of",
    access: "person",
    reply: MyParties,
  },
  seats: {
    method: "GET",
    path: "/api/parties/:partyId/seats",
    summary: "Who waits at a party that I am at",
    access: "person",
    params,
    reply: PartySeats,
  },
  find: {
    ...FOR_ORGANISER,
    method: "GET",
    path: "/api/parties/:partyId",
    summary: "A party of mine",
    reply: Party,
  },
  replaceCode: {
    ...FOR_ORGANISER,
    method: "POST",
    path: "/api/parties/:partyId/codes",
    summary:
      "Replace my party's code, if it is still this one, and revoke its screens",
    body: z.object({ oldCode: z.string().max(CODE_LENGTH) }),
    reply: Party,
  },
  end: {
    ...FOR_ORGANISER,
    method: "PUT",
    path: "/api/parties/:partyId/end",
    summary: "End my party. Its shoots finish, and its wall stays",
    reply: Party,
  },
  remove: {
    ...FOR_ORGANISER,
    method: "DELETE",
    path: "/api/parties/:partyId",
    summary: "Delete my party. Its strips stay with their members, private",
    reply: Done,
  },
  guests: {
    ...FOR_ORGANISER,
    method: "GET",
    path: "/api/parties/:partyId/guests",
    summary: "Who has sat down at my party, the latest first",
    query: PageQuery,
    reply: pageOf(PartyGuest),
  },
  bar: { ...BAR, method: "PUT", summary: "Bar a guest from my party" },
  unbar: { ...BAR, method: "DELETE", summary: "Let a barred guest back in" },
  wall: {
    ...FOR_ORGANISER,
    method: "GET",
    path: "/api/parties/:partyId/strips",
    summary: "The strips shown at my party, the one shown last first",
    query: StripQuery,
    reply: StripPage,
  },
  hide: {
    method: "DELETE",
    path: "/api/parties/:partyId/strips/:stripId",
    summary: "Take a strip off my party's wall for good. Its members keep it",
    access: "person",
    params: params.extend({ stripId: Id }),
    reply: Done,
  },
  beginDownload: {
    ...FOR_ORGANISER,
    method: "POST",
    path: "/api/parties/:partyId/downloads",
    summary: "Get a ticket with which a browser can download my party's wall",
    reply: z.object({ ticket: Secret }),
  },
  download: {
    method: "GET",
    path: "/api/party-downloads/:ticket",
    summary: "A ZIP of the covers and prints on a party's wall",
    access: "anyone",
    params: z.object({ ticket: Secret }),
    produces: "application/zip",
    reply: Bytes,
  },
  addScreen: {
    ...FOR_ORGANISER,
    method: "POST",
    path: "/api/parties/:partyId/screens",
    summary: "Get the secret for one more screen of my party",
    reply: z.object({ secret: Secret }),
  },
  revokeScreens: {
    ...FOR_ORGANISER,
    method: "DELETE",
    path: "/api/parties/:partyId/screens",
    summary: "Revoke the link of every screen of my party",
    reply: Party,
  },
  screen: {
    method: "GET",
    path: "/api/screen",
    summary: "What a party's screen shows",
    access: "screen",
    reply: PartyScreen,
  },
  screenPicture: {
    method: "GET",
    path: "/api/screen/:stripId/:edition/:picture",
    summary: "A print on the screen's wall",
    access: "screen",
    params: z.object({
      stripId: Id,
      edition: z.coerce.number().int(),
      picture: z.literal("print"),
    }),
    reply: Bytes,
  },
} as const satisfies Record<string, Endpoint>;
