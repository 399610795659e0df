import { View } from "react-native";
import Button from "../../../components/Button";
import CountdownDial from "../../../components/Shoot/CountdownDial";
import { useOnline } from "../../../hooks/useOnline";
import { useShootSession } from "../../../hooks/shoot/useShoot";
import type { ShootParts } from "../../../types/shoot";
import LockedControls from "./LockedControls";
import PosingControls from "./PosingControls";
import ReviewControls from "./ReviewControls";
import RoundControls from "./RoundControls";

export default function ShootControls(parts: ShootParts) {
  const { stage, countdown } = parts.shoot;
  const { cancelOwnCountdown, takeCamera } = useShootSession();
  const isOnline = useOnline();
  return (
    // As high as the fullest set, so that the square stays put from the countdown to the review.
    <View className="min-h-[196px] justify-end gap-2.5 px-4">
      <RoundControls {...parts} />
      {(stage === "gathering" || stage === "empty") && (
        <PosingControls {...parts} />
      )}
      {stage === "review" && <ReviewControls {...parts} />}
      {stage === "locked" && <LockedControls {...parts} />}
      {(stage === "posing" || stage === "counting" || stage === "taking") && (
        <View className="grow gap-2.5">
          <CountdownDial
            digit={stage === "taking" ? 0 : (countdown?.digit ?? null)}
          />
          {countdown?.kind === "own" && (
            <Button
              label="Cancel"
              variant="glass"
              compact
              className="min-w-32 self-center"
              onPress={cancelOwnCountdown}
            />
          )}
        </View>
      )}
      {stage === "elsewhere" && (
        <Button
          label="Shoot here"
          icon="camera-outline"
          disabled={!isOnline}
          onPress={takeCamera}
        />
      )}
    </View>
  );
}
