import { createContext, use, useId, useLayoutEffect } from "react";
import { create } from "zustand";
import type { OverlayProps } from "./OverlayLayer";

/** Whether the screen around this point is the one on show. */
export const ScreenFocus = createContext(true);

/** The open sheets and dialogs by id, oldest first. */
export const useOverlays = create<ReadonlyMap<string, OverlayProps>>(
  () => new Map(),
);

function put(id: string, props: OverlayProps | null): void {
  const overlays = new Map(useOverlays.getState());
  if (props) overlays.set(id, props);
  else if (!overlays.delete(id)) return;
  useOverlays.setState(overlays, true);
}

/**
 * Has `OverlayHost` draw a sheet or dialog at the app's root. React Native's `Modal` would freeze
 * iOS if it opened while anything else was presented, such as the share sheet.
 */
export default function Overlay({
  visible,
  ...props
}: OverlayProps & { visible: boolean }) {
  const id = useId();
  const isShown = use(ScreenFocus) && visible;
  useLayoutEffect(() => put(id, isShown ? props : null));
  useLayoutEffect(() => () => put(id, null), [id]);
  return null;
}
