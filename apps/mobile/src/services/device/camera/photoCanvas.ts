import { CUT_JPEG_QUALITY, Refusal, type Size } from "@booth/protocol";
import type { Photo } from "../../../types/takes";

const REDRAWS = 45;
const FRAME_MS = 33;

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

/** Whether a cleared canvas has a picture. Even a black frame leaves a mark; WebKit with no GPU may leave none. */
export const isMarked = (context: CanvasRenderingContext2D): boolean =>
  context.getImageData(0, 0, 1, 1).data.some((value) => value > 127);

/** Draws again for a while, until there is a mark. Says whether there is. */
export async function redrawIfBlank(
  context: CanvasRenderingContext2D,
  draw: () => void,
): Promise<boolean> {
  for (let left = REDRAWS; !isMarked(context); left -= 1) {
    if (left === 0) return false;
    await new Promise((resolve) => setTimeout(resolve, FRAME_MS));
    draw();
  }
  return true;
}

export async function photoOf(canvas: HTMLCanvasElement): Promise<Photo> {
  const { width, height } = canvas;
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, "image/jpeg", CUT_JPEG_QUALITY),
  );
  if (!blob) throw new Refusal("picture_damaged");
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}
