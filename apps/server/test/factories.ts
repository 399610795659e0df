import { randomUUID } from "node:crypto";
import {
  boothApi,
  CENTRED,
  DEFAULT_FRAME_ID,
  type Booth,
  type BoothKind,
} from "@booth/protocol";
import sharp from "sharp";
import type { Client } from "../../mobile/src/services/client";
import type { Phone, TestServer } from "./harness";

export const NAMES = ["Ada", "Ben", "Cleo", "Dev"] as const;
export const SEAT_COLOURS = [
  "#d02020",
  "#20a040",
  "#2040d0",
  "#e0c020",
] as const;

export const drawPicture = (background: string, width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

export function boothOf(client: Client): Booth {
  const { booth } = client.tracker;
  if (!booth) throw new Error("This client has no seat.");
  return booth;
}

export type Four = [Phone, Phone, Phone, Phone];

export const fourPhones = (server: TestServer) =>
  Promise.all(NAMES.map((name) => server.phone(name))) as Promise<Four>;

/** The first opens a booth and the rest join it, in order. */
export async function seat(
  [host, ...guests]: [Client, ...Client[]],
  kind: BoothKind = "private",
): Promise<Booth> {
  let booth = await host.booths.open(kind, DEFAULT_FRAME_ID);
  for (const guest of guests)
    booth = await guest.booths.join({ code: booth.code });
  return booth;
}

export const getReady = (client: Client) =>
  client.booths.reportStatus({ ready: true, progress: "posing" });

export async function uploadPicture(client: Client, body: Uint8Array) {
  const params = { boothId: boothOf(client).id, takeId: randomUUID() };
  await client.http.call(boothApi.uploadPicture, { params, body });
  return params.takeId;
}

export const lockTake = (
  client: Client,
  pictureId: string,
  voiceId: string | null = null,
) =>
  client.booths.lockCut({
    pictureId,
    voiceId,
    source: "camera",
    focus: CENTRED,
  });

/** Uploads and locks a picture: unless given one, a plain one in the seat's colour. */
export async function lockCut(
  client: Client,
  picture?: Uint8Array,
): Promise<Booth> {
  const colour = SEAT_COLOURS[client.tracker.mySeat?.index ?? 0] ?? "black";
  const bytes = picture ?? (await drawPicture(colour));
  return lockTake(client, await uploadPicture(client, bytes));
}

/** Four new people in a full booth. The first is its host. */
export async function shootingBooth(server: TestServer) {
  const phones = await fourPhones(server);
  return { phones, booth: await seat(phones) };
}

export async function labBooth(server: TestServer) {
  const { phones } = await shootingBooth(server);
  for (const phone of phones) await lockCut(phone);
  return { phones, booth: boothOf(phones[3]) };
}
