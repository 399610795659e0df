import { accountApi } from "@booth/protocol";
import { expect, test } from "vitest";
import {
  boothOf,
  drawPicture,
  fourPhones,
  labBooth,
  seat,
  uploadPicture,
} from "./factories";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();

const namesSeenBy = (phone) =>
  boothOf(phone).seats.map(({ person }) => person.displayName);

test("a host's block removes a guest, and a guest's removes nobody", async () => {
  const [ada, ben, cleo] = await fourPhones(t.server);
  const { code } = await seat([ada, ben, cleo]);
  const ended = new Promise((resolve) => ben.tracker.ended.on(resolve));

  await cleo.safety.block(ada.userId);
  await ada.safety.block(ben.userId);
  expect(await ended).toMatchObject({ reason: "removed" });
  await expect.poll(() => namesSeenBy(cleo)).toEqual(["Ada", "Cleo"]);
  await expectRefusal(ben.booths.join({ code }), "barred");
});

test("a host's block in Strip Lab costs nobody their cut", async () => {
  const { phones } = await labBooth(t.server);
  await phones[0].safety.block(phones[1].userId);
  const booth = await phones[1].booths.choose("shown");
  expect(booth.seats.filter(({ cut }) => cut)).toHaveLength(4);
});

test("Remove holds for a guest who left a moment before, and for nobody who never sat", async () => {
  const [ada, ben, cleo] = await fourPhones(t.server);
  const { code } = await seat([ada, ben]);
  await ben.booths.leave();
  await ada.booths.removeGuest(ben.userId);
  await ada.booths.removeGuest(cleo.userId);

  await expectRefusal(ben.booths.join({ code }), "barred");
  await cleo.booths.join({ code: boothOf(ada).code });
  expect(namesSeenBy(cleo)).toEqual(["Ada", "Cleo"]);
});

test("a new name or portrait reaches the booth", async () => {
  const [ada, ben] = await fourPhones(t.server);
  await seat([ada, ben]);

  await ben.http.call(accountApi.saveProfile, {
    body: { displayName: "Benji" },
  });
  await expect.poll(() => namesSeenBy(ada)).toEqual(["Ada", "Benji"]);
  const { portrait } = await ben.http.call(accountApi.savePortrait, {
    body: await drawPicture("red"),
  });
  await expect.poll(() => boothOf(ada).seats[1].person.portrait).toBe(portrait);
  expect(portrait).not.toBeNull();
});

test("a guest who uploads before the booth has ever filled can leave, and their take goes too", async () => {
  const [ada, ben] = await fourPhones(t.server);
  await seat([ada, ben]);
  await uploadPicture(ben, await drawPicture("red"));
  await ben.booths.leave();
  expect(await t.server.mediaKeys()).toEqual([]);
});
