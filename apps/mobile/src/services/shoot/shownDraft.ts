import type { ShownDraft } from "../../types/shoot";
import type { Draft, DraftStorage, Take } from "../../types/takes";
import { dataUriOf } from "../../utils/dataUriOf";
import type { Backdrops } from "./backdrops";

/** The draft with an address for each take, in place of its bytes. */
export function shownDraft(
  draft: Draft | null,
  storage: Pick<DraftStorage, "uriOf">,
  backdrops: Backdrops,
): ShownDraft {
  function uriOf(take: Take): string {
    try {
      return storage.uriOf(take);
    } catch {
      // A full disk must not cost the take.
      return dataUriOf(take.bytes);
    }
  }
  const pictures = (draft?.pictures ?? []).map((take) => {
    const { id, width, height, focus, round } = take;
    const uri = backdrops.shownFor(take)?.uri ?? uriOf(take);
    return { id, width, height, focus, round, uri };
  });
  return {
    pictures,
    picture: pictures.find(({ id }) => id === draft?.chosenId) ?? null,
    voice: draft?.voice
      ? { uri: uriOf(draft.voice), ms: draft.voice.ms }
      : null,
  };
}
