import type { DeviceClock } from "../../apps/mobile/src/services/shoot/deviceClock";
import type { MediaCache } from "../../apps/mobile/src/types/media";
import type { Notifier } from "../../apps/mobile/src/types/push";
import type { DraftStorage } from "../../apps/mobile/src/types/takes";
import { uriOf } from "../world/marks";
import { audioOf, cameraOf, frameSourceOf } from "./hardware";
import type { Tab } from "./tab";

/** Ordinary timers are late, as in a throttled tab. It saves four clock probes in five. */
const COARSE_TIMER_MS = 500;

const nothing = () => undefined;
const done = <T>(value?: T) => Promise.resolve(value).then(nothing);

const storageOf = ({ device: { stored } }: Tab) => ({
  getItem: (key: string) => Promise.resolve(stored.get(key) ?? null),
  setItem: (key: string, value: string) => done(stored.set(key, value)),
  removeItem: (key: string) => done(stored.delete(key)),
  getAllKeys: () => Promise.resolve([...stored.keys()]),
  multiRemove: (keys: string[]) => done(keys.map((key) => stored.delete(key))),
});

const draftsOf = ({ device }: Tab): DraftStorage => ({
  load: () => Promise.resolve(structuredClone(device.draft)),
  save: (draft) => done((device.draft = draft)),
  uriOf: ({ bytes }) => uriOf(bytes),
});

function mediaCache(): MediaCache {
  const uris = new Map<string, string>();
  return {
    peek: (path) => uris.get(path),
    read: (path) => Promise.resolve(uris.get(path)),
    write(path, bytes) {
      uris.set(path, uriOf(bytes));
      return uriOf(bytes);
    },
    remove(isUnwanted) {
      for (const path of [...uris.keys()].filter(isUnwanted)) uris.delete(path);
    },
    clear: () => done(uris.clear()),
  };
}

/** The real one holds the thread until the moment, which on a fake clock would never come. */
function clockOf({ timers }: Tab): DeviceClock {
  function after(ms: number, run: () => void) {
    const timer = timers.setTimeout(run, ms);
    return () => clearTimeout(timer);
  }
  return {
    now: () => performance.now(),
    wallNow: () => Date.now(),
    after: (ms, run) => after(ms && Math.max(ms, COARSE_TIMER_MS), run),
    at: (moment, run) => after(moment - performance.now(), run),
  };
}

/** The modules that the app gets fakes for, by package or by path in its `src`. All others are real. */
export const DEVICE_MODULES: Record<string, (tab: Tab) => object> = {
  "@react-native-async-storage/async-storage": storageOf,
  "config/environment": () => ({ SERVER_URL: "http://127.0.0.1" }),
  "services/shoot/deviceClock": (tab) => ({ deviceClock: clockOf(tab) }),
  "services/device/audio/audio": (tab) => ({ audio: audioOf(tab) }),
  "services/device/camera/camera": (tab) => ({ cameraDriver: cameraOf(tab) }),
  "services/device/camera/frameSource": (tab) => ({
    frameSource: frameSourceOf(tab),
  }),
  "services/device/sharing/openedLinks": () => ({ watchOpenedLinks: done }),
  "services/device/sharing/socialVisit": () => ({ resumeVisit: done }),
  "services/device/storage/draftStorage": (tab) => ({
    draftStorage: draftsOf(tab),
  }),
  "services/device/storage/mediaCache": () => ({ mediaCache: mediaCache() }),
  "services/device/storage/secrets": (tab) => ({
    storedSecret: (key: string) => ({
      read: () => storageOf(tab).getItem(key),
      write: (value: string) => storageOf(tab).setItem(key, value),
      remove: () => storageOf(tab).removeItem(key),
    }),
  }),
  "services/device/system/foreground": (tab) => ({
    isInForeground: () => tab.isInForeground,
    onForegroundChange: (listener: () => void) =>
      tab.foregroundChanged.on(listener),
  }),
  "services/device/system/haptics": () => ({
    haptics: { tap: nothing, shutter: nothing, success: nothing },
  }),
  "services/device/system/network": () => ({ watchNetwork: nothing }),
  "services/device/system/newId": (tab) => ({ newId: tab.person.world.newId }),
  "services/device/system/notifier": () => ({
    notifier: {
      requestPermission: () => Promise.resolve(false),
      show: done,
    } satisfies Notifier,
  }),
  "services/device/system/runtime": () => ({
    platform: "web",
    onUncaughtError: nothing,
  }),
  // Without one, uploads go by `fetch`.
  "services/device/system/uploader": () => ({}),
};
