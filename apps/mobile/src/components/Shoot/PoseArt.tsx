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
  /** Of the figure. Its marks keep their strength, since they join up across cells. */
  opacity?: number;
}

/** Only its lines let the white through, over a shadow that keeps them in sight on a bright wall. */
function Outline({ part }: { part: PosePart }) {
  const id = useId();
  const whole = { width: 100, height: 100, mask: `url(#${id})` };
  return (
    <>
      <Mask id={id}>
        <PoseFigure
          part={part}
          edge={COLORS.white}
          edgeWidth={1}
          fill={COLORS.black}
        />
      </Mask>
      <G transform="translate(0 0.7)">
        <Rect {...whole} fill={COLORS.black} fillOpacity={0.45} />
      </G>
      <Rect {...whole} fill={COLORS.white} />
    </>
  );
}

/** One cell of a pose. It fills its parent. */
function PoseArt({ part, look, opacity }: PoseArtProps) {
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <G transform={part.isMirrored ? "matrix(-1 0 0 1 100 0)" : undefined}>
          <G opacity={opacity}>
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
          </G>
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
