import AppText from "../AppText";
import Icon, { type IconName } from "../Icon";
import Touchable from "../Touchable";

interface ToolProps {
  label: string;
  icon: IconName;
  tone?: "white" | "lamp";
  /** For a label that needs more than its share of a crowded row. */
  isWide?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** An icon over its name, with no box to compete with the picture. */
export default function Tool({
  label,
  icon,
  tone = "white",
  isWide = false,
  disabled,
  onPress,
}: ToolProps) {
  const shown = disabled ? "fieldLine" : tone;
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-[52px] max-w-24 flex-1 items-center gap-0.5 rounded-control ${isWide ? "min-w-20" : "min-w-14"}`}
    >
      <Icon name={icon} size={20} tone={shown} />
      <AppText
        variant="caption"
        tone={shown}
        center
        className="px-0.5"
        style={{ lineHeight: 14 }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
