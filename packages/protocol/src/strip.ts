import { z } from "zod";
import { SeatIndex, Visibility, VoiceTag } from "./booth";
import { AdditionId } from "./catalogue";
import { Id, MediaPath, Moment } from "./endpoint";
import { Person } from "./person";

export const StripMember = z.object({
  seatIndex: SeatIndex,
  /** Null once the member has removed their cut or deleted their account. */
  person: Person.nullable(),
  voice: VoiceTag.nullable(),
});
export type StripMember = z.infer<typeof StripMember>;

export const Strip = z.object({
  id: Id,
  revision: z.int(),
  cover: MediaPath,
  print: MediaPath,
  thumbnail: MediaPath,
  visibility: Visibility,
  frameStyleId: AdditionId,
  shotOn: z.iso.date(),
  archivedAt: Moment,
  members: z.array(StripMember),
});
export type Strip = z.infer<typeof Strip>;
