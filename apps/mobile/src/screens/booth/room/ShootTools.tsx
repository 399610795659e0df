import { useState } from "react";
import { View } from "react-native";
import PressArea from "../../../components/PressArea";
import Tool from "../../../components/Shoot/Tool";
import { useCameraSwitch } from "../../../hooks/shoot/useCameraSwitch";
import { useLiveChoice } from "../../../hooks/shoot/useLiveChoice";
import { usePose } from "../../../hooks/shoot/usePose";
import { useCamera, useShootSession } from "../../../hooks/shoot/useShoot";
import { useOnline } from "../../../hooks/useOnline";
import { useTask } from "../../../hooks/useTask";
import type { ShootParts } from "../../../types/shoot";
import { mainPickerOf } from "../../../utils/shootControls";
import FreeSeatTool from "./FreeSeatTool";
import PoseSheet from "./PoseSheet";

/** The host's, from the call of a round to its shutter. */
function PoseTools({ room, disabled }: ShootParts & { disabled: boolean }) {
  const { shuffle } = usePose(room.booth);
  const [isChoosing, setIsChoosing] = useState(false);
  // Nothing may cover a countdown.
  if (disabled && isChoosing) setIsChoosing(false);
  return (
    <>
      <Tool
        label="Pose cards"
        icon="grid-outline"
        disabled={disabled}
        onPress={() => setIsChoosing(true)}
      />
      <Tool
        label="Shuffle pose"
        icon="shuffle"
        disabled={disabled}
        onPress={shuffle}
      />
      {isChoosing && (
        <PoseSheet booth={room.booth} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}

/** The row of round controls. */
export default function ShootTools(parts: ShootParts) {
  const { room, shoot, controls } = parts;
  const { stage, camera, isRecording } = shoot;
  const session = useShootSession();
  const { chooseFromLibrary, takeWithCameraApp, help } = useCamera();
  const switchCamera = useCameraSwitch(session.camera, camera);
  const again = useTask(session.shootAgain);
  const liveChoice = useLiveChoice(controls);

  const isCounting = stage === "counting" || stage === "taking";
  const isInRound = isCounting || stage === "gathering" || stage === "posing";
  const isOff = !useOnline() || isRecording || isCounting;
  const mainPicker = mainPickerOf(shoot, controls);

  return (
    <PressArea place={isInRound || stage}>
      <View className="min-h-[68px] flex-row flex-wrap items-start justify-center gap-y-2">
        {controls.retryCamera && camera === "denied" && help.openSettings && (
          <Tool
            label="Open Settings"
            icon="settings-outline"
            onPress={help.openSettings}
          />
        )}
        {controls.retryCamera && (
          <Tool
            label="Try the camera"
            icon="camera-outline"
            disabled={controls.retryCamera === "off"}
            onPress={session.askForCamera}
          />
        )}
        {controls.retake && (
          <Tool
            label="Retake"
            icon="refresh"
            disabled={controls.retake === "off"}
            onPress={session.startOwnCountdown}
          />
        )}
        {controls.cameraApp && mainPicker !== "cameraApp" && (
          <Tool
            label="Take a photo"
            icon="camera-outline"
            disabled={controls.cameraApp === "off"}
            onPress={takeWithCameraApp}
          />
        )}
        {controls.library && mainPicker !== "library" && (
          <Tool
            label="Choose from library"
            icon="images-outline"
            disabled={controls.library === "off"}
            onPress={chooseFromLibrary}
          />
        )}
        {isInRound && room.isHost && <PoseTools {...parts} disabled={isOff} />}
        {controls.shootAgain && (
          <Tool
            label="Again together"
            icon="people"
            disabled={controls.shootAgain === "off"}
            onPress={() => void again.run()}
          />
        )}
        {stage === "locked" && <FreeSeatTool room={room} />}
        {switchCamera && (isInRound || stage === "empty") && (
          <Tool
            label="Switch camera"
            icon="camera-reverse-outline"
            disabled={isCounting}
            onPress={switchCamera}
          />
        )}
        {liveChoice && <Tool {...liveChoice} />}
      </View>
    </PressArea>
  );
}
