import { useEffect, useState, type PropsWithChildren } from "react";
import { AccessibilityInfo, Animated, Easing } from "react-native";

const RISE = 32;

/** Lifts its content into place as it appears, unless the person prefers less motion. */
export default function Rise({ children }: PropsWithChildren) {
  const [offset] = useState(() => new Animated.Value(RISE));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(offset, {
        toValue: 0,
        duration: reduced ? 0 : 180,
        easing: Easing.out((time) => time ** 3),
        useNativeDriver: false,
      }).start(),
    );
  }, [offset]);

  return (
    <Animated.View
      style={{ flexShrink: 1, transform: [{ translateY: offset }] }}
    >
      {children}
    </Animated.View>
  );
}
