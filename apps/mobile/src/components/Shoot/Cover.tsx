import { COVER } from "@booth/protocol";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import FrameArt from "../Strip/FrameArt";
import { frameOf } from "../Strip/frames";
import { placeAt } from "../Strip/placeAt";

interface CoverProps {
  frameStyleId: string;
  side: number;
  renderCell: (index: number, side: number) => ReactNode;
}

/** The booth's frame around four cells, laid out as the finished cover will be. */
export default function Cover({ frameStyleId, side, renderCell }: CoverProps) {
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
    </View>
  );
}
