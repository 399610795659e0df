const JPEG = { mime: "image/jpeg", extension: "jpg" };
const MARKED = [
  { at: 1, mark: "PNG", mime: "image/png", extension: "png" },
  { at: 8, mark: "WEBP", mime: "image/webp", extension: "webp" },
  { at: 4, mark: "ftyp", mime: "audio/mp4", extension: "m4a" },
];

/** The type of a file from our server. Players and share sheets go by it, not by content. */
export function mediaTypeOf(bytes: Uint8Array): typeof JPEG {
  const head = String.fromCharCode(...bytes.subarray(0, 12));
  return MARKED.find(({ at, mark }) => head.startsWith(mark, at)) ?? JPEG;
}
