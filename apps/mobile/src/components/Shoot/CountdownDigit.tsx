import { useEffect, useState } from "react";
import { Animated, Easing, View } from "react-native";
import AppText from "../AppText";
import { useReducedMotion } from "../useReducedMotion";
import Lamps from "./Lamps";

/** Over long before the next digit, so that nothing is being drawn when the shutter fires. */
const LANDING_MS = 260;
const DIGITS = [3, 2, 1];

/** The 3-2-1. Its lamps go out towards the middle, which draws the eyes to the lens above it. */
export default function CountdownDigit({
  digit,
  height,
}: {
  digit: number;
  height: number;
}) {
  const [scale] = useState(() => new Animated.Value(1));
  const isReduced = useReducedMotion();

  useEffect(() => {
    if (isReduced) return;
    scale.setValue(1.25);
    Animated.timing(scale, {
      toValue: 1,
      duration: LANDING_MS,
      easing: Easing.out(Easing.back(1.5)),
      useNativeDriver: false,
    }).start();
  }, [digit, isReduced, scale]);

  const lit = DIGITS.map((each) => each <= digit);
  return (
    <View className="flex-1 flex-row items-center justify-center gap-3 overflow-hidden">
      <Lamps lit={lit} size={10} isOnWhite />
      <Animated.View
        role="timer"
        aria-label="Countdown"
        style={{ width: height * 0.8, transform: [{ scale }] }}
      >
        <AppText
          tone="ink"
          weight="bold"
          center
          allowFontScaling={false}
          style={{ fontSize: height, lineHeight: height }}
        >
          {digit}
        </AppText>
      </Animated.View>
      <Lamps lit={[...lit].reverse()} size={10} isOnWhite />
    </View>
  );
}
