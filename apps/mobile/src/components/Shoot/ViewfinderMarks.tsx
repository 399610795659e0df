import { cropFor, PRINT, SELFIE_FOCUS } from "@booth/protocol";
import { View } from "react-native";
import CropCorners from "./CropCorners";

/** Marks what the print strip will keep of the square, and dims the rest. */
export default function ViewfinderMarks({ side }: { side: number }) {
  const square = { width: side, height: side };
  const { y, height } = cropFor(square, PRINT.cells[0], SELFIE_FOCUS);
  return (
    <View className="absolute inset-0">
      <View className="bg-black/40" style={{ height: y }} />
      <CropCorners style={{ height }} />
      <View className="flex-1 bg-black/40" />
    </View>
  );
}
