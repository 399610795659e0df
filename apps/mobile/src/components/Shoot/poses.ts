import type { PoseId } from "@booth/protocol";

/** One person's share of a pose, in a cell 100 wide and high. */
export interface PosePart {
  hint: string;
  /** The head's centre. The body hangs from it. */
  at: [x: number, y: number];
  tilt?: number;
  scale?: number;
  /** Where the eyes go, from the middle of the face. */
  gaze?: [x: number, y: number];
  /** Paths from the shoulder to the hand, behind the head and in front of it. */
  arms?: string;
  frontArms?: string;
  /** Thin lines in the accent colour: an arrow, a burst, a heart. */
  marks?: string;
  isMirrored?: boolean;
}

export interface Pose {
  name: string;
  /** Its parts reach for each other across the 2×2, so the strip opens on its cover. */
  joinsCells: boolean;
  /** In seat order. */
  parts: [PosePart, PosePart, PosePart, PosePart];
}

/** The left column, and its mirror image on the right. */
const mirrored = (top: PosePart, bottom: PosePart): Pose["parts"] => [
  top,
  { ...top, isMirrored: true },
  bottom,
  { ...bottom, isMirrored: true },
];

const JUMP: PosePart = {
  hint: "Arms up, and jump on zero",
  at: [50, 42],
  scale: 0.8,
  arms: "M35 72L20 52L13 24M65 72L80 52L87 24",
  marks: "M38 16L35 8M50 13V4M62 16L65 8",
};

export const POSES: Record<PoseId, Pose> = {
  heart: {
    name: "One big heart",
    joinsCells: true,
    parts: mirrored(
      {
        hint: "Arch your arm over your head",
        at: [57, 60],
        scale: 0.85,
        tilt: 8,
        arms: "M40 94C6 78 4 14 50 13C72 13 86 24 94 42",
        marks: "M14 100C-12 58 8 3 50 3C76 3 93 16 100 30",
      },
      {
        hint: "Slant your arms down to the middle",
        at: [68, 30],
        scale: 0.85,
        tilt: 34,
        arms: "M40 48Q29 30 25 7M72 68L93 87",
        marks: "M15 0C22 44 62 78 100 98",
      },
    ),
  },
  look: {
    name: "All eyes",
    joinsCells: true,
    parts: mirrored(
      {
        hint: "Look down at the others",
        at: [42, 40],
        tilt: 12,
        gaze: [6, 5],
        marks: "M70 58L92 80M92 69V80H81",
      },
      {
        hint: "Look up at the others",
        at: [42, 52],
        tilt: -12,
        gaze: [6, -6],
        marks: "M69 33L92 10M81 10H92V21",
      },
    ),
  },
  jump: { name: "Jump", joinsCells: false, parts: [JUMP, JUMP, JUMP, JUMP] },
  "high-five": {
    name: "High five",
    joinsCells: true,
    parts: mirrored(
      {
        hint: "Reach down to the middle",
        at: [36, 32],
        scale: 0.9,
        tilt: 8,
        gaze: [4, 3],
        arms: "M54 66L76 72L92 92",
        marks: "M88 72L85 62M97 76L98 65",
      },
      {
        hint: "Reach up to the middle",
        at: [36, 52],
        scale: 0.9,
        tilt: -8,
        gaze: [4, -4],
        arms: "M58 84L80 50L92 9",
        marks: "M78 8L67 6M77 19L67 24",
      },
    ),
  },
  peek: {
    name: "Peekaboo",
    joinsCells: false,
    parts: mirrored(
      {
        hint: "Lean in from the edge",
        at: [32, 44],
        tilt: 42,
        gaze: [3, 0],
        marks: "M62 28L72 22M65 41L77 40",
      },
      {
        hint: "Peek over the bottom edge",
        at: [50, 82],
        scale: 1.15,
        gaze: [0, -6],
        frontArms: "M16 112V94M84 112V94",
        marks: "M38 48L34 38M50 45V34M62 48L66 38",
      },
    ),
  },
  "no-evil": {
    name: "See no evil",
    joinsCells: false,
    parts: [
      {
        hint: "Cover your eyes",
        at: [50, 42],
        frontArms: "M14 86L28 54L42 41M86 86L72 54L58 41",
      },
      {
        hint: "Cover your ears",
        at: [50, 42],
        frontArms: "M26 84L9 66L28 43M74 84L91 66L72 43",
      },
      {
        hint: "Cover your mouth",
        at: [50, 42],
        frontArms: "M84 96L68 66L46 54",
      },
      {
        hint: "Shrug",
        at: [50, 42],
        tilt: 8,
        gaze: [0, -4],
        arms: "M28 80L15 88L8 62M70 84L85 90L92 64",
      },
    ],
  },
  lift: {
    name: "Hold them up",
    joinsCells: true,
    parts: mirrored(
      {
        hint: "Rest your chin on your arms",
        at: [50, 60],
        tilt: 8,
        gaze: [0, 5],
        frontArms: "M10 93H56M90 93L44 88",
      },
      {
        hint: "Push up the ceiling",
        at: [50, 52],
        scale: 0.9,
        gaze: [0, -6],
        arms: "M32 86L14 52L18 8L27 6M68 86L86 52L82 8L73 6",
      },
    ),
  },
  point: {
    name: "Who did it?",
    joinsCells: true,
    parts: [
      {
        hint: "Point at your neighbour",
        at: [36, 42],
        scale: 0.9,
        gaze: [6, 0],
        arms: "M54 76L72 70L92 56",
        marks: "M70 36H94M87 29L94 36L87 43",
      },
      {
        hint: "Point down",
        at: [40, 36],
        scale: 0.9,
        gaze: [2, 6],
        arms: "M58 70L82 66L84 92",
        marks: "M84 24V48M77 41L84 48L91 41",
      },
      {
        hint: "Point up",
        at: [60, 48],
        scale: 0.9,
        gaze: [-2, -6],
        arms: "M42 82L20 64L18 36",
        marks: "M18 24V4M11 11L18 4L25 11",
      },
      {
        hint: "Point at your neighbour",
        at: [36, 48],
        scale: 0.9,
        gaze: [6, 0],
        arms: "M54 82L72 76L92 62",
        marks: "M70 42H94M87 35L94 42L87 49",
        isMirrored: true,
      },
    ],
  },
};
