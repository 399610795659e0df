// A press is sent for the booth on the screen, and may reach one that has changed since.
import { expect, test, vi } from "vitest";
import {
  boothOf,
  fourPhones,
  labBooth,
  seat,
  shootingBooth,
} from "./factories";
import { confirmStrip } from "./stripFactories";
import { useServer } from "./useServer";

const t = useServer();
const stored = (id) => t.server.app.deps.store.booths.find(id);

/** The phone's next command is on its way until `meanwhile` is done. */
function overtake({ realtime }, meanwhile) {
  vi.spyOn(realtime, "request").mockImplementationOnce(async (...sent) => {
    await meanwhile();
    return realtime.request(...sent);
  });
}

test("Show in Archive just after the host's Confirm shows nothing, and says why", async () => {
  const { phones, booth } = await labBooth(t.server);
  const [ada, ben] = phones;
  overtake(ben, () => confirmStrip(ada, "private"));
  await expect(ben.booths.choose("shown")).rejects.toThrow("already confirmed");
  expect((await ada.strips.find(booth.id)).visibility).toBe("private");
});

test("a Show in Archive that is sent again does not undo a friend's Keep Private, but a new one does", async () => {
  const [, ben, cleo] = (await labBooth(t.server)).phones;
  overtake(ben, async () => {
    await ben.booths.choose("shown");
    await cleo.booths.choose("private");
  });
  await expect(ben.booths.choose("shown")).rejects.toThrow("Keep Private");
  await expect.poll(() => boothOf(ben).visibilityDraft).toBe("private");
  expect((await ben.booths.choose("shown")).visibilityDraft).toBe("shown");
});

test.each([
  ["Close booth", (ada) => ada.booths.leave()],
  [
    "Leave it and open",
    (ada) => ada.booths.open("private", "paper", { leaveCurrent: true }),
  ],
])("%s closes a booth that has just filled", async (_, press) => {
  const [ada, ben, cleo, dev] = await fourPhones(t.server);
  const { id, code } = await seat([ada, ben, cleo]);
  overtake(ada, () => dev.booths.join({ code }));
  await press(ada);
  expect((await stored(id)).endReason).toBe("host_left");
});

test("a host's Leave booth does not close a shoot that has just stopped", async () => {
  const { phones, booth } = await shootingBooth(t.server);
  const [ada, ben, , dev] = phones;
  await expect.poll(() => boothOf(ada).state).toBe("shooting");
  overtake(ada, () => dev.booths.leave());
  await ada.booths.leave();
  expect(await stored(booth.id)).toMatchObject({
    state: "waiting",
    hostId: ben.userId,
  });
});
