import { useEffect, useState } from "react";
import { Animated, Easing, View } from "react-native";
import AppText from "../AppText";
import { useReducedMotion } from "../useReducedMotion";

/** Over long before the next digit, so that nothing is being drawn when the shutter fires. */
const LANDING_MS = 260;
const DIGITS = [3, 2, 1];

interface CountdownDigitProps {
  /** Null in the moment before the 3. */
  digit: number | null;
  side: number;
}

/** The 3-2-1 over the viewfinder. It sits low, to leave the face in view. */
export default function CountdownDigit({ digit, side }: CountdownDigitProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const isReduced = useReducedMotion();

  useEffect(() => {
    if (isReduced || digit === null) return;
    scale.setValue(1.3);
    Animated.timing(scale, {
      toValue: 1,
      duration: LANDING_MS,
      easing: Easing.out(Easing.back(1.5)),
      useNativeDriver: false,
    }).start();
  }, [digit, isReduced, scale]);

  if (digit === null) return null;
  const disc = Math.round(side * 0.36);
  return (
    <View className="absolute inset-0 items-center justify-end gap-3 pb-4">
      <Animated.View style={{ transform: [{ scale }] }}>
        <View
          role="timer"
          aria-label="Countdown"
          className="items-center justify-center rounded-full border-4 border-accentBright bg-black/70"
          style={{ width: disc, height: disc }}
        >
          <AppText
            tone="white"
            weight="bold"
            allowFontScaling={false}
            style={{ fontSize: disc * 0.64, lineHeight: disc * 0.8 }}
          >
            {digit}
          </AppText>
        </View>
      </Animated.View>
      <View className="flex-row gap-1.5">
        {DIGITS.map((each) => (
          <View
            key={each}
            className={`h-1 w-6 rounded-full ${each >= digit ? "bg-accentBright" : "bg-white/60"}`}
          />
        ))}
      </View>
    </View>
  );
}
