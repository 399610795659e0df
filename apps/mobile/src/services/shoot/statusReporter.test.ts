import { expect, test } from "vitest";
import { FakePhone, pass, runOnFakeTime } from "../../../test/fakePhone";

runOnFakeTime();

const READY = { ready: true, progress: "posing", attention: "booth" };

const reportsOf = ({ booths }: FakePhone) =>
  booths.reportStatus.mock.calls.map(([status]) => status);

async function readyPhone() {
  const phone = await FakePhone.settled();
  phone.status.set({ ready: true });
  phone.hear({ state: "waiting" });
  return phone;
}

test("a status is sent once there is a seat, and again only when it changes", async () => {
  const phone = await readyPhone();
  phone.status.set({ ready: true });
  await pass(60_000);
  phone.status.set({ progress: "uploading" });
  expect(reportsOf(phone)).toEqual([
    READY,
    { ...READY, progress: "uploading" },
  ]);
});

test("a report that fails is sent again", async () => {
  const phone = await readyPhone();
  phone.booths.reportStatus.mockRejectedValueOnce(new Error("unavailable"));
  phone.status.set({ ready: false });
  await pass(60_000);
  expect(reportsOf(phone).map(({ ready }) => ready)).toEqual([
    true,
    false,
    false,
  ]);
});

test("readiness is not carried into the next booth", async () => {
  const phone = await readyPhone();
  phone.tracker.end({ boothId: "booth", reason: "left" });
  phone.hear({ id: "next" });
  await pass(60_000);
  expect(reportsOf(phone)).toEqual([READY]);
});
