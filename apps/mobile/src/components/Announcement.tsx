import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader speak each new text. It shows nothing. */
export default function Announcement({ text }: { text: string }) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return null;
}
