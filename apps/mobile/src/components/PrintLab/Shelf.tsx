import type { PropsWithChildren } from "react";
import { View } from "react-native";
import AppText from "../AppText";

interface ShelfProps extends PropsWithChildren {
  title: string;
  note: string;
}

/** A titled group of tiles, two to a row. */
export default function Shelf({ title, note, children }: ShelfProps) {
  return (
    <View className="mt-2 gap-3">
      <View>
        <AppText role="heading" aria-level={2} variant="section">
          {title}
        </AppText>
        <AppText variant="small" tone="muted">
          {note}
        </AppText>
      </View>
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {children}
      </View>
    </View>
  );
}
