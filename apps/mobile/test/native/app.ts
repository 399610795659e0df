// What the system tells an app: whether it is in front, and which links it was opened with.
import { AppState, Linking } from "react-native";

/** Gives one of React Native's stand-ins real listeners.  */
function withListeners(module, event: string) {
  const listeners = new Set<(value) => void>();
  module.addEventListener = (name, listener) => {
    if (name === event) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

const stateListeners = withListeners(AppState, "change");
const linkListeners = withListeners(Linking, "url");
AppState.currentState = "active";

export function turnApp(state: "active" | "inactive" | "background"): void {
  AppState.currentState = state;
  for (const listener of [...stateListeners]) listener(state);
}

export function openLink(url: string): void {
  for (const listener of linkListeners) listener({ url });
}

export function launchWithLink(url: string | null): void {
  linkListeners.clear();
  Linking.getInitialURL = async () => url;
}
