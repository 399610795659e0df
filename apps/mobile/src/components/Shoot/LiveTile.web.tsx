import { useEffect, useRef } from "react";
import type { LiveTileProps } from "../../types/live";

/** A canvas, since a picture with an address would enter the browser's caches. */
export default function LiveTile({ name, tile }: LiveTileProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const turns = useRef({ asked: 0, drawn: 0 });

  useEffect(() => {
    const { current } = turns;
    const turn = (current.asked += 1);
    createImageBitmap(new Blob([tile.jpeg.slice()])).then(
      (picture) => {
        // Decoding can finish out of order.
        if (turn < current.drawn) return picture.close();
        current.drawn = turn;
        canvas.current
          ?.getContext("bitmaprenderer")
          ?.transferFromImageBitmap(picture);
      },
      // The frame before stays on show.
      () => undefined,
    );
  }, [tile.jpeg]);

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={`${name}, live`}
      style={{
        position: "absolute",
        width: "100%",
        height: "100%",
        filter: tile.isStale ? "brightness(0.5)" : undefined,
      }}
    />
  );
}
