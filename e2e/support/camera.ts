import type { BrowserContext } from "playwright-core";

/** A CSS colour, a picture file's bytes, or a camera that the person refuses. */
export type Camera = string | Uint8Array | "denied";

interface Scene {
  colour?: string;
  base64?: string;
}

/** Runs in the page. The browser's own device is still asked first, so permissions behave as they really do. */
function filmScene({ colour = "#000", base64 }: Scene) {
  const devices = navigator.mediaDevices;
  if (!devices) return;
  const getUserMedia = devices.getUserMedia.bind(devices);

  devices.getUserMedia = async (wanted) => {
    if (!wanted?.video) return getUserMedia(wanted);
    const real = await getUserMedia({ video: { width: 16, frameRate: 1 } });
    for (const track of real.getTracks()) track.stop();

    const bytes = Uint8Array.from(atob(base64 ?? ""), (c) => c.charCodeAt(0));
    const picture = base64 && (await createImageBitmap(new Blob([bytes])));
    const canvas = document.createElement("canvas");
    canvas.width = picture ? picture.width : 640;
    canvas.height = picture ? picture.height : 480;
    const pen = canvas.getContext("2d") as CanvasRenderingContext2D;
    const stream = canvas.captureStream();

    // A canvas gives a frame only when it is drawn on.
    const timer = setInterval(() => {
      if (!stream.active) return clearInterval(timer);
      pen.fillStyle = colour;
      pen.fillRect(0, 0, canvas.width, canvas.height);
      if (picture) pen.drawImage(picture, 0, 0);
    }, 100);
    return stream;
  };
}

/** Points the context's camera at a scene of its own. */
export async function aimCamera(context: BrowserContext, camera: Camera) {
  const scene: Scene =
    typeof camera === "string"
      ? { colour: camera }
      : { base64: Buffer.from(camera).toString("base64") };
  await context.addInitScript(filmScene, scene);
}
