import { useEffect, useState } from "react";
import { SERVER_URL } from "../../config/environment";
import { reloadApp } from "../../services/device/system/runtime";
import { ScreenFeed } from "../../services/party/screenFeed";
import { useSignal } from "../useSignal";

export function useScreenFeed(secret: string) {
  const [feed] = useState(() => new ScreenFeed(SERVER_URL, secret));
  useEffect(() => feed.start(), [feed]);
  // Nobody is there to reload after an upgrade. A page that never worked does not, or it might never stop.
  useEffect(
    () => feed.answers.outdated.on(() => feed.state.screen && reloadApp?.()),
    [feed],
  );
  return { feed, ...useSignal(feed.changed, () => feed.state) };
}
