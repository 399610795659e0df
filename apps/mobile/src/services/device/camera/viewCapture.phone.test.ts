import { COVER, PRINT } from "@booth/protocol";
import { PixelRatio } from "react-native";
import sharp from "sharp";
import { filesOnDisk } from "../../../../test/native/disk";
import { Bitmap } from "../../../../test/native/pictures";
import { viewCapture } from "./viewCapture";

afterEach(() => expect(filesOnDisk()).toEqual([]));

test.each([1, 2, 2.625, 3])(
  "at a density of %d a view is laid out with one device pixel for each saved one",
  (density) => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(density);
    expect(viewCapture.widthOf(COVER) * density).toBeCloseTo(1080);
  },
);

test("a capture is a JPEG of the exact size", async () => {
  const picture = Buffer.from(await viewCapture.capture({}, PRINT), "base64");
  expect(await sharp(picture).metadata()).toMatchObject({
    width: 600,
    height: 1800,
    format: "jpeg",
  });
});

test("a capture that fails leaves nothing behind either", async () => {
  jest
    .spyOn(Bitmap.prototype, "saveAsync")
    .mockRejectedValueOnce(new Error("Out of memory"));
  await expect(viewCapture.capture({}, PRINT)).rejects.toThrow("Out of memory");
});
