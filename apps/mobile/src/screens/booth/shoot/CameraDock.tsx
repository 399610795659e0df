import type { PropsWithChildren } from "react";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import IconButton from "../../../components/IconButton";
import { useCameraSwitch } from "../../../hooks/shoot/useCameraSwitch";
import { useTask } from "../../../hooks/useTask";
import { useOnline } from "../../../hooks/useOnline";
import { useCamera, useShootSession } from "../../../hooks/shoot/useShoot";
import type { ShootParts } from "../../../types/shoot";
import { explain, isCameraProblem } from "../../../utils/words/cameraWords";

interface NoteProps extends PropsWithChildren {
  title: string;
  hint: string;
}

function Note({ title, hint, children }: NoteProps) {
  return (
    <>
      <View className="flex-1" aria-live="polite">
        <AppText variant="small" weight="semibold">
          {title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      </View>
      {children}
    </>
  );
}

/** The words and the button beside the small mirror, while the booth waits. */
export default function CameraDock({ room, shoot }: ShootParts) {
  const session = useShootSession();
  const { askForCamera, takeCamera, unlock } = session;
  const { help } = useCamera();
  const unlocking = useTask(unlock);
  const isOnline = useOnline();
  const { camera } = shoot;
  const switchCamera = useCameraSwitch(session.camera, camera);
  const switchButton = switchCamera && (
    <IconButton
      icon="camera-reverse-outline"
      label="Switch camera"
      variant="fill"
      onPress={switchCamera}
    />
  );

  if (room.mySeat.cut) {
    return (
      <Note title="Your cut is locked" hint="It is kept for the strip.">
        <Button
          label="Unlock"
          variant="outline"
          compact
          busy={unlocking.busy}
          disabled={!isOnline}
          onPress={() => void unlocking.run()}
        />
      </Note>
    );
  }
  if (!room.holdsCamera) {
    return (
      <Note
        title="The camera is on your other device"
        hint="One device shoots for your seat."
      >
        <Button
          label="Shoot here"
          variant="outline"
          compact
          disabled={!isOnline}
          onPress={takeCamera}
        />
      </Note>
    );
  }
  if (isCameraProblem(camera)) {
    const { title, message } = explain(camera, help);
    const openSettings = camera === "denied" ? help.openSettings : undefined;
    return (
      <Note title={title} hint={message}>
        {switchButton}
        {camera !== "insecure" && (
          <Button
            label={openSettings ? "Open Settings" : "Try again"}
            variant="outline"
            compact
            onPress={openSettings ?? askForCamera}
          />
        )}
      </Note>
    );
  }
  if (camera === "unasked" || camera === "asking") {
    return (
      <View className="flex-1 gap-1">
        <Button
          label="Get camera ready"
          variant="dark"
          compact
          busy={camera === "asking"}
          onPress={askForCamera}
        />
        <AppText variant="caption" tone="muted" center>
          The 3-2-1 starts when all four are in.
        </AppText>
      </View>
    );
  }
  return (
    <Note
      title={
        camera === "live" ? "Your camera is ready" : "Starting your camera"
      }
      hint="Only you see this mirror. The 3-2-1 starts when all four are in."
    >
      {switchButton}
    </Note>
  );
}
