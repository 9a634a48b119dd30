const URI_PREFIX = 'file:///';

/** A store for `createFakeFiles` in a Map. */
export function createMemoryFileStore() {
  const bytesByPath = new Map();
  return {
    getUri: (path) => URI_PREFIX + path,
    async readUri(uri) {
      const bytes = bytesByPath.get(uri.slice(URI_PREFIX.length));
      if (!bytes) throw new Error(`File does not exist: uri=${uri}`);
      return bytes;
    },
    readBytes: async (path) => bytesByPath.get(path),
    writeBytes: async (path, bytes) => bytesByPath.set(path, bytes),
    deletePath: async (path) => bytesByPath.delete(path),
    listPaths: async () => [...bytesByPath.keys()],
  };
}
