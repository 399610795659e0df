import Ionicons from "@expo/vector-icons/Ionicons";
import { COLORS, type ColorName } from "../config/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  /** Write it as a whole string: the web build keeps only the icons named in the source. */
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decoration. The control around it carries the name. */
export default function Icon({ name, size = 24, tone = "ink" }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[tone]} />;
}
