// After expo-image-manipulator, expo-image and react-native-view-shot. sharp does their pixel work.
import { PixelRatio, StyleSheet } from "react-native";
import sharp from "sharp";
import { cacheUri, deleteFile, readFile, writeFile } from "./disk";

/** Those that have not been released. */
export const bitmaps = new Set<Bitmap>();

type Pixels = { data: Buffer; info: sharp.OutputInfo };

export const pixelsOf = (image: sharp.Sharp): Promise<Pixels> =>
  image.raw().toBuffer({ resolveWithObject: true });
const imageOf = ({ data, info: { width, height, channels } }: Pixels) =>
  sharp(data, { raw: { width, height, channels } });

const open = (uri: string) =>
  sharp(
    uri.startsWith("data:")
      ? Buffer.from(uri.split(",")[1], "base64")
      : Buffer.from(readFile(uri)),
    // Neither library asks its decoder whether a picture was whole.
    { failOn: "none" },
  );

/** A decoded picture in native memory. */
export class Bitmap {
  readonly width: number;
  readonly height: number;

  constructor(readonly pixels: Pixels) {
    ({ width: this.width, height: this.height } = pixels.info);
    bitmaps.add(this);
  }

  async saveAsync({ format, compress }) {
    const image = imageOf(this.pixels);
    const encoded =
      format === "png"
        ? image.png()
        : image.jpeg({ quality: Math.trunc(compress * 100) });
    const uri = cacheUri("ImageManipulator", `.${format}`);
    writeFile(uri, await encoded.toBuffer());
    return { uri, width: this.width, height: this.height };
  }

  release() {
    bitmaps.delete(this);
  }
}

class Context {
  private pixels: Promise<Pixels>;

  constructor(source: string | Bitmap) {
    this.pixels = (async () =>
      source instanceof Bitmap
        ? source.pixels
        : pixelsOf(open(source).autoOrient()))();
  }

  crop({ originX: left, originY: top, width, height }) {
    return this.add((image) => image.extract({ left, top, width, height }));
  }
  resize({ width, height }) {
    return this.add((image) => image.resize(width, height, { fit: "fill" }));
  }
  rotate(degrees) {
    return this.add((image) => image.rotate(degrees));
  }
  async renderAsync() {
    return new Bitmap(await this.pixels);
  }
  release() {}

  private add(step) {
    this.pixels = this.pixels.then((pixels) => pixelsOf(step(imageOf(pixels))));
    return this;
  }
}

export const ExpoImageManipulator = {
  Context,
  manipulate: (source) => new Context(source),
};

/** An image view reports on the source that it still shows. */
async function load(view) {
  const uri = view.props.source?.[0]?.uri;
  if (uri === view.uri) return;
  view.uri = uri;
  if (!uri) return;
  const size = await (async () => open(uri).metadata())().catch(() => null);
  if (uri !== view.uri) return;
  const { width, height } = size ?? {};
  if (size) view.props.onLoad({ nativeEvent: { source: { width, height } } });
  else view.props.onError({ nativeEvent: { error: `Can't show ${uri}` } });
}

export const ExpoImage = {
  clearMemoryCache: async () => true,
  clearDiskCache: async () => true,
  ViewPrototypes: {
    ExpoImage: {
      componentDidMount() {
        void load(this);
      },
      componentDidUpdate() {
        void load(this);
      },
      componentWillUnmount() {
        this.uri = null;
      },
    },
  },
};

/** Nothing is drawn here, so a capture is a blank of the view's size, a pixel off as on a device. */
export const viewShot = {
  async captureRef(view, { format }) {
    const { width = 100, height = width } =
      StyleSheet.flatten(view.props?.style) ?? {};
    const create = {
      width: PixelRatio.getPixelSizeForLayoutSize(width) + 1,
      height: PixelRatio.getPixelSizeForLayoutSize(height),
      channels: 3 as const,
      background: "white",
    };
    const uri = cacheUri("ReactNative", `.${format}`);
    return writeFile(uri, await sharp({ create }).toFormat(format).toBuffer());
  },
  releaseCapture: deleteFile,
};
