import { View } from "react-native";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";

const LOOKS = {
  neutral: { box: "bg-fill", text: "inkSoft" },
  accent: { box: "bg-accentTint", text: "accent" },
  success: { box: "bg-successTint", text: "success" },
  warning: { box: "bg-warningTint", text: "warning" },
  danger: { box: "bg-dangerTint", text: "danger" },
  dark: { box: "bg-black/70", text: "white" },
} as const;

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof LOOKS;
  className?: string;
}

export default function Pill({
  label,
  icon,
  tone = "neutral",
  className = "",
}: PillProps) {
  const { box, text } = LOOKS[tone];
  return (
    <View
      className={`flex-row items-center gap-1 rounded-sheet px-2.5 py-1 ${box} ${className}`}
    >
      {icon && <Icon name={icon} size={14} tone={text} />}
      <AppText variant="caption" weight="semibold" tone={text}>
        {label}
      </AppText>
    </View>
  );
}
