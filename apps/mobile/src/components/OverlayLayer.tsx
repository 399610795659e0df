import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDialog } from "./overlayFocus";
import { useSettling } from "./PressArea";
import Rise from "./Rise";

export interface OverlayProps extends PropsWithChildren {
  label: string;
  placement: "bottom" | "center" | "full";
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
      {placement === "full" ? (
        children
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          className={`w-full max-w-column flex-1 self-center overflow-hidden ${placement === "bottom" ? "justify-end" : "justify-center"}`}
          style={{ paddingTop: top + 24 }}
        >
          <Rise>{children}</Rise>
        </KeyboardAvoidingView>
      )}
    </View>
  );
}
