import { BLANK_CELL, COVER, PRINT } from "@booth/protocol";
import { expect, test, vi } from "vitest";
import { boothOf, labBooth, SEAT_COLOURS } from "../apps/server/test/factories";
import {
  cellColours,
  colourIn,
  confirmStrip,
  nameOfColour,
} from "../apps/server/test/stripFactories";
import { setStage } from "./support";
import { dialogButton } from "./support/booth";

const stage = setStage();

const radio = ({ page }, name, checked = undefined) =>
  page.getByRole("radio", { name, exact: true, checked });

const own = ({ userId }, ...ids) =>
  stage.server.app.db
    .insertInto("ownerships")
    .values(ids.map((additionId) => ({ userId, additionId, acquiredAt: 0 })))
    .execute();

const breakCanvas = ({ page }) =>
  page.evaluate(
    `HTMLCanvasElement.prototype.toDataURL = () => { throw new Error("Out of memory") }; 0`,
  );

/** Holds the booth's next change until the returned function is called. */
function holdNextChange(type) {
  const { changes } = stage.server.app.services;
  const dispatch = changes.dispatch.bind(changes);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  vi.spyOn(changes, "dispatch").mockImplementation(async (id, action) => {
    if (action.type === type) await released;
    return dispatch(id, action);
  });
  return release;
}

test("on a slow link the last choices win and show as pending, and Confirm downloads no cut", async () => {
  const { phones, booth } = await labBooth(stage.server);
  await own(phones[0], "heart", "star");
  const ada = await stage.openPhone({ user: phones[0], path: null });
  const asked = [];
  ada.page.on("request", (request) => asked.push(request.url()));
  await ada.page.goto("/");

  const releaseChoice = holdNextChange("choose");
  await radio(ada, "Show in Archive").click();
  await radio(ada, "Keep Private").click();
  await ada.button("Top sticker: None").click();
  await radio(ada, "Heart").click();
  await ada.button("Bottom sticker: None").click();
  await radio(ada, "Star").click();
  await ada.sees("Saving your choice…");
  expect(await ada.button("Confirm").isDisabled()).toBe(true);
  await ada.screenshot("strip-lab-pending");
  releaseChoice();

  await ada.sees("It will be kept private.");
  await expect
    .poll(() => boothOf(phones[1]))
    .toMatchObject({
      visibilityDraft: "private",
      stickers: ["heart", null, "star"],
    });
  await ada.button("Confirm").click();
  await ada.button("Save to library").waitFor();
  expect(asked.filter((url) => /booths\/.*\/pictures\//.test(url))).toEqual([]);

  const strip = await phones[1].strips.find(booth.id);
  const cover = await phones[1].http.download(strip.cover);
  const paper = await colourIn(cover, { x: 0, y: 0, width: 12, height: 12 });
  expect(nameOfColour(paper, ["#FFFFFF"])).toBe("#FFFFFF");
});

test("a host whose device cannot render is told so, and the next member confirms", async () => {
  const { phones } = await labBooth(stage.server);
  const ada = await stage.openPhone({ user: phones[0], viewport: "small" });
  const ben = await stage.openPhone({ user: phones[1] });
  await ben.sees("Waiting for host");
  await breakCanvas(ada);
  await ada.button("Confirm").click();
  await ada.sees(
    "This device couldn't draw the strip, so a friend confirms it.",
  );
  await ada.screenshot("strip-lab-cannot-render");
  expect(stage.offences.splice(0).join()).toContain("Out of memory");

  await ben.button("Confirm").click();
  for (const phone of [ada, ben])
    await phone.button("Save to library").waitFor();
});

test("a roll that no device can draw, and that has lost a cut, is confirmed and says both", async () => {
  const { phones, booth } = await labBooth(stage.server);
  for (const other of phones.slice(2)) await other.booths.leave();
  const { store, media } = stage.server.app.deps;
  await media.remove(
    (await store.booths.find(booth.id)).seats[2].takes[0].mediaKey,
  );
  const ada = await stage.openPhone({ user: phones[0], viewport: "small" });
  const ben = await stage.openPhone({ user: phones[1] });
  await ben.sees("Waiting for host");
  for (const phone of [ada, ben]) {
    await breakCanvas(phone);
    await phone.button("Confirm").click();
  }
  await ada.sees("Confirm again to make the strip on plain paper.");
  await ada.button("Confirm").click();
  await ada.sees("The server has lost Cleo's cut.");
  await ada.button("Confirm").click();
  for (const phone of [ada, ben]) {
    await phone.sees("this strip is on plain paper.");
    await phone.sees("The server lost the cut of Cleo");
  }
  await ada.page.getByTestId("reveal").waitFor({ state: "detached" });
  await ada.screenshot("strip-plain-paper");
  // html2canvas also tests for SVG with the call that was broken.
  for (const offence of stage.offences.splice(0))
    expect(offence).toMatch(/Out of memory|Error loading svg/);
});

test("a guest sees that the host is away, and takes their cut out of the unfinished roll", async () => {
  const { phones, booth } = await labBooth(stage.server);
  const ben = await stage.openPhone({ user: phones[1], viewport: "small" });
  await ben.sees("Waiting for host");
  phones[0].realtime.disconnect();
  await ben.sees(/Ada.* is away\./);
  await ben.screenshot("strip-lab-host-away");
  await ben.expectAccessible();

  await ben.button("Remove my cut").click();
  await dialogButton(ben, "Remove cut").click();
  await ben.sees("Your cut was removed.");
  await ben.tab("Rolls").click();
  await ben.sees("Your rolls appear here.");
  expect(await stage.server.mediaKeys()).toHaveLength(3);

  const host = await stage.server.phone(phones[0]);
  const strip = await confirmStrip(host);
  expect(strip.id).toBe(booth.id);
  for (const [path, layout] of [
    [strip.cover, COVER],
    [strip.print, PRINT],
  ]) {
    const picture = await host.http.download(path);
    expect(
      await cellColours(picture, layout, [...SEAT_COLOURS, BLANK_CELL]),
    ).toEqual(SEAT_COLOURS.with(1, BLANK_CELL));
  }
});
