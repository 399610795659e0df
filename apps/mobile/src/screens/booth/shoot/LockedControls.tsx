import { useState } from "react";
import { View } from "react-native";
import Sheet from "../../../components/Sheet";
import SheetAction from "../../../components/SheetAction";
import SeatDial from "../../../components/Shoot/SeatDial";
import Tool from "../../../components/Shoot/Tool";
import { useSeatFreeing } from "../../../hooks/booth/useSeatActions";
import { useShootSession } from "../../../hooks/shoot/useShoot";
import { useTask } from "../../../hooks/useTask";
import { useOnline } from "../../../hooks/useOnline";
import { useServerTime } from "../../../hooks/booth/useServerTime";
import type { ShootParts } from "../../../types/shoot";
import { stalledSeats } from "../../../utils/shootSeats";
import { seatStateOf } from "../../../utils/words/shootWords";
import AgainTogetherTool from "./AgainTogetherTool";

export default function LockedControls(parts: ShootParts) {
  const { room } = parts;
  const [isFreeing, setIsFreeing] = useState(false);
  const unlocking = useTask(useShootSession().unlock);
  const freeing = useSeatFreeing();
  const isOffline = !useOnline();
  const stalled = stalledSeats(room, useServerTime(1000));
  const handleClose = () => setIsFreeing(false);

  return (
    <>
      <SeatDial
        seats={room.booth.seats.map((seat) => seat.cut !== null)}
        word="locked"
      />
      <View className="grow flex-row items-start justify-center">
        <Tool
          label="Unlock"
          icon="lock-open-outline"
          disabled={isOffline || !room.mySeat.cut}
          onPress={() => void unlocking.run()}
        />
        <AgainTogetherTool {...parts} />
        {stalled.length > 0 && (
          <Tool
            label="Free a seat"
            icon="person-remove-outline"
            disabled={isOffline}
            onPress={() => setIsFreeing(true)}
          />
        )}
      </View>
      <Sheet
        visible={isFreeing}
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
            description={seatStateOf(room.booth, seat)}
            danger
            onPress={() => void freeing.run(seat.person.id).then(handleClose)}
          />
        ))}
      </Sheet>
    </>
  );
}
