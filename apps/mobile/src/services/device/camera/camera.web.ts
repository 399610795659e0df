// In a browser expo-camera is fixed at 640x480 and hides why a camera fails, so this asks the browser itself.
import { Refusal } from "@booth/protocol";
import type {
  CameraDriver,
  CameraProblem,
  PermissionHelp,
} from "../../../types/camera";
import { cutSizeOf, viewfinderOf } from "../../../utils/cutSize";
import { isInAppBrowser } from "../sharing/handoverLink";
import { permissionOf } from "../system/browserPermission";
import { FrameTimes } from "./frameTimes";
import {
  canReadCanvas,
  photoOf,
  redrawIfBlank,
  whiteCanvas,
} from "./photoCanvas";
import {
  chooseNextWebcam,
  isWebcamPluggedIn,
  openWebcam,
  webcamIds,
} from "./webcams";

const PROBLEMS: Record<string, CameraProblem> = {
  NotAllowedError: "denied",
  SecurityError: "denied",
  NotFoundError: "missing",
};

export const cameraHelp: PermissionHelp = {
  words: isInAppBrowser
    ? "To shoot with the others, continue in your own browser."
    : "To shoot with the others, press the icon beside this page's address, allow the camera and try again.",
  hasCameraApp: matchMedia("(pointer: coarse)").matches,
};

function release(unwanted: MediaStream | null): void {
  for (const track of unwanted?.getTracks() ?? []) {
    track.onmute = track.onunmute = null;
    track.stop();
  }
}

/** A track that ends gives no reason. */
async function causeOfLoss(): Promise<CameraProblem> {
  if ((await permissionOf("camera")) === "denied") return "denied";
  return (await isWebcamPluggedIn()) ? "busy" : "unplugged";
}

export class BrowserCamera implements CameraDriver<HTMLVideoElement> {
  private stream: MediaStream | null = null;
  video: HTMLVideoElement | null = null;
  private film: CanvasRenderingContext2D | null = null;
  private frameTimes: FrameTimes | null = null;
  private onLost: (problem: CameraProblem) => void = () => {};
  /** Changes with each start and stop, so that a stream that comes too late is let go. */
  private turn = 0;

  readonly choice: CameraDriver<unknown>["choice"] = {
    watch(onChange) {
      if (!isSecureContext) return () => {};
      const { mediaDevices } = navigator;
      const look = () =>
        void webcamIds().then((ids) => onChange(ids.length > 1));
      look();
      mediaDevices.addEventListener("devicechange", look);
      return () => mediaDevices.removeEventListener("devicechange", look);
    },
    chooseNext: chooseNextWebcam,
  };

  async permission() {
    if (!isSecureContext) return "insecure";
    const state = await permissionOf("camera");
    return state === "prompt" ? "unasked" : state;
  }

  async start(
    onLost: (problem: CameraProblem) => void,
    onMuted: (isMuted: boolean) => void,
  ) {
    const myTurn = (this.turn += 1);
    try {
      const started = await openWebcam();
      if (myTurn !== this.turn) {
        release(started);
        return "busy";
      }
      release(this.stream);
      this.stream = started;
      this.onLost = onLost;
      for (const track of started.getTracks()) {
        track.onended = () => void causeOfLoss().then(onLost);
        track.onmute = track.onunmute = () => onMuted(track.muted);
        onMuted(track.muted);
      }
      return canReadCanvas() ? "starting" : "scrambled";
    } catch (error) {
      return (error instanceof Error && PROBLEMS[error.name]) || "busy";
    }
  }

  stop(): void {
    this.turn += 1;
    release(this.stream);
    this.stream = null;
    this.film = null;
  }

  show(preview: HTMLVideoElement | null): void {
    this.video = preview;
    this.frameTimes?.stop();
    this.frameTimes = preview && new FrameTimes(preview);
    if (!preview) return;
    preview.onresize = () => this.loadFilm(preview);
    preview.onplaying = () => void this.expectPictures(preview);
    preview.srcObject = this.stream;
  }

  async reach(moment: number): Promise<void> {
    await this.frameTimes?.reach(moment);
  }

  async take() {
    const { video, film } = this;
    // A muted track, as during a phone call, shows a frozen or black frame.
    const isMuted = this.stream?.getVideoTracks()[0]?.muted;
    if (!video || !film || isMuted) throw new Refusal("camera_failed");
    const frame = { width: video.videoWidth, height: video.videoHeight };
    const { x, y, width, height } = viewfinderOf(frame);
    const side = film.canvas.width;
    const draw = () =>
      film.drawImage(video, x, y, width, height, 0, 0, side, side);
    film.clearRect(0, 0, side, side);
    draw();
    if (!(await redrawIfBlank(film, draw))) throw new Refusal("camera_failed");
    return photoOf(film.canvas);
  }

  /** Made ahead of the shutter and again when the phone turns, so that a shot is one `drawImage`. */
  private loadFilm({ videoWidth, videoHeight }: HTMLVideoElement): void {
    if (videoWidth === 0) return;
    const size = cutSizeOf(
      viewfinderOf({ width: videoWidth, height: videoHeight }),
    );
    this.film = whiteCanvas(size);
    this.film.setTransform(-1, 0, 0, 1, size.width, 0);
  }

  /** Finds a blank camera before the shutter does, so that the seat can turn to the library. */
  private async expectPictures(video: HTMLVideoElement): Promise<void> {
    const { turn } = this;
    const speck = whiteCanvas({ width: 1, height: 1 });
    speck.clearRect(0, 0, 1, 1);
    const draw = () => speck.drawImage(video, 0, 0, 1, 1);
    const isBlank = !(await redrawIfBlank(speck, draw));
    if (isBlank && turn === this.turn) this.onLost("blank");
  }
}

export const cameraDriver = new BrowserCamera();
