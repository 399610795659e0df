import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { boothApi, MAX_PICTURE_BYTES } from "@booth/protocol";
import sharp from "sharp";
import { beforeEach, describe, expect, test } from "vitest";
import {
  boothOf,
  drawPicture,
  lockCut,
  lockTake,
  shootingBooth,
  uploadPicture,
} from "./factories";
import { silence } from "./silence";
import { expectRefusal, useServer } from "./useServer";

const t = useServer();
let ada;
beforeEach(async () => {
  [ada] = (await shootingBooth(t.server)).phones;
});

/** Locks a picture, and reads back what the others would get. */
async function storedCut(upload) {
  const { cut } = (await lockCut(ada, upload)).seats[0];
  const bytes = await ada.http.download(cut.picture);
  await ada.booths.unlockCut();
  const { format, space, width, height, exif, icc, xmp, iptc, orientation } =
    await sharp(bytes).metadata();
  expect({ format, space, exif, icc, xmp, iptc, orientation }).toEqual({
    format: "jpeg",
    space: "srgb",
  });
  expect(cut).toMatchObject({ width, height });

  const pixels = await sharp(bytes).raw().toBuffer();
  const at = (x, y) => [
    ...pixels.subarray(3 * (y * width + x), 3 * (y * width + x) + 3),
  ];
  return { bytes, size: [width, height], at };
}
const distance = (a, b) =>
  a.reduce((sum, value, n) => sum + Math.abs(value - b[n]), 0) / a.length;

function sendVoice(body, takeId = randomUUID()) {
  const params = { boothId: boothOf(ada).id, takeId };
  return ada.http.call(boothApi.uploadVoice, { params, body });
}

describe("pictures", () => {
  test.each([1200, 3000])(
    "a sideways photo %i px high is stored upright, resized and without its metadata",
    async (height) => {
      const sideways = await sharp(
        await drawPicture("blue", 2 * height, height),
      )
        .composite([
          { input: await drawPicture("red", 600, height), left: 0, top: 0 },
        ])
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD0: { Model: "A phone" } })
        .jpeg()
        .toBuffer();
      const { size, at } = await storedCut(sideways);
      expect(size).toEqual([540, 1080]);
      expect(distance(at(270, 50), [255, 0, 0])).toBeLessThan(5);
    },
  );

  test("a cut as the app makes it keeps every pixel, and loses all else that its file held", async () => {
    const noise = { type: "gaussian", mean: 128, sigma: 30 };
    const size = { width: 810, height: 1080, channels: 3 };
    const cut = await sharp({ create: { ...size, background: "grey", noise } })
      .blur(1)
      .withIccProfile("srgb")
      .withExif({ IFD0: { Model: "A secret phone" } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">secret</x:xmpmeta>')
      .jpeg({ quality: 70 })
      .toBuffer();
    const pixelsOf = (jpeg) =>
      sharp(jpeg, { ignoreIcc: true }).raw().toBuffer();
    const comment = Buffer.from("\xff\xfe\x00\x08secret", "latin1");
    const [start, end] = [cut.subarray(0, 2), cut.subarray(-2)];

    const withTrailer = Buffer.concat([cut, Buffer.from("secret film"), end]);
    const { bytes } = await storedCut(withTrailer);
    expect((await pixelsOf(bytes)).equals(await pixelsOf(cut))).toBe(true);

    for (const upload of [
      withTrailer,
      Buffer.concat([start, comment, cut.subarray(2)]),
      Buffer.concat([cut.subarray(0, -2), comment, end]),
    ]) {
      const stored = await storedCut(upload);
      expect(Buffer.from(stored.bytes).includes("secret")).toBe(false);
    }
  });

  test("transparency turns white, and a small picture is not enlarged", async () => {
    const background = { r: 0, g: 0, b: 0, alpha: 0 };
    const clear = await sharp({
      create: { width: 40, height: 30, channels: 4, background },
    })
      .png()
      .toBuffer();
    const { size, at } = await storedCut(clear);
    expect([size, at(5, 5)]).toEqual([
      [40, 30],
      [255, 255, 255],
    ]);
  });

  test.each([
    ["Display P3", (image) => image.withIccProfile("p3").jpeg()],
    // The trip into ink and back is not exact.
    [
      "CMYK",
      (image) => image.withIccProfile("cmyk").toColourspace("cmyk").jpeg(),
      15,
    ],
    ["16-bit PNG", (image) => image.toColourspace("rgb16").png()],
    ["WebP", (image) => image.webp()],
  ])(
    "a %s picture keeps its colour in sRGB",
    async (_, encode, tolerance = 6) => {
      for (const side of [480, 2100]) {
        const upload = await encode(
          sharp(await drawPicture("#b05040", side, side)),
        ).toBuffer();
        expect(
          distance((await storedCut(upload)).at(9, 9), [0xb0, 0x50, 0x40]),
        ).toBeLessThan(tolerance);
      }
    },
  );

  test.each([
    [1080, false],
    [2400, true],
    [4800, false],
  ])(
    "a JPEG %i px wide (progressive: %s) is taken without its last two bytes, and not when cut short",
    async (width, progressive) => {
      const raw = { width, height: width / 4, channels: 3 };
      const pixels = new Uint8Array(width * raw.height * 3).map(
        (_, at) => (at * at) % 61,
      );
      const jpeg = await sharp(pixels, { raw })
        .jpeg({ progressive })
        .toBuffer();
      expect((await storedCut(jpeg.subarray(0, -2))).size).toEqual([1080, 270]);
      await expectRefusal(
        uploadPicture(ada, jpeg.subarray(0, 0.6 * jpeg.length)),
        "picture_damaged",
      );
    },
  );

  test.each(["gif", "tiff", "avif"])(
    "a %s is refused, and the server's sharp cannot load one at all",
    async (format) => {
      const file = await sharp(await drawPicture("red", 16, 16))
        .toFormat(format)
        .toBuffer();
      await expectRefusal(uploadPicture(ada, file), "picture_type");
      await expect(sharp(file).metadata()).rejects.toThrow("unsupported");
    },
  );

  test("each bad upload is refused by its cause, and the seat can try again", async () => {
    const noise = { type: "gaussian", mean: 128, sigma: 40 };
    const photo = sharp({
      create: {
        width: 400,
        height: 400,
        channels: 3,
        background: "grey",
        noise,
      },
    });
    const jpeg = await photo.clone().jpeg().toBuffer();
    const vast = sharp({
      create: { width: 8000, height: 8000, channels: 3, background: "white" },
    });
    const uploads = [
      [jpeg.subarray(0, jpeg.length / 2), "picture_damaged"],
      [jpeg.subarray(0, 40), "picture_damaged"],
      [
        (await drawPicture("red", 4000, 3000)).subarray(0, 9000),
        "picture_damaged",
      ],
      [
        (await photo.clone().png().toBuffer()).subarray(0, 50_000),
        "picture_damaged",
      ],
      [new Uint8Array(0), "picture_damaged"],
      [Buffer.from("not a picture at all"), "picture_type"],
      [
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
        "picture_type",
      ],
      [
        await vast.jpeg({ quality: 1, optimiseCoding: false }).toBuffer(),
        "picture_too_large",
      ],
      [new Uint8Array(MAX_PICTURE_BYTES + 1), "too_large"],
    ];
    for (const [upload, code] of uploads)
      await expectRefusal(uploadPicture(ada, upload), code);
    expect(
      await t.server.app.db.selectFrom("takes").select("id").execute(),
    ).toEqual([]);
    expect((await storedCut(jpeg)).size).toEqual([400, 400]);
  });
});

describe("voice tags", () => {
  test("the server measures a voice tag, and serves it without its tags", async () => {
    const voiceId = randomUUID();
    const upload = await silence(10.05);
    expect(Buffer.from(upload).includes("at home")).toBe(true);
    expect((await sendVoice(upload, voiceId)).ms).toBe(10_050);

    const pictureId = await uploadPicture(ada, await drawPicture("red"));
    const { voice } = (await lockTake(ada, pictureId, voiceId)).seats[0].cut;
    expect(voice.ms).toBe(10_050);
    expect(
      Buffer.from(await ada.http.download(voice.path)).includes("at home"),
    ).toBe(false);
  });

  test("one that is too long, whatever it claims, cut short or not AAC is refused", async () => {
    const whole = await silence(5);
    await expectRefusal(sendVoice(await silence(11)), "voice_too_long");
    await expectRefusal(sendVoice(await silence(30, 3)), "voice_too_long");
    await expectRefusal(sendVoice(whole.subarray(0, -200)), "voice_damaged");
    await expectRefusal(sendVoice(whole.subarray(0, 100)), "voice_damaged");
    await expectRefusal(sendVoice(await drawPicture("red")), "voice_type");
  });
});

// Real files from phones and cameras, which are not ours to keep in the repository.
const folder = process.env.BOOTH_MEDIA_DIR;
const sample = (name) => readFile(join(folder, name));

if (folder) {
  describe("the files in BOOTH_MEDIA_DIR", () => {
    test("every orientation of a photo gives the same upright picture", async () => {
      const small = async (name) => {
        const { bytes, size } = await storedCut(await sample(name));
        expect(size).toEqual([1080, 720]);
        return sharp(bytes).resize(24).raw().toBuffer();
      };
      const upright = await small("Landscape_1.jpg");
      for (const orientation of [2, 3, 6, 8]) {
        expect(
          distance(await small(`Landscape_${orientation}.jpg`), upright),
        ).toBeLessThan(3);
      }
    });

    test("each picture has its right size and colours", async () => {
      const sizes = {
        "Portrait_6.jpg": [720, 1080],
        "gps-iphone.jpg": [600, 800],
        "cmyk.jpg": [100, 100],
        "p3-bars.jpg": [1000, 800],
        "alpha.png": [162, 150],
        "photo.webp": [480, 360],
        "derived-panorama-4to1.jpg": [1080, 270],
      };
      const cuts = {};
      for (const [name, size] of Object.entries(sizes)) {
        cuts[name] = await storedCut(await sample(name));
        expect(cuts[name].size).toEqual(size);
      }
      expect(Buffer.from(cuts["gps-iphone.jpg"].bytes).includes("iPhone")).toBe(
        false,
      );
      expect(
        distance(cuts["alpha.png"].at(1, 1), [255, 255, 255]),
      ).toBeLessThan(5);
      expect(Math.max(...cuts["cmyk.jpg"].at(90, 90))).toBeLessThan(60);
      await expect(
        uploadPicture(ada, await sample("landscape.heic")),
      ).rejects.toThrow("HEIC");
    });

    test("each sound is measured, or refused by name", async () => {
      expect((await sendVoice(await sample("aac.m4a"))).ms).toBe(3328);
      expect((await sendVoice(await sample("derived-10s.m4a"))).ms).toBeCloseTo(
        10_050,
        -2,
      );
      await expectRefusal(
        sendVoice(await sample("derived-15s.m4a")),
        "voice_too_long",
      );
      await expect(sendVoice(await sample("opus.webm"))).rejects.toThrow(
        "WebM",
      );
      await expect(
        sendVoice(await sample("derived-no-duration.webm")),
      ).rejects.toThrow("WebM");
    });
  });
}
