import { View } from "react-native";
import AppText from "../AppText";
import Icon, { type IconName } from "../Icon";
import Touchable from "../Touchable";

interface ToolProps {
  label: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A round translucent control with its name beneath. */
export default function Tool({ label, icon, disabled, onPress }: ToolProps) {
  const tone = disabled ? "fieldLine" : "white";
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      className="min-w-14 max-w-28 flex-1 items-center gap-1 rounded-control px-0.5"
    >
      <View
        className={`size-touch items-center justify-center rounded-full ${disabled ? "bg-white/10" : "bg-white/20"}`}
      >
        <Icon name={icon} size={22} tone={tone} />
      </View>
      <AppText variant="caption" tone={tone} center>
        {label}
      </AppText>
    </Touchable>
  );
}
