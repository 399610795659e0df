import { STRIP_LAYOUTS, type StripFormat } from "@booth/protocol";
import type { Ref } from "react";
import { StyleSheet, View, type ViewInstance } from "react-native";
import type { StripContent } from "../../types/strip";
import CutCell from "./CutCell";
import FrameArt from "./FrameArt";
import { frameOf } from "./frames";
import Lettering from "./Lettering";
import { placeAt } from "./placeAt";
import StickerArt from "./StickerArt";
import { LookContext } from "../Look/LookContext";

interface StripCanvasProps {
  format: StripFormat;
  content: StripContent;
  width: number;
  ref?: Ref<ViewInstance>;
}

/** Draws a cover or a print at any width: a preview, or the frame of the saved picture. */
export default function StripCanvas({
  format,
  content: { frameStyleId, lookId, title, seats, stickers, shotOn },
  width,
  ref,
}: StripCanvasProps) {
  const layout = STRIP_LAYOUTS[format];
  const scale = width / layout.width;
  const { paper, ink } = frameOf(frameStyleId);
  return (
    <View
      ref={ref}
      aria-hidden
      // Android would otherwise flatten this view away, and leave nothing to capture.
      collapsable={false}
      style={{ width, height: layout.height * scale, backgroundColor: paper }}
    >
      <View style={StyleSheet.absoluteFill}>
        <FrameArt frameStyleId={frameStyleId} layout={layout} />
      </View>
      <LookContext value={lookId}>
        {layout.cells.map((cell, index) => {
          const cut = seats.find((seat) => seat.index === index)?.cut;
          return (
            cut && <CutCell key={index} cut={cut} cell={cell} scale={scale} />
          );
        })}
      </LookContext>
      {layout.date && shotOn && (
        <Lettering
          title={title}
          shotOn={shotOn}
          ink={ink}
          place={layout.date}
          scale={scale}
        />
      )}
      {layout.stickers.map((place, index) => {
        const id = stickers[index];
        return (
          id && (
            <View key={index} style={placeAt(place, scale)}>
              <StickerArt id={id} />
            </View>
          )
        );
      })}
    </View>
  );
}
