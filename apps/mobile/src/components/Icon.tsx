import GLYPHS from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { Text } from "react-native";
import { COLORS, ICON_FONT, type ColorName } from "../config/tokens";

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  /** Write it as a whole string: the web build keeps only the icons named in the source. */
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/**
 * Decoration: the control around it carries the name. It draws the glyph itself, because the
 * library's component would fetch the whole 390 kB font in a browser.
 */
export default function Icon({ name, size = 24, tone = "ink" }: IconProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{ fontFamily: ICON_FONT, fontSize: size, color: COLORS[tone] }}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}
