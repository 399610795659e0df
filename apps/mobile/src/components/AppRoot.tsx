import type { PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Column from "./Column";
import Toasts from "./Toasts";

/** What surrounds every screen: gestures, the column and the toasts. */
export default function AppRoot({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <Column>
        {children}
        <Toasts />
      </Column>
    </GestureHandlerRootView>
  );
}
