import type { PropsWithChildren } from "react";

/** A phone prints a picture of the view itself. */
export default function OnPaper({ children }: PropsWithChildren) {
  return children;
}
