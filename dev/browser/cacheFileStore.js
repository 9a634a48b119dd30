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
  const [cache] = await Promise.all([caches.open('files'), startFileServer()]);
  const getUri = (path) => URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
  const getPath = (uri) =>
    uri.startsWith(URI_PREFIX) ? decodeURIComponent(uri.slice(URI_PREFIX.length)) : null;
  const readBody = async (response) => response && new Uint8Array(await response.arrayBuffer());

  return {
    getUri,
    getPath,
    readExternalUri: async (uri) => readBody(await fetch(uri)),
    readBytes: async (path) => readBody(await cache.match(getUri(path))),
    writeBytes: (path, bytes) => cache.put(getUri(path), new Response(bytes)),
    deletePath: (path) => cache.delete(getUri(path)),
    listPaths: async () => (await cache.keys()).map(({ url }) => getPath(url)),
  };
}
