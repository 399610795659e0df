import { jpegWithDpi } from "@booth/protocol";
import { dataUriOf } from "../../../utils/dataUriOf";
import type { OutgoingPicture, PictureExport } from "../../../types/strip";

/** Long enough for someone to answer a browser's "Download this file?". */
const DOWNLOAD_MS = 5 * 60_000;

const { userAgent, maxTouchPoints } = navigator;
/** There a download goes to Files, and only the share sheet reaches Photos. An iPad calls itself a Mac. */
const savesBySharing =
  /iPhone|iPad/.test(userAgent) ||
  (userAgent.includes("Macintosh") && maxTouchPoints > 1);

async function bytesOf({ uri, dpi }: OutgoingPicture) {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return dpi ? jpegWithDpi(bytes, dpi) : bytes;
}

const fileOf = async (picture: OutgoingPicture) =>
  new File([await bytesOf(picture)], picture.fileName, { type: "image/jpeg" });

function download(file: File): "requested" {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
  return "requested";
}

/** Null where there is no share sheet, or it would not open. */
async function openSheet(file: File) {
  const files = [file];
  if (!("canShare" in navigator) || !navigator.canShare({ files })) return null;
  try {
    await navigator.share({ files });
  } catch (error) {
    const { name } = error as Error;
    if (name === "NotAllowedError") return "needsTap";
    // Closing the sheet is an `AbortError`.
    if (name !== "AbortError") return null;
  }
  return "offered";
}

export const pictureExport: PictureExport = {
  async share(picture) {
    const file = await fileOf(picture);
    return (await openSheet(file)) ?? download(file);
  },

  async save(picture) {
    const file = await fileOf(picture);
    if (!savesBySharing) return download(file);
    return (await openSheet(file)) ?? "needsHold";
  },

  saveHint:
    savesBySharing && "canShare" in navigator
      ? "Choose “Save Image” to keep it in Photos."
      : undefined,

  holdableUri: async (picture) => dataUriOf(await bytesOf(picture)),
};
