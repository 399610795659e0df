import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Mask, Path, Rect } from "react-native-svg";
import { COLORS } from "../../config/tokens";
import PoseFigure from "./PoseFigure";
import type { PosePart } from "./poses";

interface PoseArtProps {
  part: PosePart;
  /** An outline lies over a picture and hides none of it. The others are solid, and a card is for drawing small. */
  look: "outline" | "figure" | "card";
}

/** A white line inside a dark one, so that it shows on any wall. */
const OUTLINE = [
  { width: 2.6, fill: COLORS.black, fillOpacity: 0.4 },
  { width: 1.1, fill: COLORS.white, fillOpacity: 1 },
];

/** The figure is a mask, so that only its lines hide anything. */
function Outline({ part }: { part: PosePart }) {
  const id = useId();
  return OUTLINE.map(({ width, ...paint }, index) => (
    <G key={index}>
      <Mask id={id + index}>
        <PoseFigure
          part={part}
          edge={COLORS.white}
          edgeWidth={width}
          fill={COLORS.black}
        />
      </Mask>
      <Rect width={100} height={100} mask={`url(#${id + index})`} {...paint} />
    </G>
  ));
}

/** One cell of a pose. It fills its parent. */
function PoseArt({ part, look }: PoseArtProps) {
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <G transform={part.isMirrored ? "matrix(-1 0 0 1 100 0)" : undefined}>
          {look === "outline" ? (
            <Outline part={part} />
          ) : (
            <PoseFigure
              part={part}
              edge={COLORS.ink}
              edgeWidth={look === "card" ? 2.5 : 1.3}
              fill={COLORS.white}
              eyes={COLORS.ink}
            />
          )}
          {part.marks && (
            <Path
              d={part.marks}
              fill="none"
              stroke={COLORS.accentBright}
              strokeWidth={look === "card" ? 5 : 2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </G>
      </Svg>
    </View>
  );
}

export default memo(PoseArt);
