import sharp from "sharp";

export const INVITE_PICTURE = { width: 1200, height: 630 };

const CORAL = "#FF385C";
const INK = "#111827";
const CELL = { width: 216, height: 264, gap: 20, margin: 28 };

const FRIENDS = [
  { ground: "#FFD66B", skin: "#8D5A3B", shirt: "#326FD2", tilt: -7 },
  { ground: "#9BDCC8", skin: "#F6C9A8", shirt: INK, tilt: 4 },
  { ground: "#B9C8FF", skin: "#C98E63", shirt: CORAL, tilt: 9 },
];

const friend = ({ ground, skin, shirt, tilt }: (typeof FRIENDS)[number]) => `
  <rect width="100%" height="100%" fill="${ground}"/>
  <g transform="rotate(${tilt} 108 250)">
    <rect x="22" y="190" width="172" height="160" rx="76" fill="${shirt}"/>
    <circle cx="108" cy="108" r="62" fill="${INK}"/>
    <circle cx="108" cy="126" r="55" fill="${skin}"/>
    <path d="M74 124q10-13 20 0M122 124q10-13 20 0" fill="none" stroke="${INK}" stroke-width="6" stroke-linecap="round"/>
    <path d="M87 143h42a21 21 0 0 1-42 0z" fill="#FFFFFF"/>
  </g>`;

const EMPTY_SEAT = `
  <rect width="100%" height="100%" fill="#FFF0F2"/>
  <g fill="none" stroke="${CORAL}" stroke-linecap="round">
    <circle cx="108" cy="132" r="62" stroke-width="6" stroke-dasharray="13.3 19.2"/>
    <path d="M108 108v48M84 132h48" stroke-width="10"/>
  </g>`;

/** A strip of three friends and an empty seat. It has no words, since a server may have no fonts. */
export function drawInvitePicture(): Promise<Buffer> {
  const { width, height } = INVITE_PICTURE;
  const cells = [...FRIENDS.map(friend), EMPTY_SEAT];
  const strip = {
    width: cells.length * (CELL.width + CELL.gap) - CELL.gap + 2 * CELL.margin,
    height: CELL.height + 2 * CELL.margin,
  };
  const paper = `width="${strip.width}" height="${strip.height}" rx="16"`;
  const placed = cells.map(
    (cell, index) =>
      `<svg x="${CELL.margin + index * (CELL.width + CELL.gap)}" y="${CELL.margin}" width="${CELL.width}" height="${CELL.height}">${cell}</svg>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="${CORAL}"/>
      <g transform="translate(${width / 2} ${height / 2}) rotate(-5) translate(${-strip.width / 2} ${-strip.height / 2})">
        <rect x="6" y="16" ${paper} opacity="0.18"/>
        <rect ${paper} fill="#FFFFFF"/>
        ${placed.join("")}
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true }).toBuffer();
}
