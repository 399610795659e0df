import { COVER, PRINT, Refusal, type StripFormat } from "@booth/protocol";
import { useRef, useState } from "react";
import type { ViewInstance } from "react-native";
import { viewCapture } from "../../services/device/camera/viewCapture";
import type { Renders } from "../../services/strips/stripService";
import type { RenderJob, StripContent } from "../../types/strip";

/** Makes the saved pictures. The screen mounts a `StripRenderer` for as long as there is a job. */
export function useStripRenderer() {
  const [job, setJob] = useState<RenderJob | null>(null);
  const jobCount = useRef(0);

  const draw = (content: StripContent) =>
    new Promise<Record<StripFormat, ViewInstance>>((onDrawn, reject) => {
      setJob({
        key: (jobCount.current += 1),
        content,
        widthOf: viewCapture.widthOf,
        onDrawn,
        onFail: () =>
          reject(
            new Refusal(
              "offline",
              "A cut didn't load. Check your connection and confirm again.",
            ),
          ),
      });
    });

  async function render(content: StripContent): Promise<Renders> {
    try {
      const views = await draw(content);
      return {
        cover: await viewCapture.capture(views.cover, COVER),
        print: await viewCapture.capture(views.print, PRINT),
      };
    } finally {
      setJob(null);
    }
  }
  return { job, render };
}
