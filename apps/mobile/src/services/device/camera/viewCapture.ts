import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { File } from "expo-file-system";
import { PixelRatio } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { RENDER_QUALITY } from "../../../config/stripQuality";
import type { ViewCapture } from "../../../types/strip";

export const viewCapture: ViewCapture = {
  widthOf: ({ width }) => width / PixelRatio.get(),

  async capture(view, { width, height }) {
    // A picture reports that it has loaded a frame before it is drawn.
    await new Promise(requestAnimationFrame);
    // On iOS the usual way draws only what is on the screen.
    const shot = await captureRef(view, {
      format: "png",
      useRenderInContext: true,
    });
    // view-shot's own sizes are points on iOS and pixels on Android, and both round.
    const context = ImageManipulator.manipulate(shot).resize({ width, height });
    try {
      const resized = await context.renderAsync();
      const saved = await resized.saveAsync({
        format: SaveFormat.JPEG,
        compress: RENDER_QUALITY,
      });
      resized.release();
      const file = new File(saved.uri);
      return await file.base64().finally(() => file.delete());
    } finally {
      context.release();
      releaseCapture(shot);
    }
  },
};
