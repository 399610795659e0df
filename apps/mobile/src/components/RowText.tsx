import type { ComponentProps } from "react";
import { View } from "react-native";
import AppText from "./AppText";

/** A row's label, over a muted line. */
export default function RowText({
  description,
  ...label
}: ComponentProps<typeof AppText> & { description?: string }) {
  return (
    <View className="flex-1">
      <AppText {...label} />
      {description ? (
        <AppText variant="small" tone="muted">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}
