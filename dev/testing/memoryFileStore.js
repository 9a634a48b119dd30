import { Buffer } from 'buffer';

const URI_PREFIX = 'file:///';

/** A store for `createFakeFiles` in a Map. Files from outside the app are base64 data URIs. */
export function createMemoryFileStore() {
  const bytesByPath = new Map();
  return {
    getUri: (path) => URI_PREFIX + path,
    getPath: (uri) => (uri.startsWith(URI_PREFIX) ? uri.slice(URI_PREFIX.length) : null),
    readExternalUri: async (uri) => Buffer.from(uri.split(',')[1], 'base64'),
    readBytes: async (path) => bytesByPath.get(path),
    writeBytes: async (path, bytes) => bytesByPath.set(path, bytes),
    deletePath: async (path) => bytesByPath.delete(path),
    listPaths: async (prefix = '') =>
      [...bytesByPath.keys()].filter((path) => path.startsWith(prefix)),
  };
}
