import { Refusal } from "@booth/protocol";

const HEIC = /^.{4}ftyp(hei[cxms]|hev[cxms]|m[is]f1)/s;
const READABLE = /^(\xFF\xD8|\x89PNG|RIFF.{4}WEBP|$)/s;

/** Why a file would not decode. It goes by the first bytes: HEIC often comes labelled as JPEG. */
export function unreadablePicture(file: Uint8Array): Refusal {
  const head = String.fromCharCode(...file.subarray(0, 12));
  if (HEIC.test(head)) return new Refusal("picture_heic");
  return new Refusal(READABLE.test(head) ? "picture_damaged" : "picture_type");
}
