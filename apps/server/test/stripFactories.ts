import { randomUUID } from "node:crypto";
import {
  BLANK_CELL,
  boothApi,
  COVER,
  cropFor,
  DEFAULT_FRAME_ID,
  PRINT,
  type Booth,
  type Cut,
  type Rect,
  type StripLayout,
  type Visibility,
} from "@booth/protocol";
import sharp from "sharp";
import type { Client } from "../../mobile/src/services/client";
import { newMediaKey } from "../src/adapters/mediaStore";
import {
  boothOf,
  drawPicture,
  labBooth,
  lockTake,
  SEAT_COLOURS,
  shootingBooth,
  uploadPicture,
} from "./factories";
import type { TestServer, TestUser } from "./harness";
import { silence } from "./silence";

export const FRAME_COLOUR = "#802080";

/** A whole number can come out of a division just short of itself. */
const HAIR = 1e-6;

export const regionOf = ({ x, y, width, height }: Rect) => ({
  left: Math.floor(x + HAIR),
  top: Math.floor(y + HAIR),
  width: Math.max(1, Math.floor(width + HAIR)),
  height: Math.max(1, Math.floor(height + HAIR)),
});

async function drawCell(client: Client, cut: Cut, cell: Rect) {
  const input = await sharp(await client.http.download(cut.picture))
    .extract(regionOf(cropFor(cut, cell, cut.focus)))
    .resize(cell.width, cell.height, { fit: "fill" })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return { input, left: cell.x, top: cell.y };
}

async function compose(client: Client, booth: Booth, layout: StripLayout) {
  const cells = layout.cells.flatMap((cell, index) => {
    const cut = booth.seats.find((seat) => seat.index === index)?.cut;
    return cut ? [drawCell(client, cut, cell)] : [];
  });
  const { width, height } = layout;
  const picture = await sharp({
    create: { width, height, channels: 3, background: BLANK_CELL },
  })
    .composite(await Promise.all(cells))
    .jpeg()
    .toBuffer();
  return picture.toString("base64");
}

/** A cover and a print as version 0.1.0 of the app sends them, with the cuts drawn in. */
export const renderStrip = async (member: Client, booth = boothOf(member)) => ({
  cover: await compose(member, booth, COVER),
  print: await compose(member, booth, PRINT),
});

const plain = async ({ width, height }: StripLayout) =>
  (await drawPicture(FRAME_COLOUR, width, height)).toString("base64");

/** A cover and a print as the app sends them: only the frame. */
export const renderFrames = async () => ({
  cover: await plain(COVER),
  print: await plain(PRINT),
});

/** The host of a booth in Strip Lab chooses and confirms. */
export async function confirmStrip(
  host: Client,
  visibility: Visibility = "private",
) {
  const booth = await host.booths.choose(visibility);
  return host.strips.confirm(booth, renderFrames);
}

/** Four new people and their finished strip. The first was its host. */
export async function archivedStrip(
  server: TestServer,
  visibility: Visibility = "private",
) {
  const { phones } = await labBooth(server);
  return { phones, strip: await confirmStrip(phones[0], visibility) };
}

/** The same, with a voice tag from each of them. */
export async function spokenStrip(server: TestServer, visibility: Visibility) {
  const { phones, booth } = await shootingBooth(server);
  for (const [index, phone] of phones.entries()) {
    const params = { boothId: booth.id, takeId: randomUUID() };
    await phone.http.call(boothApi.uploadVoice, {
      params,
      body: await silence(9),
    });
    const picture = await drawPicture(SEAT_COLOURS[index] ?? "black");
    await lockTake(phone, await uploadPicture(phone, picture), params.takeId);
  }
  return { phones, strip: await confirmStrip(phones[0], visibility) };
}

/** Shown strips of one member, for filling pages. They have no booth. Gives their ids, newest first. */
export async function storeStrips(
  server: Pick<TestServer, "app">,
  { userId }: TestUser,
  moments: number[],
  thumbnail?: Uint8Array,
): Promise<string[]> {
  const { store, media } = server.app.deps;
  const picture = thumbnail ?? (await drawPicture("teal", 8, 8));
  const stored = [];
  for (const at of moments) {
    const id = randomUUID();
    const keys = {
      cover: newMediaKey("jpg"),
      print: newMediaKey("jpg"),
      thumbnail: newMediaKey("jpg"),
    };
    await Promise.all(
      Object.values(keys).map((key) => media.put(key, picture)),
    );
    const person = { id: userId, displayName: "", portrait: null };
    await store.strips.insert({
      id,
      revision: 1,
      edition: 1,
      keys,
      frameStyleId: DEFAULT_FRAME_ID,
      title: "",
      shotOn: new Date(at).toISOString().slice(0, 10),
      archivedAt: at,
      party: null,
      shownAt: at,
      members: [{ seatIndex: 0, person, voice: null }],
      practiceSeats: [],
      lostSeats: [],
      poseId: null,
    });
    stored.push({ id, at });
  }
  return stored
    .sort((a, b) => b.at - a.at || (a.id < b.id ? 1 : -1))
    .map(({ id }) => id);
}

/** The average red, green and blue of part of a picture. */
export async function colourIn(picture: Uint8Array, area: Rect) {
  const part = await sharp(picture)
    .extract(regionOf(area))
    .png({ compressionLevel: 0 })
    .toBuffer();
  const { channels } = await sharp(part).stats();
  return channels.slice(0, 3).map(({ mean }) => mean);
}

/** For each cell, the nearest of the given colours, or "other". Takes a thumbnail too. */
export async function cellColours(
  picture: Uint8Array,
  layout: StripLayout,
  colours: readonly string[],
) {
  const fullSize = await sharp(picture).resize(layout.width).jpeg().toBuffer();
  return Promise.all(
    layout.cells.map(async (cell) =>
      nameOfColour(await colourIn(fullSize, cell), colours),
    ),
  );
}

export const nameOfColour = (rgb: number[], colours: readonly string[]) =>
  colours.find((colour) =>
    Buffer.from(colour.slice(1), "hex").every(
      (value, channel) => Math.abs(value - (rgb[channel] ?? 0)) < 12,
    ),
  ) ?? "other";
