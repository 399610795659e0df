import { useState } from "react";
import { View } from "react-native";
import PressArea from "../../../components/PressArea";
import Tool from "../../../components/Shoot/Tool";
import { useCameraSwitch } from "../../../hooks/shoot/useCameraSwitch";
import { usePose } from "../../../hooks/shoot/usePose";
import { useCamera, useShootSession } from "../../../hooks/shoot/useShoot";
import {
  useShootActions,
  type ShootAction,
} from "../../../hooks/shoot/useShootActions";
import { useOnline } from "../../../hooks/useOnline";
import { useTask } from "../../../hooks/useTask";
import type { ShootParts } from "../../../types/shoot";
import {
  isInRound,
  isShutterNear,
  mainPickerOf,
} from "../../../utils/shootControls";
import FreeSeatTool from "./FreeSeatTool";
import PoseSheet from "./PoseSheet";
import Reactions from "./Reactions";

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

/** A choice about a round that I am not in. */
function RoundTool({ label, icon, act, isOff }: ShootAction) {
  const task = useTask(async () => await act());
  return (
    <Tool
      {...{ label, icon }}
      tone="lamp"
      disabled={isOff}
      onPress={() => void task.run()}
    />
  );
}

function StageTools(parts: ShootParts) {
  const { room, shoot, controls } = parts;
  const { stage, camera, isRecording } = shoot;
  const session = useShootSession();
  const { chooseFromLibrary, takeWithCameraApp, help } = useCamera();
  const switchCamera = useCameraSwitch(session.camera, camera);
  const again = useTask(session.shootAgain);
  const { myPart, pace } = useShootActions(parts);

  const isIn = isInRound(shoot);
  const isOff = !useOnline() || isRecording || isShutterNear(shoot);
  const mainPicker = mainPickerOf(shoot, controls);
  const aboutRound = isIn ? [] : [myPart, pace].flatMap((each) => each ?? []);

  return (
    <PressArea place={`${isIn || stage} ${aboutRound.length}`}>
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
          isWide
          disabled={controls.library === "off"}
          onPress={chooseFromLibrary}
        />
      )}
      {isIn && room.isHost && <PoseTools {...parts} disabled={isOff} />}
      {aboutRound.map((action) => (
        <RoundTool key={action.name} {...action} />
      ))}
      {controls.shootAgain && aboutRound.length === 0 && (
        <Tool
          label="Again together"
          icon="repeat"
          disabled={controls.shootAgain === "off"}
          onPress={() => void again.run()}
        />
      )}
      {stage === "locked" && <FreeSeatTool room={room} />}
      {switchCamera && (isIn || stage === "empty") && (
        <Tool
          label="Switch camera"
          icon="camera-reverse-outline"
          disabled={isShutterNear(shoot)}
          onPress={switchCamera}
        />
      )}
    </PressArea>
  );
}

/** The row of tools. "React" turns it into the reactions, which have no room of their own. */
export default function ShootTools(parts: ShootParts) {
  const { stage } = parts.shoot;
  const [reactingIn, setReactingIn] = useState<string | null>(null);
  // A new stage or a called round brings the tools back.
  const moment = `${stage} ${parts.controls.joinIn}`;
  if (reactingIn && reactingIn !== moment) setReactingIn(null);
  return (
    <View className="-mx-2 mt-1 min-h-[52px] flex-row flex-wrap items-start justify-center">
      {reactingIn ? <Reactions /> : <StageTools {...parts} />}
      {stage !== "locked" && (
        <Tool
          label={reactingIn ? "Done" : "React"}
          icon={reactingIn ? "close" : "heart-outline"}
          onPress={() => setReactingIn(reactingIn ? null : moment)}
        />
      )}
    </View>
  );
}
