import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Whether the person prefers less motion. It is true until the device has answered. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  }, []);
  return isReduced;
}
