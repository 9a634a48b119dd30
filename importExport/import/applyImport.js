import { saveActionItem } from '../../db/actionItems';
import { insertActionItems, insertFields, insertSessions, updateFields } from '../../db/importRows';
import { deleteUnreferencedPhotos, enqueuePhotoCleanup } from '../../db/photoStorage';
import { saveSession } from '../../db/sessions';
import { replaceResults } from '../../db/subtestResults';
import { getPhotoPath } from '../../domain/storagePaths';
import { SUBTESTS } from '../../domain/subtests';
import { createProgressReporter, processInBatches } from '../progress';
import { classifyError, deleteWorkDirectory } from '../storage';
import { compareContents } from './compareContents';
import { planActionItems, planFields, planSessions } from './mergePlan';

const SESSIONS_PER_BATCH = 30;

const listNewRecords = (plans) => plans.filter((plan) => plan.isNew).map((plan) => plan.record);
const listUpdatedRecords = (plans) =>
  plans.filter((plan) => !plan.isNew).map((plan) => plan.record);

function listFileNames(sessions) {
  return sessions.map(({ results }) => results.structure?.photo.fileName).filter(Boolean);
}

async function writeFields(sql, plans) {
  await updateFields(sql, listUpdatedRecords(plans));
  await insertFields(sql, listNewRecords(plans));
}

async function writeActionItems(sql, plans) {
  for (const item of listUpdatedRecords(plans)) await saveActionItem(sql, item);
  await insertActionItems(sql, listNewRecords(plans));
}

async function writeSessions(sql, plans) {
  for (const session of listUpdatedRecords(plans)) await saveSession(sql, session);
  await insertSessions(sql, listNewRecords(plans));
  for (const subtest of SUBTESTS) {
    const subtestResults = plans
      .filter(({ results }) => results[subtest])
      .map(({ record, results }) => ({ ...results[subtest], sessionId: record.id }));
    await replaceResults(sql, subtest, subtestResults);
  }
}

async function commitImport({ database, files }, prepared, { shouldUseNewer, reportProgress }) {
  const { directory, contents } = prepared;
  const stagedFileNames = new Set(listFileNames(contents.sessions));

  async function movePictures(plans) {
    for (const fileName of listFileNames(plans).filter((name) => stagedFileNames.has(name))) {
      await files.moveFromUri(files.getUri(`${directory}/${fileName}`), getPhotoPath(fileName));
    }
  }

  await database.write((sql) => enqueuePhotoCleanup(sql, [...stagedFileNames]));
  // Pictures move inside the transaction, where no cleanup can delete one before its row exists.
  await database.write(async (sql) => {
    // The stored data may have changed since the preview.
    const comparison = await compareContents(sql, contents);
    await writeFields(sql, planFields(comparison, shouldUseNewer));
    await writeActionItems(sql, planActionItems(comparison, shouldUseNewer));
    const options = { batchSize: SESSIONS_PER_BATCH, reportProgress };
    await processInBatches(planSessions(comparison, shouldUseNewer), options, async (plans) => {
      await movePictures(plans);
      await writeSessions(sql, plans);
    });
    await reportProgress(1);
  });
}

/**
 * Writes the result of `prepareImport` in one transaction, or rejects with a `TransferError` and
 * changes nothing. In both cases it deletes the staged files.
 */
export async function applyImport(services, prepared, { shouldUseNewer, ...taskOptions }) {
  const reportProgress = createProgressReporter(taskOptions);
  try {
    await commitImport(services, prepared, { shouldUseNewer, reportProgress });
  } catch (error) {
    throw classifyError(services, error);
  } finally {
    await deleteWorkDirectory(services, prepared.directory);
    await deleteUnreferencedPhotos(services);
  }
}
