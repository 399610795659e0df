import type { ColorName } from "../config/tokens";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Spinner from "./Spinner";
import Touchable from "./Touchable";

interface Look {
  box: string;
  tone: ColorName;
}

const LOOKS = {
  accent: { box: "bg-accent", tone: "white" },
  dark: { box: "bg-ink", tone: "white" },
  outline: { box: "border border-fieldLine bg-surface", tone: "inkSoft" },
  soft: { box: "bg-fill", tone: "inkSoft" },
  quiet: { box: "", tone: "accent" },
  danger: { box: "bg-danger", tone: "white" },
  /** For the black page of the shoot. */
  glass: { box: "bg-white/20", tone: "white" },
} satisfies Record<string, Look>;
type Variant = keyof typeof LOOKS;

function disabledLook(variant: Variant): Look {
  if (variant === "glass") return { box: "bg-white/10", tone: "fieldLine" };
  return { box: variant === "quiet" ? "" : "bg-line", tone: "muted" };
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  className?: string;
}

export default function Button({
  label,
  onPress,
  variant = "accent",
  icon,
  busy = false,
  disabled = false,
  compact = false,
  className = "",
}: ButtonProps) {
  const { box, tone } = disabled ? disabledLook(variant) : LOOKS[variant];
  const size = compact ? "min-h-touch px-3" : "min-h-[52px] px-4";
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 ${size} ${box} ${className}`}
    >
      {busy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <AppText
        variant={compact ? "small" : "body"}
        weight="semibold"
        tone={tone}
        center
        className="shrink"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
