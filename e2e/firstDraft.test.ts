import { randomUUID } from "node:crypto";
import { CENTRED } from "@booth/protocol";
import { expect, test } from "vitest";
import { drawPicture } from "../apps/server/test/factories";
import { silence } from "../apps/server/test/silence";
import { setStage } from "./support";
import { adaInFullBooth, lockAndFetch } from "./support/shooting";

const stage = setStage();

const pictureOf = async (colour) => ({
  kind: "picture",
  id: randomUUID(),
  source: "library",
  focus: CENTRED,
  width: 640,
  height: 480,
  bytes: new Uint8Array(await drawPicture(colour)),
});

/** Runs in the page. It writes the draft if it is given one. */
const storedDraft = (draft?) =>
  new Promise((resolve) => {
    const opening = indexedDB.open("takes");
    opening.onsuccess = () => {
      const drafts = opening.result
        .transaction("drafts", "readwrite")
        .objectStore("drafts");
      const request = draft ? drafts.put(draft, "draft") : drafts.get("draft");
      drafts.transaction.oncomplete = () => resolve(request.result);
    };
  });

test("a draft that the first release left in a browser opens whole", async () => {
  const { ada, ben, booth } = await adaInFullBooth(stage, { camera: "denied" });
  const [earlier, picture] = [await pictureOf("red"), await pictureOf("blue")];
  const voice = {
    kind: "voice",
    id: randomUUID(),
    ms: 1000,
    bytes: new Uint8Array(await silence(1)),
  };
  await ada.page.evaluate(storedDraft, {
    boothId: booth.id,
    picture,
    earlier,
    voice,
  });
  await ada.page.reload();

  const cut = await lockAndFetch(ada, ben);
  expect(cut.id).toBe(picture.id);
  expect(cut.voice?.path).toContain(voice.id);
  expect(await ada.page.evaluate(storedDraft)).toMatchObject({
    pictures: [earlier, picture],
  });
});
