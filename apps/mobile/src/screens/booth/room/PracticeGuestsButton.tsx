import Button from "../../../components/Button";
import { useSeatActions } from "../../../hooks/booth/useSeatActions";
import { usePartySeating } from "../../../hooks/party/usePartySeating";
import { useOnline } from "../../../hooks/useOnline";
import type { BoothRoom } from "../../../types/booth";

/** For the host of a Private booth who is alone, or one short. */
export default function PracticeGuestsButton(room: BoothRoom) {
  const { adding } = useSeatActions();
  const isOffline = !useOnline();
  if (!usePartySeating(room).offers.practiceGuests) return null;
  return (
    <Button
      label="Add practice guests"
      icon="paw-outline"
      variant="outline"
      busy={adding.busy}
      disabled={isOffline}
      onPress={() => void adding.run()}
    />
  );
}
