import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";
import Button from "./Button";
import Overlay from "./Overlay";
import PanelTitle from "./PanelTitle";

interface ConfirmDialogProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The act is under way, and can no longer be called off. */
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question before a step that can't be undone. React Native's `Alert` does nothing in a browser. */
export default function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive = false,
  busy = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  return (
    <Overlay
      visible={visible}
      label={title}
      placement="center"
      busy={busy}
      onClose={onCancel}
    >
      <View className="mx-6 mb-6 shrink rounded-sheet bg-surface">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-5 p-6"
        >
          <PanelTitle title={title} message={message} />
          {children}
          {/* Cancel comes first, so that it is what takes the keyboard's focus. */}
          <View className="flex-col-reverse gap-2">
            <Button
              label={cancelLabel}
              variant="soft"
              disabled={busy}
              onPress={onCancel}
            />
            <Button
              label={confirmLabel}
              variant={destructive ? "danger" : "accent"}
              busy={busy}
              onPress={onConfirm}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
