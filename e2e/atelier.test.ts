import sharp from "sharp";
import { expect, test } from "vitest";
import { drawPicture } from "../apps/server/test/factories";
import { archivedStrip } from "../apps/server/test/stripFactories";
import { setStage } from "./support";

const stage = setStage({
  env: {
    OPERATOR_NAME: "Elm Street <Photo> Club",
    OPERATOR_CONTACT: "help@example.test",
  },
});

test("a person edits their name and portrait, and is asked before typing is lost", async () => {
  const ada = await stage.openPhone({ path: "/atelier", viewport: "small" });
  const { page } = ada;
  const { accounts, http } = await stage.server.phone(ada.user);
  async function choosePortrait(buffer) {
    await ada.button(/portrait$/).click();
    const chooser = page.waitForEvent("filechooser");
    await ada.button("Choose from library").click();
    await (
      await chooser
    ).setFiles({ name: "me.jpg", mimeType: "image/jpeg", buffer });
  }

  await ada.button("Edit profile").click();
  await choosePortrait(Buffer.from("not a picture"));
  await ada.sees("That file is not a picture we can use.");
  // The first of two pictures takes the longer to read.
  await page.evaluate(`{
    const read = createImageBitmap;
    window.createImageBitmap = async (file) => {
      window.createImageBitmap = read;
      await new Promise((resolve) => (window.finishReading = resolve));
      return read(file);
    };
  }; null`);
  await choosePortrait(await drawPicture("#ff0000"));
  await choosePortrait(await drawPicture("#0000ff"));
  await ada.button("Change portrait").locator("img").waitFor();
  await page.evaluate("finishReading()");
  expect((await accounts.me()).portrait).toBeNull();
  await ada.screenshot("edit-profile-small");
  await ada.expectAccessible();

  // An older browser's picker closes with no event, and Save must not wait for one.
  await ada.button("Change portrait").click();
  await Promise.all([
    page.waitForEvent("filechooser"),
    ada.button("Choose from library").click(),
  ]);

  const name = "W".repeat(24);
  await page.getByLabel("Display name").fill(name);
  await ada.button("Close").click();
  await ada.button("Keep editing").click();
  await ada.setUnreachable(true);
  await ada.button("Save").click();
  await ada.sees("The server can't be reached.");
  expect(await page.getByText("Profile saved.").count()).toBe(0);
  await ada.setUnreachable(false);
  await ada.button("Save").click();

  await ada.sees("Profile saved.");
  await page.getByRole("heading", { name: "Atelier" }).waitFor();
  await ada.screenshot("atelier-small");
  const saved = await accounts.me();
  expect(saved.displayName).toBe(name);
  const { dominant } = await sharp(await http.download(saved.portrait)).stats();
  expect(dominant.b).toBeGreaterThan(dominant.r);

  await ada.button("Edit profile").click();
  await ada.button("Change portrait").click();
  await ada.screenshot("portrait-sheet-small");
  await ada.button("Remove portrait").click();
  await ada.button("Add a portrait").waitFor();
  await page.getByLabel("Display name").fill("Someone else");
  await ada.button("Close").click();
  await ada.button("Discard").click();
  await ada.sees(name);
  expect(await accounts.me()).toEqual(saved);
});

test("Privacy, Terms and Support name the operator, offline and signed out too", async () => {
  const ada = await stage.openPhone({ path: "/atelier" });
  await ada.button("Privacy").waitFor();
  await ada.screenshot("atelier");
  await ada.expectAccessible();
  await ada.button("Privacy").click();
  await ada.sees("Elm Street <Photo> Club runs this server");
  await ada.screenshot("privacy");
  await ada.expectAccessible();

  await ada.setOffline(true);
  for (const title of ["Terms", "Support"]) {
    await ada.button("Back").click();
    await ada.button(title).click();
    await ada.page.getByRole("heading", { name: title, exact: true }).waitFor();
    await ada.sees("Contact: help@example.test");
  }

  const visitor = await stage.openPhone({
    signedIn: false,
    path: "/legal/privacy",
  });
  await visitor.sees("What is kept about you");
  await visitor.button("Back").click();
  await visitor.button("Forgot password?").click();
  await visitor.sees(
    "Ask Elm Street <Photo> Club (help@example.test) for a link",
  );
});

test("deleting my account asks first, then empties this device and my cell", async () => {
  const { phones, strip } = await archivedStrip(stage.server);
  const ada = await stage.openPhone({ user: phones[0], path: "/atelier" });
  await ada.button("Delete my account").click();
  await ada.button("Cancel").click();
  await ada.button("Delete my account").click();
  await ada.screenshot("delete-account");
  await ada.expectAccessible();
  await ada.button("Delete for good").click();

  await ada.sees("Your account has been deleted.");
  await ada.button("Sign in").waitFor();
  const { members } = await phones[1].strips.find(strip.id);
  expect(members.map(({ person }) => person?.displayName)).toEqual([
    undefined,
    "Ben",
    "Cleo",
    "Dev",
  ]);
  expect(await ada.page.evaluate("JSON.stringify(localStorage)")).not.toMatch(
    /private:|sessionToken/,
  );
});
