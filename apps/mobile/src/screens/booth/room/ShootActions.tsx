import { View } from "react-native";
import Button from "../../../components/Button";
import type { IconName } from "../../../components/Icon";
import PressArea from "../../../components/PressArea";
import { useCamera, useShootSession } from "../../../hooks/shoot/useShoot";
import { useOnline } from "../../../hooks/useOnline";
import { useTask } from "../../../hooks/useTask";
import type { ShootParts } from "../../../types/shoot";
import {
  isCameraProblem,
  needsCameraApp,
} from "../../../utils/words/cameraWords";

interface Action {
  label: string;
  icon?: IconName;
  act: () => unknown;
  /** The step that leads on to the strip. */
  isMain?: boolean;
  isBusy?: boolean;
  isOff?: boolean;
}

const offered = (actions: Record<string, Action | false>) =>
  Object.entries(actions).flatMap(([key, action]) =>
    action ? { key, action } : [],
  );

function ActionButton({
  action,
  compact,
}: {
  action: Action;
  compact?: boolean;
}) {
  const { label, icon, act, isMain, isBusy, isOff } = action;
  const task = useTask(async () => await act());
  return (
    <Button
      label={label}
      icon={icon}
      variant={isMain && !isOff ? "accent" : "glass"}
      busy={task.busy || isBusy}
      disabled={isOff}
      compact={compact}
      className="max-w-full grow"
      onPress={() => void task.run()}
    />
  );
}

/** Pinned to the bottom: what I can decide just now. */
export default function ShootActions({ room, shoot }: ShootParts) {
  const { stage, camera, countdown } = shoot;
  const session = useShootSession();
  const { chooseFromLibrary, takeWithCameraApp, help } = useCamera();
  const usesCameraApp = needsCameraApp(camera, help);
  const isOff = !useOnline();
  const lacksPicture = stage === "empty" || stage === "gathering";

  const aboutRound = offered({
    sitOut: shoot.canSitOut && {
      label: "Sit this one out",
      act: session.sitOut,
      isOff,
    },
    joinIn: shoot.canJoinIn && { label: "Join in", act: session.joinIn, isOff },
    wait: shoot.canWait && {
      label: "Wait",
      icon: "pause",
      act: session.wait,
      isOff,
    },
    startNow: shoot.canStartNow && {
      label: "Start now",
      act: session.startNow,
      isMain: stage === "gathering",
      isOff,
    },
    ready: shoot.isHolding && {
      label: "Ready",
      icon: "checkmark",
      act: session.ready,
      isMain: true,
      isOff,
    },
  });
  const aboutMyCut = offered({
    cancel: countdown?.kind === "own" && {
      label: "Cancel",
      act: session.cancelOwnCountdown,
    },
    ask: lacksPicture &&
      (camera === "unasked" || camera === "asking") && {
        label: "Get camera ready",
        icon: "camera-outline",
        act: session.askForCamera,
        isMain: true,
        isBusy: camera === "asking",
      },
    cameraApp: lacksPicture &&
      usesCameraApp && {
        label: "Take a photo",
        icon: "camera-outline",
        act: takeWithCameraApp,
        isMain: true,
        isOff,
      },
    library: lacksPicture &&
      isCameraProblem(camera) &&
      !usesCameraApp && {
        label: "Choose from library",
        icon: "images-outline",
        act: chooseFromLibrary,
        isMain: true,
        isOff,
      },
    alone: stage === "empty" &&
      (camera === "live" || camera === "starting") && {
        label: "Start my 3-2-1",
        icon: "timer-outline",
        act: session.startOwnCountdown,
        isMain: true,
        isOff: isOff || camera !== "live" || countdown !== null,
      },
    shootHere: stage === "elsewhere" && {
      label: "Shoot here",
      icon: "camera-outline",
      act: session.takeCamera,
      isMain: true,
      isOff,
    },
    lock: stage === "review" && {
      label: "Lock cut",
      icon: "lock-closed-outline",
      act: session.lock,
      isMain: true,
      isOff: isOff || shoot.isRecording,
    },
    unlock: stage === "locked" && {
      label: "Unlock",
      icon: "lock-open-outline",
      act: session.unlock,
      isOff: isOff || !room.mySeat.cut,
    },
  });
  return (
    <View className="gap-2">
      {aboutRound.length > 0 && (
        <PressArea place={aboutRound.map(({ key }) => key).join()}>
          <View className="flex-row flex-wrap gap-2">
            {aboutRound.map(({ key, action }) => (
              <ActionButton
                key={key}
                action={action}
                compact={aboutMyCut.length > 0}
              />
            ))}
          </View>
        </PressArea>
      )}
      {/* On a row of its own, so that it never moves as the others come and go. */}
      {aboutMyCut.map(({ key, action }) => (
        <ActionButton key={key} action={action} />
      ))}
    </View>
  );
}
