import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** In a browser the other tabs only lie behind the open one, where the keyboard would still reach them. */
export default function TabScene({ children }: PropsWithChildren) {
  const focused = useIsFocused();
  return (
    <View className={`flex-1 ${focused ? "" : "web:invisible"}`}>
      {children}
    </View>
  );
}
