import { randomUUID } from "node:crypto";
import {
  deleteFile,
  filesOnDisk,
  readFile,
} from "../../../../test/native/disk";
import { keyValue } from "./keyValue";
import { draftStorage } from "./draftStorage";

const picture = (mark) => ({
  kind: "picture",
  id: randomUUID(),
  source: "camera",
  focus: { x: 0.5, y: 0.2 },
  width: 1080,
  height: 1080,
  bytes: Uint8Array.of(0xff, 0xd8, mark),
});
const [earlier, chosen] = [picture(1), picture(2)];
const draft = {
  boothId: randomUUID(),
  pictures: [earlier, chosen],
  chosenId: chosen.id,
  keptId: chosen.id,
  voice: {
    kind: "voice",
    id: randomUUID(),
    ms: 2000,
    bytes: Uint8Array.from(Buffer.from("\0\0\0\x18ftypM4A ")),
  },
};

beforeEach(() => draftStorage.save(draft));

test("a draft is found again whole, outside the cache folder", async () => {
  expect(await draftStorage.load()).toEqual(draft);
  expect(draftStorage.uriOf(chosen)).toMatch(/^file:\/.*\/document\/.*\.jpg$/);
  expect(draftStorage.uriOf(draft.voice)).toMatch(/\.m4a$/);
});

test("a draft that the first release stored opens whole", async () => {
  const withoutBytes = (take) => ({ ...take, bytes: undefined });
  await keyValue.write("draft", {
    boothId: draft.boothId,
    picture: withoutBytes(chosen),
    earlier: withoutBytes(earlier),
    voice: withoutBytes(draft.voice),
  });
  expect(await draftStorage.load()).toEqual(draft);
});

test("takes that the draft no longer holds are deleted", async () => {
  await draftStorage.save({ ...draft, pictures: [chosen], voice: null });
  expect(filesOnDisk().map(readFile)).toEqual([chosen.bytes]);
  await draftStorage.save(null);
  expect([filesOnDisk().length, await draftStorage.load()]).toEqual([0, null]);
});

test("a take whose file has gone is left out", async () => {
  deleteFile(draftStorage.uriOf(draft.voice));
  expect(await draftStorage.load()).toEqual({ ...draft, voice: null });
});
