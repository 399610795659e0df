import { isRefusal } from "@booth/protocol";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useBoothStore } from "../../stores/booth";
import { queries, queryClient } from "../../stores/cache";
import { useOnline } from "../useOnline";

/** Who else waits at a party, kept current while the screen is in view. */
export function usePartySeats(partyId = "") {
  const boothId = useBoothStore(({ room }) => room?.booth.id ?? "");
  const isFocused = useIsFocused();
  const enabled = useOnline() && isFocused && partyId !== "";
  const { data, error } = useQuery(
    { ...queries.partySeats(partyId, boothId), enabled },
    queryClient,
  );
  const isShut =
    isRefusal(error, "no_such_party") || isRefusal(error, "party_barred");
  return isShut ? { hasEnded: true, seatsFree: 0, match: null } : data;
}
