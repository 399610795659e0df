import type { PoseId } from "@booth/protocol";

type Point = [x: number, y: number];

export type Gesture =
  "one" | "two" | "three" | "four" | "open" | "flat" | "fist" | "pinch";

/**
 * One person's share of a pose, in a cell 100 wide and high. The head is as large as at arm's
 * length, and there is one hand, since the other holds the phone.
 */
export interface PosePart {
  hint: string;
  /** The head's centre. The body hangs from it. */
  at: Point;
  tilt?: number;
  scale?: number;
  /** Where the eyes go, from the middle of the face. */
  gaze?: Point;
  hand?: {
    gesture: Gesture;
    /** The palm's centre. Unturned, the fingers point up. */
    at: Point;
    turn?: number;
    /** A path to the palm. Without one, a straight forearm leaves the cell. */
    arm?: string;
  };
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

/** The left column, and its mirror image on the right. Down a strip, the sides alternate. */
const mirrored = (top: PosePart, bottom = top): Pose["parts"] => [
  top,
  { ...top, isMirrored: true },
  bottom,
  { ...bottom, isMirrored: true },
];

const counting = (gesture: Gesture, fingers: string): PosePart => ({
  hint: `Hold up ${fingers}`,
  at: [40, 42],
  tilt: 4,
  hand: { gesture, at: [80, 56], turn: -4 },
});

const smallHeart = (x: number, y: number) =>
  `M${x} ${y}c-13-8-6-17 0-10c6-7 13 2 0 10`;

export const POSES: Record<PoseId, Pose> = {
  count: {
    name: "Count to four",
    joinsCells: false,
    parts: [
      counting("one", "one finger"),
      counting("two", "two fingers"),
      counting("three", "three fingers"),
      counting("four", "four fingers"),
    ],
  },
  catch: {
    name: "Catch my heart",
    joinsCells: false,
    parts: [
      {
        hint: "Let a heart fall from your fingers",
        at: [36, 42],
        tilt: 6,
        gaze: [6, 4],
        hand: {
          gesture: "pinch",
          at: [84, 28],
          turn: 205,
          arm: "M125 40L98 16L84 28",
        },
        marks: smallHeart(79, 73),
      },
      {
        hint: "Point up: here it comes",
        at: [36, 42],
        tilt: -6,
        gaze: [6, -6],
        hand: { gesture: "one", at: [82, 62] },
        marks: smallHeart(79, 26),
      },
      {
        hint: "Gasp as it falls past you",
        at: [36, 42],
        tilt: 8,
        gaze: [6, 2],
        hand: { gesture: "flat", at: [28, 72], turn: 40 },
        marks: smallHeart(79, 73),
      },
      {
        hint: "Catch it on your palm",
        at: [36, 42],
        tilt: 6,
        gaze: [6, 2],
        hand: {
          gesture: "flat",
          at: [74, 70],
          turn: 88,
          arm: "M66 120L71 72",
        },
        marks: smallHeart(81, 55),
      },
    ],
  },
  zigzag: {
    name: "Zigzag",
    joinsCells: false,
    parts: mirrored({
      hint: "Lean over, with a V by your cheek",
      at: [40, 42],
      tilt: -14,
      hand: { gesture: "two", at: [78, 56], turn: -12 },
    }),
  },
  jump: {
    name: "Jump",
    joinsCells: false,
    parts: mirrored({
      hint: "Punch the air, and jump on zero",
      at: [42, 44],
      tilt: -6,
      hand: { gesture: "fist", at: [83, 24], arm: "M76 92L88 58L83 24" },
      marks: "M14 22L8 16M11 34L4 32",
    }),
  },
  peek: {
    name: "Peekaboo",
    joinsCells: false,
    parts: mirrored(
      {
        hint: "Lean in from the edge",
        at: [32, 42],
        tilt: 38,
        gaze: [3, 0],
        marks: "M68 28L78 22M70 41L82 40",
      },
      {
        hint: "Peek over the bottom edge",
        at: [42, 70],
        gaze: [0, -6],
        hand: { gesture: "open", at: [81, 72], turn: 12 },
        marks: "M30 34L26 24M42 31V20M54 34L58 24",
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
        hand: {
          gesture: "flat",
          at: [59, 41],
          turn: -88,
          arm: "M96 110L88 62L62 42",
        },
      },
      {
        hint: "Cover an ear",
        at: [46, 42],
        hand: { gesture: "flat", at: [74, 52], turn: -10 },
      },
      {
        hint: "Cover your mouth",
        at: [50, 42],
        hand: { gesture: "flat", at: [58, 61], turn: -66 },
      },
      {
        hint: "Shrug",
        at: [40, 42],
        tilt: 10,
        gaze: [0, -4],
        hand: {
          gesture: "open",
          at: [77, 66],
          turn: 62,
          arm: "M72 120L75 68",
        },
      },
    ],
  },
  heart: {
    name: "One big heart",
    joinsCells: true,
    parts: mirrored(
      {
        hint: "Arch your arm over your head",
        at: [58, 58],
        scale: 0.9,
        tilt: 8,
        hand: {
          gesture: "flat",
          at: [80, 22],
          turn: 140,
          arm: "M30 100C2 66 12 4 78 20",
        },
        marks: "M14 100C-12 58 8 3 50 3C76 3 93 12 100 28",
      },
      {
        hint: "Raise your arm along the line",
        at: [70, 36],
        scale: 0.9,
        tilt: 20,
        hand: {
          gesture: "flat",
          at: [30, 22],
          turn: -18,
          arm: "M52 70L38 46L30 22",
        },
        marks: "M15 0C22 44 56 78 100 98",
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
        marks: "M74 56L92 74M92 63V74H81",
      },
      {
        hint: "Look up at the others",
        at: [42, 48],
        tilt: -12,
        gaze: [6, -6],
        marks: "M74 28L92 10M81 10H92V21",
      },
    ),
  },
  "high-five": {
    name: "High five",
    joinsCells: true,
    parts: mirrored({
      hint: "High-five your neighbour",
      at: [38, 42],
      tilt: 6,
      gaze: [6, 0],
      hand: { gesture: "open", at: [85, 48], turn: 10 },
      marks: "M80 18L74 10M92 16V6",
    }),
  },
  lift: {
    name: "Hold them up",
    joinsCells: true,
    parts: mirrored(
      {
        hint: "Rest your chin on your arm",
        at: [50, 54],
        tilt: 8,
        gaze: [0, 5],
        hand: { gesture: "flat", at: [58, 89], turn: 90 },
      },
      {
        hint: "Push up the ceiling",
        at: [58, 50],
        gaze: [-2, -6],
        hand: {
          gesture: "flat",
          at: [24, 12],
          turn: 88,
          arm: "M26 96L12 56L21 14",
        },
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
        gaze: [6, 0],
        hand: { gesture: "one", at: [70, 76], turn: 70 },
        marks: "M70 36H94M87 29L94 36L87 43",
      },
      {
        hint: "Point down",
        at: [38, 42],
        gaze: [2, 6],
        hand: {
          gesture: "one",
          at: [80, 62],
          turn: 180,
          arm: "M125 70L98 46L80 60",
        },
        marks: "M80 12V36M73 29L80 36L87 29",
      },
      {
        hint: "Point up",
        at: [40, 44],
        gaze: [2, -6],
        hand: { gesture: "one", at: [84, 58] },
        marks: "M80 24V4M73 11L80 4L87 11",
        isMirrored: true,
      },
      {
        hint: "Point at your neighbour",
        at: [36, 42],
        gaze: [6, 0],
        hand: { gesture: "one", at: [70, 76], turn: 70 },
        marks: "M70 36H94M87 29L94 36L87 43",
        isMirrored: true,
      },
    ],
  },
};
