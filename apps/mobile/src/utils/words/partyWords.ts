import { SEAT_COUNT, type Party } from "@booth/protocol";

/** Stands beside every first way into a party's booth. */
export const PARTY_NOTICE =
  "Your strip is shown at the party: on its screen, and to its organiser, who sees your name and can download it. Any of you can keep it private.";

const countOf = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;

export const seatsFreeWords = (seatsFree: number): string =>
  seatsFree === 0
    ? "Nobody is waiting right now."
    : `Others are waiting to fill ${countOf(seatsFree, "seat")}.`;

export const screenSeatsWords = (seatsFree: number): string =>
  seatsFree === 0
    ? `${SEAT_COUNT} seats free in a new booth`
    : `${countOf(seatsFree, "seat")} free`;

export const partyCountsOf = ({ guestCount, stripCount }: Party): string =>
  `${countOf(guestCount, "guest")} · ${countOf(stripCount, "strip")}`;

export const typeItInWords = (link: string): string =>
  `Or go to ${new URL(link).host} and enter`;
