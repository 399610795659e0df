import type { Rect } from "@booth/protocol";

/** The style that puts a view where a rectangle of the layout is. */
export const placeAt = ({ x, y, width, height }: Rect, scale: number) =>
  ({
    position: "absolute",
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  }) as const;
