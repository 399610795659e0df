import type { Seat } from "@booth/protocol";
import { View } from "react-native";
import Toned from "../../../components/Look/Toned";
import { useCutUri } from "../../../components/MediaContext";
import CutThumbnail from "../../../components/Shoot/CutThumbnail";
import FloatingReaction from "../../../components/Shoot/FloatingReaction";
import LiveTile from "../../../components/Shoot/LiveTile";
import SeatPortrait from "../../../components/Shoot/SeatPortrait";
import { useReactions } from "../../../hooks/shoot/useReactions";
import { useTile } from "../../../hooks/shoot/useTile";
import { isShutterNear } from "../../../utils/shootControls";
import type { CellParts } from "./cellParts";
import GuestActions from "./GuestActions";
import MyPicture from "./MyPicture";
import SeatTags from "./SeatTags";

/** On its own, since a tile changes ten times a second. */
function FriendPicture({ seat: { cut, person } }: CellParts) {
  const tile = useTile(person.id);
  const uri = useCutUri(cut);
  if (cut && uri) {
    const label = `${person.displayName}'s cut`;
    return <CutThumbnail uri={uri} focus={cut.focus} label={label} />;
  }
  if (!tile) return null;
  return (
    <Toned subject="liveTile">
      <LiveTile name={person.displayName} tile={tile} />
    </Toned>
  );
}

function Floating({ seat, side }: { seat: Seat; side: number }) {
  return useReactions(seat.index).map(({ serial, reaction }) => (
    <FloatingReaction
      key={serial}
      serial={serial}
      reaction={reaction}
      sender={seat.person.displayName}
      side={side}
    />
  ));
}

/** One person's cell: their picture if there is one, over their portrait. */
export default function SeatCell(parts: CellParts) {
  const { room, shoot, seat, side, part } = parts;
  const isMine = seat.index === room.mySeat.index;
  return (
    <View collapsable={false} className="flex-1">
      <SeatPortrait
        index={seat.index}
        person={seat.person}
        side={side}
        part={part}
      />
      {isMine ? <MyPicture {...parts} /> : <FriendPicture {...parts} />}
      <SeatTags {...parts} />
      {/* Nothing may move or be drawn near the shutter's moment. */}
      {!isShutterNear(shoot) && <Floating seat={seat} side={side} />}
      {!isMine && room.booth.state === "waiting" && (
        <GuestActions person={seat.person} mayRemove={room.isHost} />
      )}
    </View>
  );
}
