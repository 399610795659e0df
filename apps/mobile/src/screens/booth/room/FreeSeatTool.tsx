import { useState } from "react";
import Sheet from "../../../components/Sheet";
import SheetAction from "../../../components/SheetAction";
import Tool from "../../../components/Shoot/Tool";
import { useSeatActions } from "../../../hooks/booth/useSeatActions";
import { useServerTime } from "../../../hooks/booth/useServerTime";
import { useOnline } from "../../../hooks/useOnline";
import type { BoothRoom } from "../../../types/booth";
import { stalledSeats } from "../../../utils/shootSeats";
import { SEAT_STATES, seatStateOf } from "../../../utils/words/shootWords";

/** For a seat that has locked, once another has taken too long. */
export default function FreeSeatTool({ room }: { room: BoothRoom }) {
  const [isFreeing, setIsFreeing] = useState(false);
  const { freeing } = useSeatActions();
  const isOffline = !useOnline();
  const stalled = stalledSeats(room, useServerTime(1000));
  const handleClose = () => setIsFreeing(false);
  // Or the sheet would open by itself, three minutes after another round.
  if (stalled.length === 0 && isFreeing) handleClose();
  if (stalled.length === 0) return null;

  return (
    <>
      <Tool
        label="Free a seat"
        icon="person-remove-outline"
        disabled={isOffline}
        onPress={() => setIsFreeing(true)}
      />
      <Sheet
        visible={isFreeing}
        busy={freeing.busy}
        title="Free a seat?"
        subtitle="The booth then waits for a new fourth, and keeps the locked cuts. Whoever you free can join again."
        cancelLabel="Keep waiting"
        onClose={handleClose}
      >
        {stalled.map((seat) => (
          <SheetAction
            key={seat.index}
            icon="person-remove-outline"
            label={`Free ${seat.person.displayName}'s seat`}
            description={SEAT_STATES[seatStateOf(room.booth, seat)]}
            danger
            onPress={() => void freeing.run(seat.person.id).then(handleClose)}
          />
        ))}
      </Sheet>
    </>
  );
}
