import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, BackHandler, Keyboard } from "react-native";

/** Takes the focus from a field that an overlay covers. */
export function useFocusReturn(isCovered: boolean): void {
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);
}

/** Props for the overlay on show. A screen reader leaves what is now hidden, and hears its name. */
export function useDialog(label: string, onClose: () => void) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    // The newest listener is asked first, so the navigator never hears this Back.
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return { accessibilityViewIsModal: true, onAccessibilityEscape: onClose };
}
