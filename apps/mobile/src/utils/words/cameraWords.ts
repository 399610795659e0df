import type {
  CameraProblem,
  CameraState,
  PermissionHelp,
} from "../../types/camera";

const CAMERA_PROBLEMS: Record<
  CameraProblem,
  { title: string; advice: string }
> = {
  denied: {
    title: "The camera is off",
    advice: "You can use a photo from your library.",
  },
  busy: {
    title: "The camera is busy",
    advice:
      "A video call or another app may be using it. Close that, or use a photo from your library.",
  },
  missing: {
    title: "No camera found",
    advice: "You can use a photo from your library.",
  },
  unplugged: {
    title: "The camera was unplugged",
    advice: "Plug it in and try again, or use a photo from your library.",
  },
  blank: {
    title: "This browser can't take the picture",
    advice:
      "It shows the camera but hands over a blank. Use another browser, or a photo from your library.",
  },
  scrambled: {
    title: "This browser scrambles pictures",
    advice:
      "Its fingerprinting protection turns them into stripes. Allow canvas data for this site, or use a photo from your library.",
  },
  insecure: {
    title: "The camera needs HTTPS",
    advice:
      "Browsers give no camera to a page on plain HTTP. You can use a photo from your library.",
  },
};

export const MUTED_CAMERA = {
  title: "Your camera is paused",
  hint: "A call or another app may be using it",
};

const CAMERA_APP_ADVICE =
  "Browsers give no camera to a page on plain HTTP. Your phone's own camera app can take your cut.";

export const needsCameraApp = (state: CameraState, help: PermissionHelp) =>
  state === "insecure" && help.hasCameraApp === true;

export function explain(problem: CameraProblem, help: PermissionHelp) {
  const { title, advice } = CAMERA_PROBLEMS[problem];
  if (needsCameraApp(problem, help))
    return { title, message: CAMERA_APP_ADVICE };
  const message = problem === "denied" ? `${advice} ${help.words}` : advice;
  return { title, message };
}

export const isCameraProblem = (state: CameraState): state is CameraProblem =>
  state in CAMERA_PROBLEMS;

export const showsPreview = (state: CameraState): boolean =>
  state === "starting" || state === "live" || state === "muted";
