import { View } from "react-native";
import Button from "../../../components/Button";
import type { IconName } from "../../../components/Icon";
import PressArea from "../../../components/PressArea";
import { useCamera, useShootSession } from "../../../hooks/shoot/useShoot";
import { useTask } from "../../../hooks/useTask";
import type { Control, Controls, ShootParts } from "../../../types/shoot";
import { mainPickerOf } from "../../../utils/shootControls";

interface Action {
  label: string;
  icon?: IconName;
  act: () => unknown;
  /** The step that leads on to the strip. */
  isMain?: boolean;
  isBusy?: boolean;
  isOff?: boolean;
}

const main = (label: string, icon: IconName, act: Action["act"]): Action => ({
  label,
  icon,
  act,
  isMain: true,
});

function offered(
  controls: Controls,
  actions: Partial<Record<Control, Action | false>>,
) {
  return Object.entries(actions).flatMap(([key, action]) => {
    const state = controls[key as Control];
    if (!action || !state) return [];
    return { key, action: { ...action, isOff: state === "off" } };
  });
}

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
export default function ShootActions({ shoot, controls }: ShootParts) {
  const session = useShootSession();
  const { chooseFromLibrary, takeWithCameraApp } = useCamera();
  const mainPicker = mainPickerOf(shoot, controls);

  const [myPart] = offered(controls, {
    sitOut: { label: "Sit this one out", act: session.sitOut },
    joinIn: { label: "Join in", act: session.joinIn },
  });
  const [pace] = offered(controls, {
    wait: { label: "Wait", icon: "pause", act: session.wait },
    startNow: {
      label: "Start now",
      act: session.startNow,
      isMain: shoot.stage === "gathering",
    },
    ready: main("Ready", "checkmark", session.ready),
  });
  const aboutMyCut = offered(controls, {
    cancelCountdown: { label: "Cancel", act: session.cancelOwnCountdown },
    askForCamera: {
      ...main("Get camera ready", "camera-outline", session.askForCamera),
      isBusy: shoot.camera === "asking",
    },
    cameraApp:
      mainPicker === "cameraApp" &&
      main("Take a photo", "camera-outline", takeWithCameraApp),
    library:
      mainPicker === "library" &&
      main("Choose from library", "images-outline", chooseFromLibrary),
    ownCountdown: main(
      "Start my 3-2-1",
      "timer-outline",
      session.startOwnCountdown,
    ),
    shootHere: main("Shoot here", "camera-outline", session.takeCamera),
    lock: main("Lock cut", "lock-closed-outline", session.lock),
    unlock: { label: "Unlock", icon: "lock-open-outline", act: session.unlock },
  });
  // "Wait" leaves its half empty at the 3, so that its neighbour neither moves nor misses a press.
  const slots = myPart ? [myPart, pace] : [pace];
  return (
    <View className="gap-2">
      {(myPart ?? pace) && (
        <PressArea place={`${slots.length} ${aboutMyCut.length}`}>
          <View className="flex-row flex-wrap gap-2">
            {slots.map((slot, index) => (
              <View key={index} className="min-h-touch min-w-32 flex-1">
                {slot && (
                  <ActionButton
                    key={slot.key}
                    action={slot.action}
                    compact={slots.length > 1 || aboutMyCut.length > 0}
                  />
                )}
              </View>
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
