import { isRefusal, Refusal, type Cut } from "@booth/protocol";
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
  { optional = false, mayBeWithheld = false } = {},
): MediaUri {
  const media = use(MediaContext);
  const [result, setResult] = useState<{
    path: string;
    media: object;
    uri?: string;
    error?: unknown;
  }>();

  useEffect(() => {
    if (!path || !media) return;
    let wanted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const settle = (uri?: string, error?: unknown) =>
      wanted && setResult({ path, media, uri, error });
    const load = ([delayMs, ...later]: number[]) =>
      void media.source.uriOf(path).then(settle, (error: unknown) => {
        const mayPass = error instanceof Refusal && error.isRetryable;
        if (wanted && media.online && mayPass && delayMs)
          timer = setTimeout(() => load(later), delayMs);
        else settle(undefined, error);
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
  const isWithheld = mayBeWithheld && isRefusal(settled?.error, "not_found");
  const offersRetry = failed && !optional && !isWithheld;
  useEffect(
    () => (offersRetry ? media?.onFailure?.() : undefined),
    [offersRetry, media],
  );
  return { uri, failed };
}

/** A locked cut's preview. The server withholds it across a block, which no Retry would change. */
export const useCutUri = (cut: Cut | null): string | undefined =>
  useMediaUri(cut?.preview, { mayBeWithheld: true }).uri;
