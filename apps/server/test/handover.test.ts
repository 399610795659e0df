import { HANDOVER_MINUTES } from "@booth/protocol";
import { expect, test } from "vitest";
import { boothOf, seat } from "./factories";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();

test("a code carries the person and their seat to one other browser, which takes the camera", async () => {
  const ada = await t.server.phone("Ada");
  const { id } = await seat([ada]);
  const code = await ada.accounts.beginHandover();
  const { accounts } = t.server.client();

  expect(await accounts.handoverOwner(code)).toEqual({
    id: ada.userId,
    displayName: "Ada",
  });
  const results = await Promise.allSettled(
    [1, 2].map(() => accounts.finishHandover(code)),
  );
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    "link_expired",
  ]);

  const { token } = results.find(({ value }) => value).value;
  const browser = await t.server.phone({ userId: ada.userId, token });
  expect(boothOf(browser).id).toBe(id);
  await expect.poll(() => ada.booths.holdsCamera).toBe(false);
});

test("a code ends with its minutes, or with its owner's sessions, and is no reset link", async () => {
  const ada = await t.server.phone("Ada");
  const { accounts } = t.server.client();
  const old = await ada.accounts.beginHandover();
  await expectRefusal(accounts.checkResetLink(old), "link_expired");
  await t.server.pass(HANDOVER_MINUTES * 60 * 1000);
  await expectRefusal(accounts.finishHandover(old), "link_expired");

  const fresh = await ada.accounts.beginHandover();
  await t.server.operate("suspend", ada.userId);
  await expectRefusal(accounts.handoverOwner(fresh), "link_expired");
});
