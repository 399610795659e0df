import type { CSSProperties } from "react";
import type { CameraPreviewProps } from "../../types/camera";

const MIRROR: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  transform: "scaleX(-1)",
};

export default function CameraPreview({
  ref,
  onLive,
  onFailure,
}: CameraPreviewProps<HTMLVideoElement>) {
  return (
    <div role="img" aria-label="Your camera" style={MIRROR}>
      <video
        ref={ref}
        autoPlay
        muted
        playsInline
        disablePictureInPicture
        onPlaying={onLive}
        onError={onFailure}
        style={{ width: "100%", height: "100%", objectFit: "cover" }}
      />
    </div>
  );
}
