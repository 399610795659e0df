import { AppState } from "react-native";
import { onForegroundChange } from "./foreground";

/** Runs `act` now, or once the person is back to see it. */
export function whenInForeground(act: () => void): void {
  if (AppState.currentState !== "background") return act();
  const stop = onForegroundChange((active) => {
    if (!active) return;
    stop();
    act();
  });
}
