import nativewind from "nativewind/preset";
import type { Config } from "tailwindcss";
import {
  COLORS,
  COLUMN_WIDTH,
  RADII,
  SHADOWS,
  TOUCH_TARGET,
} from "./src/config/tokens";

const mapValues = <From, To>(
  record: Record<string, From>,
  map: (value: From) => To,
) =>
  Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, map(value)]),
  );

export default {
  content: ["./App.tsx", "./src/{components,navigation,screens}/**/*.{ts,tsx}"],
  presets: [nativewind],
  theme: {
    colors: { ...COLORS, transparent: "transparent" },
    boxShadow: mapValues(
      SHADOWS,
      ({ y, blur, opacity }) =>
        `0px ${y}px ${blur}px rgba(0, 0, 0, ${opacity})`,
    ),
    elevation: mapValues(SHADOWS, ({ elevation }) => `${elevation}`),
    extend: {
      keyframes: {
        drop: { from: { transform: "translateY(-120%)" } },
        rise: { from: { transform: "translateY(32px)" } },
      },
      animation: { drop: "drop 700ms ease-out", rise: "rise 180ms ease-out" },
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
      maxWidth: { column: `${COLUMN_WIDTH}px` },
      spacing: { touch: `${TOUCH_TARGET}px` },
    },
  },
} satisfies Config;
