import type {
  Booth,
  BoothKind,
  CommandInput,
  Person,
  Seat,
} from "@booth/protocol";

/** The booth that I sit in, and my part in it. */
export interface BoothRoom {
  booth: Booth;
  mySeat: Seat;
  isHost: boolean;
  /** False while another of my devices has the camera. */
  holdsCamera: boolean;
}

/** What has happened in the booth that I wait in, until I dismiss it or it is no longer so. */
export interface RoomNews {
  /** The seats that were given up, and are still free. */
  gone: Seat[];
  hasStopped: boolean;
  hasNewHost: boolean;
  hasNewCode: boolean;
  /** A party has seated me in another of its booths. */
  hasMoved?: true;
}

/** An open form about someone who is, or just was, in my booth. */
export interface MemberForm {
  kind: "report" | "remove";
  person: Person;
  boothId: string;
}

/** The ways to get a seat. */
export type SeatRequest =
  | { type: "open"; kind: BoothKind; frameStyleId: string }
  | {
      type: "join";
      to: CommandInput<"booth:join">["to"];
      isOffer?: boolean;
      /** At a party: a new booth, into which nobody is dealt. */
      ownBooth?: boolean;
    }
  | { type: "resume" | "reopen"; boothId: string }
  | { type: "again"; stripId: string };

/** The answers to "You are in another booth". */
export type SeatChoice = "return" | "leave" | "cancel";

/** Where the booth wants the app to be. */
export type Destination = (
  { to: "room" | "outside" | "code" } | { to: "strip"; stripId: string }
) & {
  /** It follows from how the app found things, and not from something that has just happened. */
  isAtLaunch?: boolean;
};
