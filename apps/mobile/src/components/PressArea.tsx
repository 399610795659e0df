import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
} from "react";

/** Longer than a double tap, and shorter than it takes to read a new control and reach for it. */
const SETTLE_MS = 450;

/** Null outside the app's root, where a part is drawn on its own and nothing can replace it. */
const Place = createContext<string | null>(null);

/** Its controls count as new whenever `place` changes: a row that moved, a screen that was uncovered. */
export default function PressArea({
  place,
  children,
}: PropsWithChildren<{ place: string | number | boolean }>) {
  return <Place value={`${use(Place)}/${place}`}>{children}</Place>;
}

/**
 * A press that comes just after a control appeared, moved or was pressed was aimed at what was
 * there before. `unsettle` is for the control's own press.
 */
export function useSettling() {
  const place = use(Place);
  const [presses, setPresses] = useState(0);
  const [settledAs, setSettledAs] = useState<string | null>(null);
  const now = place && `${place} ${presses}`;
  useEffect(() => {
    if (!now) return;
    const timer = setTimeout(() => setSettledAs(now), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [now]);
  return {
    isSettling: settledAs !== now,
    unsettle: () => setPresses((count) => count + 1),
  };
}
