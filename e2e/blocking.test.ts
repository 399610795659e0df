import { invitePath } from "@booth/protocol";
import { expect, test } from "vitest";
import { boothOf, seat } from "../apps/server/test/factories";
import { setStage } from "./support";
import { dialogButton, openBooth } from "./support/booth";

const stage = setStage();

async function block(phone, name) {
  await phone.button(`Report or block ${name}`).click();
  await dialogButton(phone, /^Block/).click();
}

test("a guest who blocks someone in the booth is offered the way out, once for each", async () => {
  const [ada, ben] = [
    await stage.server.phone("Ada"),
    await stage.server.phone("Ben"),
  ];
  const { code } = await seat([ada, ben]);
  const cleo = await stage.openPhone({
    name: "Cleo",
    path: invitePath(code),
    viewport: "small",
  });

  await block(cleo, "Ben");
  await cleo.sees("Someone you blocked is in it.");
  await cleo.screenshot("blocked-member");
  await dialogButton(cleo, "Stay").click();
  await block(cleo, "Ada");
  await dialogButton(cleo, "Leave booth").click();
  await cleo.button("Open booth").waitFor();
  await expect.poll(() => boothOf(ada).seats).toHaveLength(2);
});

test("a host's block frees the guest's seat, and an invite made at localhost says that it works only there", async () => {
  const ada = await stage.openPhone({ viewport: "small" });
  const code = await openBooth(ada, "Private");
  const ben = await stage.server.phone("Ben");
  await ben.booths.join({ code });

  await block(ada, "Ben");
  await ada.sees("Waiting 1/4");
  await expect.poll(() => ben.tracker.booth).toBeNull();
  await ada.page.getByText("npm run party").scrollIntoViewIfNeeded();
  await ada.screenshot("local-invite");
});
