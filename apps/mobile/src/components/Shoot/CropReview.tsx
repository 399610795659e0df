import { COVER, cropFor, PRINT, type Focus, type Rect } from "@booth/protocol";
import { Image } from "expo-image";
import { useState } from "react";
import {
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from "react-native";
import { COLORS } from "../../config/tokens";
import type { ShownPicture } from "../../types/shoot";
import { cropViewOf, dragFocus } from "../../utils/cropView";
import { placeAt } from "../Strip/placeAt";
import CellTag from "./CellTag";
import CropCorners from "./CropCorners";
import Toned from "../Look/Toned";

const STEP = 0.1;
const ARROWS: Record<string, number> = {
  ArrowLeft: -STEP,
  ArrowUp: -STEP,
  ArrowRight: STEP,
  ArrowDown: STEP,
};
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Dims all of the square but `rect`. Where two of these lie on each other, nothing is kept. */
function Shade({ rect, side }: { rect: Rect; side: number }) {
  const around = {
    x: rect.x - side,
    y: rect.y - side,
    width: rect.width + 2 * side,
    height: rect.height + 2 * side,
  };
  return (
    <View
      className="border-black/40"
      style={[placeAt(around, 1), { borderWidth: side }]}
    />
  );
}

interface CropReviewProps {
  picture: ShownPicture;
  side: number;
  onMove: (focus: Focus) => void;
}

/** My picture as the cover keeps it, with the print's crop marked. A drag or the arrow keys move both. */
export default function CropReview({ picture, side, onMove }: CropReviewProps) {
  const [drag, setDrag] = useState<{ from: Focus; focus: Focus } | null>(null);
  const [isNudging, setIsNudging] = useState(false);
  // Until then my mirror shows through, so that the cell does not blink at the shutter.
  const [isLoaded, setIsLoaded] = useState(false);
  const focus = drag?.focus ?? picture.focus;
  const view = cropViewOf(picture, focus, side);
  const { travel } = view;
  const axis = Math.abs(travel.x) > Math.abs(travel.y) ? "x" : "y";

  const pointOf = ({ nativeEvent }: GestureResponderEvent) => ({
    x: nativeEvent.pageX,
    y: nativeEvent.pageY,
  });
  function handleGrab(event: GestureResponderEvent) {
    setDrag({ from: pointOf(event), focus });
    // Keeps Android's scroll view from taking the drag.
    return true;
  }
  function handleDrag(event: GestureResponderEvent) {
    if (!drag) return;
    const { x, y } = pointOf(event);
    const moved = { x: x - drag.from.x, y: y - drag.from.y };
    setDrag({ ...drag, focus: dragFocus(picture.focus, travel, moved) });
  }
  function handleDrop() {
    onMove(focus);
    setDrag(null);
  }
  function nudge(by: number) {
    onMove({ ...focus, [axis]: Math.min(1, Math.max(0, focus[axis] + by)) });
  }
  function handleKeyDown(event: KeyboardEvent) {
    const by = ARROWS[event.key];
    if (by === undefined) return;
    event.preventDefault();
    setIsNudging(true);
    nudge(by);
  }
  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    nudge(nativeEvent.actionName === "increment" ? STEP : -STEP);
  }

  const showsGuides = drag !== null || isNudging;
  // At rest the cover's crop fills the cell.
  const kept = cropFor(picture, COVER.cells[0], focus);
  const inCell = ({ x, y, width, height }: Rect) =>
    placeAt({ x: x - kept.x, y: y - kept.y, width, height }, side / kept.width);
  const print = placeAt(view.print, 1);
  const percent = Math.round(focus[axis] * 100);
  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label="Your cut's crop"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={`${percent}% from the ${axis === "x" ? "left" : "top"}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      onKeyDown={handleKeyDown}
      onBlur={() => setIsNudging(false)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrab}
      onResponderMove={handleDrag}
      onResponderRelease={handleDrop}
      onResponderTerminate={handleDrop}
      className="absolute inset-0 overflow-hidden web:cursor-grab web:touch-none web:select-none web:-outline-offset-4"
    >
      <View
        className="flex-1"
        style={[
          { pointerEvents: "none" },
          showsGuides && { backgroundColor: COLORS.black },
        ]}
      >
        <Toned>
          <Image
            source={picture.uri}
            accessibilityLabel=""
            contentFit="fill"
            cachePolicy="memory"
            onLoad={() => setIsLoaded(true)}
            style={[
              showsGuides
                ? placeAt(view.picture, 1)
                : inCell({ ...picture, x: 0, y: 0 }),
              isLoaded && { backgroundColor: COLORS.white },
            ]}
          />
        </Toned>
        {!showsGuides && (
          <CropCorners
            style={inCell(cropFor(picture, PRINT.cells[0], focus))}
          />
        )}
        {showsGuides && (
          <>
            <Shade rect={view.cover} side={side} />
            <Shade rect={view.print} side={side} />
            <View
              className="border border-white"
              style={placeAt(view.cover, 1)}
            />
            <View
              className="flex-row items-end justify-end border-2 border-dashed border-accentBright p-1"
              style={print}
            >
              <View>
                <CellTag accent text="Print" />
              </View>
            </View>
          </>
        )}
      </View>
    </View>
  );
}
