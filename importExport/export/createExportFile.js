import { listFields } from '../../db/fields';
import { getCurrentTimestamp, getLocalDate } from '../../domain/dates';
import { convertToFileNamePart } from '../../domain/fileNames';
import { createProgressReporter } from '../progress';
import { assertCapacity, runInWorkDirectory } from '../storage';
import { estimateExport } from './estimateExport';
import { writeDocument } from './writeDocument';

function buildFileName(field) {
  const scope = field ? convertToFileNamePart(field.name) || 'field' : 'all';
  return `spadtag-${scope}-${getLocalDate()}.json`;
}

async function writeSnapshot(sql, { files, field, path, reportProgress }) {
  const exportedAt = getCurrentTimestamp();
  const fieldIds = (field ? [field] : await listFields(sql)).map(({ id }) => id);
  assertCapacity(files, (await estimateExport(sql, files, fieldIds)).byteCount);

  const encoder = new TextEncoder();
  const writer = await files.openWriter(path);
  const writeText = (text) => writer.writeBytes(encoder.encode(text));
  try {
    const context = { sql, files, fieldIds, writeText, exportedAt, reportProgress };
    return { exportedAt, missingPictureCount: await writeDocument(context) };
  } finally {
    await writer.close();
  }
}

/**
 * Exports `field`, or all fields if it is null, to a file that lasts until the next start. Returns
 * `{ path, fileName, byteCount, exportedAt, missingPictureCount }` or rejects with a `TransferError`.
 *
 * @param {{ signal?: AbortSignal, onProgress?: (fraction: number) => void }} [taskOptions]
 */
export function createExportFile(services, field, taskOptions) {
  const { database, files } = services;
  const reportProgress = createProgressReporter(taskOptions);

  return runInWorkDirectory(services, async (directory) => {
    const partialPath = `${directory}/partial`;
    // One read holds the database lock throughout, so no row changes and no photo is deleted.
    const summary = await database.read((sql) =>
      writeSnapshot(sql, { files, field, path: partialPath, reportProgress }),
    );
    const fileName = buildFileName(field);
    const path = `${directory}/${fileName}`;
    await files.moveFromUri(files.getUri(partialPath), path);
    await reportProgress(1);
    return { ...summary, path, fileName, byteCount: await files.getSize(path) };
  });
}
