import { client, media } from "../services/appClient";
import { camera, recorder } from "../services/appDevices";
import { audio } from "../services/device/audio/audio";
import { onForegroundChange } from "../services/device/system/foreground";
import { haptics } from "../services/device/system/haptics";
import { draftStorage } from "../services/device/storage/draftStorage";
import type { ShownPicture } from "../types/shoot";
import type { PictureTake } from "../types/takes";
import { isCameraProblem } from "../utils/words/cameraWords";
import { showError } from "../utils/toast";
import { sessionEnded } from "./session";
import { useRecorderStore, useShootStore } from "./shoot";

/** Private windows and full disks refuse storage. The draft then lasts as long as the app runs. */
const withoutStorage = () => null;

/** Ties the shutter, the camera, the microphone and my draft to each other and to the stores. */
export function wireShoot(): void {
  wireShutter();
  wireCamera();
  wireRecorder();
  wireDraft();
}

function wireShutter(): void {
  client.shutter.fired.on(() => {
    // First, before anything renders or sounds.
    camera.shoot();
    if (!camera.isTaking) return;
    audio.tick();
    haptics.shutter();
  });
  client.shutter.changed.on((state) => {
    const countdown = state.phase === "counting" ? state : null;
    useShootStore.setState({ countdown, hasMissed: state.phase === "missed" });
    if (!countdown?.digit || countdown.kind === "watching") return;
    if (isCameraProblem(camera.state)) return;
    audio.tick();
    haptics.tap();
  });
}

function wireCamera(): void {
  camera.changed.on(() =>
    useShootStore.setState({
      camera: camera.state,
      cameraOpening: camera.opening,
      isTaking: camera.isTaking,
    }),
  );
  camera.taken.on((photo) => client.cuts.setPicture(photo, "camera"));
  camera.failed.on(showError);
  onForegroundChange((active) => {
    // The person may be back from Settings, or from the call that held the camera.
    const mayHaveMended = active && isCameraProblem(camera.state);
    if (mayHaveMended) void camera.open({ mayAsk: false });
  });
}

function wireRecorder(): void {
  recorder.changed.on((state) =>
    useRecorderStore.setState({ recorder: state }),
  );
  recorder.recorded.on((sound) => client.cuts.setVoice(sound));
  recorder.failed.on(showError);
  onForegroundChange((active) => {
    // Timers stop in the background, so the limit would not be kept. Android's permission prompt
    // counts as the background too, and must not cancel the recording that it is asking for.
    if (!active && recorder.state.phase === "recording") void recorder.stop();
    if (active && recorder.state.phase === "denied")
      void recorder.checkPermission();
  });
}

function shown(take?: PictureTake | null): ShownPicture | null {
  if (!take) return null;
  const { id, width, height, focus } = take;
  return { id, width, height, focus, uri: draftStorage.uriOf(take) };
}

function wireDraft(): void {
  const { cuts } = client;
  function showUpload() {
    const both = [cuts.draft?.picture, cuts.draft?.voice].map((take) =>
      cuts.uploads.of(take),
    );
    const upload =
      both.find((each) => each?.phase === "failed") ??
      both.find((each) => each?.phase === "sending") ??
      both[0];
    useShootStore.setState({ upload: upload ?? null });
  }

  cuts.uploads.changed.on(showUpload);
  cuts.changed.on((draft) => {
    const voice = draft?.voice;
    useShootStore.setState({
      picture: shown(draft?.picture),
      earlier: shown(draft?.earlier),
      voice: voice ? { uri: draftStorage.uriOf(voice), ms: voice.ms } : null,
    });
    showUpload();
    draftStorage.save(draft).catch(withoutStorage);
  });
  cuts.locking.on((path, bytes) => media.prime(path, bytes));
  sessionEnded.on(() => cuts.discard());

  void draftStorage
    .load()
    .catch(withoutStorage)
    .then((draft) => cuts.restore(draft));
}
