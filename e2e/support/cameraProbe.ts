import type { BrowserPhone } from "./phone";

/** What a page's camera has done so far, and how it is to behave. */
export interface CameraProbe {
  /** Calls of `getUserMedia` for video. */
  starts: number;
  tracks: MediaStreamTrack[];
  /** The wall time of each full-sized frame taken from the video. */
  frames: number[];
  digits: string[];
  announced: string[];
  ticks: number;
  /** Each colour that the room's page has had. */
  grounds: string[];
  /** "asks" leaves the permission open until the camera is first started. */
  mood: "well" | "asks" | "busy" | "throws" | "slow";
  /** Hands over the picture that a slow camera is holding back. */
  release?: () => void;
}
declare global {
  var probe: CameraProbe;
}

/** Runs in the page, before the app. */
export function installProbe(mood: CameraProbe["mood"]) {
  globalThis.probe = {
    starts: 0,
    tracks: [],
    frames: [],
    digits: [],
    announced: [],
    ticks: 0,
    grounds: [],
    mood,
  };

  const { mediaDevices, permissions } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (wanted) => {
    if (!wanted?.video) return getUserMedia(wanted);
    probe.starts += 1;
    if (probe.mood === "busy") throw new DOMException("", "NotReadableError");
    const stream = await getUserMedia(wanted);
    probe.tracks.push(...stream.getTracks());
    return stream;
  };
  const query = permissions.query.bind(permissions);
  permissions.query = async (asked) =>
    asked.name === "camera" && probe.mood === "asks" && probe.starts === 0
      ? ({ state: "prompt" } as PermissionStatus)
      : query(asked);

  /** Calls `hook` in place of a method, with a way to call the method itself. */
  function intercept(
    target: object,
    name: string,
    hook: (proceed: () => void, args: unknown[]) => void,
  ) {
    const method = Reflect.get(target, name) as (...args: unknown[]) => void;
    Reflect.set(target, name, function (this: unknown, ...args: unknown[]) {
      hook(() => method.apply(this, args), args);
    });
  }
  intercept(CanvasRenderingContext2D.prototype, "drawImage", (draw, args) => {
    if (args[0] instanceof HTMLVideoElement && Number(args.at(-1)) > 320) {
      if (probe.mood === "throws") throw new DOMException("No frame");
      probe.frames.push(Date.now());
    }
    draw();
  });
  intercept(HTMLCanvasElement.prototype, "toBlob", (encode) => {
    if (probe.mood === "slow") probe.release = encode;
    else encode();
  });
  intercept(AudioScheduledSourceNode.prototype, "start", (start) => {
    probe.ticks += 1;
    start();
  });

  const note = (list: string[], text: string | null | undefined) => {
    if (text && text !== list.at(-1)) list.push(text);
  };
  new MutationObserver(() => {
    const find = (selector: string) =>
      document.querySelector<HTMLElement>(selector);
    note(probe.digits, find("[aria-label=Countdown]")?.textContent);
    for (const region of document.querySelectorAll("[role=status]")) {
      if (/^\d$/.test(region.textContent))
        note(probe.announced, region.textContent);
    }
    note(probe.grounds, find("[data-testid=room]")?.style.backgroundColor);
  }).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ["style"],
  });
}

export const probeOf = ({ page }: BrowserPhone) =>
  page.evaluate(() => {
    const { tracks, release, ...seen } = probe;
    const isOn = tracks.some((track) => track.readyState === "live");
    return { ...seen, isOn, isHolding: release !== undefined };
  });

export const setMood = ({ page }: BrowserPhone, mood: CameraProbe["mood"]) =>
  page.evaluate((value) => void (probe.mood = value), mood);
