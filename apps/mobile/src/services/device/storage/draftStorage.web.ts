import { createStore, del, get, set } from "idb-keyval";
import type { Draft, DraftStorage, PictureTake } from "../../../types/takes";
import { mediaTypeOf } from "../../../utils/mediaTypeOf";
import {
  takesOf,
  withPairAsRow,
  type PicturePair,
} from "../../../utils/drafts";

type FirstDraft = Pick<Draft, "boothId" | "voice"> & PicturePair<PictureTake>;

const KEY = "draft";
const store = createStore("takes", "drafts");
const urls = new Map<string, string>();

export const draftStorage: DraftStorage = {
  async load() {
    const stored = await get<Draft | FirstDraft>(KEY, store);
    if (!stored) return null;
    return "pictures" in stored ? stored : withPairAsRow(stored);
  },

  async save(draft) {
    for (const [id, url] of urls) {
      if (takesOf(draft).some((take) => take.id === id)) continue;
      URL.revokeObjectURL(url);
      urls.delete(id);
    }
    await (draft ? set(KEY, draft, store) : del(KEY, store));
  },

  uriOf({ id, bytes }) {
    const type = mediaTypeOf(bytes).mime;
    const url =
      urls.get(id) ?? URL.createObjectURL(new Blob([bytes.slice()], { type }));
    urls.set(id, url);
    return url;
  },
};
