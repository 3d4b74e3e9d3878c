// Serves the files that stand-ins/file-store.ts keeps in Cache Storage, as a phone serves file URIs.
const FILES_PATH_PREFIX = '/app-files/';

async function readFile(request) {
  return (await caches.match(request)) ?? new Response(null, { status: 404 });
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(FILES_PATH_PREFIX)) event.respondWith(readFile(event.request));
});
