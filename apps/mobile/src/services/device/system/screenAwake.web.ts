import { onForegroundChange } from "./foreground";

/** Null on plain HTTP, in a hidden tab and on a low battery. */
async function requestLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request("screen");
  } catch {
    return null;
  }
}

export function keepScreenAwake(): () => void {
  let lock = requestLock();
  // A browser releases the lock whenever the page is hidden.
  const stopWatching = onForegroundChange((active) => {
    if (active) lock = requestLock();
  });
  return () => {
    stopWatching();
    void lock.then((held) => held?.release());
  };
}
