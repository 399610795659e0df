import type { Person } from "@booth/protocol";
import { View } from "react-native";
import { SEAT_COLORS } from "../../config/tokens";
import { initialsOf } from "../../utils/initialsOf";
import AppText from "../AppText";
import { useMediaUri } from "../MediaContext";
import Portrait from "../Portrait";
import PoseArt from "./PoseArt";
import type { PosePart } from "./poses";

/** As shares of the cell. */
const PORTRAIT = 0.56;
const HEAD = 0.54;

interface SeatPortraitProps {
  index: number;
  person: Person;
  side: number;
  part: PosePart | undefined;
}

/** A person whom I can't see, on their seat's colour. In a pose, their portrait is the figure's head. */
export default function SeatPortrait({
  index,
  person,
  side,
  part,
}: SeatPortraitProps) {
  const hasPortrait = useMediaUri(person.portrait, { optional: true }).uri;
  const size = side * (part ? HEAD * (part.scale ?? 1) : PORTRAIT);
  const [x, y] = part?.at ?? [50, 47];
  const left = ((part?.isMirrored ? 100 - x : x) * side) / 100 - size / 2;
  return (
    <View
      aria-hidden
      className="absolute inset-0"
      style={{ backgroundColor: SEAT_COLORS[index] }}
    >
      {part && <PoseArt part={part} look="figure" />}
      <View
        className="absolute items-center justify-center"
        style={{
          left,
          top: (y * side) / 100 - size / 2,
          width: size,
          height: size,
        }}
      >
        {hasPortrait ? (
          <View className="rounded-full border-2 border-white">
            <Portrait person={person} size={size} />
          </View>
        ) : (
          !part && (
            <AppText
              weight="bold"
              allowFontScaling={false}
              style={{ fontSize: size * 0.58, lineHeight: size }}
            >
              {initialsOf(person.displayName)}
            </AppText>
          )
        )}
      </View>
    </View>
  );
}
