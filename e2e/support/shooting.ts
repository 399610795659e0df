import { DEFAULT_FRAME_ID } from "@booth/protocol";
import sharp from "sharp";
import { expect, vi } from "vitest";
import type { Client } from "../../apps/mobile/src/services/client";
import { getReady } from "../../apps/server/test/factories";
import { installProbe, type CameraProbe } from "./cameraProbe";
import type { BrowserPhone, PhoneOptions } from "./phone";
import type { setStage } from "./stage";

type Stage = ReturnType<typeof setStage>;

interface SeatOptions extends PhoneOptions {
  mood?: CameraProbe["mood"];
  /** Runs in the page before the app does. */
  script?: () => void;
}

/** Seats a person from Node, and then opens their browser, which finds the seat. */
export async function seatInBrowser(
  stage: Stage,
  code: string | null,
  { name = "Ada", mood = "well", script, ...options }: SeatOptions = {},
) {
  const user = await stage.server.createUser(name);
  const device = await stage.server.phone(user);
  const booth = await (code
    ? device.booths.join({ code })
    : device.booths.open("private", DEFAULT_FRAME_ID));
  device.realtime.disconnect();

  const phone = await stage.openPhone({ ...options, name, user, path: null });
  await phone.context.addInitScript(installProbe, mood);
  if (script) await phone.context.addInitScript(script);
  await phone.page.goto("/");
  return { phone, booth };
}

export async function joinFromNode(stage: Stage, name: string, code: string) {
  const phone = await stage.server.phone(name);
  await phone.booths.join({ code });
  return phone;
}

/** Ada hosts in a browser. Ben, Cleo and Dev have filled her booth from Node. */
export async function adaInFullBooth(
  stage: Stage,
  {
    friendsReady = true,
    ...options
  }: SeatOptions & { friendsReady?: boolean } = {},
) {
  const { phone: ada, booth } = await seatInBrowser(stage, null, options);
  await ada.sees(/camera/);
  const ben = await joinFromNode(stage, "Ben", booth.code);
  const cleo = await joinFromNode(stage, "Cleo", booth.code);
  const dev = await joinFromNode(stage, "Dev", booth.code);
  if (friendsReady) await Promise.all([ben, cleo, dev].map(getReady));
  return { ada, ben, cleo, dev, booth };
}

export async function chooseFromLibrary(
  phone: BrowserPhone,
  name: string,
  buffer: Buffer,
) {
  const opened = phone.page.waitForEvent("filechooser");
  await phone.button("Choose from library").click();
  await (await opened).setFiles({ name, buffer, mimeType: "" });
}

/** Locks, and returns the cut as another member gets it. */
export async function lockAndFetch(phone: BrowserPhone, witness: Client) {
  const cutOf = () =>
    witness.tracker.booth?.seats.find(
      (seat) => seat.person.id === phone.user.userId,
    )?.cut;
  await expect.poll(cutOf).toBeNull();
  await phone.button("Lock cut").click();
  const cut = await vi.waitUntil(cutOf, { timeout: 30_000 });
  return { ...cut, bytes: await witness.http.download(cut.picture) };
}

const HUES = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** Red, green, blue and yellow quarters in reading order: any turn or mirror shows. */
export const drawQuarters = (width: number, height: number) =>
  sharp(Buffer.from([HUES.red, HUES.green, HUES.blue, HUES.yellow].flat()), {
    raw: { width: 2, height: 2, channels: 3 },
  }).resize(width, height, { kernel: "nearest", fit: "fill" });

/** The nearest plain colour of each quarter, in reading order. */
export async function quartersOf(picture: Uint8Array): Promise<string[]> {
  const pixels = await sharp(picture)
    .resize(2, 2, { fit: "fill" })
    .removeAlpha()
    .raw()
    .toBuffer();
  return [0, 3, 6, 9].map((at) => {
    const rounded = [...pixels.subarray(at, at + 3)]
      .map((value) => (value > 127 ? 255 : 0))
      .join();
    return (
      Object.entries(HUES).find(([, hue]) => hue.join() === rounded)?.[0] ??
      rounded
    );
  });
}
