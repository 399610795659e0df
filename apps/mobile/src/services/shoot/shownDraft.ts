import type { ShownDraft } from "../../types/shoot";
import type { Draft, DraftStorage, PictureTake, Take } from "../../types/takes";
import { dataUriOf } from "../../utils/dataUriOf";

/** The draft with an address for each take, in place of its bytes. */
export function shownDraft(
  draft: Draft | null,
  storage: Pick<DraftStorage, "uriOf">,
): ShownDraft {
  function uriOf(take: Take): string {
    try {
      return storage.uriOf(take);
    } catch {
      // A full disk must not cost the take.
      return dataUriOf(take.bytes);
    }
  }
  function shown(take: PictureTake) {
    const { id, width, height, focus } = take;
    return { id, width, height, focus, uri: uriOf(take) };
  }
  return {
    picture: draft?.picture ? shown(draft.picture) : null,
    earlier: draft?.earlier ? shown(draft.earlier) : null,
    voice: draft?.voice
      ? { uri: uriOf(draft.voice), ms: draft.voice.ms }
      : null,
  };
}
