import { View } from "react-native";
import { SEAT_COLORS } from "../../config/tokens";
import PoseArt from "./PoseArt";
import type { Pose } from "./poses";

/** A pose as a small cover. With none, its four cells are bare. */
export default function PoseCard({
  pose,
  side,
}: {
  pose: Pose | undefined;
  side: number;
}) {
  return (
    <View
      className="flex-row flex-wrap content-between justify-between overflow-hidden rounded-control"
      style={{ width: side, height: side }}
    >
      {SEAT_COLORS.map((backgroundColor, index) => {
        const part = pose?.parts[index];
        return (
          <View key={index} className="size-[49%]" style={{ backgroundColor }}>
            {part && <PoseArt part={part} look="card" />}
          </View>
        );
      })}
    </View>
  );
}
