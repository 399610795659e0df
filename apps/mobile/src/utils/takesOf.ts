import type { Draft, Take } from "../types/takes";

export const takesOf = (draft: Draft | null): Take[] =>
  [draft?.picture, draft?.earlier, draft?.voice].filter(
    (take) => take !== null && take !== undefined,
  );
