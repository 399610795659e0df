import type { Seat } from "@booth/protocol";
import { View } from "react-native";
import type { ShownPicture } from "../../types/shoot";
import { useMediaUri } from "../MediaContext";
import Portrait from "../Portrait";
import CutThumbnail from "./CutThumbnail";

function Cell({ seat, own }: { seat: Seat; own: ShownPicture | null }) {
  const { cut, person } = seat;
  const { uri } = useMediaUri(cut?.preview);
  const isOwn = own && (!cut || cut.id === own.id);
  const picture = isOwn ? own : cut && { uri, focus: cut.focus };
  return (
    <View className="h-1/2 w-1/2 p-0.5">
      <View className="flex-1 items-center justify-center overflow-hidden rounded-card bg-white/10">
        {picture ? (
          <CutThumbnail
            uri={picture.uri}
            focus={picture.focus}
            label={`${person.displayName}'s cut`}
          />
        ) : (
          <View className="opacity-50">
            <Portrait person={person} size={48} />
          </View>
        )}
      </View>
    </View>
  );
}

interface LockedCutsProps {
  seats: Seat[];
  mySeat: Seat;
  /** Shown in my place before the server has answered the lock. */
  myPicture: ShownPicture | null;
}

/** The cover as far as it has come. */
export default function LockedCuts({
  seats,
  mySeat,
  myPicture,
}: LockedCutsProps) {
  return (
    <View className="absolute inset-0 flex-row flex-wrap bg-black">
      {seats.map((seat) => (
        <Cell
          key={seat.index}
          seat={seat}
          own={seat.index === mySeat.index ? myPicture : null}
        />
      ))}
    </View>
  );
}
