import { inviteMessage, invitePath, PAGE_SIZE } from "@booth/protocol";
import { expect, test } from "vitest";
import { boothOf, seat, shootingBooth } from "../apps/server/test/factories";
import { setStage, type BrowserPhone } from "./support";
import {
  codeField,
  dialogButton,
  joinByCode,
  openBooth,
  seatNamed,
  shownCode,
} from "./support/booth";

const stage = setStage();

const EMPTY_LOBBY = "No open booths — open one.";

async function paste(phone: BrowserPhone, text: string) {
  await phone.page.evaluate(
    (value) => navigator.clipboard.writeText(value),
    text,
  );
  await codeField(phone).click();
  await phone.page.keyboard.press("ControlOrMeta+V");
}

test("acceptance: Lobby booth appears", async () => {
  const ada = await stage.openPhone({ name: "Ada" });
  const ben = await stage.openPhone({ name: "Ben", viewport: "small" });
  await ben.sees(EMPTY_LOBBY);
  await ben.expectAccessible();

  const code = await openBooth(ada, "Lobby");
  await ada.sees("Waiting 1/4");
  await ben.button(/Ada.*Just opened.*1\/4/).waitFor();
  await ben.expectAccessible();

  await ben.setOffline(true);
  await ben.sees("You're offline.");
  expect(await ben.button(/Ada/).count()).toBe(0);
  expect(await ben.button("Open booth").isDisabled()).toBe(true);
  expect(await ben.button("Join by code").isDisabled()).toBe(true);
  await (await stage.server.phone("Cleo")).booths.join({ code });
  await ben.setOffline(false);

  await ben.button(/Ada.*2\/4/).click();
  await seatNamed(ben, "Seat 3: Ben, you, here").waitFor();
  await ada.sees("Waiting 3/4");
  await ada.page.getByRole("status").getByText("Ben sat down.").waitFor();
  await ada.expectAccessible();
});

test("acceptance: Private booth hidden", async () => {
  const ada = await stage.openPhone({ name: "Ada" });
  const code = await openBooth(ada, "Private");
  const ben = await stage.openPhone({ name: "Ben" });
  await ben.sees(EMPTY_LOBBY);

  await joinByCode(ben, code);
  await seatNamed(ben, "Seat 1: Ada, host, here").waitFor();
  await seatNamed(ben, "Seat 2: Ben, you, here").waitFor();
  await ada.sees("Waiting 2/4");
});

test("acceptance: Full booth", async () => {
  const { booth } = await shootingBooth(stage.server);
  const eve = await stage.openPhone({ name: "Eve" });
  await joinByCode(eve, booth.code);
  await eve.page.getByRole("alert").getByText("Booth full").waitFor();
  expect(await codeField(eve).inputValue()).toBe(booth.code);
  await eve.expectAccessible();
});

test("the code field takes whatever is pasted, words each refusal, and joins in one round trip", async () => {
  const ada = await stage.server.phone("Ada");
  const ended = await seat([ada]);
  await ada.booths.leave();
  const { code } = await seat([ada]);
  const link = stage.server.url + invitePath(code);

  const ben = await stage.openPhone({ name: "Ben", path: null });
  const sent: string[] = [];
  ben.page.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) => {
      sent.push(...(/"(booth:\w+)"/.exec(String(payload))?.slice(1) ?? []));
    }),
  );
  await ben.page.goto("/");
  await joinByCode(ben, "ZZZZZZ");
  await ben.sees("No booth has this code.");
  await codeField(ben).fill(ended.code);
  await ben.page.keyboard.press("Enter");
  await ben.sees("This booth has ended.");
  await codeField(ben).fill("K7M2Q0");
  await ben.sees("Codes never hold 0, O, 1 or I.");
  await paste(ben, "please use wqzxrt, thanks");
  await ben.sees("Which of these is the code?");
  await ben.screenshot("code-choices");
  await ben.button("WQZXRT").click();
  expect(await codeField(ben).inputValue()).toBe("WQZXRT");

  // A keyboard that composes sends its whole word with each key.
  await codeField(ben).fill("");
  const keyboard = await ben.context.newCDPSession(ben.page);
  for (const text of ["k", "k7", "k7m"]) {
    await keyboard.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await keyboard.send("Input.insertText", { text: "k7m" });
  await ben.page.keyboard.type("2qx");
  expect(await codeField(ben).inputValue()).toBe("K7M2QX");

  const fullWidth = code.replace(/./g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );
  for (const form of [
    `${code.slice(0, 3).toLowerCase()}-${code.slice(3)}\n`,
    fullWidth,
    link,
    `The code is ${code} thanks!`,
    `Thanks!\n${inviteMessage(code, link)}`,
  ]) {
    await codeField(ben).fill("AB");
    await paste(ben, form);
    await expect.poll(() => codeField(ben).inputValue()).toBe(code);
  }

  sent.length = 0;
  await ben.button("Join").click();
  await ben.sees("Waiting 2/4");
  expect(sent).toEqual(["booth:join"]);
});

test("someone in another booth returns to it or leaves it, and keeps it if the new one fills first", async () => {
  const { server } = stage;
  const [cleo, dev, eve, fay] = await Promise.all(
    ["Cleo", "Dev", "Eve", "Fay"].map((name) => server.phone(name)),
  );
  const nearlyFull = await seat([cleo, dev, eve]);
  const other = await seat([await server.phone("Gus")]);
  const ada = await stage.openPhone({ name: "Ada" });
  const ownCode = await openBooth(ada, "Private");

  await ada.button("Back").click();
  await joinByCode(ada, nearlyFull.code);
  await ada.sees("You are in another booth");
  await ada.expectAccessible();
  await dialogButton(ada, "Return to your booth").click();
  expect(await shownCode(ada)).toBe(ownCode);

  await ada.page.goBack();
  await joinByCode(ada, nearlyFull.code);
  await ada.sees("You are in another booth");
  await fay.booths.join({ code: nearlyFull.code });
  await dialogButton(ada, "Leave it and join").click();
  await ada.sees("Booth full");
  await ada.button("Back").click();
  await ada.tab("Atelier").click();
  await ada.button(/^Back to your booth/).click();
  expect(await shownCode(ada)).toBe(ownCode);

  await ada.page.goto(invitePath(other.code));
  await dialogButton(ada, "Leave it and join").click();
  await seatNamed(ada, "Seat 1: Gus, host").waitFor();
  expect(await shownCode(ada)).toBe(other.code);
  expect(boothOf(cleo).seats).toHaveLength(4);
});

test("the Lobby loads more as it is scrolled, and hides a host whom I block", async () => {
  const { server } = stage;
  for (let count = 1; count <= PAGE_SIZE + 1; count++) {
    server.clock.skip(10);
    await seat([await server.phone(`Host ${count}.`)], "lobby");
  }
  const ada = await stage.openPhone();
  const newest = ada.button(new RegExp(`Host ${PAGE_SIZE + 1}\\.`));
  await newest.waitFor();
  await ada.button("Report or block the host").first().click();
  await ada.button(/^Block/).click();
  await newest.waitFor({ state: "detached" });

  await ada.page.mouse.move(200, 500);
  await expect
    .poll(async () => {
      await ada.page.mouse.wheel(0, 1000);
      return ada.button(/Host 1\./).count();
    })
    .toBe(1);
});
