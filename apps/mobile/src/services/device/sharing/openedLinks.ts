import { Linking } from "react-native";

/** Reports each link that is opened while the app runs. Resolves after the one that launched it. */
export async function watchOpenedLinks(
  listener: (url: string) => void,
): Promise<void> {
  Linking.addEventListener("url", ({ url }) => listener(url));
  const url = await Linking.getInitialURL();
  if (url) listener(url);
}
