import { cropFor, PRINT, SELFIE_FOCUS } from "@booth/protocol";
import { View } from "react-native";

const CORNERS = [
  "left-0 top-0 border-l-2 border-t-2",
  "right-0 top-0 border-r-2 border-t-2",
  "bottom-0 left-0 border-b-2 border-l-2",
  "bottom-0 right-0 border-b-2 border-r-2",
];

/** Marks what the print strip will keep of the square, and dims the rest. */
export default function ViewfinderMarks({ side }: { side: number }) {
  const square = { width: side, height: side };
  const { y, height } = cropFor(square, PRINT.cells[0], SELFIE_FOCUS);
  return (
    <View testID="print-crop" className="absolute inset-0">
      <View className="bg-black/40" style={{ height: y }} />
      <View style={{ height }}>
        {CORNERS.map((corner) => (
          <View
            key={corner}
            className={`absolute size-3 border-white ${corner}`}
          />
        ))}
      </View>
      <View className="flex-1 bg-black/40" />
    </View>
  );
}
