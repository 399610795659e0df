import type { Person } from "@booth/protocol";
import { View } from "react-native";
import IconButton from "../../../components/IconButton";
import Portrait from "../../../components/Portrait";
import RowText from "../../../components/RowText";
import Sheet from "../../../components/Sheet";
import { openMemberForm } from "../../../hooks/booth/useMemberForm";
import type { BoothRoom, MemberForm } from "../../../types/booth";
import { SEAT_STATES, seatStateOf } from "../../../utils/words/shootWords";

const CELLS = ["Top left", "Top right", "Bottom left", "Bottom right"];

interface GuestsSheetProps {
  room: BoothRoom;
  onClose: () => void;
}

/** The others, during the shoot. Anyone can report or block them, and the host can remove them. */
export default function GuestsSheet({ room, onClose }: GuestsSheetProps) {
  const { booth, mySeat, isHost } = room;
  function open(kind: MemberForm["kind"], person: Person) {
    onClose();
    openMemberForm(kind, person);
  }

  return (
    <Sheet
      visible
      title="In this booth"
      subtitle={
        isHost
          ? "If you remove someone, the booth waits for a new fourth. The other locked cuts are kept."
          : "You can report or block anyone here. They are not told."
      }
      onClose={onClose}
    >
      {booth.seats
        .filter((seat) => seat.index !== mySeat.index)
        .map((seat) => (
          <View key={seat.person.id} className="flex-row items-center gap-3">
            <Portrait person={seat.person} />
            <RowText
              weight="semibold"
              description={`${CELLS[seat.index]} · ${SEAT_STATES[seatStateOf(booth, seat)]}`}
            >
              {seat.person.displayName}
            </RowText>
            {!seat.person.isPractice && (
              <IconButton
                icon="flag-outline"
                label={`Report or block ${seat.person.displayName}`}
                variant="fill"
                onPress={() => open("report", seat.person)}
              />
            )}
            {isHost && (
              <IconButton
                icon="person-remove-outline"
                label={`Remove ${seat.person.displayName}`}
                variant="fill"
                tone="danger"
                onPress={() => open("remove", seat.person)}
              />
            )}
          </View>
        ))}
    </Sheet>
  );
}
