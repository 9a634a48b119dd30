import { Directory, File, Paths } from 'expo-file-system';

/** Splits a path such as 'document/photos/a.jpg' into its root directory and its segments. */
function resolvePath(path) {
  const [rootName, ...segments] = path.split('/');
  return [Paths[rootName], ...segments];
}

function getFile(path) {
  return new File(...resolvePath(path));
}

function prepareTargetFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** The app's own files, addressed by the paths that domain/storagePaths.js describes. */
export const files = {
  getUri: (path) => getFile(path).uri,

  getAvailableBytes: () => Paths.availableDiskSpace,

  hasFile: async (path) => getFile(path).exists,

  /** Rejects if `path` exists. */
  async moveFromUri(sourceUri, path) {
    await new File(sourceUri).move(prepareTargetFile(path));
  },

  /** Rejects if `path` does not exist. */
  async deleteFile(path) {
    getFile(path).delete();
  },

  /** Deletes the directory with its contents, if it exists. */
  async deleteDirectory(path) {
    const directory = new Directory(...resolvePath(path));
    if (directory.exists) directory.delete();
  },
};
