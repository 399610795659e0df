import { View } from "react-native";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

const LOOKS = {
  warning: { box: "border-warning/30 bg-warningTint", icon: "warning-outline" },
  danger: {
    box: "border-danger/30 bg-dangerTint",
    icon: "alert-circle-outline",
  },
  success: {
    box: "border-success/30 bg-successTint",
    icon: "checkmark-circle-outline",
  },
  info: {
    box: "border-info/30 bg-infoTint",
    icon: "information-circle-outline",
  },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof LOOKS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export default function Banner({
  message,
  tone = "warning",
  icon = LOOKS[tone].icon,
  action,
  className = "",
}: BannerProps) {
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      className={`flex-row items-center gap-2 rounded-control border px-3 ${LOOKS[tone].box} ${className}`}
    >
      <Icon name={icon} size={20} tone={tone} />
      <AppText
        variant="small"
        weight="medium"
        tone={tone}
        className="flex-1 py-3"
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-touch min-w-touch items-center justify-center"
        >
          <AppText variant="small" weight="semibold" className="underline">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
