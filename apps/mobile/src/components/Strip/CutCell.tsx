import { cropFor, type Cut, type Rect } from "@booth/protocol";
import { Image, View } from "react-native";
import { useMediaUri } from "../MediaContext";
import { placeAt } from "./placeAt";

interface CutCellProps {
  cut: Cut;
  cell: Rect;
  scale: number;
}

/** The whole picture, evenly scaled and moved so that its crop shows through the cell. */
export default function CutCell({ cut, cell, scale }: CutCellProps) {
  const { uri } = useMediaUri(cut.preview);
  const crop = cropFor(cut, cell, cut.focus);
  const picture = {
    x: -crop.x,
    y: -crop.y,
    width: cut.width,
    height: cut.height,
  };
  return (
    <View style={[placeAt(cell, scale), { overflow: "hidden" }]}>
      {uri && (
        <Image
          source={{ uri }}
          fadeDuration={0}
          style={placeAt(picture, (scale * cell.width) / crop.width)}
        />
      )}
    </View>
  );
}
