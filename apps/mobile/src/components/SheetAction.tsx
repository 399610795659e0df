import { View } from "react-native";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

interface SheetActionProps {
  icon: IconName;
  label: string;
  description?: string;
  onPress: () => void;
  danger?: boolean;
}

export default function SheetAction({
  icon,
  label,
  description,
  onPress,
  danger = false,
}: SheetActionProps) {
  const tone = danger ? "danger" : "ink";
  return (
    <Touchable
      onPress={() => onPress()}
      className="flex-row items-center gap-4 rounded-control"
    >
      <View
        className={`size-12 items-center justify-center rounded-full ${danger ? "bg-dangerTint" : "bg-fill"}`}
      >
        <Icon name={icon} tone={tone} />
      </View>
      <View className="flex-1">
        <AppText weight="semibold" tone={tone}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="small" tone="muted">
            {description}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}
