// Files cannot join a database transaction. A file name therefore enters `photoCleanupQueue`
// before its file is created and again when a reference to it is deleted, so that after a crash
// at any point the next cleanup finds every file that nothing references.
import { STORED_PHOTO_FORMAT } from '../domain/photos';
import { getPhotoPath } from '../domain/storagePaths';
import { insertRows } from './statements';

/** Must be committed before the files are created. */
export function enqueuePhotoCleanup(sql, fileNames) {
  const rows = fileNames.map((fileName) => ({ fileName }));
  return insertRows(sql, 'photoCleanupQueue', rows);
}

/**
 * Stores the picture at `sourceUri` as a resized JPEG without EXIF data, and returns
 * `{ id, fileName, width, height }`. The next cleanup deletes the file unless a draft or a result
 * references it by then.
 */
export async function storePhoto({ database, files, images, generateUuid }, sourceUri) {
  const { uri, width, height } = await images.encodeJpeg(sourceUri, STORED_PHOTO_FORMAT);
  const id = generateUuid();
  const fileName = `${id}.jpg`;
  await database.write((sql) => enqueuePhotoCleanup(sql, [fileName]));
  await files.moveFromUri(uri, getPhotoPath(fileName));
  return { id, fileName, width, height };
}

async function drainCleanupQueue(sql, files) {
  const unreferencedRows = await sql.getAllAsync(
    `SELECT DISTINCT fileName FROM photoCleanupQueue AS queue
     WHERE NOT EXISTS (SELECT 1 FROM profilePhotos WHERE fileName = queue.fileName)
       AND NOT EXISTS (SELECT 1 FROM subtestDrafts WHERE photoFileName = queue.fileName)`,
  );
  for (const { fileName } of unreferencedRows) {
    const path = getPhotoPath(fileName);
    if (await files.hasFile(path)) await files.deleteFile(path);
  }
  await sql.runAsync('DELETE FROM photoCleanupQueue');
}

/**
 * Deletes the queued photo files that no result or draft references. A failure is logged and not
 * thrown: the user's change is already committed, and the queue is kept for the next call.
 */
export async function deleteUnreferencedPhotos({ database, files, logError }) {
  try {
    await database.write((sql) => drainCleanupQueue(sql, files));
  } catch (error) {
    logError(error);
  }
}
