/** The worker's downloads hold back this long, so that they do not compete with joining a booth. */
const DELAY_MS = 5000;

/** Has the browser keep the app's files. Pages on plain HTTP and some private windows can't. */
export function prepareOfflineStart(): void {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  setTimeout(() => {
    navigator.serviceWorker
      .register("/service-worker.js")
      .catch(() => undefined);
  }, DELAY_MS);
}
