import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView, Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Rise from "./Rise";

interface OverlayProps extends PropsWithChildren {
  visible: boolean;
  label: string;
  placement: "bottom" | "center";
  /** Called for a tap on the scrim, Android's Back and Escape. */
  onClose: () => void;
}

/** The scrim and placing that sheets and dialogs share. It goes at once, so what follows is never blocked. */
export default function Overlay({
  visible,
  label,
  placement,
  onClose,
  children,
}: OverlayProps) {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      visible={visible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        className="absolute inset-0 bg-scrim"
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        className={`w-full max-w-column flex-1 self-center ${placement === "bottom" ? "justify-end" : "justify-center"}`}
        style={{ paddingTop: top + 24 }}
      >
        <Rise>{children}</Rise>
      </KeyboardAvoidingView>
    </Modal>
  );
}
