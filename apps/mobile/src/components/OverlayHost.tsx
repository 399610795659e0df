import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useOverlays } from "./Overlay";
import OverlayLayer from "./OverlayLayer";
import PressArea from "./PressArea";
import { useFocusReturn } from "./overlayFocus";

/** Draws the newest open overlay, and puts all that it covers out of reach. */
export default function OverlayHost({ children }: PropsWithChildren) {
  const overlays = [...useOverlays()];
  const isCovered = overlays.length > 0;
  useFocusReturn(isCovered);
  return (
    <View className="flex-1">
      <View
        // Flattened, it would move its children to another parent each time that it was hidden.
        collapsable={false}
        aria-hidden={isCovered}
        inert={isCovered}
        className="flex-1"
      >
        <PressArea place={isCovered}>{children}</PressArea>
      </View>
      {overlays.slice(-1).map(([id, props]) => (
        <PressArea key={id} place={id}>
          <OverlayLayer {...props} />
        </PressArea>
      ))}
    </View>
  );
}
