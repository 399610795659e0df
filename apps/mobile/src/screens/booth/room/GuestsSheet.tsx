import type { Person } from "@booth/protocol";
import { useState } from "react";
import Sheet from "../../../components/Sheet";
import SheetAction from "../../../components/SheetAction";
import type { BoothRoom } from "../../../types/booth";
import { SEAT_STATES, seatStateOf } from "../../../utils/words/shootWords";
import RemoveGuestDialog from "../RemoveGuestDialog";

interface GuestsSheetProps {
  room: BoothRoom;
  onClose: () => void;
}

/** For the host, during the shoot. */
export default function GuestsSheet({ room, onClose }: GuestsSheetProps) {
  const [guest, setGuest] = useState<Person | null>(null);
  const { booth, mySeat } = room;
  if (guest) return <RemoveGuestDialog guest={guest} onClose={onClose} />;
  return (
    <Sheet
      visible
      title="Guests"
      subtitle="If you remove someone, the booth waits for a new fourth. The other locked cuts are kept."
      onClose={onClose}
    >
      {booth.seats
        .filter((seat) => seat.index !== mySeat.index)
        .map((seat) => (
          <SheetAction
            key={seat.index}
            icon="person-remove-outline"
            label={`Remove ${seat.person.displayName}`}
            description={SEAT_STATES[seatStateOf(booth, seat)]}
            danger
            onPress={() => setGuest(seat.person)}
          />
        ))}
    </Sheet>
  );
}
