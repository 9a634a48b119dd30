import * as v from 'valibot';
import { timestampSchema } from '../../domain/schemas/values';
import { InvalidRecordError, TransferError } from '../errors';
import { createProgressReporter, scaleProgress } from '../progress';
import { classifyError, runInWorkDirectory } from '../storage';
import { assembleSessions } from './assembleSessions';
import { compareContents } from './compareContents';
import { locateRecord } from './locateRecord';
import { readFile } from './readFile';
import { assertResultReferences } from './references';
import { validateRecords } from './validateRecords';

// The fractions of the progress at which reading and validation end.
const READING_END = 0.9;
const VALIDATION_END = 0.98;

// The time of export is only displayed, so an invalid one is no reason to refuse a backup.
const exportedAtSchema = v.fallback(timestampSchema, null);

async function stageSource(services, { uri, isAppCopy }, path) {
  const { files } = services;
  try {
    await (isAppCopy ? files.moveFromUri(uri, path) : files.copyFromUri(uri, path));
  } catch (error) {
    throw classifyError(services, error, 'unavailable');
  }
  if (!isAppCopy && (await files.getSize(path)) === 0) {
    throw new TransferError('unavailable', `The copy is empty, uri=${uri}`);
  }
}

async function analyzeSections({ database }, sections, reportProgress) {
  try {
    const validSections = await validateRecords(
      sections,
      scaleProgress(reportProgress, READING_END, VALIDATION_END),
    );
    assertResultReferences(validSections);
    const sessions = await assembleSessions(
      validSections,
      scaleProgress(reportProgress, VALIDATION_END, 1),
    );
    const { fields, actionItems } = validSections;
    const contents = { fields, sessions, actionItems };
    return { contents, comparison: await database.read((sql) => compareContents(sql, contents)) };
  } catch (error) {
    if (error instanceof InvalidRecordError) error.location = locateRecord(sections, error);
    throw error;
  }
}

/**
 * Reads and checks a file without changing any data. Returns the prepared import, `{ directory,
 * exportedAt, contents, comparison }`, or rejects with a `TransferError`. The caller passes it to
 * `applyImport` or deletes `directory`, which holds the staged pictures.
 *
 * @param {{ uri: string, isAppCopy: boolean }} source A copy made for the app is deleted.
 * @param {{ signal?: AbortSignal, onProgress?: (fraction: number) => void }} [taskOptions]
 */
export function prepareImport(services, source, taskOptions) {
  const reportProgress = createProgressReporter(taskOptions);
  return runInWorkDirectory(services, async (directory) => {
    const path = `${directory}/source.json`;
    await stageSource(services, source, path);
    const { header, sections } = await readFile(services, {
      path,
      directory,
      reportProgress: scaleProgress(reportProgress, 0, READING_END),
    });
    await services.files.deleteFile(path);

    const analysis = await analyzeSections(services, sections, reportProgress);
    await reportProgress(1);
    return { directory, exportedAt: v.parse(exportedAtSchema, header.exportedAt), ...analysis };
  });
}
