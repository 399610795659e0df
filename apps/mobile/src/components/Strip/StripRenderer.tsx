import { COVER, PRINT } from "@booth/protocol";
import { memo, useRef } from "react";
import { View, type ViewInstance } from "react-native";
import type { RenderJob } from "../../types/strip";
import StripCanvas from "./StripCanvas";

/** Draws both pictures at full size beside the screen, and hands them over once every cut has loaded. */
function StripRenderer({ job }: { job: RenderJob }) {
  const { content, widthOf, onDrawn, onFail } = job;
  const cover = useRef<ViewInstance>(null);
  const print = useRef<ViewInstance>(null);
  const loaded = useRef(new Set<string>());

  // view-shot does not wait for pictures.
  function handleLoad(cell: string) {
    loaded.current.add(cell);
    if (loaded.current.size < 2 * content.seats.length) return;
    if (cover.current && print.current)
      onDrawn({ cover: cover.current, print: print.current });
  }

  return (
    <View
      style={{
        position: "absolute",
        bottom: 0,
        left: -2 * COVER.width,
        alignItems: "flex-start",
      }}
    >
      <StripCanvas
        ref={cover}
        format="cover"
        copy="picture"
        content={content}
        width={widthOf(COVER)}
        onCutLoad={(path) => handleLoad(`cover ${path}`)}
        onCutError={onFail}
      />
      <StripCanvas
        ref={print}
        format="print"
        copy="picture"
        content={content}
        width={widthOf(PRINT)}
        onCutLoad={(path) => handleLoad(`print ${path}`)}
        onCutError={onFail}
      />
    </View>
  );
}

export default memo(StripRenderer);
