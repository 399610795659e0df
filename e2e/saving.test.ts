import { expect, test } from "vitest";
import { archivedStrip } from "../apps/server/test/stripFactories";
import { setStage } from "./support";

const stage = setStage();

/** A browser that drops every download, with no error. */
async function openStrip(userAgent?: string) {
  const { phones, strip } = await archivedStrip(stage.server, "shown");
  const eve = await stage.openPhone({ viewport: "small", path: null });
  await eve.context.addInitScript((value) => {
    HTMLAnchorElement.prototype.click = () => {};
    if (value) Object.defineProperty(navigator, "userAgent", { value });
  }, userAgent);
  await eve.page.goto(`/strips/${strip.id}`);
  return {
    eve,
    print: Buffer.from(await phones[0].http.download(strip.print)),
  };
}

/** The file that a long press in the middle of the picture would offer to save. */
async function heldPicture({ page }) {
  const picture = page.getByRole("img", { name: "The picture to save" });
  // This waits until the picture itself is what a finger would touch.
  await picture.click({ trial: true });
  const [head, base64] = (await picture.getAttribute("src")).split(",");
  expect(head).toBe("data:image/jpeg;base64");
  return Buffer.from(base64, "base64");
}

test("a browser never claims a save, and offers the picture if the download is not there", async () => {
  const { eve, print } = await openStrip();
  await eve.button("Save to library").click();
  await eve.sees("Look for it in your downloads.");
  await eve.screenshot("save-requested");
  expect(await eve.page.getByText(/saved|downloaded/i).count()).toBe(0);
  await eve.button("Not there?").click();
  expect((await heldPicture(eve)).equals(print)).toBe(true);
});

test("an in-app browser goes straight to the picture to press and hold", async () => {
  const { eve, print } = await openStrip("Mozilla/5.0 (Linux; Android 14; wv)");
  for (const way of ["Save to library", "Share"]) {
    await eve.button(way).click();
    expect((await heldPicture(eve)).equals(print)).toBe(true);
    await eve.expectAccessible();
    await eve.screenshot("save-by-holding");
    await eve.button("Done").click();
  }
  expect(await eve.page.getByText(/saved|download/i).count()).toBe(0);
});

test("Safari saves through the share sheet, and a tap that has lapsed is asked for again", async () => {
  const { eve, print } = await openStrip(
    "Mozilla/5.0 (iPhone) Version/18.0 Safari/604.1",
  );
  // As on a slow link: the tap's permission is gone once the server has answered.
  await eve.page.route(/\/api\/strips\/[^/]+$/, async (route) => {
    await eve.page.evaluate("window.mayShare = false");
    await route.continue();
  });
  await eve.page.evaluate(`{
    addEventListener("click", () => (window.mayShare = true), true);
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      if (!window.mayShare) throw new DOMException("", "NotAllowedError");
      window.shared = files[0].size;
    };
  } 0`);
  await eve.button("Save to library").click();
  await eve.button("Save now").click();
  await expect
    .poll(() => eve.page.evaluate("window.shared"))
    .toBe(print.length);
  expect(await eve.page.getByText(/saved|download|is ready/i).count()).toBe(0);
});
