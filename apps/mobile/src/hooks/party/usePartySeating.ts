import type { BoothMatch } from "@booth/protocol";
import { client } from "../../services/appClient";
import type { BoothRoom } from "../../types/booth";
import { partyOffersOf } from "../../utils/partyOffers";
import { takeSeat } from "../booth/useSeatTaking";
import { useTask } from "../useTask";
import { usePartySeats } from "./usePartySeats";

const { booths } = client;

/** Someone who waits alone keeps the booth. Otherwise it stays the other guests'. */
const takeOwnBooth = ({ booth: { party, seats } }: BoothRoom) =>
  party && seats.length > 1
    ? takeSeat({ type: "join", to: { partyId: party.id }, ownBooth: true })
    : booths.setDealing(false);

/** The ways to fill my waiting booth. */
export function usePartySeating(room: BoothRoom) {
  const seats = usePartySeats(room.booth.party?.id);
  return {
    seats,
    offers: partyOffersOf(room, seats),
    owning: useTask(() => takeOwnBooth(room)),
    asking: useTask(() => booths.setDealing(true)),
    combining: useTask((match: BoothMatch) => booths.combine(match)),
  };
}
