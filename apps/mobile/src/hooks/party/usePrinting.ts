import { useRef } from "react";
import type { ViewInstance } from "react-native";
import { printView } from "../../services/device/sharing/printView";
import { useTask } from "../useTask";

export function usePrinting() {
  const view = useRef<ViewInstance>(null);
  return { view, ...useTask(() => printView(view)) };
}
