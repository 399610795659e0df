import { ActivityIndicator } from "react-native";
import { COLORS, type ColorName } from "../config/tokens";

interface SpinnerProps {
  /** What is being waited for. Leave it out where words beside the spinner say so. */
  label?: string;
  size?: "small" | "large";
  tone?: ColorName;
}

export default function Spinner({
  label,
  size = "small",
  tone = "accentBright",
}: SpinnerProps) {
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={!label}
      size={size}
      color={COLORS[tone]}
    />
  );
}
