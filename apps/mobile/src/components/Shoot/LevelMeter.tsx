import { View } from "react-native";

const BARS = Array.from({ length: 16 }, (_, index) => index / 16);

/** How loud the microphone is, from 0 to 1. */
export default function LevelMeter({ level }: { level: number }) {
  return (
    <View
      accessible
      role="meter"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(level * 100)}
      className="h-6 flex-1 flex-row items-center justify-between"
    >
      {BARS.map((threshold) => (
        <View
          key={threshold}
          className={`w-1 rounded-full ${level > threshold ? "bg-accentBright" : "bg-white/30"}`}
          style={{ height: 6 + 18 * threshold }}
        />
      ))}
    </View>
  );
}
