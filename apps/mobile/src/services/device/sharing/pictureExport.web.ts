import { dataUriOf } from "../../../utils/dataUriOf";
import type { OutgoingPicture, PictureExport } from "../../../types/strip";

function download({ uri, fileName }: OutgoingPicture): "requested" {
  const link = document.createElement("a");
  link.href = uri;
  link.download = fileName;
  link.click();
  return "requested";
}

export const pictureExport: PictureExport = {
  async share(picture) {
    const blob = await (await fetch(picture.uri)).blob();
    const files = [new File([blob], picture.fileName, { type: blob.type })];
    if (!("canShare" in navigator) || !navigator.canShare({ files }))
      return download(picture);
    try {
      await navigator.share({ files });
    } catch (error) {
      // Closing the sheet is an `AbortError`. Anything else means that it never opened.
      if ((error as Error).name !== "AbortError") return download(picture);
    }
    return "offered";
  },

  save: (picture) => Promise.resolve(download(picture)),

  async holdableUri({ uri }) {
    return dataUriOf(new Uint8Array(await (await fetch(uri)).arrayBuffer()));
  },
};
