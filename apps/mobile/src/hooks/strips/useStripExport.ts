import type { Strip, StripFormat } from "@booth/protocol";
import { useState } from "react";
import { client, media } from "../../services/appClient";
import { isInAppBrowser } from "../../services/device/sharing/handoverLink";
import { pictureExport } from "../../services/device/sharing/pictureExport";
import { showSuccess } from "../../utils/toast";
import { useOnline } from "../useOnline";
import { useTask } from "../useTask";

type Outcome = Awaited<ReturnType<(typeof pictureExport)["save" | "share"]>>;

/** Share and Save, for a strip's cover or print. */
export function useStripExport(strip: Strip, format: StripFormat) {
  const [outcome, setOutcome] = useState<Outcome>();
  const [holdable, setHoldable] = useState<{ path: string; uri?: string }>();
  const online = useOnline();

  /** Someone may have withdrawn it since it was opened, and the screen follows the answer. */
  async function findPicture() {
    const current = online ? await client.strips.find(strip.id) : strip;
    return {
      path: current[format],
      uri: await media.uriOf(current[format]),
      fileName: `strip-${strip.shotOn}-${strip.id.slice(0, 4)}-${format}.jpg`,
    };
  }

  const showing = useTask(async () => {
    const picture = await findPicture();
    const uri = await pictureExport.holdableUri?.(picture);
    setHoldable({ path: picture.path, uri });
  });

  async function send(way: "share" | "save") {
    setOutcome(undefined);
    const result = await pictureExport[way](await findPicture());
    // Most apps' own browsers drop the download.
    if (result === "requested" && isInAppBrowser) return showing.run();
    setOutcome(result);
    if (result === "saved") showSuccess("Saved to your library.");
  }

  return {
    sharing: useTask(() => send("share")),
    saving: useTask(() => send("save")),
    outcome,
    openSettings: pictureExport.openSettings,
    /** The picture to press and hold, for as long as it is still the strip's. */
    holdableUri: holdable?.path === strip[format] ? holdable.uri : undefined,
    showHoldable: () => void showing.run(),
    hideHoldable: () => setHoldable(undefined),
  };
}
