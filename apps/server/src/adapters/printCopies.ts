import { PICTURE_SIZES, PRINT, type PrintCopy } from "@booth/protocol";
import type { Sharp } from "sharp";
import {
  decoding,
  open,
  queuePictureWork,
  release,
  toBitmap,
  toJpeg,
  type Bitmap,
} from "./pictures";

const QUALITY = 92;
const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };
/** Story apps lay their own controls over the top and bottom 250 pixels. */
const STORY_STRIP = { height: 1400, tilt: -3 };
/** A band down the cells' side, which a head seldom reaches. It starts inside the frame's line. */
const WALL = { inset: 8, width: 54 };

/** A tick at each end to lay a ruler on, and a faint line that the blade takes away. */
const CUT_MARK = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="2" height="${PRINT.height}" stroke="#808080" stroke-width="2">
    <path d="M1 0v72M1 ${PRINT.height}v-72"/>
    <path d="M1 0V${PRINT.height}" stroke-dasharray="12 18" opacity="0.6"/>
  </svg>`,
);

const sheetOf = (print: Bitmap) =>
  open(print)
    .extend({ right: PRINT.width, extendWith: "repeat" })
    .composite([{ input: CUT_MARK }]);

/** The strip, a little askew, on a wash of its backdrop or walls. Faces would turn that brown. */
async function storyOf(print: Bitmap): Promise<Sharp> {
  const [{ x, y: top }, , , last] = PRINT.cells;
  const wash = await toBitmap(
    open(print)
      .extract({
        left: x + WALL.inset,
        top,
        width: WALL.width,
        height: last.y + last.height - top,
      })
      .resize(54, 96, { fit: "fill" })
      .blur(14)
      .modulate({ brightness: 0.94, saturation: 1.5 }),
  );
  const { data: input, info } = await open(print)
    .resize({ height: STORY_STRIP.height })
    .rotate(STORY_STRIP.tilt, { background: CLEAR })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = {
    width: info.width,
    height: info.height,
    channels: info.channels,
  };
  return open(wash).resize(PICTURE_SIZES.story).composite([{ input, raw }]);
}

const COPIES = { sheet: sheetOf, story: storyOf };

/** Lays a finished print out for a photo printer or a story. */
export const copyPrint = (file: Uint8Array, copy: PrintCopy) =>
  queuePictureWork(async () => {
    const print = await toBitmap(decoding(file));
    const jpeg = await toJpeg(await COPIES[copy](print), QUALITY, "4:4:4");
    release(print);
    return jpeg;
  });
