import type { Booth, Visibility } from "@booth/protocol";
import { useEffect, useState } from "react";
import { client, media } from "../../services/appClient";
import { showError } from "../../utils/toast";
import { useStripRenderer } from "./useStripRenderer";
import { useTask } from "../useTask";

/** What can be done in Strip Lab. `booth` is what is on the screen, and so what Confirm stands for. */
export function useStripLab(booth: Booth) {
  const { job, render } = useStripRenderer();
  const [failure, setFailure] = useState<unknown>(null);
  const confirming = useTask(() => {
    setFailure(null);
    return client.strips.confirm(booth, () => render(booth));
  }, setFailure);

  // The screen shows previews, so the host fetches the pictures ahead of Confirm.
  const isHost = booth.hostId === client.credentials.userId;
  useEffect(() => {
    if (!isHost) return;
    for (const { cut } of booth.seats) {
      if (cut) media.uriOf(cut.picture).catch(() => undefined);
    }
  }, [isHost, booth.seats]);

  function placeSticker(place: number, id: string | null): void {
    const stickers = booth.stickers.map((old, index) =>
      index === place ? id : old,
    );
    client.booths.decorate(stickers).catch(showError);
  }

  return {
    job,
    confirming,
    failure,
    placeSticker,
    choose: (visibility: Visibility) =>
      void client.booths.choose(visibility).catch(showError),
  };
}
