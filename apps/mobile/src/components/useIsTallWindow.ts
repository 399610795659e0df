import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const TALL = 740;

/** There is height to spare once the cover is as wide as the page. */
export function useIsTallWindow(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom >= TALL;
}
