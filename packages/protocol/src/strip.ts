import { z } from "zod";
import { PoseId, SeatIndex, Stickers, Visibility, VoiceTag } from "./booth";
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
import { MAX_PAGE_SIZE, PAGE_SIZE } from "./limits";
import { Person } from "./person";

export const StripMember = z.object({
  seatIndex: SeatIndex,
  /** Null once the member has removed their cut or deleted their account. */
  person: Person.nullable(),
  voice: VoiceTag.nullable(),
  /** The cell shows a practice guest, so `person` is null. */
  isPractice: z.boolean().optional(),
  /** The server had lost this cut when the strip was made, so the cell is blank. */
  isLost: z.boolean().optional(),
});
export type StripMember = z.infer<typeof StripMember>;

export const StripParty = z.object({
  id: Id,
  /** Why it can never be shown again: the organiser hid it, or the party was deleted. */
  keptOff: z.enum(["hidden", "deleted"]).nullable().catch("hidden"),
});
export type StripParty = z.infer<typeof StripParty>;

export const Strip = z.object({
  id: Id,
  revision: z.int(),
  cover: MediaPath,
  print: MediaPath,
  thumbnail: MediaPath,
  visibility: Visibility.catch("shown"),
  /** With one, "shown" means shown at that party, and never in the Archive. */
  party: StripParty.nullable().default(null),
  frameStyleId: AdditionId,
  /** The line above the print's date. Empty for none. */
  title: z.string().default(""),
  poseId: PoseId.nullable().catch(null),
  shotOn: z.iso.date(),
  archivedAt: Moment,
  /** One for each seat, in seat order. */
  members: z.array(StripMember),
});
export type Strip = z.infer<typeof Strip>;

export const StripPage = pageOf(Strip);
export type StripPage = z.infer<typeof StripPage>;

export const StripQuery = PageQuery.extend({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
});
export type StripQuery = z.infer<typeof StripQuery>;

export const StripPicture = z.enum([
  "cover",
  "print",
  "thumbnail",
  "sheet",
  "story",
]);
export type StripPicture = z.infer<typeof StripPicture>;

/** The host's two renders, or neither for plain paper, with the choices that were on their screen. */
export const StripProof = z
  .object({
    cover: z.base64().optional(),
    print: z.base64().optional(),
    visibility: Visibility,
    stickers: Stickers,
    /** The host has been refused with `cut_lost`, and goes ahead. */
    acceptsLostCuts: z.boolean().optional(),
  })
  .refine(
    ({ cover, print }) => (cover === undefined) === (print === undefined),
    "Send both renders, or neither.",
  );
export type StripProof = z.infer<typeof StripProof>;

const MAX_PROOF_BYTES = 8 * 1024 * 1024;

const StripParams = z.object({ stripId: Id });

export const stripApi = {
  confirm: {
    method: "PUT",
    path: "/api/strips/:stripId",
    summary: "The host archives a booth's strip, which takes the booth's id",
    access: "person",
    params: StripParams,
    body: StripProof,
    maxBytes: MAX_PROOF_BYTES,
    reply: Strip,
  },
  rolls: {
    method: "GET",
    path: "/api/rolls",
    summary: "The strips that I am in, newest first",
    access: "person",
    query: StripQuery,
    reply: StripPage,
  },
  archive: {
    method: "GET",
    path: "/api/archive",
    summary: "Shown strips, the one shown last first",
    access: "registered",
    query: StripQuery,
    reply: StripPage,
  },
  find: {
    method: "GET",
    path: "/api/strips/:stripId",
    summary: "A strip that is shown, or that I am in",
    access: "person",
    params: StripParams,
    reply: Strip,
  },
  picture: {
    method: "GET",
    path: "/api/strips/:stripId/pictures/:edition/:picture",
    summary: "A strip's picture. Removing a cut makes a new edition",
    access: "person",
    params: StripParams.extend({
      edition: z.coerce.number().int(),
      picture: StripPicture,
    }),
    reply: Bytes,
  },
  voice: {
    method: "GET",
    path: "/api/strips/:stripId/voices/:voiceId",
    summary: "A voice tag of a strip",
    access: "person",
    params: StripParams.extend({ voiceId: Id }),
    reply: Bytes,
  },
  setVisibility: {
    method: "PUT",
    path: "/api/strips/:stripId/visibility",
    summary:
      "A member shows a strip, in the Archive or at its party, or makes it private",
    access: "person",
    params: StripParams,
    body: z.object({
      visibility: Visibility,
      /** The revision that the member saw. With it, a late "shown" can't undo a later "private". */
      revision: z.int().optional(),
    }),
    reply: Strip,
  },
  removeCut: {
    method: "DELETE",
    path: "/api/strips/:stripId/cut",
    summary: "Take my cut and voice tag out of a strip, for good",
    access: "person",
    params: StripParams,
    reply: Done,
  },
} as const satisfies Record<string, Endpoint>;

/** All the pictures of one edition lie side by side. */
export const pathOfPicture = (
  { print }: Pick<Strip, "print">,
  picture: StripPicture,
): string => print.replace(/print$/, picture);
