import { View } from "react-native";
import Button from "../../../components/Button";
import SeatDial from "../../../components/Shoot/SeatDial";
import Tool from "../../../components/Shoot/Tool";
import { useOnline } from "../../../hooks/useOnline";
import { useCamera, useShootSession } from "../../../hooks/shoot/useShoot";
import type { ShootParts } from "../../../types/shoot";
import { isCameraProblem } from "../../../utils/words/cameraWords";
import { isReady } from "../../../utils/shootSeats";
import AgainTogetherTool from "./AgainTogetherTool";

/** The ways to a first picture. */
export default function PosingControls(parts: ShootParts) {
  const { camera, countdown } = parts.shoot;
  const { askForCamera, startOwnCountdown } = useShootSession();
  const { chooseFromLibrary, help } = useCamera();
  const isOffline = !useOnline();

  if (isCameraProblem(camera)) {
    return (
      <>
        <View className="flex-row justify-center">
          {camera === "denied" && help.openSettings && (
            <Tool
              label="Open Settings"
              icon="settings-outline"
              disabled={false}
              onPress={help.openSettings}
            />
          )}
          {camera !== "insecure" && (
            <Tool
              label="Try the camera"
              icon="camera-outline"
              // A prompt never comes up during a countdown.
              disabled={countdown !== null}
              onPress={askForCamera}
            />
          )}
          <AgainTogetherTool {...parts} />
        </View>
        <Button
          label="Choose from library"
          icon="images-outline"
          variant={isOffline ? "glass" : "accent"}
          disabled={isOffline}
          onPress={chooseFromLibrary}
        />
      </>
    );
  }

  const needsPermission = camera === "unasked" || camera === "asking";
  const canShoot = !isOffline && camera === "live";
  const { seats, shutterAt } = parts.room.booth;
  return (
    <>
      {shutterAt === null && !needsPermission && (
        <SeatDial seats={seats.map(isReady)} word="ready" />
      )}
      <View className="flex-row justify-center">
        <Tool
          label="Choose from library"
          icon="images-outline"
          disabled={isOffline}
          onPress={chooseFromLibrary}
        />
        <AgainTogetherTool {...parts} />
      </View>
      {needsPermission ? (
        <Button
          label="Get camera ready"
          icon="camera-outline"
          busy={camera === "asking"}
          onPress={askForCamera}
        />
      ) : (
        shutterAt !== null && (
          <Button
            label="Start my 3-2-1"
            icon="timer-outline"
            variant={canShoot ? "accent" : "glass"}
            disabled={!canShoot}
            onPress={startOwnCountdown}
          />
        )
      )}
    </>
  );
}
