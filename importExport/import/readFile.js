import { hasJpegMarkers, isBase64 } from '../jpeg';
import { scaleProgress } from '../progress';
import { assertCapacity } from '../storage';
import { createRecordBuffer } from './recordBuffer';
import { RecordParser } from './recordParser';

// Parsing a chunk cannot be interrupted, so its size bounds the delay of a tap on Cancel.
export const CHUNK_BYTES = 64 * 1024;
const PARSING_SHARE = 0.98;

/**
 * Writes a photo's picture to `directory`, and returns its record with `fileName` and
 * `isPictureValid` instead of `base64`. The name is new, so it never overwrites a stored photo.
 */
async function stagePhoto({ files, generateUuid }, directory, record) {
  const { base64 = null, ...photo } = record ?? {};
  const isJpeg = typeof base64 === 'string' && isBase64(base64) && hasJpegMarkers(base64);
  if (!isJpeg) return { ...photo, fileName: null, isPictureValid: base64 === null };

  const fileName = `${generateUuid()}.jpg`;
  await files.writeBase64(`${directory}/${fileName}`, base64);
  return { ...photo, fileName, isPictureValid: true };
}

/**
 * Reads the export file at `path` once, staging each picture in `directory` as it arrives.
 * Returns the file's `header` and its unvalidated records by section.
 */
export async function readFile(services, { path, directory, reportProgress }) {
  const { files } = services;
  const byteCount = await files.getSize(path);
  assertCapacity(files, byteCount);

  const parser = new RecordParser();
  const recordBuffer = createRecordBuffer(files, directory);
  const reader = await files.openReader(path);
  try {
    let bytes = await reader.readBytes(CHUNK_BYTES);
    while (bytes.length > 0) {
      const entries = parser.parseChunk(bytes);
      for (const entry of entries.filter(({ section }) => section === 'photos')) {
        entry.record = await stagePhoto(services, directory, entry.record);
      }
      await recordBuffer.addEntries(entries);
      await reportProgress((PARSING_SHARE * parser.byteCount) / byteCount);
      bytes = await reader.readBytes(CHUNK_BYTES);
    }
  } finally {
    await reader.close();
  }
  parser.assertComplete();

  const sections = await recordBuffer.readSections(scaleProgress(reportProgress, PARSING_SHARE, 1));
  return { header: parser.header, sections };
}
