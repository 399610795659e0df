import { Refusal } from "./errors";

const HEIC = /^.{4}ftyp(hei[cxms]|hev[cxms]|m[is]f1)/s;
const TAKEN = /^(\xFF\xD8|\x89PNG\r\n|RIFF.{4}WEBP)/s;

/** Refuses all but a JPEG, PNG or WebP. It goes by the first bytes: HEIC often comes labelled as JPEG. */
export function requirePictureFormat(file: Uint8Array): void {
  const head = String.fromCharCode(...file.subarray(0, 12));
  if (head === "") throw new Refusal("picture_damaged");
  if (HEIC.test(head)) throw new Refusal("picture_heic");
  if (!TAKEN.test(head)) throw new Refusal("picture_type");
}
