import {
  SEAT_COUNT,
  type BoothParty,
  type Party,
  type PartySeats,
} from "@booth/protocol";

/** Stands beside every first way into a party's booth. */
export const PARTY_NOTICE =
  "Your strip is shown at the party: on its screen, and to its organiser, who sees your name and can download it. Any of you can keep it private.";

const countOf = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;

export const seatsFreeWords = (seatsFree: number): string =>
  seatsFree === 0
    ? "Nobody is waiting right now."
    : `Others are waiting to fill ${countOf(seatsFree, "seat")}.`;

/** Who gets the free seats of a party's waiting booth. */
export function seatingWords(party: BoothParty, seats?: PartySeats): string {
  const friendsOnly = "Only friends who scan this booth's code sit down here.";
  if (party.isDeleted || seats?.hasEnded)
    return `The party is over. ${friendsOnly}`;
  if (party.isDealt) return "The party's next guests sit down here.";
  return seats?.seatsFree
    ? `${friendsOnly} Other guests are waiting.`
    : friendsOnly;
}

export const screenSeatsWords = (seatsFree: number): string =>
  seatsFree === 0
    ? `${SEAT_COUNT} seats free in a new booth`
    : `${countOf(seatsFree, "seat")} free`;

export const partyCountsOf = ({ guestCount, stripCount }: Party): string =>
  `${countOf(guestCount, "guest")} · ${countOf(stripCount, "strip")}`;

export const typeItInWords = (link: string): string =>
  `Or go to ${new URL(link).host} and enter`;
