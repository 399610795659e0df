import { View } from "react-native";
import type { Webcam } from "../../types/camera";
import type { Viewfinder } from "../../types/phoneCamera";
import {
  explain,
  isCameraProblem,
  showsPreview,
} from "../../utils/words/cameraWords";
import Button from "../Button";
import Sheet from "../Sheet";
import CameraPreview from "../Shoot/CameraPreview";
import SquareNotice from "../Shoot/SquareNotice";
import Spinner from "../Spinner";

export type WebcamSheetProps = Webcam<Viewfinder>;

export default function WebcamSheet({
  state,
  opening,
  preview,
  help,
  onShoot,
  onRetry,
  onSwitch,
  onClose,
}: WebcamSheetProps) {
  const hasProblem = isCameraProblem(state);
  return (
    <Sheet
      visible
      title="Take your portrait"
      onClose={onClose}
      footer={
        <Button
          label={hasProblem ? "Try again" : "Take photo"}
          icon="camera-outline"
          disabled={hasProblem ? state === "insecure" : state !== "live"}
          onPress={hasProblem ? onRetry : onShoot}
        />
      }
    >
      <View
        className={`size-72 max-w-full justify-center self-center overflow-hidden bg-ink ${hasProblem ? "rounded-photo" : "rounded-full"}`}
      >
        {showsPreview(state) && <CameraPreview key={opening} {...preview} />}
        {hasProblem ? (
          <SquareNotice icon="videocam-off-outline" {...explain(state, help)} />
        ) : (
          state !== "live" && (
            <Spinner size="large" tone="white" label="Starting your camera" />
          )
        )}
      </View>
      {onSwitch && (
        <Button
          label="Switch camera"
          icon="camera-reverse-outline"
          variant="quiet"
          compact
          onPress={onSwitch}
        />
      )}
    </Sheet>
  );
}
