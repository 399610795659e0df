import type { Locator } from "playwright-core";
import { expect, test } from "vitest";
import { drawPerson } from "../apps/server/test/drawPerson";
import { getReady } from "../apps/server/test/factories";
import { setStage } from "./support";
import { seatNamed } from "./support/booth";
import {
  adaInFullBooth,
  chooseFromLibrary,
  joinFromNode,
  seatInBrowser,
} from "./support/shooting";

const stage = setStage();

/** The share of it that no edge of the screen or of a scrolling row cuts off. */
const shareInView = (part: Locator) =>
  part.evaluate(
    (element) =>
      new Promise<number>((resolve) =>
        new IntersectionObserver(([entry]) =>
          resolve(entry.intersectionRatio),
        ).observe(element),
      ),
  );

/** Runs in the page: where the cover and each visible control are, now and at the next digit. */
async function placesNowAndAtDigit() {
  const places = () =>
    Object.fromEntries(
      [
        ...document.querySelectorAll<HTMLElement>(
          "button, [role=radio], [role=slider], [aria-label=Seats]",
        ),
      ]
        .filter((part) => part.checkVisibility({ visibilityProperty: true }))
        .map((part) => [
          part.ariaLabel ?? part.innerText.split("\n").at(-1),
          JSON.stringify(part.getBoundingClientRect()),
        ]),
    );
  const before = places();
  while (!document.querySelector("[aria-label=Countdown]"))
    await new Promise(requestAnimationFrame);
  const room = document.querySelector("[data-testid=room]");
  return {
    before,
    during: places(),
    ground: getComputedStyle(room).backgroundColor,
  };
}

test("a waiting host sees the whole invite under the swatches and the backdrop's notice", async () => {
  const { phone: ada } = await seatInBrowser(stage, null, {
    viewport: "small",
  });
  await ada.page.getByRole("radio", { name: "Sky" }).click();
  await ada.sees("friends see your room");
  for (const name of ["Share invite", "Enlarge the QR code"])
    expect(await shareInView(ada.button(name)), name).toBeGreaterThan(0.99);
});

test("the new code is in view under the notice that says to share it", async () => {
  const { phone: ada, booth } = await seatInBrowser(stage, null, {
    viewport: "small",
  });
  const ben = await joinFromNode(stage, "Ben", booth.code);
  await seatNamed(ada, /Ben/).waitFor();
  const otherDevice = await stage.server.phone(ada.user);
  await otherDevice.booths.removeGuest(ben.userId);
  await ada.sees(/new code/);
  await expect
    .poll(() => shareInView(ada.button("Share invite")))
    .toBeGreaterThan(0.99);
  await ada.screenshot("room-new-code-small");
});

test("a small screen goes to the faces, in the host's fullest review and in the 3-2-1", async () => {
  const { ada, ben, cleo, dev } = await adaInFullBooth(stage, {
    viewport: "small",
    camera: await drawPerson(),
    friendsReady: false,
  });
  const { page, button } = ada;
  const radio = (name: string) => page.getByRole("radio", { name });
  await page.getByTestId("print-crop").waitFor();
  await button("Show me live").click();
  await radio("Sky").click();
  await button("Frame and title").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Friday");
  await button("Save").click();
  await button("Start now").click();
  await button("Lock cut").waitFor();
  const photo = await drawPerson(240);
  for (let take = 2; take <= 8; take++) {
    await chooseFromLibrary(ada, "me.jpg", photo);
    await radio(`Take ${take}`).waitFor();
  }
  await ada.sees("Your backdrop is on.");

  const myCell = page.getByRole("slider", { name: "Your cut's crop" });
  expect((await myCell.boundingBox()).width).toBeGreaterThanOrEqual(140);
  const marks = await myCell.getByTestId("print-crop").boundingBox();
  expect(marks.width / marks.height).toBeCloseTo(4 / 3, 1);
  for (const part of [
    page.getByRole("list", { name: "Seats" }),
    page.getByRole("radiogroup", { name: "Look" }),
    page.getByRole("radio", { name: "Take 8", checked: true }),
    ...[
      "Leave booth",
      "Keep my room",
      "Add voice tag",
      "Retake",
      "Choose from library",
      "Again together",
      "Hide me",
      "Lock cut",
    ].map(button),
  ])
    expect(await shareInView(part), String(part)).toBeGreaterThan(0.99);
  const usual = () =>
    Promise.all(
      ["Leave booth", "Hide me"].map((name) => button(name).boundingBox()),
    );
  const inReview = await usual();

  await button("Again together").click();
  await button("Sit this one out").click({ trial: true });
  expect(await usual()).toEqual(inReview);
  const watched = page.evaluate(placesNowAndAtDigit);
  await Promise.all([ben, cleo, dev].map(getReady));
  const { before, during, ground } = await watched;
  expect(Object.keys(during)).toEqual([
    "Leave booth",
    "Seats",
    "Sit this one out",
    "Hide me",
  ]);
  expect(before).toMatchObject(during);
  expect(ground).toBe("rgb(255, 255, 255)");

  await ben.booths.reportStatus({
    ready: true,
    progress: "reviewing",
    chosenRound: 1,
  });
  await seatNamed(ada, "Ben, reviewing, chose round 1").waitFor();
  await ada.sees(/^Round 1$/);
  await expect.poll(() => shareInView(radio("Take 9"))).toBeGreaterThan(0.99);
  await ada.expectAccessible();
});
