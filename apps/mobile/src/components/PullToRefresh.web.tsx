// react-native-web's RefreshControl does nothing.
import { useRef, useState, type TouchEvent } from "react";
import type { RefreshControlProps } from "react-native";
import Spinner from "./Spinner";

const GAP = 48;
/** The gap opens more slowly than the finger moves. */
const RESISTANCE = 2;

const COLUMN = { display: "flex", flexDirection: "column" } as const;

/** The list hands it itself as the child. */
export default function PullToRefresh({
  refreshing,
  onRefresh,
  children,
}: RefreshControlProps) {
  const startY = useRef<number | null>(null);
  const [pulled, setPulled] = useState(0);
  const gap = refreshing ? GAP : pulled;

  function handleStart({ currentTarget, touches }: TouchEvent) {
    const isAtTop = currentTarget.lastElementChild?.scrollTop === 0;
    startY.current = isAtTop ? (touches[0]?.clientY ?? null) : null;
  }

  function handleMove({ touches }: TouchEvent) {
    if (startY.current === null || !touches[0]) return;
    const distance = (touches[0].clientY - startY.current) / RESISTANCE;
    // A finger that goes up is scrolling.
    if (distance < 0) startY.current = null;
    setPulled(Math.max(0, Math.min(distance, GAP)));
  }

  function handleEnd() {
    if (pulled === GAP && !refreshing) void onRefresh?.();
    setPulled(0);
  }

  return (
    <div
      style={{ ...COLUMN, flex: 1, minHeight: 0 }}
      onTouchStart={handleStart}
      onTouchMove={handleMove}
      onTouchEnd={handleEnd}
      onTouchCancel={() => setPulled(0)}
    >
      {gap > 0 && (
        <div
          style={{
            ...COLUMN,
            justifyContent: "center",
            flexShrink: 0,
            height: gap,
            opacity: gap / GAP,
          }}
        >
          <Spinner label={refreshing ? "Refreshing" : undefined} />
        </div>
      )}
      {children}
    </div>
  );
}
