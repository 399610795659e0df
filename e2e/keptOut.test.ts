import { invitePath } from "@booth/protocol";
import { expect, test } from "vitest";
import {
  boothOf,
  fourPhones,
  getReady,
  seat,
} from "../apps/server/test/factories";
import { sitDown } from "../apps/server/test/sitDown";
import { setStage } from "./support";
import { codeField, dialogButton, shownCode } from "./support/booth";
import { seatInBrowser } from "./support/shooting";

const stage = setStage();

const noteField = ({ page }) =>
  page.getByRole("textbox", { name: "Details (optional)" });

async function beginReport(phone, name) {
  await phone.button(`Report or block ${name}`).click();
  await dialogButton(phone, /^Report Tell/).click();
  await phone.page.getByRole("radio", { name: "Spam" }).click();
  await noteField(phone).fill("Held up an advert");
}

async function sendReport(phone, { userId }) {
  await phone.button("Send report").click();
  await phone.sees("Your report was sent.");
  expect(await stage.server.app.services.safety.openReports()).toMatchObject([
    { subjectId: userId, note: "Held up an advert" },
  ]);
}

test("two Sams are told apart, Report and Remove outlast their leaving, and the old link asks for the new code", async () => {
  const { server } = stage;
  const { phone: ada, booth } = await seatInBrowser(stage, null, {
    viewport: "small",
  });
  const { code } = booth;
  const first = await sitDown(server, code, "Sam");
  const second = await sitDown(server, code, "Sam");
  await ada.button("Remove Sam (2)").waitFor();
  await ada.screenshot("namesakes");

  await beginReport(ada, "Sam (3)");
  await second.booths.leave();
  const notice = ada.page.getByText("Sam (3) left.", { exact: true });
  await notice.waitFor();
  await sendReport(ada, second);
  await second.booths.join({ code });
  await notice.waitFor({ state: "detached" });

  await ada.button("Remove Sam (2)").click();
  await first.booths.leave();
  await ada.sees("Waiting 2/4");
  await ada.screenshot("remove-guest");
  await dialogButton(ada, "Remove").click();
  await ada.sees("The booth has a new code");
  expect(await shownCode(ada)).not.toBe(code);

  const tom = await stage.openPhone({
    signedIn: false,
    path: invitePath(code),
    viewport: "small",
  });
  await tom.sees("Ask your friend for the new one.");
  expect(await tom.button("Sit down").count()).toBe(0);
  await tom.screenshot("replaced-invite");
});

test("a guest reports during the shoot, and the note outlasts a 3-2-1", async () => {
  const friends = (await fourPhones(stage.server)).slice(0, 3);
  const { code } = await seat(friends);
  const { phone: dev } = await seatInBrowser(stage, code, {
    name: "Dev",
    viewport: "small",
  });
  await dev.button("People").click();
  await dev.sees("In this booth");
  expect(await dev.button(/^Remove/).count()).toBe(0);
  await dev.expectAccessible();
  await dev.screenshot("people-sheet");
  await beginReport(dev, "Ben");

  await Promise.all(friends.map(getReady));
  await noteField(dev).waitFor({ state: "detached" });
  await sendReport(dev, friends[1]);
});

test("Booth full goes when a seat comes free, for a code that was pasted in halves", async () => {
  const phones = await fourPhones(stage.server);
  const { code } = await seat(phones);
  const eve = await stage.openPhone({ name: "Eve", viewport: "small" });
  await eve.button("Join by code").click();
  await codeField(eve).fill(
    `Code is ${code.slice(0, 3)} ${code.slice(3)}, come in`,
  );
  await eve.button("Join").click();
  await eve.sees("Booth full");

  await phones[3].booths.leave();
  await eve.sees("A seat is free now.");
  expect(await eve.page.getByText("Booth full").count()).toBe(0);
  await eve.screenshot("seat-free");
  await eve.button("Join").click();
  await expect.poll(() => boothOf(phones[0]).state).toBe("shooting");
});
