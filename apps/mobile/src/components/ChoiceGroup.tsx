import type { PropsWithChildren } from "react";
import { View } from "react-native";

interface ChoiceGroupProps extends PropsWithChildren {
  /** For screen readers. */
  label: string;
  className?: string;
}

/** Holds `ChoiceRow`s or `Radio`s of which one is chosen. */
export default function ChoiceGroup({
  label,
  className = "gap-3",
  children,
}: ChoiceGroupProps) {
  return (
    <View role="radiogroup" aria-label={label} className={className}>
      {children}
    </View>
  );
}
