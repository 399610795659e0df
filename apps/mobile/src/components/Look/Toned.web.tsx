import { LOOKS, matrixOf, type Tone } from "@booth/protocol";
import { use, useId, type CSSProperties } from "react";
import { LookContext, type TonedProps } from "./LookContext";

const FILL: CSSProperties = {
  position: "absolute",
  top: 0,
  left: 0,
  width: "100%",
  height: "100%",
};

function MatrixFilter({ id, tone }: { id: string; tone: Tone }) {
  const rows = matrixOf(tone).map((row) => `${row.join(" ")} 0 0`);
  return (
    <svg aria-hidden width={0} height={0} style={{ position: "absolute" }}>
      <filter id={id} colorInterpolationFilters="sRGB">
        <feColorMatrix values={`${rows.join(" ")} 0 0 0 1 0`} />
      </filter>
    </svg>
  );
}

/**
 * A still picture gets the server's own matrix. Safari applies no SVG filter to video, so a moving
 * one gets CSS's `saturate`, which weighs the colours a little differently.
 */
export default function Toned({ subject = "picture", children }: TonedProps) {
  const { tone } = LOOKS[use(LookContext)];
  const id = useId();
  if (subject === "picture") {
    return (
      <>
        {tone && <MatrixFilter id={id} tone={tone} />}
        <div style={{ ...FILL, filter: tone ? `url(#${id})` : undefined }}>
          {children}
        </div>
      </>
    );
  }
  const isTinted = tone && tone.multiply !== "#FFFFFF";
  return (
    <div style={{ ...FILL, isolation: "isolate" }}>
      <div
        style={{
          ...FILL,
          filter: tone ? `saturate(${tone.saturation})` : undefined,
        }}
      >
        {children}
      </div>
      {isTinted && (
        <div
          style={{
            ...FILL,
            pointerEvents: "none",
            mixBlendMode: "multiply",
            forcedColorAdjust: "none",
            background: tone.multiply,
          }}
        />
      )}
    </div>
  );
}
