import { HANDOVER_PATH } from "@booth/protocol";

const agent = navigator.userAgent;
const isAndroid = agent.includes("Android");
const isIos = /iPhone|iPad/.test(agent);

/** Android's WebView marks itself. On iOS, only whole browsers claim to be Safari, and a few apps besides. */
export const isInAppBrowser =
  /; wv\)|FBAN|FBAV|Instagram|\bLine\/|Snapchat/.test(agent) ||
  (isIos &&
    !agent.includes("Safari/") &&
    !("standalone" in navigator && navigator.standalone));

/** The app that hosts this page may ignore either kind of address. */
function addressForSystem(link: string): string {
  const [scheme, rest] = link.split("://");
  return isAndroid
    ? `intent://${rest}#Intent;scheme=${scheme};end`
    : `x-safari-${link}`;
}

export const openInRealBrowser =
  isAndroid || isIos
    ? (link: string) => location.assign(addressForSystem(link))
    : null;

/** Takes the code out of the address bar and the history, before the navigator reads either. */
export function watchHandoverLinks(listener: (code: string) => void): void {
  function take() {
    const { pathname, search, hash } = location;
    if (pathname !== `/${HANDOVER_PATH}` || !hash) return;
    history.replaceState(history.state, "", pathname + search);
    listener(hash.slice(1));
  }
  take();
  // A link pasted over an earlier one loads no page.
  addEventListener("hashchange", take);
}
