import { RefreshControl, type RefreshControlProps } from "react-native";
import { COLORS } from "../config/tokens";

/** A list's `refreshControl`. On Android the list hands it a style and itself as the child. */
export default function PullToRefresh(props: RefreshControlProps) {
  return (
    <RefreshControl
      {...props}
      tintColor={COLORS.accentBright}
      colors={[COLORS.accentBright]}
    />
  );
}
