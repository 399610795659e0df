import { PICTURE_SIZES, type ExportFormat, type Size } from "@booth/protocol";

/** The largest size at which the whole picture fits the room. */
export function fitPicture(format: ExportFormat, room: Size): Size {
  const { width, height } = PICTURE_SIZES[format];
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}
