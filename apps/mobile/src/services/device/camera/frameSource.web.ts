import { FRAME_JPEG_QUALITY, Refusal, type Size } from "@booth/protocol";
import type { FrameSource } from "../../../types/live";
import { viewfinderOf } from "../../../utils/cutSize";
import { cameraDriver } from "./camera.web";
import { isMarked, whiteCanvas } from "./photoCanvas";

let pen: CanvasRenderingContext2D | undefined;
/** From then on, a draw that leaves nothing only repeats the frame before. */
let hasPicture = false;

function frameOf(
  picture: CanvasImageSource,
  size: Size,
  side: number,
  isMirrored: boolean,
): Uint8Array {
  if (pen?.canvas.width !== side) {
    pen = whiteCanvas({ width: side, height: side });
    pen.imageSmoothingQuality = "medium";
    pen.clearRect(0, 0, side, side);
    hasPicture = false;
  }
  const { x, y, width, height } = viewfinderOf(size);
  pen.setTransform(isMirrored ? -1 : 1, 0, 0, 1, isMirrored ? side : 0, 0);
  pen.drawImage(picture, x, y, width, height, 0, 0, side, side);
  hasPicture ||= isMarked(pen);
  if (!hasPicture) throw new Refusal("camera_failed");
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
