import { CutSource, Focus, Id } from "@booth/protocol";
import { Directory, File, Paths } from "expo-file-system";
import { z } from "zod";
import type { Take, DraftStorage } from "../../../types/takes";
import { mediaTypeOf } from "../../../utils/mediaTypeOf";
import { takesOf, withPairAsRow } from "../../../utils/drafts";
import { keyValue } from "./keyValue";

const KEY = "draft";

const Picture = z.object({
  kind: z.literal("picture"),
  id: Id,
  source: CutSource,
  focus: Focus,
  round: z.number().optional(),
  wantsBackdrop: z.boolean().optional(),
  width: z.number(),
  height: z.number(),
});
/** A draft without its files. Parsing one drops the bytes. */
const Index = z.object({
  boothId: Id,
  pictures: z.array(Picture),
  chosenId: Id.nullable(),
  keptId: Id.nullable(),
  chosenInRound: z.number().optional(),
  isRecording: z.boolean().optional(),
  voice: z
    .object({ kind: z.literal("voice"), id: Id, ms: z.number() })
    .nullable(),
});

const FirstIndex = Index.pick({ boothId: true, voice: true })
  .extend({ picture: Picture.nullable(), earlier: Picture.nullable() })
  .transform((index) => withPairAsRow(index));

// Not the cache folder, which the system may empty while the app is killed.
const folder = new Directory(Paths.document, "takes");

const files = () =>
  (folder.exists ? folder.list() : []).filter((entry) => entry instanceof File);

function fileOf({ id, bytes }: Take): File {
  const file = new File(folder, `${id}.${mediaTypeOf(bytes).extension}`);
  // A full disk can have left it short.
  if (!file.exists || file.size !== bytes.length) {
    file.create({ intermediates: true, overwrite: true });
    file.writeSync(bytes);
  }
  return file;
}

async function withBytes<T extends { id: string }>(take: T | null) {
  const file = take && files().find(({ name }) => name.startsWith(take.id));
  return take && file ? { ...take, bytes: await file.bytes() } : null;
}

export const draftStorage: DraftStorage = {
  async load() {
    const index = await keyValue.read(KEY, Index.or(FirstIndex));
    if (!index) return null;
    const pictures = await Promise.all(index.pictures.map(withBytes));
    return {
      ...index,
      pictures: pictures.filter((take) => take !== null),
      voice: await withBytes(index.voice),
    };
  },

  async save(draft) {
    const kept = takesOf(draft).map((take) => fileOf(take).name);
    for (const file of files()) if (!kept.includes(file.name)) file.delete();
    await (draft
      ? keyValue.write(KEY, Index.parse(draft))
      : keyValue.remove(KEY));
  },

  uriOf: (take) => fileOf(take).uri,
};
