import type { PropsWithChildren } from "react";
import { View } from "react-native";

interface ConcealedProps extends PropsWithChildren {
  when: boolean;
  className?: string;
}

/** Takes its content out of sight and reach but keeps its space, so that nothing around it moves. */
export default function Concealed({
  when,
  className = "",
  children,
}: ConcealedProps) {
  return (
    <View
      aria-hidden={when}
      collapsable={false}
      className={`${className} ${when ? "web:invisible" : ""}`}
      style={{ opacity: when ? 0 : 1, pointerEvents: when ? "none" : "auto" }}
    >
      {children}
    </View>
  );
}
