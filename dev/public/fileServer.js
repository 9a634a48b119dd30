// A service worker that serves the preview's fake files, so that their URIs load like file URIs.

// A page is not controlled after its first load or a hard reload, until it asks to be.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith('/files/')) return;
  event.respondWith(
    caches
      .match(event.request.url)
      .then((response) => response ?? new Response(null, { status: 404 })),
  );
});
