import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { COLORS } from "../../config/tokens";

const STROKE = 6;
const GAP = 14;

interface DialProps extends PropsWithChildren {
  size: number;
  /** One arc for each, clockwise from the top. */
  lit: boolean[];
}

/** A ring of arcs where a camera has its shutter button. It counts seats, or seconds. */
export default function Dial({ size, lit, children }: DialProps) {
  const centre = size / 2;
  const radius = centre - STROKE / 2;
  const round = 2 * Math.PI * radius;
  const share = round / lit.length;
  return (
    <View
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, { transform: [{ rotate: "-90deg" }] }]}
      >
        <Svg width={size} height={size}>
          {lit.map((isLit, index) => (
            <Circle
              key={index}
              cx={centre}
              cy={centre}
              r={radius}
              fill="none"
              stroke={isLit ? COLORS.accentBright : COLORS.inkSoft}
              strokeWidth={STROKE}
              strokeLinecap="round"
              strokeDasharray={[share - GAP, round - share + GAP]}
              strokeDashoffset={round - index * share - GAP / 2}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}
