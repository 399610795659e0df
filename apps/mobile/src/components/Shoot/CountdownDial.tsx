import { useEffect, useState } from "react";
import { Animated, Easing, View } from "react-native";
import AppText from "../AppText";
import Icon from "../Icon";
import { useReducedMotion } from "../useReducedMotion";
import Dial from "./Dial";

/** Over long before the next digit, so that nothing is being drawn when the shutter fires. */
const LANDING_MS = 260;
const DIGITS = [3, 2, 1];

/** The 3-2-1. `digit` is null in the moment before the 3, and 0 while the picture is taken. */
export default function CountdownDial({ digit }: { digit: number | null }) {
  const [scale] = useState(() => new Animated.Value(1));
  const isReduced = useReducedMotion();

  useEffect(() => {
    if (isReduced || !digit) return;
    scale.setValue(1.4);
    Animated.timing(scale, {
      toValue: 1,
      duration: LANDING_MS,
      easing: Easing.out(Easing.back(1.5)),
      useNativeDriver: false,
    }).start();
  }, [digit, isReduced, scale]);

  return (
    <Dial
      size={140}
      lit={DIGITS.map((each) => digit !== null && each >= digit)}
    >
      {digit === null && <Icon name="camera" size={48} tone="white" />}
      {digit === 0 && <View className="size-28 rounded-full bg-white" />}
      {digit ? (
        <Animated.View
          role="timer"
          aria-label="Countdown"
          style={{ transform: [{ scale }] }}
        >
          <AppText
            tone="white"
            weight="bold"
            allowFontScaling={false}
            style={{ fontSize: 88, lineHeight: 104 }}
          >
            {digit}
          </AppText>
        </Animated.View>
      ) : null}
    </Dial>
  );
}
