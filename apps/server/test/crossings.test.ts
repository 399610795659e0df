// A press is sent for the booth on the screen, and may reach one that has changed since.
import { Refusal } from "@booth/protocol";
import { expect, test, vi } from "vitest";
import {
  boothOf,
  fourPhones,
  labBooth,
  lockCut,
  seat,
  shootingBooth,
} from "./factories";
import { confirmStrip } from "./stripFactories";
import { linkTo, useServer } from "./useServer";

const t = useServer();
const stored = (id) => t.server.app.deps.store.booths.find(id);

/** The phone's next command is on its way until `meanwhile` is done. */
function overtake({ realtime }, meanwhile) {
  vi.spyOn(realtime, "request").mockImplementationOnce(async (...sent) => {
    await meanwhile();
    return realtime.request(...sent);
  });
}

test("Keep Private just after the host's Confirm makes the strip private", async () => {
  const { phones, booth } = await labBooth(t.server);
  const [ada, ben] = phones;
  overtake(ben, () => confirmStrip(ada, "shown"));
  await ben.booths.choose("private");
  expect((await ada.strips.find(booth.id)).visibility).toBe("private");
  expect((await ada.strips.archive()).items).toEqual([]);
});

test("Show in Archive just after the host's Confirm shows nothing, and says why", async () => {
  const { phones, booth } = await labBooth(t.server);
  const [ada, ben] = phones;
  overtake(ben, () => confirmStrip(ada, "private"));
  await expect(ben.booths.choose("shown")).rejects.toThrow("already confirmed");
  expect((await ada.strips.find(booth.id)).visibility).toBe("private");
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

test("a Leave that promised to delete my cut does so, though the fourth lock came first", async () => {
  const { phones, booth } = await shootingBooth(t.server);
  const [ada, ben, cleo, dev] = phones;
  for (const phone of [ada, ben, cleo]) await lockCut(phone);
  overtake(ben, () => lockCut(dev));
  await ben.booths.leave();
  expect(await stored(booth.id)).toMatchObject({
    state: "lab",
    seats: [{ index: 0 }, { index: 2 }, { index: 3 }],
  });
});

test("Leave it and join ends in the new seat, though its answer never came", async () => {
  const link = await linkTo(t.server);
  const ada = await t.server.phone("Ada", link.url);
  await seat([ada]);
  const ben = await t.server.phone("Ben");
  const { id, code } = await seat([ben]);

  link.silence("down");
  // Gives up as the transport does, without its 15 s.
  vi.spyOn(ada.realtime, "request").mockImplementationOnce(
    async (command, input) => {
      ada.realtime.socket.emit(command, input, () => {});
      await expect.poll(() => boothOf(ben).seats).toHaveLength(2);
      throw new Refusal("offline");
    },
  );
  const failure = await ada.booths
    .join({ code }, { leaveCurrent: true })
    .catch((error) => error);
  expect(failure.message).not.toContain("called off");
  link.cut();
  await expect.poll(() => ada.tracker.booth?.id).toBe(id);
});
