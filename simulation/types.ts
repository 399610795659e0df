import type { Booth, EndReason, LiveMessage, Person } from "@booth/protocol";
import type { BoothRoom } from "../apps/mobile/src/types/booth";
import type { Shoot } from "../apps/mobile/src/types/shoot";
import type { Tab } from "./app/tab";
import type { Mark } from "./world/marks";
import type { World } from "./world/world";

/** Something that could happen next. A story names it by its person, `name` and `about`. */
export interface Offer {
  /** A button's words, or else what happens, in lower case. */
  name: string;
  about?: string;
  /** How likely it is, beside all else on offer. */
  weight: number;
  /** It leads towards a strip. No seed leaves it out, and at the end people do nothing else. */
  isWayOn?: boolean;
  /** No seed leaves it out. */
  isEssential?: boolean;
  /** Its dialog covers the screen until it is answered. */
  isModal?: boolean;
  /** The row that counts it in the table of crossings. */
  crossing?: string;
  target?: Person;
  code?: string;
  stripId?: string;
  /** It is pressed beside the words that say that a party's strips start as shown. */
  showsPartyNotice?: boolean;
  /** Absent for what happens to everyone. */
  tab?: Tab;
  run: () => unknown;
}

/** The default export of each file in actions/. */
export type Actions = (world: World) => Offer[];

/** An offer that a person took, with what their screen showed at the time. */
export interface Press extends Offer {
  tab: Tab;
  at: number;
  room: BoothRoom | null;
  shoot: Shoot;
  userId: string | null;
  wasNameOnly: boolean;
  error?: Error;
}

export interface Events {
  pressed: [Press];
  answered: [Press];
  /** The server has committed this. */
  boothChanged: [booth: Booth, before: Booth | undefined];
  seatEnded: [person: Person, reason: EndReason | null, before: Booth];
  screenChanged: [Tab];
  toldOfError: [tab: Tab, words: string];
  reloaded: [tab: Tab, closed: Tab];
  /** A camera, a library or a microphone has begun to make this. */
  making: [Tab, Mark];
  sentLive: [Tab, LiveMessage];
  receivedLive: [Tab, LiveMessage];
  receivedText: [tab: Tab, text: string];
  crashed: [where: string, error: unknown];
  stepped: [];
  /** Every link works, and nothing is under way. */
  calm: [];
  /** Everyone has had the time to finish. */
  finished: [];
  nextDay: [];
}

export type Watcher = {
  [Name in keyof Events]?: (...args: Events[Name]) => void | Promise<void>;
};

/** The default export of each file in checks/. It calls `world.broke`. */
export type Check = (world: World) => Watcher;

/** A party as its organiser has set it up. Everyone can read its code from a table card. */
export interface HostedParty {
  id: string;
  title: string;
  organiserId: string;
  code: string;
  screenSecret: string;
}

export interface Fault {
  promise: "Seen" | "Kept out" | "Kept" | "True" | "Free";
  /** The same words for every breach of one kind. */
  rule: string;
  what: string;
}
