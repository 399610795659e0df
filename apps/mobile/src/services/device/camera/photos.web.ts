import type { Photo } from "../../../types/takes";
import { cutSizeOf } from "../../../utils/cutSize";
import { openPicture } from "../../../utils/openPicture";
import { canReadCanvas, photoOf, whiteCanvas } from "./photoCanvas";

/** expo-image-picker never answers for a file whose type the browser does not know, such as HEIC. */
function chooseFile(from: "library" | "camera"): Promise<File | undefined> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = "image/*";
  input.hidden = true;
  if (from === "camera") input.setAttribute("capture", "user");
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    input.click();
  });
}

export async function pickPhoto(
  from: "library" | "camera",
  onChosen?: () => void,
): Promise<Photo | null> {
  const file = await chooseFile(from);
  if (!file) return null;
  onChosen?.();

  const bytes = new Uint8Array(await file.arrayBuffer());
  return openPicture(bytes, async (mended) => {
    // Decoding turns the picture upright, and drawing it converts its colours to sRGB.
    const bitmap = await createImageBitmap(mended ? new Blob([mended]) : file);
    const { width, height } = bitmap;
    const size = cutSizeOf(bitmap);
    const context = whiteCanvas(size);
    context.drawImage(bitmap, 0, 0, size.width, size.height);
    bitmap.close();
    // The server turns, mends and shrinks a picture too, so the file itself will do.
    return canReadCanvas() ? photoOf(context.canvas) : { bytes, width, height };
  });
}
