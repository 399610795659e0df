import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** The whole of a phone's screen, and a centred phone-width column on anything wider. */
export default function Column({ children }: PropsWithChildren) {
  return (
    <View className="flex-1 items-center bg-line">
      <View
        role="main"
        className="w-full max-w-column flex-1 overflow-hidden bg-page web:shadow-float"
      >
        {children}
      </View>
    </View>
  );
}
