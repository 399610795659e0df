// What the system tells an app: whether it is in front, and which links it was opened with.
import { AppState, Linking } from "react-native";

/** Gives one of React Native's stand-ins real listeners. Returns how to tell them. */
function withListeners(module, event: string) {
  const listeners = new Set<(value) => void>();
  module.addEventListener = (name, listener) => {
    if (name === event) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (value) => [...listeners].forEach((listener) => listener(value));
}

const tellState = withListeners(AppState, "change");
const tellLink = withListeners(Linking, "url");
AppState.currentState = "active";

export function turnApp(state: "active" | "inactive" | "background"): void {
  AppState.currentState = state;
  tellState(state);
}

export const openLink = (url: string) => tellLink({ url });

export function launchWithLink(url: string): void {
  Linking.getInitialURL = async () => url;
}
