import { View } from "react-native";
import Button from "../../../components/Button";
import CutThumbnail from "../../../components/Shoot/CutThumbnail";
import Tool from "../../../components/Shoot/Tool";
import VoiceTagBar from "../../../components/Shoot/VoiceTagBar";
import { useOnline } from "../../../hooks/useOnline";
import { useCamera, useShootSession } from "../../../hooks/shoot/useShoot";
import { useVoiceTag } from "../../../hooks/shoot/useVoiceTag";
import type { Shoot, ShootParts } from "../../../types/shoot";
import { isCameraProblem } from "../../../utils/words/cameraWords";
import AgainTogetherTool from "./AgainTogetherTool";

/** On its own, so that the level meter redraws nothing else. */
function MyVoiceTag({
  voice,
  isOffline,
}: {
  voice: Shoot["voice"];
  isOffline: boolean;
}) {
  return <VoiceTagBar {...useVoiceTag(voice)} isOffline={isOffline} />;
}

export default function ReviewControls(parts: ShootParts) {
  const { camera, countdown, pictures, picture, isRecording, voice } =
    parts.shoot;
  const session = useShootSession();
  const { chooseFromLibrary } = useCamera();
  const isOffline = !useOnline();
  const isHeldUp = isRecording || isOffline;
  const earlier = pictures.at(
    pictures.findIndex((each) => each === picture) - 1,
  );
  const mayAsk = camera === "unasked" || isCameraProblem(camera);

  return (
    <>
      <View className="grow flex-row items-start justify-center">
        {camera !== "insecure" && (
          <Tool
            label={mayAsk ? "Try the camera" : "Retake"}
            icon={mayAsk ? "camera-outline" : "refresh"}
            disabled={
              countdown !== null || (!mayAsk && (isHeldUp || camera !== "live"))
            }
            onPress={mayAsk ? session.askForCamera : session.startOwnCountdown}
          />
        )}
        <Tool
          label="Choose from library"
          icon="images-outline"
          disabled={isHeldUp}
          onPress={chooseFromLibrary}
        />
        {earlier && earlier !== picture && (
          <Tool
            label="Use other shot"
            disabled={false}
            onPress={() => session.choosePicture(earlier.id)}
          >
            <CutThumbnail uri={earlier.uri} focus={earlier.focus} />
          </Tool>
        )}
        <AgainTogetherTool {...parts} />
      </View>
      <MyVoiceTag voice={voice} isOffline={isOffline} />
      <Button
        label="Lock cut"
        icon="lock-closed-outline"
        variant={isHeldUp ? "glass" : "accent"}
        disabled={isHeldUp}
        onPress={() => void session.lock()}
      />
    </>
  );
}
