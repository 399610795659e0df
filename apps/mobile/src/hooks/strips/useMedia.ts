import { useMemo } from "react";
import { media } from "../../services/appClient";
import { useOnline } from "../useOnline";

/** The value of `MediaContext`. */
export function useMedia() {
  const online = useOnline();
  return useMemo(() => ({ source: media, online }), [online]);
}
