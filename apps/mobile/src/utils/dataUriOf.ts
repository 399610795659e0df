import { mediaTypeOf } from "./mediaTypeOf";

/** An address that holds the bytes themselves, so it needs no disk. */
export function dataUriOf(bytes: Uint8Array): string {
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte));
  return `data:${mediaTypeOf(bytes).mime};base64,${btoa(binary.join(""))}`;
}
