import type {
  Animal,
  Attention,
  BoothKind,
  BoothParty,
  BoothState,
  CutSource,
  Doubt,
  EndReason,
  Focus,
  LookId,
  Person,
  PoseId,
  SeatProgress,
  Stickers,
  Visibility,
} from "@booth/protocol";

/** One socket that shows the booth. */
export interface Connection {
  id: string;
  instanceId: string;
  deviceId: string;
}

export interface SeatConnection extends Connection {
  ready: boolean;
  /** Absent until the device has said. */
  attention?: Attention;
  /** Of the picture that the device shows. */
  chosenRound?: number;
}

interface StoredTake {
  id: string;
  mediaKey: string;
}
export interface PictureTake extends StoredTake {
  kind: "picture";
  width: number;
  height: number;
}
export interface VoiceTake extends StoredTake {
  kind: "voice";
  ms: number;
}
/** A picture take before the backdrop of the booth's look. Its id comes from `backdropIdOf`. */
export interface BackdropTake extends StoredTake {
  kind: "backdrop";
  doubt: Doubt | null;
}
/** An upload, or what was made from one. Nobody but its seat knows of it until a cut names it. */
export type Take = PictureTake | VoiceTake | BackdropTake;

export interface CutRecord {
  pictureId: string;
  voiceId: string | null;
  source: CutSource;
  focus: Focus;
  /** Absent from a cut that was locked before there were backdrops. */
  hasBackdrop?: boolean;
  chosenRound?: number;
}

export interface SeatRecord {
  index: number;
  person: Person;
  timeZone: string;
  joinedAt: number;
  left: boolean;
  /** In order of use: the last one holds the camera. Empty while away. */
  connections: SeatConnection[];
  /** When the wait for its camera begins: it came to look, joined in or lost the camera. */
  hereSince: number;
  /** The last sign of life from any connection that has dropped. */
  lastHeardAt: number;
  progress: SeatProgress;
  sitsOut: boolean;
  /** When the seat's "Wait" runs out, and how many it has had this round. */
  heldUntil: number | null;
  holds: number;
  /** When this round's shutter really fired, by the seat's own report. */
  firedAt: number | null;
  /** Oldest first. */
  takes: Take[];
  cut: CutRecord | null;
}

export interface PracticeGuest {
  id: string;
  index: number;
  animal: Animal;
  joinedAt: number;
  /** In this round. */
  hasShot: boolean;
}

/** The booth is not full, so no round is called. */
interface Idle {
  kind: "idle";
}
/** The round waits for its shooters. */
export interface Gathering {
  kind: "gathering";
  calledAt: number;
}
/** After "Start now", only a "Wait" holds the round. */
export interface Starting {
  kind: "starting";
}
/** The round has its moment, which may have passed. */
export interface Timed {
  kind: "timed";
  shutterAt: number;
  /** What it goes back to if the time to pose is interrupted. */
  previous: Gathering | Starting;
}
/** Where the latest round stands. It stays as it was once the shoot is over. */
export type RoundPhase = Idle | Gathering | Starting | Timed;

export interface BoothRecord {
  id: string;
  revision: number;
  code: string;
  kind: BoothKind;
  state: BoothState;
  hostId: string;
  frameStyleId: string;
  lookId: LookId;
  title: string;
  isStyleFixed: boolean;
  party: BoothParty | null;
  visibilityDraft: Visibility;
  timesKeptPrivate: number;
  stickers: Stickers;
  /** The strip whose four this booth was opened for. */
  againOf: string | null;
  /** In seat order. */
  seats: SeatRecord[];
  practiceGuests: PracticeGuest[];
  /** Who had a seat and has it no longer, and why. */
  departures: Record<string, EndReason>;
  listed: boolean;
  createdAt: number;
  waitingSince: number;
  filledAt: number | null;
  poseId: PoseId | null;
  /** Counts shared countdowns, so that each fires once. */
  round: number;
  phase: RoundPhase;
  shotOn: string | null;
  closedAt: number | null;
  endReason: EndReason | null;
}

/** Someone who is about to sit down. */
export interface Joiner {
  person: Person;
  timeZone: string;
  /** Null for someone whose socket is still to come. */
  connection: Connection | null;
}
