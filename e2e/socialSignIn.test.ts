import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { openProvider } from "../apps/server/test/localProvider";
import { publish, signUp, SOME_PUBLIC_URL } from "../apps/server/test/signUp";
import { stripWithNameOnly } from "../apps/server/test/sitDown";
import { setStage, VIEWPORTS } from "./support";

let provider;
beforeAll(async () => {
  provider = await openProvider({
    Ann: { email: "ann@example.com", email_verified: true },
  });
});
afterAll(() => provider.close());

const stage = setStage(() => ({
  env: { ...SOME_PUBLIC_URL, ...provider.env },
}));
beforeEach(() => {
  publish(stage.server);
  provider.serve(stage.server.url);
});

const openVisitor = (path = "/") =>
  stage.openPhone({
    signedIn: false,
    path,
    viewport: "small",
    alsoVisits: [provider.url],
  });

async function continueAs(visitor, name) {
  await visitor.button("Continue with Acme").click();
  await visitor.page.getByRole("link", { name }).click();
}

async function expectInView(locator) {
  const { y, height } = await locator.boundingBox();
  expect(y).toBeGreaterThanOrEqual(0);
  expect(y + height).toBeLessThanOrEqual(VIEWPORTS.small.height);
}

test("an invited person signs in through a provider and is seated", async () => {
  const host = await stage.server.phone("Ben");
  const { code } = await host.booths.open("private", "paper");
  const ann = await openVisitor(`/j/${code}`);
  await ann.button("I have an account").click();
  await ann.button("Continue with Acme").waitFor();
  await ann.screenshot("sign-in-social");
  await ann.expectAccessible();

  await continueAs(ann, "Cancel");
  await ann.button("Continue with Acme").waitFor();
  expect(await ann.page.getByText("didn't finish").count()).toBe(0);

  await continueAs(ann, "Ann");
  await ann.page.getByLabel("Display name").fill("Ann");
  expect(ann.page.url()).not.toContain("code=");
  await ann.button("Continue").click();
  await ann.sees("Waiting 2/4");
});

test("someone with only a name keeps their rolls through a provider", async () => {
  const { dev: user, strip } = await stripWithNameOnly(stage.server);
  const dev = await stage.openPhone({
    user,
    path: `/strips/${strip.id}`,
    alsoVisits: [provider.url],
  });
  await dev.button("Keep your rolls").click();
  await continueAs(dev, "Ann");

  await dev.button("Save to library").waitFor();
  expect(dev.page.url()).toContain(strip.id);
  await dev.button("Back").click();
  await dev.tab("Atelier").click();
  await dev.sees("ann@example.com");
  const token = await dev.page.evaluate("localStorage.sessionToken");
  const { strips } = await stage.server.phone({ ...user, token });
  expect((await strips.rolls()).items).toMatchObject([{ id: strip.id }]);
});

test("a return that this tab did not start, or an email with a password, signs nobody in", async () => {
  await signUp(stage.server, "ann@example.com");
  const ann = await openVisitor("/signed-in?code=theirs&state=theirs");
  await ann.sees("That sign-in didn't finish.");
  await expectInView(ann.button("Continue with Acme"));
  await expectInView(ann.page.getByText("That sign-in didn't finish."));

  await continueAs(ann, "Ann");
  await ann.sees("This email has an account with a password.");
  expect(await ann.page.evaluate("localStorage.sessionToken")).toBeUndefined();

  await ann.page.getByLabel("Email").fill("ann@example.com");
  await ann.page.getByLabel("Password").fill("a guess");
  await ann.page.keyboard.press("Enter");
  await expectInView(
    ann.page.getByText("That email and password don't match."),
  );
  await ann.screenshot("sign-in-failure-small");
});
