import type { PropsWithChildren } from "react";
import { createPortal } from "react-dom";

const ONLY_PAPER = `
  #paper { display: none; }
  @media print {
    #root { display: none !important; }
    #paper { display: flex; justify-content: center; }
  }`;

/** Draws its content, and makes it all that the browser prints of the page. */
export default function OnPaper({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      {createPortal(
        <div id="paper">
          <style>{ONLY_PAPER}</style>
          {children}
        </div>,
        document.body,
      )}
    </>
  );
}
