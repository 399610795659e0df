import { cropFor, type Cut, type Rect } from "@booth/protocol";
import { Image, View } from "react-native";
import { useCutUri } from "../MediaContext";
import { placeAt } from "./placeAt";
import Toned from "../Look/Toned";

interface CutCellProps {
  cut: Cut;
  cell: Rect;
  scale: number;
}

/** The whole picture, evenly scaled and moved so that its crop shows through the cell. */
export default function CutCell({ cut, cell, scale }: CutCellProps) {
  const uri = useCutUri(cut);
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
        <Toned>
          <Image
            source={{ uri }}
            fadeDuration={0}
            style={placeAt(picture, (scale * cell.width) / crop.width)}
          />
        </Toned>
      )}
    </View>
  );
}
