import { COVER } from "@booth/protocol";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import FrameArt from "../Strip/FrameArt";
import { frameOf } from "../Strip/frames";
import { placeAt } from "../Strip/placeAt";

/** A label is a little taller than the frame's edge, and stands out from the cover by this much. */
export const LABEL_OVERHANG = 6;

interface CoverProps {
  frameStyleId: string;
  side: number;
  renderCell: (index: number, side: number) => ReactNode;
  /** Goes on the frame, above a top cell and below a bottom one. */
  renderLabel: (index: number) => ReactNode;
}

/** The booth's frame around four cells, laid out as the finished cover will be. */
export default function Cover({
  frameStyleId,
  side,
  renderCell,
  renderLabel,
}: CoverProps) {
  const { paper } = frameOf(frameStyleId);
  const scale = side / COVER.width;
  return (
    <View
      className="rounded-control shadow-float"
      style={{ width: side, height: side, backgroundColor: paper }}
    >
      <View
        aria-hidden
        className="absolute inset-0 overflow-hidden rounded-control"
      >
        <FrameArt frameStyleId={frameStyleId} layout={COVER} />
      </View>
      <View role="list" aria-label="Seats" style={StyleSheet.absoluteFill}>
        {COVER.cells.map((cell, index) => (
          <View
            key={index}
            role="listitem"
            // Android remounts what is inside a view that it flattens, a camera included.
            collapsable={false}
            style={[placeAt(cell, scale), { overflow: "hidden" }]}
          >
            {renderCell(index, cell.width * scale)}
          </View>
        ))}
      </View>
      {COVER.cells.map((cell, index) => (
        <View
          key={index}
          className="absolute flex-row justify-center"
          style={{
            left: cell.x * scale,
            width: cell.width * scale,
            [cell.y < COVER.height / 2 ? "top" : "bottom"]: -LABEL_OVERHANG,
            pointerEvents: "none",
          }}
        >
          {renderLabel(index)}
        </View>
      ))}
    </View>
  );
}
