import { View } from "react-native";
import AppText from "../AppText";
import Icon from "../Icon";
import PoseArt from "./PoseArt";
import type { PosePart } from "./poses";

interface EmptySeatProps {
  index: number;
  part: PosePart | undefined;
}

export default function EmptySeat({ index, part }: EmptySeatProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`Seat ${index + 1}: empty`}
      className="absolute inset-0 bg-fill p-2"
    >
      {part && <PoseArt part={part} look="figure" opacity={0.3} />}
      <View
        className={`flex-1 items-center gap-1 rounded-control border-2 border-dashed border-fieldLine p-1 ${part ? "justify-end" : "justify-center"}`}
      >
        {!part && <Icon name="person-add-outline" size={28} tone="muted" />}
        <AppText variant="caption" tone="muted" center>
          Free seat
        </AppText>
      </View>
    </View>
  );
}
