import type { Strip, StripFormat } from "@booth/protocol";
import { useState } from "react";
import { client, media } from "../../services/appClient";
import { pictureExport } from "../../services/device/sharing/pictureExport";
import { showNotice, showSuccess } from "../../utils/toast";
import { useOnline } from "../useOnline";
import { useTask } from "../useTask";

/** Share and Save, for a strip's cover or print. */
export function useStripExport(strip: Strip, format: StripFormat) {
  const [isSaveDenied, setSaveDenied] = useState(false);
  const online = useOnline();

  /** Someone may have withdrawn it since it was opened, and the screen follows the answer. */
  async function picture() {
    const current = online ? await client.strips.find(strip.id) : strip;
    return {
      uri: await media.uriOf(current[format]),
      fileName: `strip-${strip.shotOn}-${strip.id.slice(0, 4)}-${format}.jpg`,
    };
  }

  const sharing = useTask(async () => {
    if ((await pictureExport.share(await picture())) === "downloaded") {
      showNotice("This browser can't share pictures, so it was downloaded.");
    }
  });
  const saving = useTask(async () => {
    const outcome = await pictureExport.save(await picture());
    setSaveDenied(outcome === "denied");
    if (outcome === "saved") showSuccess("Saved to your library.");
    if (outcome === "downloaded") showSuccess("Saved to your downloads.");
  });
  return {
    sharing,
    saving,
    isSaveDenied,
    openSettings: pictureExport.openSettings,
  };
}
