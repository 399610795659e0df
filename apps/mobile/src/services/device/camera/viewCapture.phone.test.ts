import { COVER, PRINT } from "@booth/protocol";
import { PixelRatio } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { viewCapture } from "./viewCapture";

const mockDisk = new Map();
const mockDevice = { outOfMemory: false };

jest.mock("react-native-view-shot", () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));
jest.mock("expo-file-system", () => ({
  File: class {
    constructor(uri) {
      this.uri = uri;
    }
    base64 = async () => btoa(JSON.stringify(mockDisk.get(this.uri)));
    delete = () => mockDisk.delete(this.uri);
  },
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate(uri) {
      let picture = mockDisk.get(uri);
      const context = {
        release() {},
        resize(size) {
          picture = { ...picture, ...size };
          return context;
        },
        async renderAsync() {
          if (mockDevice.outOfMemory) throw new Error("Out of memory");
          return {
            release() {},
            async saveAsync({ format }) {
              mockDisk.set("saved", { ...picture, format });
              return { uri: "saved" };
            },
          };
        },
      };
      return context;
    },
  },
}));

beforeEach(() => {
  mockDevice.outOfMemory = false;
  // A device's shot can be a pixel off.
  captureRef.mockImplementation(async (_, { format }) => {
    mockDisk.set("shot", { width: 601, height: 1799, format });
    return "shot";
  });
  releaseCapture.mockImplementation((uri) => mockDisk.delete(uri));
});

test.each([1, 2, 2.625, 3])(
  "at a density of %d a view is laid out with one device pixel for each saved one",
  (density) => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(density);
    expect(viewCapture.widthOf(COVER) * density).toBeCloseTo(1080);
  },
);

test("a capture is a JPEG of the exact size, and leaves no file behind", async () => {
  const picture = JSON.parse(atob(await viewCapture.capture({}, PRINT)));
  expect(picture).toEqual({ width: 600, height: 1800, format: "jpeg" });
  expect(mockDisk.size).toBe(0);
});

test("a capture that fails leaves no file behind either", async () => {
  mockDevice.outOfMemory = true;
  await expect(viewCapture.capture({}, PRINT)).rejects.toThrow("Out of memory");
  expect(mockDisk.size).toBe(0);
});
