import { View } from "react-native";
import { COLORS } from "../../config/tokens";

interface LampsProps {
  lit: boolean[];
  size: number;
  /** What they count. Without it they are decoration. */
  label?: string;
}

/** A row of a booth's bulbs. */
export default function Lamps({ lit, size, label }: LampsProps) {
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
            backgroundColor: isLit ? COLORS.lamp : COLORS.inkSoft,
            boxShadow: isLit ? `0 0 ${size}px ${COLORS.lamp}` : undefined,
          }}
        />
      ))}
    </View>
  );
}
