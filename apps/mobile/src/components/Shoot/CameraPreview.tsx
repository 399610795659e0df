import { CameraView } from "expo-camera";
import { StyleSheet } from "react-native";
import type { CameraPreviewProps } from "../../types/camera";

/** The front camera as a mirror, filling its parent. */
export default function CameraPreview({
  ref,
  onLive,
  onFailure,
}: CameraPreviewProps<CameraView>) {
  return (
    <CameraView
      ref={ref}
      facing="front"
      mirror
      // The app draws a flash of its own.
      animateShutter={false}
      onCameraReady={onLive}
      onMountError={onFailure}
      accessible
      role="img"
      aria-label="Your camera"
      style={StyleSheet.absoluteFill}
    />
  );
}
