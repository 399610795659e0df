import { useCallback, useSyncExternalStore } from "react";
import type { Signal } from "../utils/signal";

/** A service's state, read again each time that it signals a change. */
export function useSignal<State>(
  changed: Pick<Signal, "on">,
  read: () => State,
) {
  const subscribe = useCallback(
    (notify: () => void) => changed.on(notify),
    [changed],
  );
  return useSyncExternalStore(subscribe, read);
}
