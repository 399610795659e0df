import type { PropsWithChildren } from "react";
import { View } from "react-native";
import AppText from "../AppText";
import Icon, { type IconName } from "../Icon";
import Touchable from "../Touchable";

interface ToolProps extends PropsWithChildren {
  label: string;
  /** Without one, the children fill the disc. */
  icon?: IconName;
  disabled: boolean;
  onPress: () => void;
}

/** A round translucent control with its name beneath. */
export default function Tool({
  label,
  icon,
  disabled,
  onPress,
  children,
}: ToolProps) {
  const tone = disabled ? "fieldLine" : "white";
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      className="max-w-32 flex-1 items-center gap-1 rounded-control"
    >
      <View
        className={`size-touch items-center justify-center overflow-hidden rounded-full ${disabled ? "bg-white/10" : "bg-white/20"}`}
      >
        {icon ? <Icon name={icon} size={22} tone={tone} /> : children}
      </View>
      <AppText variant="caption" tone={tone} center>
        {label}
      </AppText>
    </Touchable>
  );
}
