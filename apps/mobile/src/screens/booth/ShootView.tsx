import { useState } from "react";
import { View, type LayoutChangeEvent, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import CameraPreview from "../../components/Shoot/CameraPreview";
import Flash from "../../components/Shoot/Flash";
import { COLORS, RADII } from "../../config/tokens";
import { useCamera, useShoot } from "../../hooks/shoot/useShoot";
import type { BoothRoom } from "../../types/booth";
import { isCameraProblem, showsPreview } from "../../utils/words/cameraWords";
import CameraDock from "./shoot/CameraDock";
import DockSquare from "./shoot/DockSquare";
import ShootControls from "./shoot/ShootControls";
import ShootHeader from "./shoot/ShootHeader";
import StageSquare from "./shoot/StageSquare";

const GUTTER = 16;
const DOCK_SIDE = 72;

// Styles, not classes: a change of classes can make NativeWind remount a view, and the camera in it.
const LOOKS = {
  dock: {
    page: {
      backgroundColor: COLORS.surface,
      borderTopWidth: 1,
      borderColor: COLORS.line,
      paddingTop: 12,
    },
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: 12,
      minHeight: DOCK_SIDE,
    },
    square: { borderRadius: RADII.card, backgroundColor: COLORS.fill },
  },
  viewer: {
    page: { flex: 1, gap: 12, backgroundColor: COLORS.black },
    row: { flex: 1, alignItems: "center", justifyContent: "center" },
    square: { borderRadius: RADII.photo, backgroundColor: COLORS.ink },
  },
} satisfies Record<string, Record<string, ViewStyle>>;

/**
 * A dock under the waiting view, which becomes the whole page at the fill. The camera keeps its
 * place in the tree through that change, so it is warm when the countdown starts.
 */
export default function ShootView({ room }: { room: BoothRoom }) {
  const shoot = useShoot();
  const { stage } = shoot;
  const { preview } = useCamera();
  const insets = useSafeAreaInsets();
  const [largestSide, setLargestSide] = useState(DOCK_SIDE);

  const isShooting = room.booth.state === "shooting";
  const look = isShooting ? LOOKS.viewer : LOOKS.dock;
  const side = isShooting ? largestSide : DOCK_SIDE;
  const isCovered = stage === "review" || stage === "locked";
  const parts = { room, shoot };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setLargestSide(Math.floor(Math.min(layout.width, layout.height)));
  }

  return (
    <View
      collapsable={false}
      // A phone's browser can be turned on its side.
      className="web:overflow-y-auto"
      style={[
        look.page,
        isShooting && { paddingTop: insets.top },
        { paddingBottom: Math.max(insets.bottom, 12) },
      ]}
    >
      {isShooting && <ShootHeader {...parts} />}
      <View
        collapsable={false}
        onLayout={handleLayout}
        className="web:min-h-48"
        style={[look.row, { marginHorizontal: GUTTER }]}
      >
        <View
          collapsable={false}
          style={[
            look.square,
            { width: side, height: side, overflow: "hidden" },
            isShooting && isCovered && { borderRadius: 0 },
            // The advice needs the room.
            !isShooting && isCameraProblem(shoot.camera) && { display: "none" },
          ]}
        >
          {showsPreview(shoot.camera) && (
            <CameraPreview key={shoot.cameraOpening} {...preview} />
          )}
          {isShooting ? (
            <StageSquare {...parts} side={side} />
          ) : (
            <DockSquare {...parts} />
          )}
        </View>
        {!isShooting && <CameraDock {...parts} />}
      </View>
      {isShooting && <ShootControls {...parts} />}
      {isShooting && <Flash isTaking={stage === "taking"} />}
    </View>
  );
}
