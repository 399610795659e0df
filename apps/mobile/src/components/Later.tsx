import { useDeferredValue, type PropsWithChildren } from "react";

/** Draws its content after the first frame, so that what is around it shows sooner. */
export default function Later({
  children,
  unless = false,
}: PropsWithChildren<{ unless?: boolean }>) {
  return useDeferredValue(true, unless) ? children : null;
}
