import { CUT_JPEG_QUALITY, CUT_LONG_SIDE } from "@booth/protocol";
import sharp from "sharp";
import type { Photo } from "../../apps/mobile/src/types/takes";
import { INK, line, paired, type Animal } from "./animals";

const CONFETTI = ["#FFFFFF", "#FF6B81", "#FFC145", "#5BB8F0"];
const CONFETTI_PIECES = 28;

const openEye = `<ellipse rx="24" ry="30" fill="${INK}"/><circle cx="8" cy="-11" r="9" fill="#FFF"/>`;
const happyEye = line("M-28 8Q0-28 28 8", 13);
/** Left and right. */
const LOOKS = [
  [openEye, openEye],
  [openEye, happyEye],
  [happyEye, happyEye],
];

const between = (least: number, most: number) =>
  least + Math.random() * (most - least);

function confettiPiece(index: number): string {
  const turn = (index * 360) / CONFETTI_PIECES + between(-5, 5);
  return `<rect width="38" height="16" rx="8" fill="${CONFETTI[index % CONFETTI.length]}"
    transform="rotate(${turn}) translate(${between(370, 620)}) rotate(${between(0, 180)})"/>`;
}

/** The face stays in the middle band, which both the cover and the print keep. */
function sceneOf({ backdrop, jumper, head, eyeY }: Animal): string {
  const [left, right] = LOOKS[Math.floor(between(0, LOOKS.length))] ?? [];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-540 -540 1080 1080"
      width="${CUT_LONG_SIDE}" height="${CUT_LONG_SIDE}">
    <rect x="-540" y="-540" width="1080" height="1080" fill="${backdrop}"/>
    <circle r="400" fill="#FFF" opacity="0.4"/>
    ${Array.from({ length: CONFETTI_PIECES }, (_, index) => confettiPiece(index)).join("")}
    <ellipse cy="560" rx="290" ry="390" fill="${jumper}"/>
    <g transform="translate(0 10) rotate(${between(-10, 10)}) scale(1.12)">
      ${head}
      ${paired('<ellipse cx="165" cy="62" rx="36" ry="24" fill="#FF9AA8"/>')}
      <g transform="translate(-95 ${eyeY})">${left}</g>
      <g transform="translate(95 ${eyeY})">${right}</g>
    </g>
    <g transform="translate(0 290)" fill="#FFF">
      ${paired('<path d="M0 0L78-38Q94 0 78 38Z"/>')}<circle r="20"/>
    </g>
  </svg>`;
}

/** The animal in a new pose each time. */
export async function drawPicture(animal: Animal): Promise<Photo> {
  const bytes = await sharp(Buffer.from(sceneOf(animal)))
    .jpeg({ quality: CUT_JPEG_QUALITY * 100 })
    .toBuffer();
  return { bytes, width: CUT_LONG_SIDE, height: CUT_LONG_SIDE };
}
