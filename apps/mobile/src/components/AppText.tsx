import { Text, type TextProps } from "react-native";
import {
  COLORS,
  TYPE,
  type ColorName,
  type FontWeight,
  type TypeName,
} from "../config/tokens";
import { TYPEFACES } from "../config/typefaces";
import { sentenceOf } from "./sentence";

interface AppTextProps extends TextProps {
  variant?: TypeName;
  tone?: ColorName;
  weight?: FontWeight;
  center?: boolean;
}

/** All text in the app, in the bundled typeface. */
export default function AppText({
  variant = "body",
  tone = "ink",
  weight,
  center = false,
  style,
  children,
  ...props
}: AppTextProps) {
  const { weight: usualWeight, ...metrics } = TYPE[variant];
  const sentence = sentenceOf(children);
  return (
    <Text
      {...props}
      style={[
        metrics,
        TYPEFACES[weight ?? usualWeight],
        { color: COLORS[tone] },
        center && { textAlign: "center" },
        sentence.style,
        style,
      ]}
    >
      {sentence.children}
    </Text>
  );
}
