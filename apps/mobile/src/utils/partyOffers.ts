import type { PartyEntry, PartySeats } from "@booth/protocol";
import type { BoothRoom } from "../types/booth";
import type { PartyChoice } from "../types/party";

export const entryOf = (choice: PartyChoice): PartyEntry => ({
  knowsParty: true,
  ownBooth: choice === "ownBooth",
});

/** The ways to fill a waiting booth that its screen offers. `seats` is missing until the party has answered. */
export function partyOffersOf(
  { booth, isHost }: Pick<BoothRoom, "booth" | "isHost">,
  seats?: PartySeats,
) {
  const { party, kind } = booth;
  const isOn = party?.isDeleted === false && !seats?.hasEnded;
  const othersMayWait = party?.isDeleted === false && seats?.seatsFree !== 0;
  return {
    ownBooth: isOn && party.isDealt,
    askForGuests: isOn && !party.isDealt && isHost,
    match: (isOn && party.isDealt && seats?.match) || null,
    practiceGuests: isHost && kind === "private" && !othersMayWait,
  };
}
