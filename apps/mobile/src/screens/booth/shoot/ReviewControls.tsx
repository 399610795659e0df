import { View } from "react-native";
import Button from "../../../components/Button";
import CutThumbnail from "../../../components/Shoot/CutThumbnail";
import Tool from "../../../components/Shoot/Tool";
import VoiceTagBar from "../../../components/Shoot/VoiceTagBar";
import { useCutActions } from "../../../hooks/shoot/useCutActions";
import { useOnline } from "../../../hooks/useOnline";
import { useCamera } from "../../../hooks/shoot/useShoot";
import { useIsRecording, useVoiceTag } from "../../../hooks/shoot/useVoiceTag";
import type { ShootParts } from "../../../types/shoot";
import { isCameraProblem } from "../../../utils/words/cameraWords";
import AgainTogetherTool from "./AgainTogetherTool";

/** On its own, so that the level meter redraws nothing else. */
function MyVoiceTag({ isOffline }: { isOffline: boolean }) {
  return <VoiceTagBar {...useVoiceTag()} isOffline={isOffline} />;
}

export default function ReviewControls(parts: ShootParts) {
  const { camera, countdown, earlier } = parts.shoot;
  const actions = useCutActions();
  const { ask } = useCamera();
  const isOffline = !useOnline();
  const isHeldUp = useIsRecording() || isOffline;
  const mayAsk = camera === "unasked" || isCameraProblem(camera);

  return (
    <>
      <View className="grow flex-row items-start justify-center">
        {camera !== "insecure" && (
          <Tool
            label={mayAsk ? "Try the camera" : "Retake"}
            icon={mayAsk ? "camera-outline" : "refresh"}
            disabled={
              mayAsk ? countdown !== null : isHeldUp || camera !== "live"
            }
            onPress={mayAsk ? ask : actions.startOwnCountdown}
          />
        )}
        <Tool
          label="Choose from library"
          icon="images-outline"
          disabled={isHeldUp}
          onPress={actions.chooseFromLibrary}
        />
        {earlier && (
          <Tool
            label="Use other shot"
            disabled={false}
            onPress={actions.swapPictures}
          >
            <CutThumbnail uri={earlier.uri} focus={earlier.focus} />
          </Tool>
        )}
        <AgainTogetherTool {...parts} />
      </View>
      <MyVoiceTag isOffline={isOffline} />
      <Button
        label="Lock cut"
        icon="lock-closed-outline"
        variant={isHeldUp ? "glass" : "accent"}
        disabled={isHeldUp}
        onPress={actions.lock}
      />
    </>
  );
}
