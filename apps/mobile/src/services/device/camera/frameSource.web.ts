import { FRAME_JPEG_QUALITY, Refusal, type Size } from "@booth/protocol";
import type { FrameSource } from "../../../types/live";
import { viewfinderOf } from "../../../utils/cutSize";
import { cameraDriver } from "./camera.web";
import { isMarked, whiteCanvas } from "./photoCanvas";

let pen: CanvasRenderingContext2D | undefined;
/** What the canvas shows. A draw of the same that leaves nothing only repeats the frame before. */
let shown: CanvasImageSource | null = null;

function frameOf(
  picture: CanvasImageSource,
  size: Size,
  side: number,
  isMirrored: boolean,
): Uint8Array {
  if (pen?.canvas.width !== side || shown !== picture) {
    pen = whiteCanvas({ width: side, height: side });
    pen.imageSmoothingQuality = "medium";
    pen.clearRect(0, 0, side, side);
    shown = null;
  }
  const { x, y, width, height } = viewfinderOf(size);
  pen.setTransform(isMirrored ? -1 : 1, 0, 0, 1, isMirrored ? side : 0, 0);
  pen.drawImage(picture, x, y, width, height, 0, 0, side, side);
  if (!shown && !isMarked(pen)) throw new Refusal("camera_failed");
  shown = picture;
  // `toBlob` waits for the browser to be idle, which a page with four pictures moving seldom is.
  const url = pen.canvas.toDataURL("image/jpeg", FRAME_JPEG_QUALITY);
  const text = atob(url.slice(url.indexOf(",") + 1));
  return Uint8Array.from(text, (byte) => byte.charCodeAt(0));
}

export const frameSource: FrameSource = {
  quietMs: 150,

  grab: (side) =>
    new Promise((resolve) => {
      const { video } = cameraDriver;
      if (!video) throw new Refusal("camera_failed");
      const size = { width: video.videoWidth, height: video.videoHeight };
      resolve(frameOf(video, size, side, true));
    }),

  async shrink({ bytes }, side) {
    const picture = await createImageBitmap(new Blob([bytes.slice()]));
    try {
      return frameOf(picture, picture, side, false);
    } finally {
      picture.close();
    }
  },
};
