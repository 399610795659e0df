import { CUT_JPEG_QUALITY, Refusal, type Size } from "@booth/protocol";
import type { Photo } from "../../../types/takes";

/** For browsers: a white canvas, so that transparency does not turn black in the JPEG. */
export function whiteCanvas({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = document.createElement("canvas");
  canvas.width = width;
  canvas.height = height;
  const context = canvas.getContext("2d");
  if (!context) throw new Refusal("picture_too_large");
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  return context;
}

/** Whether a canvas reads back as it was drawn. Firefox's `resistFingerprinting` answers with stripes. */
export function canReadCanvas(): boolean {
  const { data } = whiteCanvas({ width: 4, height: 4 }).getImageData(
    0,
    0,
    4,
    4,
  );
  // Other browsers' protections add only a faint noise.
  return data.every((value) => value > 240);
}

/** Whether drawing the video leaves a mark. Even a black frame does; WebKit with no GPU leaves none. */
export function givesPictures(video: HTMLVideoElement): boolean {
  const context = whiteCanvas({ width: 1, height: 1 });
  context.clearRect(0, 0, 1, 1);
  context.drawImage(video, 0, 0, 1, 1);
  return context.getImageData(0, 0, 1, 1).data.some((value) => value > 127);
}

export async function photoOf(canvas: HTMLCanvasElement): Promise<Photo> {
  const { width, height } = canvas;
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, "image/jpeg", CUT_JPEG_QUALITY),
  );
  if (!blob) throw new Refusal("picture_damaged");
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}
