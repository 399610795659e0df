import { expect, test } from "vitest";
import { boothOf } from "../apps/server/test/factories";
import { setStage } from "./support";
import { clipboardOf } from "./support/booth";
import { adaInFullBooth } from "./support/shooting";

const stage = setStage();

function asAndroidWebView() {
  Object.defineProperty(navigator, "userAgent", {
    value: "Mozilla/5.0 (Linux; Android 14; wv) Version/4.0 Chrome/130 Mobile",
  });
}

test("an in-app browser that refuses the camera hands the person and seat to a real one", async () => {
  const { ada, ben } = await adaInFullBooth(stage, {
    camera: "denied",
    viewport: "small",
    script: asAndroidWebView,
  });
  await ada.button("Choose from library").waitFor();
  await ada.screenshot("in-app-camera-small");
  await ada.button("Continue in your browser").click();
  await ada.button(/Copy link/).click();
  await ada.screenshot("handover-sheet-small");
  await ada.expectAccessible();
  const link = await clipboardOf(ada);
  const code = new URL(link).hash.slice(1);

  const real = await stage.openPhone({ signedIn: false, path: null });
  const sent = [];
  real.page.on("request", (request) =>
    sent.push(request.url().split("#")[0], request.headers().referer),
  );
  await real.page.goto(link);
  await real.button("Continue as Ada").waitFor();
  await real.screenshot("handover");
  expect(real.page.url()).not.toContain(code);
  await real.button("Continue as Ada").click();

  await real.button(/^(Lock cut|Start my 3-2-1)$/).waitFor();
  await ada.sees("The camera is on your other device");
  expect(boothOf(ben).seats[0].person.id).toBe(ada.user.userId);
  expect(sent.join()).not.toContain(code);

  const late = await stage.openPhone({ signedIn: false, path: link });
  await late.sees("This link has expired or been used.");
});

test("a link from someone else signs nobody in or out by itself", async () => {
  const eve = await stage.server.phone("Eve");
  const path = `/continue#${await eve.accounts.beginHandover()}`;
  const ada = await stage.openPhone({ path });
  await ada.sees("out of this browser.");
  await ada.button("That's not me").click();
  await ada.button("Open booth").waitFor();
  expect(await ada.page.evaluate("localStorage.sessionToken")).toBe(
    ada.user.token,
  );
});
