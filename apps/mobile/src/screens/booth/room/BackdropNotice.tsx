import { View } from "react-native";
import AppText from "../../../components/AppText";
import Touchable from "../../../components/Touchable";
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
    <View className="flex-row items-center justify-center gap-x-2">
      <AppText
        variant="caption"
        weight="regular"
        tone={isOnBlack ? "line" : "muted"}
        center={!words.action}
        aria-live="polite"
        className="shrink py-1"
      >
        {words.message}
      </AppText>
      {words.action && (
        <Touchable
          // A button whose meaning changes ignores presses for a moment, as a new one does.
          key={words.action}
          onPress={() => (parts.controls.keepRoom ? keepRoom() : addBackdrop())}
          className="min-h-touch max-w-[50%] justify-center rounded-control px-1"
        >
          <AppText
            variant="caption"
            weight="semibold"
            tone={isOnBlack ? "white" : "ink"}
            className="underline"
          >
            {words.action}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
