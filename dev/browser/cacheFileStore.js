const URI_PREFIX = `${window.location.origin}/files/`;

async function startFileServer() {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const controlPromise = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await serviceWorker.register('/fileServer.js');
  (await serviceWorker.ready).active.postMessage('claim');
  await controlPromise;
}

/** A store for `createFakeFiles` in the browser's Cache Storage, which survives a reload. */
export async function openCacheFileStore() {
  const [documentCache, temporaryCache] = await Promise.all([
    caches.open('document'),
    caches.open('cache'),
    startFileServer(),
  ]);
  const getCache = (path) => (path.startsWith('document/') ? documentCache : temporaryCache);
  const getUri = (path) => URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
  const getPath = (uri) =>
    uri.startsWith(URI_PREFIX) ? decodeURIComponent(uri.slice(URI_PREFIX.length)) : null;
  const readBody = async (response) => response && new Uint8Array(await response.arrayBuffer());

  return {
    getUri,
    getPath,
    readExternalUri: async (uri) => readBody(await fetch(uri)),
    readBytes: async (path) => readBody(await getCache(path).match(getUri(path))),
    writeBytes: (path, bytes) => getCache(path).put(getUri(path), new Response(bytes)),
    deletePath: (path) => getCache(path).delete(getUri(path)),
    async listPaths(prefix) {
      const requests = await getCache(prefix).keys();
      return requests.map(({ url }) => getPath(url)).filter((path) => path.startsWith(prefix));
    },
  };
}
