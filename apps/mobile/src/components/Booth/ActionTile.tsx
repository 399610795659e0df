import { View } from "react-native";
import AppText from "../AppText";
import Icon, { type IconName } from "../Icon";
import Touchable from "../Touchable";

const LOOKS = {
  accent: {
    box: "bg-accent",
    disc: "bg-white/20",
    main: "white",
  },
  plain: { box: "bg-surface", disc: "bg-fill", main: "ink" },
  disabled: { box: "bg-line", disc: "bg-fill", main: "muted" },
} as const;

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "accent" | "plain";
  disabled?: boolean;
}

export default function ActionTile({
  icon,
  label,
  onPress,
  variant = "plain",
  disabled = false,
}: ActionTileProps) {
  const look = LOOKS[disabled ? "disabled" : variant];
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      className={`flex-1 gap-3 rounded-photo p-4 shadow-card ${look.box}`}
    >
      <View
        className={`size-11 items-center justify-center rounded-full ${look.disc}`}
      >
        <Icon name={icon} tone={look.main} />
      </View>
      <AppText variant="section" tone={look.main}>
        {label}
      </AppText>
    </Touchable>
  );
}
