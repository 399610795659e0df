import {
  Refusal,
  STRIP_LAYOUTS,
  type Booth,
  type StripFormat,
} from "@booth/protocol";
import { createRef, useState } from "react";
import { client } from "../../services/appClient";
import { viewCapture } from "../../services/device/camera/viewCapture";
import type { RenderViews } from "../../types/strip";
import { reportError } from "../../utils/reportError";
import { useLatestChoice } from "../useLatestChoice";
import { useTask } from "../useTask";

/** What can be done in Strip Lab. `booth` is what is on the screen, and so what Confirm stands for. */
export function useStripLab(booth: Booth) {
  const visibility = useLatestChoice(
    `visibility of ${booth.id}`,
    booth.visibilityDraft,
    (choice) => client.booths.choose(choice),
  );
  const stickers = useLatestChoice(
    `stickers of ${booth.id}`,
    booth.stickers,
    (choice) => client.booths.decorate(choice),
  );
  const [views] = useState<RenderViews>(() => ({
    cover: createRef(),
    print: createRef(),
    widthOf: viewCapture.widthOf,
  }));

  async function render(format: StripFormat): Promise<string> {
    try {
      return await viewCapture.capture(views[format], STRIP_LAYOUTS[format]);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      reportError(error);
      await client.booths.passHosting();
      throw new Refusal("render_failed");
    }
  }

  const [failure, setFailure] = useState<unknown>(null);
  const confirming = useTask(() => {
    setFailure(null);
    return client.strips.confirm(booth, async () => ({
      cover: await render("cover"),
      print: await render("print"),
    }));
  }, setFailure);

  return { visibility, stickers, views, confirming, failure };
}
