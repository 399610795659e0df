import type { Strip } from "@booth/protocol";
import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { useEffect, useEffectEvent, useState } from "react";
import {
  Animated,
  Easing,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS, COLUMN_WIDTH } from "../../config/tokens";
import { fitPicture } from "../../utils/fitPicture";
import { useMediaUri } from "../MediaContext";
import { useSettling } from "../PressArea";
import { useReducedMotion } from "../useReducedMotion";
import { openingFormat } from "./openingFormat";

const SLIDE_MS = 1600;
const HOLD_MS = 1800;
const FADE_MS = 250;
/** On a slower link than this, the strip's own screen is the better place to wait. */
const WAIT_MS = 5000;
const MARGIN = 16;
const SLOT_HEIGHT = 6;

interface StripRevealProps {
  /** Until it is known, the page is black. */
  strip?: Strip | null;
  onEnd: () => void;
}

/** The new strip slides out of a slot on black, rests, and gives way to its screen. A tap skips it. */
export default function StripReveal({ strip, onEnd }: StripRevealProps) {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const format = strip ? openingFormat(strip) : "print";
  const size = fitPicture(format, {
    width: Math.min(window.width, COLUMN_WIDTH) - 2 * MARGIN,
    height: window.height - top - bottom - 2 * MARGIN,
  });
  const { uri, failed } = useMediaUri(strip?.[format], { optional: true });
  const { isSettling } = useSettling();
  const isStill = useReducedMotion();
  const [isLoaded, setLoaded] = useState(false);
  const [slide] = useState(() => new Animated.Value(0));
  const [opacity] = useState(() => new Animated.Value(1));

  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (!isLoaded) {
      const timer = setTimeout(() => end(), failed ? 0 : WAIT_MS);
      return () => clearTimeout(timer);
    }
    const move = (value: Animated.Value, toValue: number, ms: number) =>
      Animated.timing(value, {
        toValue,
        duration: isStill ? 0 : ms,
        easing: Easing.out((time) => time ** 2),
        useNativeDriver: Platform.OS !== "web",
      });
    const reveal = Animated.sequence([
      move(slide, 1, SLIDE_MS),
      Animated.delay(HOLD_MS),
      move(opacity, 0, FADE_MS),
    ]);
    reveal.start(({ finished }) => finished && end());
    return () => reveal.stop();
  }, [isLoaded, failed, isStill, slide, opacity]);

  const translateY = slide.interpolate({
    inputRange: [0, 1],
    outputRange: [-size.height, 0],
  });
  return (
    // A screen reader goes straight to the screen below, which has the same picture.
    <Animated.View
      aria-hidden
      testID="reveal"
      onStartShouldSetResponder={() => !isSettling}
      onResponderRelease={onEnd}
      style={[
        StyleSheet.absoluteFill,
        {
          opacity,
          backgroundColor: COLORS.black,
          paddingTop: top,
          paddingBottom: bottom,
        },
      ]}
    >
      <StatusBar style="light" />
      {strip && (
        <View className="flex-1 items-center justify-center">
          <View
            className="rounded-full bg-white/25"
            style={{
              width: size.width + MARGIN,
              height: SLOT_HEIGHT,
              marginBottom: -SLOT_HEIGHT / 2,
            }}
          />
          <View className="overflow-hidden" style={size}>
            <Animated.View style={{ transform: [{ translateY }] }}>
              {uri && (
                <Image
                  source={uri}
                  cachePolicy="memory"
                  loading="eager"
                  onLoad={() => setLoaded(true)}
                  style={size}
                />
              )}
            </Animated.View>
          </View>
        </View>
      )}
    </Animated.View>
  );
}
