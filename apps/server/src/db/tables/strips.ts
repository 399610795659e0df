import type { PoseId, StripParty } from "@booth/protocol";

export interface StripRow {
  id: string;
  revision: number;
  edition: number;
  coverKey: string;
  printKey: string;
  thumbnailKey: string;
  frameStyleId: string;
  title: string;
  poseId: PoseId | null;
  shotOn: string;
  archivedAt: number;
  /** Its place in the Archive. A party's strip has `onWallAt` instead. */
  shownAt: number | null;
  /** Stays when the party is deleted. */
  partyId: string | null;
  onWallAt: number | null;
  keptOff: StripParty["keptOff"];
  practiceSeats: string;
  lostSeats: string;
}

export interface StripTables {
  strips: StripRow;
  stripMembers: {
    stripId: string;
    seatIndex: number;
    userId: string;
    /** Copied from the strip, so that one index serves a page of Rolls. */
    archivedAt: number;
    voiceId: string | null;
    voiceMs: number | null;
  };
}
