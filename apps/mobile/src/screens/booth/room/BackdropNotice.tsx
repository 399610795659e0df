import { View } from "react-native";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import { useShootSession } from "../../../hooks/shoot/useShoot";
import type { ShootParts } from "../../../types/shoot";
import { backdropWords } from "../../../utils/words/backdropWords";

/** Says whether my cut has the backdrop or my room, and offers the other. */
export default function BackdropNotice(parts: ShootParts) {
  const { keepRoom, addBackdrop } = useShootSession();
  const words = backdropWords(parts);
  if (!words) return null;
  const isOnBlack = parts.room.booth.state === "shooting";
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <AppText
        variant="caption"
        tone={isOnBlack ? "line" : "muted"}
        center={!words.action}
        aria-live="polite"
        className="min-w-24 flex-1"
      >
        {words.message}
      </AppText>
      {words.action && (
        <Button
          // A button whose meaning changes ignores presses for a moment, as a new one does.
          key={words.action}
          label={words.action}
          variant={isOnBlack ? "glass" : "outline"}
          compact
          onPress={parts.controls.keepRoom ? keepRoom : addBackdrop}
        />
      )}
    </View>
  );
}
