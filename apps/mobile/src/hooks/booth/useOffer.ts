import { Refusal } from "@booth/protocol";
import { client } from "../../services/appClient";
import { useBoothStore } from "../../stores/booth";
import { showError } from "../../utils/toast";
import { useSeatTaking } from "./useSeatTaking";

/** The seat that I am offered. It never interrupts a shoot, Strip Lab or another question. */
export function useOffer() {
  const offer = useBoothStore(({ offer, room, conflict }) =>
    conflict || (room && room.booth.state !== "waiting") ? null : offer,
  );
  const { takeSeat, busy } = useSeatTaking((error) => {
    showError(error);
    const canTryAgain = error instanceof Refusal && error.isRetryable;
    if (!canTryAgain) useBoothStore.setState({ offer: null });
  });
  if (!offer) return null;
  return {
    host: offer.host,
    isReopened: offer.isReopened,
    busy,
    accept: () =>
      void takeSeat({
        type: "join",
        to: { code: offer.code },
        isOffer: !offer.isReopened,
      }),
    // If the server does not hear, the offer only comes back.
    decline: () =>
      void client.booths.declineOffer(offer.boothId).catch(() => undefined),
  };
}
