import { CameraView } from "expo-camera";
import { useImperativeHandle, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { SensorType, useAnimatedSensor } from "react-native-reanimated";
import type { CameraPreviewProps } from "../../types/camera";
import type { Viewfinder } from "../../types/phoneCamera";

/** Android would take the sensor's largest size. iOS has no lag only at its default. */
const PICTURE_SIZE = Platform.select({ android: "1920x1440" });

const useSensedGravity = () =>
  useAnimatedSensor(SensorType.GRAVITY, { interval: 100 }).sensor;
const useGravity = Platform.OS === "android" ? useSensedGravity : () => null;

/** The front camera as a mirror, filling its parent. */
export default function CameraPreview({
  ref,
  onLive,
  onFailure,
}: CameraPreviewProps<Viewfinder>) {
  const [camera, setCamera] = useState<CameraView | null>(null);
  const gravity = useGravity();
  useImperativeHandle<Viewfinder | null, Viewfinder | null>(
    ref,
    () => camera && { camera, gravity: () => gravity?.get() },
    [camera, gravity],
  );

  return (
    <CameraView
      ref={setCamera}
      facing="front"
      mirror
      pictureSize={PICTURE_SIZE}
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
