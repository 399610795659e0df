import Toned from "../../../components/Look/Toned";
import { useCutUri } from "../../../components/MediaContext";
import CameraPreview from "../../../components/Shoot/CameraPreview";
import CropReview from "../../../components/Shoot/CropReview";
import CutThumbnail from "../../../components/Shoot/CutThumbnail";
import OpeningPhoto from "../../../components/Shoot/OpeningPhoto";
import PoseArt from "../../../components/Shoot/PoseArt";
import ViewfinderMarks from "../../../components/Shoot/ViewfinderMarks";
import { useCamera, useShootSession } from "../../../hooks/shoot/useShoot";
import { showsPreview } from "../../../utils/words/cameraWords";
import type { CellParts } from "./cellParts";

/** My mirror, and over it my shot. The camera runs on beneath, ready for a retake. */
export default function MyPicture({ room, shoot, side, part }: CellParts) {
  const { stage, camera, picture } = shoot;
  const { cut } = room.mySeat;
  const { preview } = useCamera();
  const { moveCrop, cancelPhoto } = useShootSession();
  // The cut may have been locked on another of my devices, or before a reload lost its backdrop.
  const isHere =
    cut?.id === picture?.id && cut?.hasBackdrop === (shoot.backdrop === "on");
  const elsewhere = isHere ? null : cut;
  const uri = useCutUri(elsewhere);

  function overlay() {
    const locked = elsewhere ? { uri, focus: elsewhere.focus } : picture;
    if (stage === "locked" && locked)
      return (
        <CutThumbnail uri={locked.uri} focus={locked.focus} label="Your cut" />
      );
    if (stage === "review" && picture) {
      return (
        <CropReview
          key={picture.id}
          picture={picture}
          side={side}
          onMove={moveCrop}
        />
      );
    }
    if (camera !== "live") return null;
    return (
      <>
        {room.booth.state === "shooting" && <ViewfinderMarks side={side} />}
        {part && <PoseArt part={part} look="outline" />}
      </>
    );
  }

  return (
    <>
      {showsPreview(camera) && (
        <Toned subject="camera">
          <CameraPreview key={shoot.cameraOpening} {...preview} />
        </Toned>
      )}
      {overlay()}
      {shoot.isOpeningPhoto && <OpeningPhoto onCancel={cancelPhoto} />}
    </>
  );
}
