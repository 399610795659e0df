import {
  DEFAULT_FRAME_ID,
  type FrameId,
  type StripLayout,
} from "@booth/protocol";
import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

interface Frame {
  paper: string;
  /** The lettering's colour. */
  ink: string;
  /** The edge around each cell. */
  mount: { colour: string; width: number };
  /** Drawn on the paper, under the cells, in the layout's pixels. */
  pattern: (layout: StripLayout) => ReactElement;
}

const times = <T,>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

const PAPER_INK = "#141414";
/** 1 to 4, as strokes 10 wide and 16 high: a captured SVG cannot use the app's fonts. */
const NUMERALS = [
  "M2 3L6 0V16",
  "M0 4C0 -1.5 10 -1.5 10 4.5C10 8 3 12 0 16H10",
  "M0.5 0H9.5L4 6.5C12 6 12 16 5 16Q1.5 16 0 13.5",
  "M8 16V0L0 11.5H11",
];

/** A booth's edge print: each cut's number on one side, and the feed arrow on the other. */
const edgePrint = ({ width, cells }: StripLayout) => (
  <G>
    {cells.map(({ x, y, width: cellWidth, height }, index) => {
      const margin = cells[0].x;
      const [left, right] = [margin / 2, width - margin / 2];
      const numberAt = x === margin ? left : right;
      const arrowAt = x + cellWidth === width - margin ? right : left;
      return (
        <G key={index}>
          <Path
            d={NUMERALS[index]}
            transform={`translate(${numberAt - 5} ${y + 6})`}
            fill="none"
            stroke={PAPER_INK}
            strokeWidth={2.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Path
            d={`M${arrowAt - 7} ${y + height - 20}h14l-7 16z`}
            fill={PAPER_INK}
          />
        </G>
      );
    })}
  </G>
);

/** A safelight's glow, from below. */
const safelight = ({ width, height }: StripLayout) => (
  <G fill="#E0231C" fillOpacity={0.07}>
    {times(9, (ring) => (
      <Circle key={ring} cx={width / 2} cy={height + 120} r={250 + ring * 75} />
    ))}
  </G>
);

function sprockets({ width, height, cells: [{ x: margin }] }: StripLayout) {
  const pitch = 60;
  const hole = margin / 2;
  const columns = [hole / 2, width - hole * 1.5];
  return (
    <G fill="#F3E9D2">
      {columns.flatMap((x) =>
        times(height / pitch, (row) => (
          <Rect
            key={`${x} ${row}`}
            x={x}
            y={row * pitch + 14}
            width={hole}
            height={32}
            rx={5}
          />
        )),
      )}
    </G>
  );
}

const SCOOPS = ["#FFD9B0", "#FFF1B8", "#C9EFD9", "#CFE0FF", "#EBD3FA"];

function scoops({ width, height }: StripLayout) {
  const scallops = "a30 22 0 0 0 60 0".repeat(width / 60);
  const band = height / (SCOOPS.length + 1);
  return (
    <G>
      {SCOOPS.map((colour, index) => (
        <Path
          key={colour}
          fill={colour}
          d={`M0 ${band * (index + 1)}${scallops}V${height}H0Z`}
        />
      ))}
    </G>
  );
}

const CONFETTI = ["#FF5C7A", "#FFD23F", "#3DDBB4", "#7DB7FF", "#FFFFFF"];

function confetti({ width, height, cells, date }: StripLayout) {
  // Steps by the plastic number scatter evenly, and alike on every device.
  const pieces = times(Math.round((width * height) / 1300), (index) => ({
    index,
    x: Math.round(((index * 0.754877) % 1) * width),
    y: Math.round(((index * 0.56984) % 1) * height),
  }));
  const covered = date ? [...cells, date] : cells;
  const inView = pieces.filter(({ x, y }) =>
    covered.every(
      (box) =>
        x < box.x ||
        y < box.y ||
        x > box.x + box.width ||
        y > box.y + box.height,
    ),
  );
  return (
    <G>
      {inView.map(({ index, x, y }) => (
        <Rect
          key={index}
          x={-5}
          y={-5}
          width={index % 3 === 0 ? 11 : 20}
          height={index % 3 === 0 ? 11 : 8}
          rx={index % 3 === 0 ? 6 : 2}
          fill={CONFETTI[index % CONFETTI.length]}
          transform={`translate(${x} ${y}) rotate(${(index * 47) % 180})`}
        />
      ))}
    </G>
  );
}

const FRAMES: Record<FrameId, Frame> = {
  paper: {
    paper: "#FFFFFF",
    ink: PAPER_INK,
    mount: { colour: PAPER_INK, width: 3 },
    pattern: edgePrint,
  },
  darkroom: {
    paper: "#141112",
    ink: "#FFE9E2",
    mount: { colour: "#F5EDE6", width: 3 },
    pattern: safelight,
  },
  film: {
    paper: "#2A1B10",
    ink: "#FFB547",
    mount: { colour: "#0E0905", width: 4 },
    pattern: sprockets,
  },
  sorbet: {
    paper: "#FFC9D6",
    ink: "#5B2A63",
    mount: { colour: "#FFFFFF", width: 6 },
    pattern: scoops,
  },
  confetti: {
    paper: "#1D2554",
    ink: "#FFFFFF",
    mount: { colour: "#FFFFFF", width: 4 },
    pattern: confetti,
  },
};

/** A frame that is newer than this app is drawn as the default one. */
export const frameOf = (id: string): Frame =>
  new Map(Object.entries(FRAMES)).get(id) ?? FRAMES[DEFAULT_FRAME_ID];
