import { expect, test } from "vitest";
import { boothOf } from "./factories";
import { archivedStrip } from "./stripFactories";
import { useServer } from "./useServer";

const t = useServer();

const offerFor = async ({ realtime }) =>
  (
    await realtime.request("booth:sync", {
      lastBoothId: null,
      takeCamera: false,
    })
  ).offer;

test("Same four again opens a private booth and offers its seats until each answers", async () => {
  const {
    phones: [ada, ben, cleo, dev],
    strip,
  } = await archivedStrip(t.server);
  const offered = new Promise((resolve) =>
    ada.realtime.on("booth:offered", resolve),
  );

  const { id, code, kind } = await ben.booths.sameFourAgain(strip.id);
  const offer = { boothId: id, code, host: { id: ben.userId } };
  expect(kind).toBe("private");
  expect(await offered).toMatchObject(offer);

  await ada.booths.join({ code });
  await cleo.booths.declineOffer(id);
  expect(await Promise.all([ada, ben, cleo, dev].map(offerFor))).toMatchObject([
    null,
    null,
    null,
    offer,
  ]);
  await ben.booths.leave();
  expect(await offerFor(dev)).toBeNull();
});

test("four who all ask at once end up in one booth", async () => {
  const { phones, strip } = await archivedStrip(t.server);
  const booths = await Promise.all(
    phones.map((phone) => phone.booths.sameFourAgain(strip.id)),
  );
  expect(new Set(booths.map(({ id }) => id)).size).toBe(1);
  await expect.poll(() => boothOf(phones[0]).state).toBe("shooting");
});

test("an offer is withdrawn when its booth closes, or its host blocks the holder", async () => {
  const {
    phones: [ada, ben, cleo],
    strip,
  } = await archivedStrip(t.server);
  const offers = new Map();
  for (const phone of [ben, cleo])
    phone.booths.offered.on((offer) => offers.set(phone, offer?.boothId));
  const shown = () => [offers.get(ben), offers.get(cleo)];

  const { id } = await ada.booths.sameFourAgain(strip.id);
  await expect.poll(shown).toEqual([id, id]);
  await ada.safety.block(cleo.userId);
  await expect.poll(shown).toEqual([id, undefined]);
  await ada.booths.leave();
  await expect.poll(shown).toEqual([undefined, undefined]);
});
