// In a browser expo-camera is fixed at 640x480 and hides why a camera fails, so this asks the browser itself.
import { CUT_LONG_SIDE, Refusal } from "@booth/protocol";
import type {
  CameraDriver,
  CameraProblem,
  PermissionHelp,
} from "../../../types/camera";
import { cutSizeOf, viewfinderOf } from "../../../utils/cutSize";
import { permissionOf } from "../system/browserPermission";
import { photoOf, whiteCanvas } from "./photoCanvas";

const WANTED: MediaStreamConstraints = {
  video: {
    facingMode: "user",
    width: { ideal: (CUT_LONG_SIDE * 4) / 3 },
    height: { ideal: CUT_LONG_SIDE },
  },
};
const PROBLEMS: Record<string, CameraProblem> = {
  NotAllowedError: "denied",
  SecurityError: "denied",
  NotFoundError: "missing",
};

export const cameraHelp: PermissionHelp = {
  words:
    "To shoot with the others, press the icon beside this page's address, allow the camera and try again.",
};

let stream: MediaStream | null = null;
let video: HTMLVideoElement | null = null;
let film: CanvasRenderingContext2D | null = null;
/** Changes with each start and stop, so that a stream that comes too late is let go. */
let turn = 0;

function release(unwanted: MediaStream | null): void {
  for (const track of unwanted?.getTracks() ?? []) track.stop();
}

/** Made ahead of the shutter and again when the phone turns, so that a shot is one `drawImage`. */
function loadFilm({ videoWidth, videoHeight }: HTMLVideoElement): void {
  if (videoWidth === 0) return;
  const size = cutSizeOf(
    viewfinderOf({ width: videoWidth, height: videoHeight }),
  );
  film = whiteCanvas(size);
  film.setTransform(-1, 0, 0, 1, size.width, 0);
}

export const cameraDriver: CameraDriver<HTMLVideoElement> = {
  async permission() {
    if (!isSecureContext) return "insecure";
    const state = await permissionOf("camera");
    return state === "prompt" ? "unasked" : state;
  },

  async start(onLost) {
    const myTurn = (turn += 1);
    try {
      const started = await navigator.mediaDevices.getUserMedia(WANTED);
      if (myTurn !== turn) {
        release(started);
        return "busy";
      }
      release(stream);
      stream = started;
      for (const track of started.getTracks()) track.onended = onLost;
      return "starting";
    } catch (error) {
      return (error instanceof Error && PROBLEMS[error.name]) || "busy";
    }
  },

  stop() {
    turn += 1;
    release(stream);
    stream = null;
    film = null;
  },

  show(preview) {
    video = preview;
    if (!preview) return;
    preview.onresize = () => loadFilm(preview);
    preview.srcObject = stream;
  },

  async take() {
    // A muted track, as during a phone call, shows a frozen or black frame.
    const isMuted = stream?.getVideoTracks()[0]?.muted;
    if (!video || !film || isMuted) throw new Refusal("camera_failed");
    const frame = { width: video.videoWidth, height: video.videoHeight };
    const { x, y, width, height } = viewfinderOf(frame);
    const side = film.canvas.width;
    film.drawImage(video, x, y, width, height, 0, 0, side, side);
    return photoOf(film.canvas);
  },
};
