import sharp from "sharp";
import { filesOnDisk } from "../../../../test/native/disk";
import { library } from "../../../../test/native/library";
import { permissions } from "../../../../test/native/permissions";
import { bitmaps } from "../../../../test/native/pictures";
import { pickPhoto } from "./photos";

const blank = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });

async function choose(extension, bytes) {
  library.choice = { extension, bytes };
  const photo = await pickPhoto("library");
  return { photo, file: await sharp(Buffer.from(photo.bytes)).metadata() };
}

afterEach(() => expect([filesOnDisk(), bitmaps.size]).toEqual([[], 0]));

test("a library photo becomes an upright 1080 px JPEG, even where the permission is refused", async () => {
  permissions.photos.allows = false;
  const sideways = blank(2000, 1500, "red").withMetadata({ orientation: 6 });
  const { photo, file } = await choose(
    ".jpg",
    await sideways.jpeg().toBuffer(),
  );
  expect(permissions.photos.prompts).toBe(1);
  expect(photo).toMatchObject({ width: 810, height: 1080 });
  expect(file).toMatchObject({ format: "jpeg", width: 810, height: 1080 });
});

test("a small PNG is not enlarged, and keeps its transparency for the server to flatten", async () => {
  const clear = await blank(162, 150, "transparent").png().toBuffer();
  const { file } = await choose(".PNG", clear);
  expect(file).toMatchObject({ width: 162, height: 150, hasAlpha: true });
});

test("a HEIC that the phone can't read is named, though it is labelled JPEG", async () => {
  const heic = Buffer.from("\0\0\0\x18ftypheic");
  await expect(choose(".jpeg", heic)).rejects.toMatchObject({
    code: "picture_heic",
  });
});

test.each([false, true])(
  "a JPEG (progressive: %s) that lacks only its last two bytes is taken, and one cut short is not",
  async (progressive) => {
    const raw = { width: 1200, height: 300, channels: 3 } as const;
    const pixels = Buffer.alloc(1200 * 300 * 3).map((_, at) => (at * at) % 61);
    const jpeg = await sharp(pixels, { raw }).jpeg({ progressive }).toBuffer();
    const { photo } = await choose(".jpg", jpeg.subarray(0, -2));
    expect(photo).toMatchObject({ width: 1080, height: 270 });
    await expect(
      choose(".jpg", jpeg.subarray(0, 0.6 * jpeg.length)),
    ).rejects.toMatchObject({ code: "picture_damaged" });
  },
);

test("closing the picker gives no photo, and a refused camera says so", async () => {
  library.choice = null;
  expect(await pickPhoto("library")).toBeNull();
  permissions.camera.allows = false;
  await expect(pickPhoto("camera")).rejects.toMatchObject({
    code: "camera_denied",
  });
});
