import {
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from "react";
import { Animated } from "react-native";
import { useReducedMotion } from "../useReducedMotion";

/** Springs its content in whenever someone new takes the seat. */
export default function SitDown({
  personId,
  children,
}: PropsWithChildren<{ personId: string | undefined }>) {
  const isReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const shownId = useRef(personId);

  useLayoutEffect(() => {
    const isNew = personId !== undefined && personId !== shownId.current;
    shownId.current = personId;
    if (!isNew || isReduced) return;
    scale.setValue(0.6);
    Animated.spring(scale, {
      toValue: 1,
      friction: 7,
      tension: 110,
      useNativeDriver: false,
    }).start();
  }, [personId, isReduced, scale]);

  return (
    <Animated.View
      collapsable={false}
      style={{ flex: 1, transform: [{ scale }] }}
    >
      {children}
    </Animated.View>
  );
}
