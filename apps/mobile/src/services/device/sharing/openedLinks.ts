import { Linking } from "react-native";

/** Reports the link that launched the app, and each one that is opened while it runs. */
export function watchOpenedLinks(listener: (url: string) => void): void {
  void Linking.getInitialURL().then((url) => url && listener(url));
  Linking.addEventListener("url", ({ url }) => listener(url));
}
