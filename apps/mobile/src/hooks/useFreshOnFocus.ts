import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { client } from "../services/appClient";
import { onForegroundChange } from "../services/device/system/foreground";

/**
 * Runs `refresh` when its screen comes to the front, and then whenever the app or the network comes
 * back, or another device of mine changes which strips I see.
 */
export function useFreshOnFocus(refresh: () => unknown): void {
  useFocusEffect(
    useCallback(() => {
      const refreshIf = (isBack: boolean) => void (isBack && refresh());
      const stops = [
        onForegroundChange(refreshIf),
        client.realtime.connection.on(refreshIf),
        client.realtime.on("strips:changed", () => refresh()),
      ];
      refresh();
      return () => stops.forEach((stop) => stop());
    }, [refresh]),
  );
}
