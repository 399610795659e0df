import { SEAT_COUNT } from "@booth/protocol";
import { View } from "react-native";

interface SeatDotsProps {
  filled: number;
  onDark?: boolean;
}

/** The four seats as a small cover. It decorates the count in words. */
export default function SeatDots({ filled, onDark = false }: SeatDotsProps) {
  const empty = onDark ? "bg-white/30" : "bg-fieldLine/40";
  return (
    <View aria-hidden className="w-[18px] flex-row flex-wrap gap-0.5">
      {Array.from({ length: SEAT_COUNT }, (_, index) => (
        <View
          key={index}
          className={`size-2 rounded-sm ${index < filled ? "bg-accentBright" : empty}`}
        />
      ))}
    </View>
  );
}
