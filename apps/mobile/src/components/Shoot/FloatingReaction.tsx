import type { Reaction } from "@booth/protocol";
import { useEffect, useState } from "react";
import { Animated, Easing } from "react-native";
import { REACTION_MS } from "../../config/tokens";
import { useReducedMotion } from "../useReducedMotion";
import ReactionMark, { REACTIONS } from "./ReactionMark";

/** Up either side of the face, and apart, so that reactions in a row don't hide each other. */
const LANES = [0.04, 0.76, 0.14, 0.66];

interface FloatingReactionProps {
  reaction: Reaction;
  sender: string;
  serial: number;
  side: number;
}

/** Rises through its sender's cell and fades. With less motion preferred it stands still. */
export default function FloatingReaction({
  reaction,
  sender,
  serial,
  side,
}: FloatingReactionProps) {
  const [progress] = useState(() => new Animated.Value(0));
  const isReduced = useReducedMotion();
  useEffect(() => {
    if (isReduced) return;
    const rise = Animated.timing(progress, {
      toValue: 1,
      duration: REACTION_MS,
      easing: Easing.out(Easing.poly(2)),
      useNativeDriver: false,
    });
    rise.start();
    return () => rise.stop();
  }, [isReduced, progress]);

  const along = (inputRange: number[], outputRange: number[]) =>
    progress.interpolate({ inputRange, outputRange });
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${REACTIONS[reaction].name} from ${sender}`}
      style={{
        position: "absolute",
        left: side * (LANES[serial % LANES.length] ?? 0),
        top: side * 0.68,
        pointerEvents: "none",
        opacity: along([0, 0.85, 1], [1, 1, 0]),
        transform: [
          { translateY: along([0, 1], [0, -side * 0.62]) },
          { scale: along([0, 0.2, 1], [0.8, 1.2, 1]) },
          { rotate: serial % 2 ? "-10deg" : "10deg" },
        ],
      }}
    >
      <ReactionMark reaction={reaction} size={side * 0.2} />
    </Animated.View>
  );
}
