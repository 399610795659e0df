import { cropFor, type Cut, type Rect } from "@booth/protocol";
import { useEffect } from "react";
import { Image, View } from "react-native";
import { useMediaUri } from "../MediaContext";
import { placeAt } from "./placeAt";

export type CutCopy = "picture" | "preview";

export interface CutEvents {
  onCutLoad?: (path: string) => void;
  onCutError?: () => void;
}

interface CutCellProps extends CutEvents {
  cut: Cut;
  cell: Rect;
  scale: number;
  copy: CutCopy;
}

/** The whole picture, evenly scaled and moved so that its crop shows through the cell. */
export default function CutCell({
  cut,
  cell,
  scale,
  copy,
  onCutLoad,
  onCutError,
}: CutCellProps) {
  const { uri, failed } = useMediaUri(cut[copy]);
  useEffect(() => {
    if (failed) onCutError?.();
  }, [failed, onCutError]);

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
        // Not expo-image, which view-shot squashes in a browser.
        <Image
          source={{ uri }}
          fadeDuration={0}
          onLoad={onCutLoad && (() => onCutLoad(cut.picture))}
          onError={onCutError}
          style={placeAt(picture, (scale * cell.width) / crop.width)}
        />
      )}
    </View>
  );
}
