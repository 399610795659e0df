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
  function renew(): void {
    lock = lock.then((held) => (held && !held.released ? held : requestLock()));
  }
  // A browser releases the lock whenever the page is hidden.
  const stopWatching = onForegroundChange((active) => {
    if (active) renew();
  });
  // Safari refuses it until the page has once asked during a touch, as a reloaded page has not.
  addEventListener("pointerup", renew, true);
  return () => {
    stopWatching();
    removeEventListener("pointerup", renew, true);
    void lock.then((held) => held?.release());
  };
}
