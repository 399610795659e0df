import { createContext, use, useEffect, useState } from "react";
import type { MediaSource } from "../types/media";

/** A new value, as on coming back online, makes pictures that failed try again. */
export const MediaContext = createContext<{
  source: MediaSource;
  online: boolean;
} | null>(null);

interface MediaUri {
  uri?: string;
  failed: boolean;
}

/** The local address of a path on the server, once it is there. */
export function useMediaUri(path: string | null | undefined): MediaUri {
  const media = use(MediaContext);
  const [loaded, setLoaded] = useState<{ path: string; uri?: string }>();

  useEffect(() => {
    if (!path || !media) return;
    let wanted = true;
    void media.source
      .uriOf(path)
      .catch(() => undefined)
      .then((uri) => wanted && setLoaded({ path, uri }));
    return () => {
      wanted = false;
    };
  }, [media, path]);

  if (!path) return { failed: false };
  const settled = loaded?.path === path;
  const uri = (settled ? loaded.uri : undefined) ?? media?.source.peek(path);
  return { uri, failed: settled && !uri };
}
