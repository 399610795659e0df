import type { ColorName } from "../config/tokens";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

const DISCS = { plain: "", fill: "bg-fill", glass: "bg-white/20" };

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof DISCS;
  tone?: ColorName;
  disabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  tone = variant === "glass" ? "white" : "ink",
  disabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`size-touch items-center justify-center rounded-full ${DISCS[variant]}`}
    >
      <Icon name={icon} tone={disabled ? "fieldLine" : tone} />
    </Touchable>
  );
}
