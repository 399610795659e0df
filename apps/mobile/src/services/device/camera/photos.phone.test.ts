import * as ImagePicker from "expo-image-picker";
import { disk } from "../../../../test/fakeDisk";
import { cameraDriver } from "./camera";
import { pickPhoto } from "./photos";

jest.mock("expo-file-system", () =>
  jest.requireActual("../../../../test/fakeDisk"),
);
jest.mock("expo-image-picker", () => ({
  CameraType: { front: "front" },
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({
    granted: false,
  })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

// A "picture" here is its upright size as JSON, and the saved file tells what was done to it.
jest.mock("expo-image-manipulator", () => {
  const { disk: files } = jest.requireActual("../../../../test/fakeDisk");
  function manipulate(uri) {
    const steps = {};
    const context = {
      crop: (crop) => Object.assign(steps, { crop }) && context,
      resize: (size) => Object.assign(steps, { size }) && context,
      release() {},
      async renderAsync() {
        const size =
          steps.size ?? JSON.parse(Buffer.from(files.get(uri)).toString());
        async function saveAsync(options) {
          files.set(
            "file:///cache/saved",
            Buffer.from(JSON.stringify({ ...steps, ...options })),
          );
          return { uri: "file:///cache/saved", ...size };
        }
        return { ...size, saveAsync, release() {} };
      },
    };
    return context;
  }
  return {
    ImageManipulator: { manipulate },
    SaveFormat: { JPEG: "jpeg", PNG: "png" },
  };
});

function place(name, content) {
  const uri = `file:///cache/${name}`;
  disk.set(
    uri,
    Buffer.from(
      typeof content === "string" ? content : JSON.stringify(content),
    ),
  );
  // The size that the library reports is from before the picture is turned upright.
  return { uri, width: content.height, height: content.width };
}

function choose(name, content) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [place(name, content)],
  });
  return pickPhoto("library");
}

const stepsOf = ({ bytes }) => JSON.parse(Buffer.from(bytes).toString());

afterEach(() => expect([...disk.keys()]).toEqual([]));

test("a library photo becomes a 1080 px JPEG at 0.85, even where the permission is refused", async () => {
  const photo = await choose("IMG.heic", { width: 3024, height: 4032 });
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).toHaveBeenCalled();
  expect(photo).toMatchObject({ width: 810, height: 1080 });
  expect(stepsOf(photo)).toMatchObject({
    crop: { originX: 0, originY: 0, width: 3024, height: 4032 },
    format: "jpeg",
    compress: 0.85,
  });
});

test("a small PNG is not enlarged, and keeps its transparency for the server to flatten", async () => {
  const photo = await choose("toucan.PNG", { width: 162, height: 150 });
  expect(photo).toMatchObject({ width: 162, height: 150 });
  expect(stepsOf(photo).format).toBe("png");
});

test("a HEIC that the phone can't read is named, though it is labelled JPEG", async () => {
  await expect(choose("IMG.jpeg", "\0\0\0\x18ftypheic")).rejects.toMatchObject({
    code: "picture_heic",
  });
});

test("closing the picker gives no photo, and a refused camera is never launched", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });
  expect(await pickPhoto("library")).toBeNull();
  await expect(pickPhoto("camera")).rejects.toMatchObject({
    code: "camera_denied",
  });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("the camera is told at once, and its picture is cut to the viewfinder's square", async () => {
  const takePictureAsync = jest.fn(async () =>
    place("shot.jpg", { width: 3000, height: 4001 }),
  );
  cameraDriver.show({ takePictureAsync });
  const taking = cameraDriver.take();
  expect(takePictureAsync).toHaveBeenCalledTimes(1);
  expect(stepsOf(await taking)).toMatchObject({
    crop: { originX: 0, originY: 500, width: 3000, height: 3000 },
    size: { width: 1080, height: 1080 },
    format: "jpeg",
  });
});
