import { useEffect, useState } from "react";
import { SERVER_URL } from "../../config/environment";
import { ScreenFeed } from "../../services/party/screenFeed";
import { useSignal } from "../useSignal";

export function useScreenFeed(secret: string) {
  const [feed] = useState(() => new ScreenFeed(SERVER_URL, secret));
  useEffect(() => feed.start(), [feed]);
  return { feed, ...useSignal(feed.changed, () => feed.state) };
}
