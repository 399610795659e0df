import { Circle, G, Path } from "react-native-svg";
import type { Gesture, PosePart } from "./poses";

/** Both around the head's centre. The body runs out of any cell. */
const HEAD =
  "M0-28C14-28 22-18 22-4C22 14 11 28 0 28S-22 14-22-4C-22-18-14-28 0-28Z";
const BODY =
  "M-11 20V31C-11 38-42 35-46 58L-50 150H50L46 58C42 35 11 38 11 31V20Z";

/** The rest are lines of these widths, around the palm's centre. */
const WIDTHS = { arm: 12, palm: 16, finger: 4 };
const FOREARM = "M0 6V120";
const PALM = "M0-1V3";
const FINGERS: Record<Gesture, string> = {
  one: "M-5-3V-23M-0.5-4V-9M4-3V-8",
  two: "M-4.5-3L-9-22M0-4L4-23M5.5-2V-7",
  three: "M-5-3L-11-21M-1-4V-24M3-3L9-21",
  four: "M-5.5-3L-12-20M-2-4L-4-24M2-4L4-23M5.5-2L12-17",
  open: "M-5-3L-9-20M-1.5-4V-23M2-4L6-21M5.5-2L12-15M-5 5L-16-3",
  flat: "M-5.5-2V-18M-2-4V-21M2-4V-20M5.5-2V-15M-6 5L-11-4",
  fist: "M-5.5-2V-7M-2-4V-9M2-4V-9M5.5-2V-7",
  pinch: "M-5-3L-6-12L-1-20M5-2L7-10L2-19",
};

interface HandProps {
  hand: NonNullable<PosePart["hand"]>;
  stroke: string;
  /** Added to each line's width. */
  extra: number;
}

function Hand({ hand, stroke, extra }: HandProps) {
  const { gesture, at, turn = 0, arm } = hand;
  return (
    <G
      transform={`translate(${at.join(" ")}) rotate(${turn})`}
      fill="none"
      stroke={stroke}
    >
      {!arm && <Path d={FOREARM} strokeWidth={WIDTHS.arm + extra} />}
      <Path d={PALM} strokeWidth={WIDTHS.palm + extra} />
      <Path d={FINGERS[gesture]} strokeWidth={WIDTHS.finger + extra} />
    </G>
  );
}

interface PoseFigureProps {
  part: PosePart;
  edge: string;
  edgeWidth: number;
  fill: string;
  /** Left out over a camera, where the face is the person's own. */
  eyes?: string;
}

/** A person in their part of a pose, for an `Svg` of 100 by 100. */
export default function PoseFigure({
  part: { at, tilt = 0, scale = 1, gaze = [0, 0], hand },
  edge,
  edgeWidth,
  fill,
  eyes,
}: PoseFigureProps) {
  // The arm and hand are drawn twice, the first time wider, so that their lines share one outline.
  const passes = [
    { stroke: edge, extra: 2 * edgeWidth },
    { stroke: fill, extra: 0 },
  ];
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <G
        transform={`translate(${at.join(" ")}) rotate(${tilt}) scale(${scale})`}
      >
        <G fill={fill} stroke={edge} strokeWidth={edgeWidth / scale}>
          <Path d={BODY} />
          <Path d={HEAD} />
        </G>
        {eyes && (
          <G transform={`translate(${gaze.join(" ")})`}>
            <Circle cx={-8} r={2.8} fill={eyes} />
            <Circle cx={8} r={2.8} fill={eyes} />
            <Path
              d="M-6 10Q0 16 6 10"
              fill="none"
              stroke={eyes}
              strokeWidth={2.4}
            />
          </G>
        )}
      </G>
      {hand &&
        passes.map((pass) => (
          <G key={pass.extra}>
            {hand.arm && (
              <Path
                d={hand.arm}
                fill="none"
                stroke={pass.stroke}
                strokeWidth={WIDTHS.arm + pass.extra}
              />
            )}
            <Hand hand={hand} {...pass} />
          </G>
        ))}
    </G>
  );
}
