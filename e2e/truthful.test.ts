import { APP_VERSION, invitePath } from "@booth/protocol";
import { expect, test } from "vitest";
import { labBooth, seat } from "../apps/server/test/factories";
import { setStage } from "./support";
import { dialogButton, openBooth } from "./support/booth";

const stage = setStage();

/** Runs in the page. As a browser's translation does, it swaps each text node for an element. */
function translate() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const nodes = [];
  while (walker.nextNode()) nodes.push(walker.currentNode);
  for (const node of nodes) {
    const font = document.createElement("font");
    font.textContent = node.textContent;
    node.replaceWith(font);
  }
}

test("a sentence stays true on a page that the browser has translated", async () => {
  const { phones } = await labBooth(stage.server);
  const ben = await stage.openPhone({ user: phones[1] });
  await ben.sees("It will be kept private.");
  await ben.page.evaluate(translate);
  await phones[0].booths.choose("shown");
  await ben.sees("It will be shown in the Archive.");
  expect(await ben.page.getByText("kept private").count()).toBe(0);
});

test("a right-to-left name does not turn its sentence round", async () => {
  const { code } = await seat([await stage.server.phone("נועה")]);
  const ben = await stage.openPhone({ path: invitePath(code) });
  await ben.button(/Report or block/).click();
  await dialogButton(ben, /^Block/).click();
  const [sentence, title] = [/is blocked\./, "Leave this booth?"];
  await ben.sees(title);
  const direction = await ben.page
    .getByText(sentence)
    .evaluate((text) => getComputedStyle(text).direction);
  expect(direction).toBe("ltr");

  await dialogButton(ben, "Leave booth").click();
  const { phones } = await labBooth(stage.server);
  await phones[0].accounts.saveProfile({ displayName: "נועה" });
  const guest = await stage.openPhone({ user: phones[1] });
  phones[0].realtime.disconnect();
  const away = guest.page.getByText(/^נועה.* is away/);
  expect(await away.evaluate((text) => getComputedStyle(text).direction)).toBe(
    "ltr",
  );
  await guest.screenshot("right-to-left-name");
});

test("a device that claims to be offline is online if the server answers", async () => {
  const ada = await stage.openPhone({ path: null });
  await ada.page.addInitScript(
    `Object.defineProperty(navigator, "onLine", { value: false })`,
  );
  await ada.page.goto("/");
  await openBooth(ada, "Private");
  expect(await ada.page.getByText(/offline|Reconnecting/).count()).toBe(0);
});

test("a booth works with no WebSocket, and says when an answer is overdue", async () => {
  const ada = await stage.openPhone({ path: null, viewport: "small" });
  let stall;
  await ada.page.addInitScript(`{
    const Real = WebSocket;
    WebSocket = function () { return new Real("ws://" + location.host + "/blocked"); };
  }`);
  await ada.page.route("**/socket.io/**", async (route) => {
    if (route.request().postData()?.includes("booth:open"))
      await new Promise((resolve) => (stall = resolve));
    await route.continue();
  });
  await ada.page.goto("/");
  await ada.button("Open booth").click();
  await ada.button("Open").click();
  await ada.sees("No answer from the server yet.");
  expect(await dialogButton(ada, "Cancel").isDisabled()).toBe(true);
  await ada.screenshot("overdue");
  stall();
  await ada.sees("Waiting 1/4");
});

test("an app that is too old is told to update", async () => {
  stage.server.app.deps.settings.limits = {
    ...stage.server.app.deps.settings.limits,
    oldestAppVersion: APP_VERSION + 1,
  };
  const ada = await stage.openPhone({ viewport: "small" });
  await ada.sees("Update the app");
  await ada.button("Reload").waitFor();
  await ada.screenshot("update-the-app");
});

test("an error that nothing caught is reported to our server", async () => {
  const ada = await stage.openPhone({ name: "Ada" });
  await ada.sees("No open booths");
  const report = ada.page.waitForResponse("**/api/app-errors");
  await ada.page.evaluate(
    `setTimeout(() => { throw new RangeError("Ada broke it") })`,
  );
  const response = await report;
  expect(response.ok()).toBe(true);
  expect(response.request().postDataJSON()).toMatchObject({
    platform: "web",
    type: "RangeError",
    message: "… broke it",
  });
  expect(stage.offences.splice(0)).toHaveLength(2);
});
