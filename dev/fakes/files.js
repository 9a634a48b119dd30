const AVAILABLE_BYTES = 20_000_000_000;

/**
 * The files service on top of a byte `store`. Like expo-file-system, it rejects an existing target
 * and a missing source.
 */
export function createFakeFiles(store) {
  const hasFile = async (path) => (await store.readBytes(path)) !== undefined;

  async function createFile(path, bytes) {
    if (await hasFile(path)) throw new Error(`File already exists: path=${path}`);
    await store.writeBytes(path, bytes);
  }

  return {
    getUri: store.getUri,
    getAvailableBytes: () => AVAILABLE_BYTES,
    hasFile,

    async moveFromUri(sourceUri, path) {
      await createFile(path, await store.readUri(sourceUri));
    },

    async deleteFile(path) {
      if (!(await store.deletePath(path))) throw new Error(`File does not exist: path=${path}`);
    },

    async deleteDirectory(directoryPath) {
      const paths = (await store.listPaths()).filter((path) =>
        path.startsWith(`${directoryPath}/`),
      );
      await Promise.all(paths.map(store.deletePath));
    },
  };
}
