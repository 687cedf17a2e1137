/* global MANIFEST -- finish-web-export.mjs prepends { version, assetPaths, routeSegments }. */

const CACHE_NAME = `app-shell-${MANIFEST.version}`;
const SHELL_PATH = '/index.html';
const NAVIGATION_TIMEOUT_MS = 3000;

async function precacheAssets() {
  const cache = await caches.open(CACHE_NAME);
  // One at a time, so that the app's API requests keep their connections.
  for (const path of MANIFEST.assetPaths) await cache.add(path);
}

// A new version activates only when no tab runs the old one, whose chunks are then unused.
async function deleteOldCaches() {
  const oldNames = (await caches.keys()).filter((name) => name !== CACHE_NAME);
  await Promise.all(oldNames.map((name) => caches.delete(name)));
  await self.clients.claim();
}

function readCache(path) {
  return caches.match(path, { cacheName: CACHE_NAME, ignoreVary: true });
}

/** Prefers the network, so that a deployment takes effect on the next load. */
async function fetchShell(request) {
  const networkResponse = fetch(request);
  const timeout = new Promise((resolve) => setTimeout(resolve, NAVIGATION_TIMEOUT_MS));
  const response = await Promise.race([networkResponse, timeout]).catch(() => undefined);
  if (response && response.status < 500) return response;
  return (await readCache(SHELL_PATH)) ?? networkResponse;
}

self.addEventListener('install', (event) => event.waitUntil(precacheAssets()));
self.addEventListener('activate', (event) => event.waitUntil(deleteOldCaches()));

// API responses and server-rendered pages are never intercepted or cached.
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (request.mode === 'navigate') {
    if (MANIFEST.routeSegments.includes(pathname.split('/')[1]))
      event.respondWith(fetchShell(request));
  } else if (MANIFEST.assetPaths.includes(pathname)) {
    event.respondWith(readCache(pathname).then((response) => response ?? fetch(request)));
  }
});
