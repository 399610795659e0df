import { AppState } from "react-native";

export const isInForeground = () => AppState.currentState !== "background";

/** Reports the app coming to the front and leaving it. Returns a function that stops. */
export function onForegroundChange(
  listener: (active: boolean) => void,
): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    // iOS is "inactive" under a permission prompt, with the app still on show.
    if (state !== "inactive") listener(state === "active");
  });
  return () => subscription.remove();
}
