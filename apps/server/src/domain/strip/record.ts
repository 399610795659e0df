import {
  pathOf,
  SEAT_COUNT,
  stripApi,
  type Person,
  type PoseId,
  type PrintCopy,
  type Strip,
  type StripParty,
  type StripPicture,
} from "@booth/protocol";
import type { BoothRecord } from "../booth/record";
import { voiceOf } from "../booth/seats";

export type PictureKeys = Record<Exclude<StripPicture, PrintCopy>, string>;

export interface MemberRecord {
  seatIndex: number;
  person: Person;
  /** A take of the strip's booth. */
  voice: { id: string; ms: number } | null;
}

export interface StripRecord {
  id: string;
  revision: number;
  /** Counts the sets of pictures, so that what is at an address never changes. */
  edition: number;
  keys: PictureKeys;
  frameStyleId: string;
  title: string;
  poseId: PoseId | null;
  shotOn: string;
  archivedAt: number;
  party: StripParty | null;
  /** Its place on its party's wall, or in the Archive if it has no party. Null while it is private. */
  shownAt: number | null;
  /** Those whose cuts are still in it. */
  members: MemberRecord[];
  /** The cells that show practice guests. */
  practiceSeats: number[];
  /** The cells that are blank because their cut was lost before Confirm. */
  lostSeats: number[];
}

export const memberOf = (strip: StripRecord, userId: string) =>
  strip.members.find(({ person }) => person.id === userId);

export const memberIdsOf = (strip: StripRecord): string[] =>
  strip.members.map(({ person }) => person.id);

export const isOnWallOf = (strip: StripRecord, partyId: string): boolean =>
  strip.party?.id === partyId && strip.shownAt !== null;

export const membersFrom = (booth: BoothRecord): MemberRecord[] =>
  booth.seats.map((seat) => {
    const voice = voiceOf(seat);
    return {
      seatIndex: seat.index,
      person: seat.person,
      voice: voice ? { id: voice.id, ms: voice.ms } : null,
    };
  });

/** What goes on the wire. */
export function viewOf(strip: StripRecord): Strip {
  const { id: stripId, edition } = strip;
  const addressOf = (picture: StripPicture) =>
    pathOf(stripApi.picture, { stripId, edition, picture });
  return {
    id: stripId,
    revision: strip.revision,
    cover: addressOf("cover"),
    print: addressOf("print"),
    thumbnail: addressOf("thumbnail"),
    visibility: strip.shownAt === null ? "private" : "shown",
    party: strip.party,
    frameStyleId: strip.frameStyleId,
    title: strip.title,
    poseId: strip.poseId,
    shotOn: strip.shotOn,
    archivedAt: strip.archivedAt,
    members: Array.from({ length: SEAT_COUNT }, (_, seatIndex) => {
      const { person = null, voice = null } =
        strip.members.find((member) => member.seatIndex === seatIndex) ?? {};
      return {
        seatIndex,
        person,
        ...(strip.practiceSeats.includes(seatIndex) && { isPractice: true }),
        ...(strip.lostSeats.includes(seatIndex) && { isLost: true }),
        voice: voice && {
          path: pathOf(stripApi.voice, { stripId, voiceId: voice.id }),
          ms: voice.ms,
        },
      };
    }),
  };
}
