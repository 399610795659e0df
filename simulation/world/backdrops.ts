import type { Doubt } from "@booth/protocol";
import sharp from "sharp";
import type { Marks } from "./marks";

/** The middle of a picture, where its mark is read, is the person. The rest is their room. */
const PERSON = 32;

/** Stands in for the model, which would find nobody in a flat colour. It doubts every fourth picture. */
export const cutOutWith =
  (marks: Marks) => async (cut: Uint8Array, background: string) => {
    const { width, height } = await sharp(cut).metadata();
    const [left, top] = [(width - PERSON) / 2, (height - PERSON) / 2];
    const bytes = await sharp(cut)
      .extract({ left, top, width: PERSON, height: PERSON })
      .extend({ left, top, right: left, bottom: top, background })
      .jpeg({ quality: 95 })
      .toBuffer();
    const [mark] = await marks.inPicture(cut);
    const doubt: Doubt | null = mark && mark.serial % 4 ? null : "outline";
    return { bytes, doubt };
  };
