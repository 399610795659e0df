import { View } from "react-native";
import AppText from "../AppText";
import Dial from "./Dial";

interface SeatDialProps {
  /** For each seat, whether it is `word`. */
  seats: boolean[];
  word: "ready" | "locked";
}

export default function SeatDial({ seats, word }: SeatDialProps) {
  const count = seats.filter(Boolean).length;
  return (
    <Dial size={108} lit={seats}>
      <View
        accessible
        role="img"
        aria-label={`${count} of ${seats.length} ${word}`}
      >
        <AppText variant="title" tone="white" center allowFontScaling={false}>
          {`${count}/${seats.length}`}
        </AppText>
        <AppText variant="caption" tone="line" center allowFontScaling={false}>
          {word}
        </AppText>
      </View>
    </Dial>
  );
}
