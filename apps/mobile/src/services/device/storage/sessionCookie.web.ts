import { RESTORABLE_COOKIE } from "@booth/protocol";
import type { SessionCookie } from "../../../types/account";

export const sessionCookie: SessionCookie = {
  exists: () => `; ${document.cookie}`.includes(`; ${RESTORABLE_COOKIE}=`),
  disable() {
    document.cookie = `${RESTORABLE_COOKIE}=; Path=/; Max-Age=0`;
  },
};
