import { findAddition, PRINT } from "@booth/protocol";
import { View } from "react-native";
import FrameArt from "./FrameArt";
import StickerArt from "./StickerArt";

interface AdditionPreviewProps {
  id: string;
  /** The height. A sticker is square, and a frame a third as wide. */
  size?: number;
}

/** A frame on an empty print strip, or a sticker. It decorates the addition's name. */
export default function AdditionPreview({
  id,
  size = 96,
}: AdditionPreviewProps) {
  if (findAddition(id)?.kind === "sticker") {
    return (
      <View aria-hidden style={{ width: size, height: size }}>
        <StickerArt id={id} />
      </View>
    );
  }
  return (
    <View
      aria-hidden
      className="bg-surface shadow-card"
      style={{ width: (size * PRINT.width) / PRINT.height, height: size }}
    >
      <FrameArt frameStyleId={id} layout={PRINT} />
    </View>
  );
}
