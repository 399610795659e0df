import {
  LOOKS,
  PRACTICE_POSES,
  type Animal,
  type LookId,
} from "@booth/protocol";
import { LRUCache } from "lru-cache";
import sharp, { type Sharp } from "sharp";
import { open, queuePictureWork, toBitmap } from "../pictures";
import { ANIMALS, INK, line, paired } from "./animals";
import { paintBackdrop } from "../backdrop/paint";

const CONFETTI = ["#FFFFFF", "#FF6B81", "#FFC145", "#5BB8F0"];
const CONFETTI_PIECES = 28;

const openEye = `<ellipse rx="24" ry="30" fill="${INK}"/><circle cx="8" cy="-11" r="9" fill="#FFF"/>`;
const happyEye = line("M-28 8Q0-28 28 8", 13);
const WINKING = [3, 4, 5];
const LAUGHING = [11, 12, 13];

const confettiPiece = (index: number, sway: number) =>
  `<rect width="38" height="16" rx="8" fill="${CONFETTI[index % CONFETTI.length]}"
    transform="rotate(${(index * 360) / CONFETTI_PIECES}) translate(${370 + ((index * 97) % 250)}) rotate(${index * 47 + sway * 25})"/>`;

/** The face stays in the middle band, which both the cover and the print keep. */
export function drawAnimal(
  animal: Animal,
  pose: number,
  side: number,
  hasRoom = true,
) {
  const { backdrop, jumper, head, eyeY } = ANIMALS[animal];
  const sway = Math.sin((2 * Math.PI * pose) / PRACTICE_POSES);
  const left = LAUGHING.includes(pose) ? happyEye : openEye;
  const right = WINKING.includes(pose) ? happyEye : left;
  const room = `<rect x="-540" y="-540" width="1080" height="1080" fill="${backdrop}"/>
    <circle r="400" fill="#FFF" opacity="0.4"/>
    ${Array.from({ length: CONFETTI_PIECES }, (_, index) => confettiPiece(index, sway)).join("")}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-540 -540 1080 1080"
      width="${side}" height="${side}">
    ${hasRoom ? room : ""}
    <ellipse cy="560" rx="290" ry="390" fill="${jumper}"/>
    <g transform="translate(${sway * 20} 10) rotate(${sway * 9}) scale(1.12)">
      ${head}
      ${paired('<ellipse cx="165" cy="62" rx="36" ry="24" fill="#FF9AA8"/>')}
      <g transform="translate(-95 ${eyeY})">${left}</g>
      <g transform="translate(95 ${eyeY})">${right}</g>
    </g>
    <g transform="translate(0 290)" fill="#FFF">
      ${paired('<path d="M0 0L78-38Q94 0 78 38Z"/>')}<circle r="20"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** A drawing knows its own outline, so it needs no model. */
async function drawBefore(colour: string, drawing: Sharp) {
  const matte = await drawing.clone().extractChannel("alpha").raw().toBuffer();
  const picture = await toBitmap(drawing);
  paintBackdrop(picture, matte, colour);
  return open(picture);
}

/** It has room for every animal in every pose and look, as a cut and as a live frame. */
const drawn = new LRUCache<string, Uint8Array, () => Promise<Uint8Array>>({
  max:
    2 *
    PRACTICE_POSES *
    Object.keys(ANIMALS).length *
    Object.keys(LOOKS).length,
  fetchMethod: (_key, _stale, { context }) => queuePictureWork(context),
});

export function practicePicture(
  animal: Animal,
  pose: number,
  lookId: LookId,
  { side, quality }: { side: number; quality: number },
): Promise<Uint8Array> {
  const { backdrop } = LOOKS[lookId];
  return drawn.forceFetch(`${animal} ${pose} ${side} ${backdrop}`, {
    async context() {
      const drawing = drawAnimal(animal, pose, side, !backdrop);
      const picture = backdrop ? await drawBefore(backdrop, drawing) : drawing;
      return picture.jpeg({ quality }).toBuffer();
    },
  });
}
