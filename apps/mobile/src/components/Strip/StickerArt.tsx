import type { StickerId } from "@booth/protocol";
import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

interface Sticker {
  /** In a box of 100, with room left for the die-cut edge. */
  outline: string;
  colour: string;
  detail: ReactElement;
}

const gleam = (d: string) => (
  <Path
    d={d}
    fill="none"
    stroke="#FFFFFF"
    strokeOpacity={0.7}
    strokeWidth={4}
  />
);

const PETALS = 8;
function petalJoint(index: number): string {
  const angle = (2 * Math.PI * index) / PETALS;
  return `${(50 + 27 * Math.cos(angle)).toFixed(1)} ${(50 + 27 * Math.sin(angle)).toFixed(1)}`;
}
const petals = Array.from(
  { length: PETALS },
  (_, index) =>
    `M50 50L${petalJoint(index)}A10.6 10.6 0 1 1 ${petalJoint(index + 1)}Z`,
).join("");

const STICKERS: Record<StickerId, Sticker> = {
  heart: {
    outline:
      "M50 85C27 69 12 56 12 39C12 26 21 18 32 18C40 18 46 22 50 30C54 22 60 18 68 18C79 18 88 26 88 39C88 56 73 69 50 85Z",
    colour: "#FF385C",
    detail: gleam("M22 39C22 32 26 28 32 28"),
  },
  star: {
    outline: "M50 11L62 36L89 40L69 59L74 86L50 73L26 86L31 59L11 40L38 36Z",
    colour: "#FFC82E",
    detail: (
      <G fill="#5A3A00">
        <Circle cx={42} cy={49} r={3} />
        <Circle cx={58} cy={49} r={3} />
        <Path
          d="M43 58Q50 65 57 58"
          fill="none"
          stroke="#5A3A00"
          strokeWidth={3}
        />
      </G>
    ),
  },
  daisy: {
    outline: petals,
    colour: "#FFB3CF",
    detail: (
      <G>
        <Path d={petals} fill="none" stroke="#F27DA8" strokeWidth={1.5} />
        <Circle cx={50} cy={50} r={14} fill="#FFC82E" />
        {gleam("M43 48Q44 44 48 43")}
      </G>
    ),
  },
  bolt: {
    outline: "M44 10L72 10L58 39L78 39L35 90L44 56L24 56Z",
    colour: "#6C5CFF",
    detail: gleam("M49 19L38 44"),
  },
};

/** Fills its parent. A sticker that is newer than this app is left out. */
export default function StickerArt({ id }: { id: string }) {
  const sticker = new Map(Object.entries(STICKERS)).get(id);
  if (!sticker) return null;
  const { outline, colour, detail } = sticker;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <G strokeLinejoin="round" strokeLinecap="round">
        <Path
          d={outline}
          stroke="#000000"
          strokeOpacity={0.16}
          strokeWidth={14}
        />
        <Path d={outline} stroke="#FFFFFF" strokeWidth={12} />
        <Path d={outline} fill={colour} stroke={colour} strokeWidth={3} />
        {detail}
      </G>
    </Svg>
  );
}
