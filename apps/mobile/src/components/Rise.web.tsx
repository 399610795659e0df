import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** In CSS, so that a browser's first screen does not wait for `Animated`. */
export default function Rise({ children }: PropsWithChildren) {
  return (
    <View className="shrink web:motion-safe:animate-rise">{children}</View>
  );
}
