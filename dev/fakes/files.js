import { Buffer } from 'buffer';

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

  async function readFile(path) {
    const bytes = await store.readBytes(path);
    if (!bytes) throw new Error(`File does not exist: path=${path}`);
    return bytes;
  }

  async function copyFromUri(sourceUri, path) {
    const sourcePath = store.getPath(sourceUri);
    await createFile(
      path,
      await (sourcePath ? readFile(sourcePath) : store.readExternalUri(sourceUri)),
    );
  }

  return {
    getUri: store.getUri,
    getAvailableBytes: () => AVAILABLE_BYTES,
    hasFile,
    copyFromUri,
    getSize: async (path) => (await readFile(path)).length,
    readBase64: async (path) => Buffer.from(await readFile(path)).toString('base64'),
    writeBase64: (path, base64) => createFile(path, Buffer.from(base64, 'base64')),

    async openReader(path) {
      const bytes = await readFile(path);
      let offset = 0;
      return {
        async readBytes(maxLength) {
          const chunk = bytes.subarray(offset, offset + maxLength);
          offset += chunk.length;
          return chunk;
        },
        close: async () => {},
      };
    },

    async openWriter(path) {
      await createFile(path, new Uint8Array());
      const chunks = [];
      return {
        writeBytes: async (bytes) => chunks.push(bytes),
        close: () => store.writeBytes(path, Buffer.concat(chunks)),
      };
    },

    async moveFromUri(sourceUri, path) {
      await copyFromUri(sourceUri, path);
      const sourcePath = store.getPath(sourceUri);
      if (sourcePath) await store.deletePath(sourcePath);
    },

    async deleteFile(path) {
      if (!(await store.deletePath(path))) throw new Error(`File does not exist: path=${path}`);
    },

    async deleteDirectory(directoryPath) {
      const paths = await store.listPaths(`${directoryPath}/`);
      await Promise.all(paths.map(store.deletePath));
    },
  };
}
