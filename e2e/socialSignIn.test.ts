import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { openProvider } from "../apps/server/test/localProvider";
import { publish, signUp, SOME_PUBLIC_URL } from "../apps/server/test/signUp";
import { setStage } from "./support";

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
  stage.openPhone({ signedIn: false, path, alsoVisits: [provider.url] });

async function continueAs(visitor, name) {
  await visitor.button("Continue with Acme").click();
  await visitor.page.getByRole("link", { name }).click();
}

test("an invited person signs in through a provider and is seated", async () => {
  const host = await stage.server.phone("Ben");
  const { code } = await host.booths.open("private", "paper");
  const ann = await openVisitor(`/j/${code}`);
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

test("a return that this tab did not start, or an email with a password, signs nobody in", async () => {
  await signUp(stage.server, "ann@example.com");
  const ann = await openVisitor("/signed-in?code=theirs&state=theirs");
  await ann.sees("That sign-in didn't finish.");

  await continueAs(ann, "Ann");
  await ann.sees("This email has an account with a password.");
  expect(await ann.page.evaluate("localStorage.sessionToken")).toBeUndefined();
});
