// Serves the files of browser/files.js, so that images and players can load them by URL.

self.addEventListener('install', () => self.skipWaiting());

// A first visit and a hard reload both start without a controller, and then ask for one.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(`${self.location.origin}/device-files/`)) {
    event.respondWith(serveFile(event.request));
  }
});

async function serveFile(request) {
  const response = await self.caches.match(request.url);
  if (!response) return new Response(null, { status: 404 });

  // Media elements can seek only if ranges are served.
  const range = request.headers.get('Range')?.match(/^bytes=(\d+)-(\d*)$/);
  if (!range) return response;
  const blob = await response.blob();
  const start = Number(range[1]);
  const end = Math.min(Number(range[2] || Infinity), blob.size - 1);
  return new Response(blob.slice(start, end + 1, blob.type), {
    status: 206,
    headers: { 'Content-Range': `bytes ${start}-${end}/${blob.size}` },
  });
}
