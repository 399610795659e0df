import { z } from "zod";

export const AdditionId = z.string().regex(/^[a-z0-9-]{1,40}$/);

export const Addition = z.object({
  id: AdditionId,
  kind: z.enum(["frame", "sticker"]),
  name: z.string(),
  /** Everyone owns the additions that cost nothing. */
  priceEmulsion: z.int().nonnegative(),
});
export type Addition = z.infer<typeof Addition>;

/** The app draws each of these itself, so the list ships with it. */
export const ADDITIONS = [
  { id: "paper", kind: "frame", name: "Paper", priceEmulsion: 0 },
  { id: "darkroom", kind: "frame", name: "Darkroom", priceEmulsion: 0 },
  { id: "film", kind: "frame", name: "35 mm", priceEmulsion: 60 },
  { id: "sorbet", kind: "frame", name: "Sorbet", priceEmulsion: 80 },
  { id: "confetti", kind: "frame", name: "Confetti", priceEmulsion: 120 },
  { id: "heart", kind: "sticker", name: "Heart", priceEmulsion: 20 },
  { id: "star", kind: "sticker", name: "Star", priceEmulsion: 20 },
  { id: "daisy", kind: "sticker", name: "Daisy", priceEmulsion: 30 },
  { id: "bolt", kind: "sticker", name: "Bolt", priceEmulsion: 30 },
] as const satisfies readonly Addition[];

type Listed = (typeof ADDITIONS)[number];
export type FrameId = Extract<Listed, { kind: "frame" }>["id"];
export type StickerId = Extract<Listed, { kind: "sticker" }>["id"];

export const DEFAULT_FRAME_ID = "paper";

/** The frame style of a strip whose frame no member's device could draw. */
export const PLAIN_FRAME_ID = "plain";

export const findAddition = (id: string): Addition | undefined =>
  ADDITIONS.find((addition) => addition.id === id);
