import {
  isRefusal,
  Refusal,
  STRIP_LAYOUTS,
  type Booth,
  type StripFormat,
  type Visibility,
} from "@booth/protocol";
import { createRef, useState } from "react";
import { client } from "../../services/appClient";
import { viewCapture } from "../../services/device/camera/viewCapture";
import type { Renders } from "../../services/strips/stripService";
import type { RenderViews } from "../../types/strip";
import { reportError } from "../../utils/reportError";
import { useLatestChoice } from "../useLatestChoice";
import { useTask } from "../useTask";

/** What can be done in Strip Lab. `booth` is what is on the screen, and so what Confirm stands for. */
export function useStripLab(booth: Booth) {
  const visibility = useLatestChoice<Visibility>(
    `visibility of ${booth.id}`,
    booth.visibilityDraft,
    (choice) => client.booths.choose(choice, booth.id),
    "private",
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

  const capture = (format: StripFormat) =>
    viewCapture.capture(views[format], STRIP_LAYOUTS[format]);
  const [hasPassedHosting, setPassedHosting] = useState(false);

  /** A device that cannot draw passes Confirm on. With nobody left to try, the strip is on plain paper. */
  async function render(): Promise<Renders> {
    try {
      return { cover: await capture("cover"), print: await capture("print") };
    } catch (error) {
      if (error instanceof Refusal) throw error;
      reportError(error);
    }
    if (hasPassedHosting) return {};
    const { hostId } = await client.booths.passHosting();
    if (hostId === booth.hostId) return {};
    setPassedHosting(true);
    throw new Refusal("render_failed");
  }

  const [failure, setFailure] = useState<unknown>(null);
  const confirming = useTask(() => {
    const acceptsLostCuts = isRefusal(failure, "cut_lost");
    setFailure(null);
    return client.strips.confirm(booth, render, { acceptsLostCuts });
  }, setFailure);

  return { visibility, stickers, views, confirming, failure };
}
