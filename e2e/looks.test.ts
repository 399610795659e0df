import { COVER, LookId, LOOKS, matrixOf, rgbOf } from "@booth/protocol";
import sharp from "sharp";
import { expect, test } from "vitest";
import {
  drawPerson,
  ROOM_COLOUR,
  SKIN_COLOUR,
} from "../apps/server/test/drawPerson";
import { lockCut } from "../apps/server/test/factories";
import { colourIn } from "../apps/server/test/stripFactories";
import { setStage } from "./support";
import { dialogButton } from "./support/booth";
import { adaInFullBooth } from "./support/shooting";

const stage = setStage();

/** As shares of a cell's side. */
const SPOTS = [
  { name: "cheek", x: 0.59, y: 0.48 },
  { name: "wall", x: 0.16, y: 0.45 },
];

async function spotsIn(picture: Uint8Array, { x, y, width }) {
  const colours = SPOTS.map((spot) =>
    colourIn(picture, {
      x: x + spot.x * width,
      y: y + spot.y * width,
      width: 3,
      height: 3,
    }),
  );
  return (await Promise.all(colours)).flat();
}

const farthest = (one: number[], other: number[]) =>
  Math.max(...one.map((value, at) => Math.abs(value - other[at])));

test("my cell shows each look as the server prints it, and the strip has what I locked", async () => {
  const { ada, ben, cleo, dev, booth } = await adaInFullBooth(stage, {
    camera: await drawPerson(),
  });
  const myCell = ada.page.getByRole("slider", { name: "Your cut's crop" });
  async function seen() {
    const shot = await myCell.screenshot();
    const { width } = await sharp(shot).metadata();
    return spotsIn(shot, { x: 0, y: 0, width });
  }

  for (const { name, tone, backdrop } of LookId.options.map(
    (id) => LOOKS[id],
  )) {
    await myCell.waitFor();
    await ada.page.getByRole("radio", { name }).click();
    const wanted = (backdrop ? [SKIN_COLOUR] : [SKIN_COLOUR, ROOM_COLOUR])
      .map(rgbOf)
      .flatMap((rgb) =>
        tone
          ? matrixOf(tone).map((row) =>
              row.reduce((sum, weight, at) => sum + weight * rgb[at], 0),
            )
          : rgb,
      );
    await expect
      .poll(async () => farthest(wanted, await seen()))
      .toBeLessThan(4);
  }

  await ada.button("Frame and title").click();
  await ada.page.getByRole("textbox", { name: "Title" }).fill("서울의 밤");
  await dialogButton(ada, "Save").click();
  await ada.sees("서울의 밤");
  await ada.sees("Your backdrop is on.");
  await ada.expectAccessible();
  const onBackdrop = await seen();
  const change = async () => farthest(onBackdrop, await seen());
  await ada.button("Keep my room").click();
  await expect.poll(change).toBeGreaterThan(100);
  await ada.button("Use backdrop").click();
  await expect.poll(change).toBeLessThan(4);

  await lockCut(ben);
  await ada.sees("Fixed while a cut is locked");
  expect(await ada.page.getByRole("radio", { name: "Sky" }).count()).toBe(0);
  for (const friend of [cleo, dev]) await lockCut(friend);
  await ada.button("Lock cut").click();
  await ada.button("Confirm").click();
  await ada.button("Save to library").waitFor();
  const strip = await ben.strips.find(booth.id);
  expect(strip.title).toBe("서울의 밤");
  const printed = await spotsIn(
    await ben.http.download(strip.cover),
    COVER.cells[0],
  );
  expect(farthest(onBackdrop, printed)).toBeLessThan(4);
});

test("/licences.txt names the model and what runs it", async () => {
  const text = await (await fetch(`${stage.server.url}/licences.txt`)).text();
  expect(text).toContain("MediaPipe Selfie Segmentation model");
  expect(text).toMatch(/^@mediapipe\/selfie_segmentation@\d/m);
  expect(text).toMatch(/^@litertjs\/core@\d/m);
});
