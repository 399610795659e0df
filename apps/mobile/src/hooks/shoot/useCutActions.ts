import type { Focus } from "@booth/protocol";
import { client } from "../../services/appClient";
import { haptics } from "../../services/device/system/haptics";
import { pickPhoto } from "../../services/device/camera/photos";
import { useShootStore } from "../../stores/shoot";
import { showError } from "../../utils/toast";
import { useTask } from "../useTask";

const { booths, cuts, shutter } = client;

/** Not a task: some browsers never say that their picker was dismissed. */
function chooseFromLibrary(): void {
  pickPhoto("library")
    .then((photo) => photo && cuts.setPicture(photo, "library"))
    .catch(showError);
}

/** The view shows the cut as locked at once, and goes back only if the server says no. */
function lock(): void {
  if (useShootStore.getState().isLocking) return;
  useShootStore.setState({ isLocking: true });
  haptics.success();
  void cuts
    .lock()
    .catch(showError)
    .finally(() => useShootStore.setState({ isLocking: false }));
}

const ACTIONS = {
  chooseFromLibrary,
  lock,
  startOwnCountdown: () => shutter.startOwn(),
  cancelOwnCountdown: () => shutter.cancelOwn(),
  swapPictures: () => cuts.swapPictures(),
  moveCrop: (focus: Focus) => cuts.setFocus(focus),
  retryUpload: () => cuts.upload(),
};

export const useCutActions = () => ACTIONS;

export const useUnlocking = () => useTask(() => booths.unlockCut());

export const useAgainTogether = () => useTask(() => booths.shootAgain());

export const useSeatFreeing = () =>
  useTask((userId: string) => booths.freeSeat(userId));
