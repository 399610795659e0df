import { useEffect, useState } from "react";
import { Animated, StyleSheet } from "react-native";
import { COLORS } from "../../config/tokens";
import { useReducedMotion } from "../useReducedMotion";

/** The camera is still choosing its frame, and an animation would compete with it. */
const HOLD_MS = 300;
const FADE_MS = 200;

/** Turns the page white for a moment each time that the shutter fires. */
export default function Flash({ isTaking }: { isTaking: boolean }) {
  const [opacity] = useState(() => new Animated.Value(0));
  const isReduced = useReducedMotion();

  useEffect(() => {
    if (!isTaking || isReduced) return;
    opacity.setValue(1);
    Animated.timing(opacity, {
      toValue: 0,
      delay: HOLD_MS,
      duration: FADE_MS,
      useNativeDriver: false,
    }).start();
  }, [isTaking, isReduced, opacity]);

  return (
    <Animated.View
      testID="flash"
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: COLORS.white, opacity, pointerEvents: "none" },
      ]}
    />
  );
}
