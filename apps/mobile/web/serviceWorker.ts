// Keeps the app's own files, so that it starts with no network. It never touches /api.
//
// Pages come from the network whenever it answers, so a new build shows at the next load. The
// worker for that build takes over once the old pages are closed: until then they may still ask
// for their own files.
export {};

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/web/serviceWorker.ts. */
declare const BUILD: { id: string; files: string[] };

const CACHE = `shell-${BUILD.id}`;
const PAGE = "/index.html";
/** On a network that hangs, the kept page is shown after this long. */
const PATIENCE_MS = 4000;

async function keepFiles(): Promise<void> {
  await (await caches.open(CACHE)).addAll(BUILD.files);
}

async function takeOver(): Promise<void> {
  const old = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(old.map((name) => caches.delete(name)));
  await self.clients.claim();
}

const kept = (path: string) =>
  caches.match(path, { cacheName: CACHE, ignoreVary: true });

async function pageFor(request: Request): Promise<Response> {
  const fresh = fetch(request);
  const answer = await Promise.race([
    fresh.catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(resolve, PATIENCE_MS)),
  ]);
  // A proxy answers 5xx for a server that is down.
  if (answer && answer.status < 500) return answer;
  return (await kept(PAGE)) ?? fresh;
}

async function showApp(): Promise<void> {
  const [page] = await self.clients.matchAll({
    type: "window",
    includeUncontrolled: true,
  });
  await (page ? page.focus() : self.clients.openWindow("/"));
}

// Browsers on Android show notifications through the worker, and report taps only here.
self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(showApp());
});

self.addEventListener("install", (event) => event.waitUntil(keepFiles()));
self.addEventListener("activate", (event) => event.waitUntil(takeOver()));

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== location.origin || request.method !== "GET") return;

  if (request.mode === "navigate") {
    if (!/^\/(api\/|health$|metrics$)|\./.test(pathname)) {
      event.respondWith(pageFor(request));
    }
  } else if (BUILD.files.includes(pathname)) {
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
  }
});
