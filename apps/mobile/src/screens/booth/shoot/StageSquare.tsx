import { View } from "react-native";
import CropReview from "../../../components/Shoot/CropReview";
import LockedCuts from "../../../components/Shoot/LockedCuts";
import SquareNotice from "../../../components/Shoot/SquareNotice";
import UploadStatus from "../../../components/Shoot/UploadStatus";
import ViewfinderMarks from "../../../components/Shoot/ViewfinderMarks";
import Spinner from "../../../components/Spinner";
import { useOnline } from "../../../hooks/useOnline";
import { useCamera, useShootSession } from "../../../hooks/shoot/useShoot";
import type { CameraState } from "../../../types/camera";
import type { ShootParts } from "../../../types/shoot";
import { explain, isCameraProblem } from "../../../utils/words/cameraWords";

function CameraOverlay({
  camera,
  side,
}: {
  camera: CameraState;
  side: number;
}) {
  const { help } = useCamera();
  if (camera === "live") return <ViewfinderMarks side={side} />;
  if (isCameraProblem(camera)) {
    return (
      <SquareNotice icon="videocam-off-outline" {...explain(camera, help)} />
    );
  }
  if (camera === "unasked" || camera === "asking") {
    return (
      <SquareNotice
        icon="camera-outline"
        title="Allow the camera"
        message="It takes one picture, and nobody sees that until you lock it."
      />
    );
  }
  return (
    <View className="flex-1 justify-center">
      <Spinner size="large" tone="white" label="Starting your camera" />
    </View>
  );
}

/** What lies over the camera in the middle of the shooting view. */
export default function StageSquare({
  room,
  shoot,
  side,
}: ShootParts & { side: number }) {
  const { stage } = shoot;
  const { moveCrop, retryUpload } = useShootSession();
  const isOnline = useOnline();
  const upload = (
    <UploadStatus
      upload={shoot.upload}
      isOnline={isOnline}
      onRetry={retryUpload}
    />
  );

  if (stage === "locked") {
    return (
      <>
        <LockedCuts
          seats={room.booth.seats}
          mySeat={room.mySeat}
          myPicture={shoot.picture}
        />
        {!room.mySeat.cut && upload}
      </>
    );
  }
  if (stage === "elsewhere") {
    return (
      <SquareNotice
        icon="phone-portrait-outline"
        title="The camera is on your other device"
        message="One device shoots for your seat."
      />
    );
  }
  if (stage === "review" && shoot.picture) {
    return (
      <>
        <CropReview
          key={shoot.picture.id}
          picture={shoot.picture}
          side={side}
          onMove={moveCrop}
        />
        {upload}
      </>
    );
  }
  return <CameraOverlay camera={shoot.camera} side={side} />;
}
