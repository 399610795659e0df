// After expo-camera's ExpoCameraView.kt, ResolveTakenPicture.kt and CameraPhotoCapture.swift.
import { AppState, Platform } from "react-native";
import sharp from "sharp";
import { permissions } from "./permissions";
import { Bitmap, pixelsOf } from "./pictures";

const isIos = Platform.OS === "ios";

/** What the viewfinder shows, as a mirror, from its top left in reading order. */
export const SCENE = ["red", "green", "blue", "white"];
const COLOURS = { red: "100", green: "010", blue: "001", white: "111" };

export const camera = {
  /** How far the phone is turned clockwise, in degrees. */
  tilt: 0,
  /** The view that has the camera. */
  view: null,
  openings: 0,
  clicks: 0,
  /** When each picture was asked for. */
  calls: [] as number[],
  /** The sensor is at work until this has settled, and iOS refuses another picture. */
  exposure: (): Promise<unknown> => Promise.resolve(),
  /** Follows the exposure, and then the picture is handed over. iOS processes one at a time. */
  processing: (): Promise<unknown> => Promise.resolve(),
  /** iOS was asked for a picture during an interruption. */
  hasCrashed: false,
};

/** Reanimated's reading, which points down. */
export function gravity() {
  const angle = (camera.tilt * Math.PI) / 180;
  return { x: 9.8 * Math.sin(angle), y: -9.8 * Math.cos(angle), z: 0 };
}

/** The colour of each quarter of a picture, as in `SCENE`. */
export async function quartersOf(bytes: Uint8Array): Promise<string[]> {
  const pixels = await sharp(Buffer.from(bytes))
    .resize(2, 2, { fit: "fill" })
    .raw()
    .toBuffer();
  const bits = [...pixels].map((value) => Number(value > 127)).join("");
  return bits
    .match(/.../g)
    .map((rgb) => SCENE.find((name) => COLOURS[name] === rgb));
}

async function expose({ mirror, pictureSize = "4000x3000" }) {
  const [long, short] = pictureSize.split("x").map(Number);
  const scene = SCENE.flatMap((name) =>
    [...COLOURS[name]].map((bit) => +bit * 255),
  );
  const image = sharp(Buffer.from(scene), {
    raw: { width: 2, height: 2, channels: 3 },
  }).flop(!mirror);
  // iOS crops to the preview. Android keeps the whole frame, and turns it to stay level.
  const turn = isIos ? 0 : Math.round(camera.tilt / 90) * 90;
  const [width, height] = isIos
    ? [1200, 1200]
    : turn % 180 === 0
      ? [short, long]
      : [long, short];
  const turned = await image.rotate(turn).png().toBuffer();
  return pixelsOf(
    sharp(turned).resize(width, height, { fit: "fill", kernel: "nearest" }),
  );
}

let processed: Promise<unknown> = Promise.resolve();

async function takePicture({ pictureRef, shutterSound = true }) {
  if (!pictureRef) throw new Error("Pictures in files are not faked.");
  if (camera.view !== this) throw new Error("The view is not mounted.");
  if (isIos && this.isTaking) {
    const code = "ERR_CAMERA_NOT_READY";
    throw Object.assign(new Error("Camera is not ready yet"), { code });
  }
  if (isIos && AppState.currentState !== "active") camera.hasCrashed = true;
  camera.calls.push(Date.now());
  if (shutterSound) camera.clicks++;
  this.isTaking = true;
  try {
    await camera.exposure();
  } finally {
    this.isTaking = false;
  }
  processed = isIos ? processed.then(camera.processing) : camera.processing();
  await processed;
  return new Bitmap(await expose(this.props));
}

export const ExpoCamera = {
  getCameraPermissionsAsync: permissions.camera.get,
  requestCameraPermissionsAsync: permissions.camera.request,
  ViewPrototypes: {
    ExpoCamera: {
      componentDidMount() {
        if (this.props.facing !== "front")
          throw new Error("Only the front camera is faked.");
        camera.view = this;
        camera.openings++;
        this.starting = setTimeout(this.props.onCameraReady);
      },
      componentWillUnmount() {
        clearTimeout(this.starting);
        if (camera.view === this) camera.view = null;
      },
      takePicture,
      takePictureRef: takePicture,
    },
  },
};
