import { Platform } from "react-native";

export const platform = Platform.OS === "ios" ? "ios" : "android";

/** An installed app is updated from its store. */
export const reloadApp: (() => void) | null = null;

/** Hears of each error that nothing caught. The system still handles it as it would have. */
export function onUncaughtError(listener: (error: unknown) => void): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    handle(error, isFatal);
  });
}
