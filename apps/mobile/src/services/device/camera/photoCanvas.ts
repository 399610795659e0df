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

export async function photoOf(canvas: HTMLCanvasElement): Promise<Photo> {
  const { width, height } = canvas;
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, "image/jpeg", CUT_JPEG_QUALITY),
  );
  if (!blob) throw new Refusal("picture_damaged");
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}
