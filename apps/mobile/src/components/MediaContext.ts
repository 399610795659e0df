import { Refusal } from "@booth/protocol";
import { createContext, use, useEffect, useState } from "react";
import type { MediaSource } from "../types/media";

const RETRY_DELAYS_MS = [500, 1500];

/** A new value, as on coming back online, makes pictures that failed try again. */
export const MediaContext = createContext<{
  source: MediaSource;
  online: boolean;
  /** Called by a picture that has given up, which calls the result once it no longer has. */
  onFailure?: () => () => void;
} | null>(null);

interface MediaUri {
  uri?: string;
  failed: boolean;
}

/**
 * The local address of a path on the server, once it is there. An `optional` picture has a
 * stand-in, so its screen offers no Retry for it.
 */
export function useMediaUri(
  path: string | null | undefined,
  { optional = false } = {},
): MediaUri {
  const media = use(MediaContext);
  const [result, setResult] = useState<{
    path: string;
    media: object;
    uri?: string;
  }>();

  useEffect(() => {
    if (!path || !media) return;
    let wanted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const settle = (uri?: string) => wanted && setResult({ path, media, uri });
    const load = ([delayMs, ...later]: number[]) =>
      void media.source.uriOf(path).then(settle, (error: unknown) => {
        const mayPass = error instanceof Refusal && error.isRetryable;
        if (wanted && media.online && mayPass && delayMs)
          timer = setTimeout(() => load(later), delayMs);
        else settle();
      });
    load(RETRY_DELAYS_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [media, path]);

  const settled = path && result?.path === path ? result : undefined;
  const uri = settled?.uri ?? (path ? media?.source.peek(path) : undefined);
  const failed = settled?.media === media && !uri;
  useEffect(
    () => (failed && !optional ? media?.onFailure?.() : undefined),
    [failed, optional, media],
  );
  return { uri, failed };
}
