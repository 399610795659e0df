import { shareAsync } from "expo-sharing";
import type { RefObject } from "react";
import type { ViewInstance } from "react-native";
import { captureRef } from "react-native-view-shot";

/** Offers a picture of the view to the share sheet, where phones keep Print. */
export async function printView(
  view: RefObject<ViewInstance | null>,
): Promise<void> {
  const path = await captureRef(view, { format: "png" });
  // iOS answers with a bare path.
  await shareAsync(path.replace(/^\//, "file:///"), {
    mimeType: "image/png",
    UTI: "public.png",
  });
}
