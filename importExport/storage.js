import { TEMPORARY_DIRECTORY } from '../domain/storagePaths';
import { isStorageLow } from '../domain/storageSpace';
import { TransferError } from './errors';
import { MAX_FILE_BYTES } from './format';

const STORAGE_MARGIN_BYTES = 20_000_000;

/** Throws unless a file of `byteCount` is within the format's limit and its content fits on disk. */
export function assertCapacity(files, byteCount) {
  if (byteCount > MAX_FILE_BYTES) throw new TransferError('tooLarge', `byteCount=${byteCount}`);
  if (byteCount + STORAGE_MARGIN_BYTES > files.getAvailableBytes()) {
    throw new TransferError('noStorage', `byteCount=${byteCount}`);
  }
}

/**
 * Returns `error` as a `TransferError`, and logs it if it is not one. Call it before deleting
 * files: it recognises a full disk by the available space, since native error texts vary.
 */
export function classifyError({ files, logError }, error, defaultCode = 'unexpected') {
  if (error instanceof TransferError) return error;
  logError(error);
  const code = isStorageLow(files.getAvailableBytes()) ? 'noStorage' : defaultCode;
  return new TransferError(code, error.message);
}

/** A failure is only logged, because the next start deletes the directory. */
export function deleteWorkDirectory({ files, logError }, directory) {
  return files.deleteDirectory(directory).catch(logError);
}

/** Runs `runTask(directory)`. If it fails, deletes the directory and throws a `TransferError`. */
export async function runInWorkDirectory(services, runTask) {
  const directory = `${TEMPORARY_DIRECTORY}/${services.generateUuid()}`;
  try {
    return await runTask(directory);
  } catch (error) {
    const transferError = classifyError(services, error);
    await deleteWorkDirectory(services, directory);
    throw transferError;
  }
}
