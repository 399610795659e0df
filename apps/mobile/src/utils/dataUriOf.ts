import { mediaTypeOf } from "./mediaTypeOf";

/** A call takes only so many arguments. */
const CHUNK_BYTES = 8192;

/** An address that holds the bytes themselves, so it needs no disk. */
export function dataUriOf(bytes: Uint8Array): string {
  let binary = "";
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES)
    binary += String.fromCharCode(...bytes.subarray(at, at + CHUNK_BYTES));
  return `data:${mediaTypeOf(bytes).mime};base64,${btoa(binary)}`;
}
