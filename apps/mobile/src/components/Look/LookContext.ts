import { DEFAULT_LOOK_ID, type LookId } from "@booth/protocol";
import { createContext, type PropsWithChildren } from "react";

/** The look whose colour every `Toned` picture inside it takes. */
export const LookContext = createContext<LookId>(DEFAULT_LOOK_ID);

export interface TonedProps extends PropsWithChildren {
  /** Devices can do less to a picture that moves. */
  subject?: "picture" | "liveTile" | "camera";
}
