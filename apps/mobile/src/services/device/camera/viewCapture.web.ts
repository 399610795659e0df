import { RENDER_QUALITY } from "../../../config/stripQuality";
import type { ViewCapture } from "../../../types/strip";
import { explainFailedImport } from "../system/lateCode";
import { canReadCanvas } from "./photoCanvas";

// html2canvas finds a font's baseline with an inline image, which Tailwind's reset makes a block.
const BASELINE_FIX = "body > div > img { display: inline }";

export const viewCapture: ViewCapture = {
  // html2canvas draws pictures at their size in CSS pixels, whatever the screen's density.
  widthOf: ({ width }) => width,

  async capture(view, { width, height }) {
    if (!canReadCanvas()) throw new Error("This browser hides its canvases.");
    // view-shot would fetch html2canvas itself, and report a lost connection as a missing package.
    const [{ captureRef }] = await Promise.all([
      import("react-native-view-shot"),
      import("html2canvas-pro"),
    ]).catch(explainFailedImport);
    const style = document.head.appendChild(document.createElement("style"));
    style.textContent = BASELINE_FIX;
    try {
      return await captureRef(view, {
        format: "jpg",
        quality: RENDER_QUALITY,
        result: "base64",
        width,
        height,
      });
    } finally {
      style.remove();
    }
  },
};
