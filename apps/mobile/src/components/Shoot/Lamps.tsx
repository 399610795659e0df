import { View } from "react-native";
import { COLORS } from "../../config/tokens";

interface LampsProps {
  lit: boolean[];
  size: number;
  /** What they count. Without it they are decoration. */
  label?: string;
  isOnWhite?: boolean;
}

/** A row of a booth's bulbs. */
export default function Lamps({ lit, size, label, isOnWhite }: LampsProps) {
  const unlit = isOnWhite ? COLORS.line : COLORS.inkSoft;
  return (
    <View
      {...(label
        ? { accessible: true, role: "img", "aria-label": label }
        : { "aria-hidden": true })}
      className="flex-row justify-center"
      style={{ gap: size }}
    >
      {lit.map((isLit, index) => (
        <View
          key={index}
          style={{
            width: size,
            height: size,
            borderRadius: size,
            backgroundColor: isLit ? COLORS.lamp : unlit,
            boxShadow: isLit ? `0 0 ${size}px ${COLORS.lamp}` : undefined,
          }}
        />
      ))}
    </View>
  );
}
