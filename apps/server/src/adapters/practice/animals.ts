import type { Animal } from "@booth/protocol";

/** A head drawn around the origin, about 500 wide. The eyes are added at x = ±95, y = `eyeY`. */
interface Drawing {
  backdrop: string;
  jumper: string;
  eyeY: number;
  head: string;
}

export const INK = "#33262B";
const CREAM = "#FFF8EC";

/** The shape, and its reflection on the other side of the face. */
export const paired = (shape: string): string =>
  `${shape}<g transform="scale(-1 1)">${shape}</g>`;

const oval = (x: number, y: number, rx: number, ry: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

const shape = (path: string, fill: string) =>
  `<path d="${path}" fill="${fill}" stroke="${fill}" stroke-width="24" stroke-linejoin="round"/>`;

export const line = (path: string, width = 11): string =>
  `<path d="${path}" fill="none" stroke="${INK}" stroke-width="${width}" stroke-linecap="round"/>`;

const snout = (nose: string) =>
  paired(line("M0 70V92q4 30 34 30q20 0 28-18")) + oval(0, 58, 28, 20, nose);

export const ANIMALS: Record<Animal, Drawing> = {
  Fox: {
    backdrop: "#BFE6E0",
    jumper: "#2F6F73",
    eyeY: -5,
    head:
      paired(
        shape("M60-160L205-275L220-60Z", "#F07F2E") +
          shape("M130-160L185-210L190-125Z", INK),
      ) +
      oval(0, 0, 245, 195, "#F07F2E") +
      paired(
        `<path d="M-2 196C110 196 228 140 245 20C170 10 60 30-2 75Z" fill="${CREAM}"/>`,
      ) +
      snout(INK),
  },
  Frog: {
    backdrop: "#FFD9DF",
    jumper: "#F2B134",
    eyeY: -140,
    head:
      oval(0, 20, 260, 175, "#74BF5C") +
      paired(
        oval(100, -135, 88, 88, "#74BF5C") +
          oval(97, -140, 58, 58, CREAM) +
          oval(22, -10, 7, 10, INK),
      ) +
      `<path d="M-115 45H115C105 160-105 160-115 45Z" fill="${INK}"/>` +
      oval(0, 110, 48, 21, "#FF8597"),
  },
  Bear: {
    backdrop: "#FFE7A0",
    jumper: "#D8495A",
    eyeY: -30,
    head:
      paired(
        oval(165, -160, 78, 78, "#A06B45") + oval(168, -163, 42, 42, "#E9C39C"),
      ) +
      oval(0, 0, 235, 205, "#A06B45") +
      oval(0, 85, 105, 82, "#E9C39C") +
      snout(INK),
  },
  Cat: {
    backdrop: "#DCD2FA",
    jumper: "#3F4C9A",
    eyeY: -10,
    head:
      paired(
        shape("M55-165L200-255L220-60Z", "#9BA3B2") +
          shape("M130-160L180-195L188-130Z", "#FFB8C4"),
      ) +
      oval(0, 0, 245, 195, "#9BA3B2") +
      oval(0, 92, 92, 62, CREAM) +
      paired(oval(42, -145, 11, 36, "#737C8E")) +
      oval(0, -148, 11, 44, "#737C8E") +
      paired(line("M185 55L290 35M185 90L285 105", 7)) +
      snout("#F2788F"),
  },
  Pig: {
    backdrop: "#C5E1FB",
    jumper: "#4C9A62",
    eyeY: -35,
    head:
      paired(shape("M85-170Q190-260 250-205Q255-130 195-90Z", "#F08FA3")) +
      oval(0, 0, 235, 200, "#FBB7C3") +
      oval(0, 45, 76, 54, "#F08FA3") +
      paired(oval(27, 45, 11, 19, INK)) +
      line("M-48 128Q0 162 48 128"),
  },
  Mouse: {
    backdrop: "#D6EFB8",
    jumper: "#E8743B",
    eyeY: -5,
    head:
      paired(
        oval(200, -135, 120, 120, "#C9BBB0") +
          oval(205, -138, 80, 80, "#FFC6CE"),
      ) +
      oval(0, 10, 215, 185, "#C9BBB0") +
      `<rect x="-22" y="108" width="44" height="44" rx="9" fill="${CREAM}"/>` +
      snout("#F2788F"),
  },
};
