import { Circle, Ellipse, G, Path } from "react-native-svg";
import type { PosePart } from "./poses";

const ARM = 10;
/** Neck and shoulders, under a head at the origin. It runs out of any cell. */
const BODY = "M-7 14V23C-7 27-29 25-31 44L-33 130H33L31 44C29 25 7 27 7 23V14Z";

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
  part: { at, tilt = 0, scale = 1, gaze = [0, 0], arms, frontArms },
  edge,
  edgeWidth,
  fill,
  eyes,
}: PoseFigureProps) {
  const placed = `translate(${at.join(" ")}) rotate(${tilt}) scale(${scale})`;
  // Each shape is drawn twice, the first time larger, so that shapes which meet share one outline.
  const outer = {
    fill: edge,
    stroke: edge,
    strokeWidth: (2 * edgeWidth) / scale,
  };
  const limbs = (d: string | undefined, stroke: string, width: number) =>
    d && <Path d={d} fill="none" stroke={stroke} strokeWidth={width} />;

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d={BODY} transform={placed} {...outer} />
      {limbs(arms, edge, ARM + 2 * edgeWidth)}
      <Path d={BODY} transform={placed} fill={fill} />
      {limbs(arms, fill, ARM)}
      <G transform={placed}>
        <Ellipse rx={17} ry={20} {...outer} />
        <Ellipse rx={17} ry={20} fill={fill} />
        {eyes && (
          <G transform={`translate(${gaze.join(" ")})`}>
            <Circle cx={-6} r={2.6} fill={eyes} />
            <Circle cx={6} r={2.6} fill={eyes} />
            <Path
              d="M-5 8Q0 13 5 8"
              fill="none"
              stroke={eyes}
              strokeWidth={2.4}
            />
          </G>
        )}
      </G>
      {limbs(frontArms, edge, ARM + 2 * edgeWidth)}
      {limbs(frontArms, fill, ARM)}
    </G>
  );
}
