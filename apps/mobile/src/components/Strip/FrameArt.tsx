import { BLANK_CELL, type StripLayout } from "@booth/protocol";
import { memo } from "react";
import Svg, { Rect } from "react-native-svg";
import { frameOf } from "./frames";

interface FrameArtProps {
  frameStyleId: string;
  layout: StripLayout;
}

/** A frame with its four cells blank. It fills its parent. */
function FrameArt({ frameStyleId, layout }: FrameArtProps) {
  const { paper, mount, pattern } = frameOf(frameStyleId);
  const { width, height, cells } = layout;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Rect width={width} height={height} fill={paper} />
      {pattern(layout)}
      {cells.map((cell, index) => (
        <Rect
          key={index}
          x={cell.x - mount.width / 2}
          y={cell.y - mount.width / 2}
          width={cell.width + mount.width}
          height={cell.height + mount.width}
          fill={BLANK_CELL}
          stroke={mount.colour}
          strokeWidth={mount.width}
        />
      ))}
    </Svg>
  );
}

export default memo(FrameArt);
