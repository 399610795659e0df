import type {
  BoothKind,
  BoothState,
  Doubt,
  EndReason,
  LookId,
  PoseId,
  SeatProgress,
  Visibility,
} from "@booth/protocol";

export interface BoothRow {
  id: string;
  revision: number;
  code: string;
  kind: BoothKind;
  state: BoothState;
  hostId: string;
  frameStyleId: string;
  lookId: LookId;
  title: string;
  isStyleFixed: 0 | 1;
  party: string | null;
  visibilityDraft: Visibility;
  timesKeptPrivate: number;
  stickers: string;
  againOf: string | null;
  departures: string;
  practiceGuests: string;
  listed: 0 | 1;
  createdAt: number;
  waitingSince: number;
  filledAt: number | null;
  poseId: PoseId | null;
  calledAt: number | null;
  round: number;
  shutterAt: number | null;
  shotOn: string | null;
  closedAt: number | null;
  endReason: EndReason | null;
  /** Copied out of the rest, for the Lobby's query, dealing and the deadline sweep. */
  seatsFilled: number;
  deadlineAt: number | null;
  /** Null once the booth has closed, or its party is deleted. */
  openAtPartyId: string | null;
  dealsUntil: number | null;
}

export interface SeatRow {
  boothId: string;
  index: number;
  userId: string;
  /** `out` has stepped out of a Strip Lab that is still open. */
  status: "seated" | "out" | "done";
  timeZone: string;
  joinedAt: number;
  connections: string;
  hereSince: number;
  lastHeardAt: number;
  progress: SeatProgress;
  sitsOut: 0 | 1;
  heldUntil: number | null;
  holds: number;
  firedAt: number | null;
  cut: string | null;
}

export interface TakeRow {
  boothId: string;
  id: string;
  seatIndex: number;
  /** The revision that added it, which orders a seat's takes. */
  revision: number;
  kind: "picture" | "voice" | "backdrop";
  mediaKey: string;
  width: number | null;
  height: number | null;
  ms: number | null;
  doubt: Doubt | null;
}

export interface BoothTables {
  booths: BoothRow;
  seats: SeatRow;
  takes: TakeRow;
  replacedCodes: { code: string; boothId: string; replacedAt: number };
  offers: { userId: string; boothId: string };
}
