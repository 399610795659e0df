import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "./Button";
import Overlay from "./Overlay";
import PanelTitle from "./PanelTitle";

interface SheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  cancelLabel?: string;
  /** Its act is under way, and can no longer be called off. */
  busy?: boolean;
  /** The main action. It stays in view while the content scrolls. */
  footer?: ReactNode;
}

export default function Sheet({
  visible,
  title,
  subtitle,
  onClose,
  cancelLabel = "Cancel",
  busy = false,
  footer,
  children,
}: SheetProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      visible={visible}
      label={title}
      placement="bottom"
      busy={busy}
      onClose={onClose}
    >
      <View
        className="shrink rounded-t-sheet bg-surface"
        style={{ paddingBottom: Math.max(bottom, 16) }}
      >
        <View className="my-3 h-1 w-10 self-center rounded-full bg-line" />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-5 pb-2"
        >
          <PanelTitle title={title} message={subtitle} />
          {children}
        </ScrollView>
        <View className="gap-2 px-5 pt-2">
          {footer}
          <Button
            label={cancelLabel}
            variant="soft"
            disabled={busy}
            onPress={onClose}
          />
        </View>
      </View>
    </Overlay>
  );
}
