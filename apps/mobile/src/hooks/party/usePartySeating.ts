import type { BoothMatch } from "@booth/protocol";
import { client } from "../../services/appClient";
import type { BoothRoom } from "../../types/booth";
import { partyOffersOf } from "../../utils/partyOffers";
import { takeSeat } from "../booth/useSeatTaking";
import { useTask } from "../useTask";
import { usePartySeats } from "./usePartySeats";

const { booths } = client;

/** The host keeps the booth. Anyone else leaves it for a new one. */
const takeOwnBooth = ({ booth: { party }, isHost }: BoothRoom) =>
  party && !isHost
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
