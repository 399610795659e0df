import type { InviteStatus } from "@booth/protocol";

/** What a guest pressed beside the party's notice: "Sit down", or "Our own booth". */
export type PartyChoice = "sitDown" | "ownBooth";

/** A request for a seat that waits until I have read who sees a party's strips. */
export interface PartyQuestion {
  /** Known if the request came with a code. */
  party: InviteStatus["party"];
  choose: (choice: PartyChoice | null) => void;
}

/** What the table card and the screen tell a guest. */
export interface PartyInvite {
  title: string;
  code: string;
  link: string;
  isLocalHttps: boolean;
}
