import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { ScreenFocus } from "../components/Overlay";
import PressArea from "../components/PressArea";

/** Tells a screen's sheets and controls whether it is on show. */
export default function Scene({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    // In a browser the other tabs only lie behind the open one, where the keyboard would still reach them.
    <View className={`flex-1 ${isFocused ? "" : "web:invisible"}`}>
      <ScreenFocus value={isFocused}>
        <PressArea place={isFocused}>{children}</PressArea>
      </ScreenFocus>
    </View>
  );
}
