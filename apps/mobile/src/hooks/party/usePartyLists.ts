import { queries } from "../../stores/cache";
import { usePagedList } from "../usePagedList";

// The organiser's socket hears of every withdrawal, so neither list is blanked while it is read again.

export const usePartyWall = (partyId: string) => ({
  ...usePagedList(queries.partyWall(partyId)),
  checking: false,
});

export const usePartyGuests = (partyId: string) => ({
  ...usePagedList(queries.partyGuests(partyId)),
  checking: false,
});
