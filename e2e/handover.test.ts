import { expect, test } from "vitest";
import { boothOf, seat } from "../apps/server/test/factories";
import { SOME_PUBLIC_URL } from "../apps/server/test/signUp";
import { sitDown } from "../apps/server/test/sitDown";
import { setStage } from "./support";
import { clipboardOf } from "./support/booth";
import { adaInFullBooth } from "./support/shooting";

const stage = setStage({
  env: {
    ...SOME_PUBLIC_URL,
    OIDC_GOOGLE_ISSUER: "http://127.0.0.1/never-visited",
    OIDC_GOOGLE_CLIENT_ID: "id",
    OIDC_GOOGLE_CLIENT_SECRET: "secret",
  },
});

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

test("in a chat app, keeping my rolls with Google goes on in the real browser", async () => {
  const { code } = await seat([await stage.server.phone("Ada")]);
  const user = await sitDown(stage.server, code, "Dev");
  const dev = await stage.openPhone({ user, path: null, viewport: "small" });
  await dev.page.addInitScript(asAndroidWebView);
  await dev.page.goto("/keep-rolls");
  await dev.sees("Google doesn't sign anyone in from inside a chat app.");
  expect(await dev.button("Continue with Google").count()).toBe(0);
  await dev.screenshot("keep-rolls-in-app-small");
  await dev.button("Continue in your browser").click();
  await dev.button(/Copy link/).click();

  const real = await stage.openPhone({
    signedIn: false,
    path: await clipboardOf(dev),
  });
  await real.button("Continue as Dev").click();
  await real.button("Continue with Google").waitFor();
  await real.button("Not now").click();
  await real.sees("Back to your booth");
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
