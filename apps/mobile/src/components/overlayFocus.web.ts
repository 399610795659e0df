import { useEffect, useEffectEvent, useLayoutEffect, useRef } from "react";

/** Gives the focus back to the control that opened an overlay. */
export function useFocusReturn(isCovered: boolean): void {
  const opener = useRef<Element | null>(null);
  useLayoutEffect(() => {
    if (isCovered) opener.current = document.activeElement;
  }, [isCovered]);
  useEffect(() => {
    const isFocusLost = document.activeElement === document.body;
    if (!isCovered && isFocusLost && opener.current instanceof HTMLElement)
      opener.current.focus({ preventScroll: true });
  }, [isCovered]);
}

/** Props for the overlay on show. Its first control takes the focus, and Escape closes it. */
export function useDialog(_label: string, onClose: () => void) {
  const ref = useRef<HTMLElement>(null);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    ref.current
      ?.querySelector<HTMLElement>("[tabindex='0']")
      ?.focus({ preventScroll: true });
    const handleKey = ({ key, repeat }: KeyboardEvent) => {
      if (key === "Escape" && !repeat) close();
    };
    // On the way down, because a text field keeps its keys to itself.
    document.addEventListener("keydown", handleKey, true);
    return () => document.removeEventListener("keydown", handleKey, true);
  }, []);
  return { ref };
}
