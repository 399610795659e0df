import { View } from "react-native";
import Icon, { type IconName } from "./Icon";
import RowText from "./RowText";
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
      <RowText weight="semibold" tone={tone} description={description}>
        {label}
      </RowText>
    </Touchable>
  );
}
