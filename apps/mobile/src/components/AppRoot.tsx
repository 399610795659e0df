import type { PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Column from "./Column";
import OverlayHost from "./OverlayHost";
import Toasts from "./Toasts";

/** What surrounds every screen: gestures, the column, sheets, dialogs and the toasts. */
export default function AppRoot({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <OverlayHost>
        <Column>{children}</Column>
      </OverlayHost>
      <Toasts />
    </GestureHandlerRootView>
  );
}
