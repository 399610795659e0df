import { useEffect, useState, type PropsWithChildren } from "react";
import {
  AccessibilityInfo,
  Animated,
  Easing,
  KeyboardAvoidingView,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDialog } from "./overlayFocus";
import { useSettling } from "./PressArea";

const RISE = 32;

export interface OverlayProps extends PropsWithChildren {
  label: string;
  placement: "bottom" | "center";
  /** Its act is under way and can no longer be called off, so nothing closes it. */
  busy: boolean;
  /** Called for a tap on the scrim, Android's Back, Escape and VoiceOver's escape. */
  onClose: () => void;
}

/** The scrim and placing that sheets and dialogs share. It goes at once, so what follows is never blocked. */
export default function OverlayLayer({
  label,
  placement,
  busy,
  onClose,
  children,
}: OverlayProps) {
  const { top } = useSafeAreaInsets();
  const { isSettling } = useSettling();
  const handleClose = () => void (busy || onClose());
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      {...useDialog(label, handleClose)}
      className="absolute inset-0"
    >
      <View
        className="absolute inset-0 bg-scrim"
        onStartShouldSetResponder={() => !isSettling}
        onResponderRelease={handleClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        className={`w-full max-w-column flex-1 self-center overflow-hidden ${placement === "bottom" ? "justify-end" : "justify-center"}`}
        style={{ paddingTop: top + 24 }}
      >
        <Rise>{children}</Rise>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Lifts its content into place as it appears, unless the person prefers less motion. */
function Rise({ children }: PropsWithChildren) {
  const [offset] = useState(() => new Animated.Value(RISE));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(offset, {
        toValue: 0,
        duration: reduced ? 0 : 180,
        easing: Easing.out((time) => time ** 3),
        useNativeDriver: false,
      }).start(),
    );
  }, [offset]);

  return (
    <Animated.View
      style={{ flexShrink: 1, transform: [{ translateY: offset }] }}
    >
      {children}
    </Animated.View>
  );
}
