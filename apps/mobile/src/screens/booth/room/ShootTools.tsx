import { useState } from "react";
import { View } from "react-native";
import PressArea from "../../../components/PressArea";
import Tool from "../../../components/Shoot/Tool";
import { useCameraSwitch } from "../../../hooks/shoot/useCameraSwitch";
import { usePose } from "../../../hooks/shoot/usePose";
import { useCamera, useShootSession } from "../../../hooks/shoot/useShoot";
import { useOnline } from "../../../hooks/useOnline";
import { useTask } from "../../../hooks/useTask";
import type { ShootParts } from "../../../types/shoot";
import {
  isCameraProblem,
  needsCameraApp,
} from "../../../utils/words/cameraWords";
import FreeSeatTool from "./FreeSeatTool";
import { liveChoiceOf } from "./liveChoice";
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
  const { room, shoot } = parts;
  const { stage, camera, countdown, isRecording } = shoot;
  const session = useShootSession();
  const { chooseFromLibrary, takeWithCameraApp, help } = useCamera();
  const switchCamera = useCameraSwitch(session.camera, camera);
  const again = useTask(session.shootAgain);
  const liveChoice = liveChoiceOf(parts, session.askForCamera);

  const isCounting = stage === "counting" || stage === "taking";
  const isInRound = isCounting || stage === "gathering" || stage === "posing";
  const isChoosing = stage === "review" || stage === "empty";
  const isOff = !useOnline() || isRecording || isCounting;
  const hasProblem = isCameraProblem(camera);
  const mayAsk = hasProblem || (stage === "review" && camera === "unasked");
  const usesCameraApp = needsCameraApp(camera, help);
  const mayPick = isInRound || isChoosing;
  // With no camera and no picture, the camera app or else the library is the main action.
  const hasMainPicker =
    hasProblem && (stage === "empty" || stage === "gathering");

  return (
    <PressArea place={isInRound || stage}>
      <View className="min-h-[68px] flex-row flex-wrap items-start justify-center gap-y-2">
        {isChoosing && camera === "denied" && help.openSettings && (
          <Tool
            label="Open Settings"
            icon="settings-outline"
            onPress={help.openSettings}
          />
        )}
        {isChoosing && mayAsk && camera !== "insecure" && (
          <Tool
            label="Try the camera"
            icon="camera-outline"
            // A prompt never comes up during a countdown.
            disabled={countdown !== null}
            onPress={session.askForCamera}
          />
        )}
        {stage === "review" && !mayAsk && (
          <Tool
            label="Retake"
            icon="refresh"
            disabled={isOff || countdown !== null || camera !== "live"}
            onPress={session.startOwnCountdown}
          />
        )}
        {mayPick && usesCameraApp && !hasMainPicker && (
          <Tool
            label="Take a photo"
            icon="camera-outline"
            disabled={isOff}
            onPress={takeWithCameraApp}
          />
        )}
        {mayPick && (usesCameraApp || !hasMainPicker) && (
          <Tool
            label="Choose from library"
            icon="images-outline"
            disabled={isOff}
            onPress={chooseFromLibrary}
          />
        )}
        {isInRound && room.isHost && <PoseTools {...parts} disabled={isOff} />}
        {!isInRound && stage !== "elsewhere" && (
          <Tool
            label="Again together"
            icon="people"
            disabled={isOff || !shoot.canShootAgain}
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
