// These run in the page.

/** Keeps what must never happen in a page, across reloads. WebDriver has no way to hear of it. */
export function recordOffences() {
  const note = (offence: string) => {
    sessionStorage.offences = `${sessionStorage.offences ?? ""}${offence}\n`;
  };
  console.error = (...parts) => note(`logged an error: ${parts.join(" ")}`);
  addEventListener("error", ({ message }) => note(`threw: ${message}`));
  addEventListener("unhandledrejection", ({ reason }) =>
    note(`threw: ${reason}`),
  );
  addEventListener("securitypolicyviolation", (event) =>
    note(`broke the content security policy: ${event.violatedDirective}`),
  );
}

/** The element with this role and name that is on show and ready for a press. */
export function findByRole(role: string, name: string) {
  const tags = { button: "button", textbox: "input", img: "img" };
  const nameOf = (element: HTMLElement) =>
    element.getAttribute("aria-label") ??
    element.getAttribute("alt") ??
    // Icons are private-use characters.
    element.innerText.replace(/\p{Co}/gu, "").trim();
  return [
    ...document.querySelectorAll<HTMLElement>(`[role=${role}], ${tags[role]}`),
  ].find(
    (element) =>
      nameOf(element) === name &&
      element.getClientRects().length > 0 &&
      !element.closest("[aria-hidden=true], [aria-disabled=true]"),
  );
}

/** How long and how loud a sound is, by this browser's own decoder. */
export async function listenTo(base64: string) {
  const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  const decoder = new OfflineAudioContext(1, 1, 44_100);
  const sound = await decoder.decodeAudioData(bytes.buffer);
  const peak = sound.getChannelData(0).reduce((a, b) => Math.max(a, b));
  return { ms: sound.duration * 1000, peak };
}

/** Red, green and blue in a canvas, each as 0 or 1. */
export function colourOn(canvas: HTMLCanvasElement) {
  const pen = document.createElement("canvas").getContext("2d");
  pen.drawImage(canvas, 0, 0);
  const [red, green, blue] = pen.getImageData(8, 8, 1, 1).data;
  return [red, green, blue].map((value) => Math.round(value / 255));
}
