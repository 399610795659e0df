import type { Draft, Take } from "../types/takes";

export const takesOf = (draft: Draft | null): Take[] => [
  ...(draft?.pictures ?? []),
  ...(draft?.voice ? [draft.voice] : []),
];

/** How the first release stored a draft's pictures. */
export interface PicturePair<Picture> {
  picture: Picture | null;
  earlier: Picture | null;
}

export function withPairAsRow<Picture extends { id: string }, Rest>({
  picture,
  earlier,
  ...rest
}: PicturePair<Picture> & Rest) {
  const pictures = [earlier, picture].flatMap((take) => (take ? [take] : []));
  const chosenId = picture?.id ?? null;
  return { ...rest, pictures, chosenId, keptId: chosenId };
}
