import { BLANK_CELL, COVER, PRINT, stripApi } from "@booth/protocol";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import {
  drawPicture,
  labBooth,
  SEAT_COLOURS,
  shootingBooth,
} from "./factories";
import { TestServer } from "./harness";
import {
  archivedStrip,
  cellColours,
  confirmStrip,
  renderFrames,
  renderStrip,
} from "./stripFactories";
import { expectRefusal } from "./useServer";

let server;
beforeAll(async () => {
  server = await TestServer.start();
});
afterAll(() => server.stop());

const send = (phone, booth, proof) =>
  phone.http.call(stripApi.confirm, {
    params: { stripId: booth.id },
    body: {
      visibility: booth.visibilityDraft,
      stickers: booth.stickers,
      ...proof,
    },
  });

const base64 = async (picture) => (await picture).toString("base64");

describe("confirming", () => {
  it("closes the booth and stores a cover, a print and a thumbnail in seat order", async () => {
    const { phones, booth } = await labBooth(server);
    const ended = vi.fn();
    phones[2].tracker.ended.on(ended);
    const strip = await confirmStrip(phones[0]);

    expect(strip).toMatchObject({
      id: booth.id,
      visibility: "private",
      shotOn: booth.shotOn,
    });
    expect(strip.members.map(({ person }) => person.id)).toEqual(
      phones.map(({ userId }) => userId),
    );
    await expect
      .poll(() => ended.mock.calls)
      .toEqual([[{ boothId: booth.id, reason: "archived" }]]);
    for (const [path, layout, width, height] of [
      [strip.cover, COVER, 1080, 1080],
      [strip.print, PRINT, 600, 1800],
      [strip.thumbnail, COVER, 540, 540],
    ]) {
      const picture = await phones[1].http.download(path);
      expect(await sharp(picture).metadata()).toMatchObject({
        format: "jpeg",
        width,
        height,
      });
      expect(await cellColours(picture, layout, SEAT_COLOURS)).toEqual(
        SEAT_COLOURS,
      );
    }
  });

  it("takes PNG, and keeps none of the upload's metadata", async () => {
    const { phones, booth } = await labBooth(server);
    const renders = await renderFrames();
    const tagged = sharp(Buffer.from(renders.cover, "base64"))
      .withExif({ IFD0: { Artist: "At home" } })
      .ensureAlpha()
      .png();
    const strip = await send(phones[0], booth, {
      ...renders,
      cover: await base64(tagged.toBuffer()),
    });
    const stored = await sharp(
      await phones[0].http.download(strip.cover),
    ).metadata();
    expect([stored.format, stored.exif]).toEqual(["jpeg", undefined]);
  });

  it("gives the first strip to every repeat, and leaves no spare files", async () => {
    const { phones, booth } = await labBooth(server);
    const renders = await renderFrames();
    const put = vi.spyOn(server.app.deps.media, "put");
    const strips = await Promise.all(
      [1, 2, 3].map(() => send(phones[0], booth, renders)),
    );
    strips.push(await send(phones[0], booth, { cover: "", print: "" }));

    expect(new Set(strips.map((strip) => JSON.stringify(strip))).size).toBe(1);
    const files = await Promise.all(
      put.mock.calls.map(([key]) => server.app.deps.media.get(key)),
    );
    expect(files.filter(Boolean)).toHaveLength(3);
    put.mockRestore();
  });

  it("refuses a guest, a stranger and an early host before it looks at the pictures", async () => {
    const junk = { cover: "AAAA", print: "AAAA" };
    const { phones, booth } = await labBooth(server);
    await expectRefusal(send(phones[1], booth, junk), "host_only");
    await expectRefusal(
      send(await server.phone("Eve"), booth, junk),
      "no_such_booth",
    );
    const early = await shootingBooth(server);
    await expectRefusal(
      send(early.phones[0], early.booth, junk),
      "booth_moved_on",
    );
  });

  it("asks again when the choice changed, even while the pictures were being stored", async () => {
    const { phones } = await labBooth(server);
    const seen = await phones[0].booths.choose("shown");
    const renders = await renderFrames();
    const { media } = server.app.deps;
    const put = media.put.bind(media);
    const spy = vi
      .spyOn(media, "put")
      .mockImplementationOnce(async (...file) => {
        await phones[2].booths.choose("private");
        await put(...file);
      });
    await expectRefusal(send(phones[0], seen, renders), "choice_changed");
    expect(await media.get(spy.mock.calls[0][0])).toBeNull();
    spy.mockRestore();
    await expectRefusal(send(phones[0], seen, renders), "choice_changed");
    expect((await phones[0].strips.rolls()).items).toEqual([]);
  });

  it("refuses the wrong size, a damaged file and what is no picture, and stays in Strip Lab", async () => {
    const { phones, booth } = await labBooth(server);
    const renders = await renderFrames();
    for (const [cover, code] of [
      [await base64(drawPicture("red", 1080, 1081)), "strip_size"],
      [renders.print, "strip_size"],
      [renders.cover.slice(0, 4000), "picture_damaged"],
      [btoa("not a picture"), "picture_type"],
      ["data:image/jpeg;base64,AAAA", "bad_request"],
    ]) {
      await expectRefusal(send(phones[0], booth, { ...renders, cover }), code);
    }
    expect(await send(phones[0], booth, renders)).toMatchObject({
      id: booth.id,
    });
  });

  it("blanks the cell of a member who has gone, whatever the host drew there", async () => {
    const { phones, booth } = await labBooth(server);
    const renders = await renderStrip(phones[0], booth);
    await server.app.services.cutRemovals.removeEverywhere(phones[1].userId);
    const strip = await send(phones[0], booth, renders);

    expect(strip.members[1]).toEqual({
      seatIndex: 1,
      person: null,
      voice: null,
    });
    const print = await phones[0].http.download(strip.print);
    expect(
      await cellColours(print, PRINT, [...SEAT_COLOURS, BLANK_CELL]),
    ).toEqual(SEAT_COLOURS.with(1, BLANK_CELL));
  });

  it("is passed round the members who are here by hosts who cannot render", async () => {
    const { phones } = await labBooth(server);
    const [ada, ben, cleo, dev] = phones;
    await cleo.booths.leave();
    const hostAfter = async (phone) =>
      (await phone.booths.passHosting()).hostId;

    expect(await hostAfter(ada)).toBe(ben.userId);
    expect(await hostAfter(ada)).toBe(ben.userId);
    expect(await hostAfter(ben)).toBe(dev.userId);
    expect(await hostAfter(dev)).toBe(ada.userId);
  });

  it("lets the four open another booth from their strip", async () => {
    const { phones, strip } = await archivedStrip(server);
    expect(await phones[2].booths.sameFourAgain(strip.id)).toMatchObject({
      kind: "private",
      state: "waiting",
    });
  });
});
