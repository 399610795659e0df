import {
  pathOfPicture,
  PICTURE_SIZES,
  type ExportFormat,
  type Strip,
} from "@booth/protocol";
import { useEffect, useState } from "react";
import { client, media } from "../../services/appClient";
import { isInAppBrowser } from "../../services/device/sharing/handoverLink";
import { pictureExport } from "../../services/device/sharing/pictureExport";
import { currentStrip } from "../../services/strips/currentStrip";
import type { OutgoingPicture } from "../../types/strip";
import { showNotice, showSuccess } from "../../utils/toast";
import { useTask } from "../useTask";

type Way = "save" | "share";
type Found = OutgoingPicture & { path: string };
type Outcome = Awaited<ReturnType<(typeof pictureExport)[Way]>>;

/** After this long, the server is asked again whether the picture still stands. */
const PREPARED_MS = 30_000;

/** Share and Save, for one of a strip's pictures. */
export function useStripExport(strip: Strip, format: ExportFormat) {
  const [outcome, setOutcome] = useState<Outcome>();
  const [prepared, setPrepared] = useState<{ way: Way; picture: Found }>();
  const shownPath = pathOfPicture(strip, format);
  const [holdable, setHoldable] = useState<{ path: string; uri?: string }>();

  async function findPicture() {
    const current = await currentStrip(client, strip);
    const path = pathOfPicture(current, format);
    return {
      path,
      dpi: PICTURE_SIZES[format].dpi,
      uri: await media.uriOf(path),
      fileName: `strip-${strip.shotOn}-${strip.id.slice(0, 4)}-${format}.jpg`,
    };
  }

  const showing = useTask(async () => {
    const picture = await findPicture();
    const uri = await pictureExport.holdableUri?.(picture);
    setHoldable({ path: picture.path, uri });
  });

  useEffect(() => {
    if (!prepared) return;
    const timer = setTimeout(() => setPrepared(undefined), PREPARED_MS);
    return () => clearTimeout(timer);
  }, [prepared]);
  const ready = prepared?.picture.path === shownPath ? prepared : undefined;

  async function send(way: Way) {
    setOutcome(undefined);
    setPrepared(undefined);
    // The server's answer outlasted the first tap's permission, so the second waits for nothing.
    const picture = ready?.picture ?? (await findPicture());
    if (way === "save" && pictureExport.saveHint)
      showNotice(pictureExport.saveHint);
    const result = await pictureExport[way](picture);
    if (result === "needsTap" && !ready) return setPrepared({ way, picture });
    // Most apps' own browsers drop the download.
    const isDropped = result === "requested" && isInAppBrowser;
    if (isDropped || result === "needsTap" || result === "needsHold")
      return showing.run();
    setOutcome(result);
    if (result === "saved") showSuccess("Saved to your library.");
  }

  return {
    sharing: useTask(() => send("share")),
    saving: useTask(() => send("save")),
    outcome,
    /** The way that needs one more tap to open the share sheet. */
    readyWay: ready?.way,
    openSettings: pictureExport.openSettings,
    /** The picture to press and hold, for as long as it is still the strip's. */
    holdableUri: holdable?.path === shownPath ? holdable.uri : undefined,
    showHoldable: () => void showing.run(),
    hideHoldable: () => setHoldable(undefined),
  };
}
