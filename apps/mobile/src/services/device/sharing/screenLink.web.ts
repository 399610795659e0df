import { SCREEN_PATH } from "@booth/protocol";

/** Null unless this page is a party's screen. It stays in the address, so that a reload works. */
export const screenSecret =
  location.pathname === `/${SCREEN_PATH}` ? location.hash.slice(1) : null;

// A link pasted over a revoked one loads no page.
if (screenSecret !== null)
  addEventListener("hashchange", () => location.reload());
