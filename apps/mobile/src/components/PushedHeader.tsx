import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "./AppText";
import IconButton from "./IconButton";

/** What floats over a screen starts this far below the status bar, and so leaves Back in view. */
export const BELOW_HEADER = 64;

interface PushedHeaderProps {
  title: string;
  subtitle?: ReactNode;
  onBack: () => void;
  backIcon?: "arrow-back" | "close";
  backLabel?: string;
  /** An `IconButton`. */
  action?: ReactNode;
}

export default function PushedHeader({
  title,
  subtitle,
  onBack,
  backIcon = "arrow-back",
  backLabel = "Back",
  action,
}: PushedHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-2 border-b border-line bg-surface px-2 pb-1.5"
      style={{ paddingTop: top + 6 }}
    >
      <IconButton icon={backIcon} label={backLabel} onPress={onBack} />
      <View className="flex-1">
        <AppText role="heading" variant="section" center numberOfLines={1}>
          {title}
        </AppText>
        {subtitle}
      </View>
      <View className="min-w-touch">{action}</View>
    </View>
  );
}
