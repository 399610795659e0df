import { View } from "react-native";
import AppText from "../AppText";
import Icon from "../Icon";

export default function EmptySeat({ index }: { index: number }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`Seat ${index + 1}: empty`}
      className="absolute inset-0 bg-fill p-2"
    >
      <View className="flex-1 items-center justify-center gap-1 rounded-control border-2 border-dashed border-fieldLine p-1">
        <Icon name="person-add-outline" size={28} tone="muted" />
        <AppText variant="caption" tone="muted" center>
          Free seat
        </AppText>
      </View>
    </View>
  );
}
