import { listSectionRecords } from '../../db/exportRows';
import { getPhotoPath } from '../../domain/storagePaths';
import { FORMAT_VERSION } from '../format';
import { hasJpegMarkers } from '../jpeg';
import { processInBatches, scaleProgress } from '../progress';

const FIELDS_PER_BATCH = 10;

/** The share of the progress for each section except the photos. */
const SECTION_SHARE = 0.02;

/** The JSON text between the previous section's records and those of each section. */
const SECTION_PREFIXES = {
  fields: '"fields":[',
  sessions: '],\n"sessions":[',
  'answers.general': '],\n"answers":{"general":[',
  'answers.layer': '],\n"layer":[',
  layers: ']},\n"layers":[',
  infiltration: '],\n"infiltration":[',
  actionItems: '],\n"actionItems":[',
};

async function writeSection({ sql, fieldIds, writeText }, section, reportProgress) {
  let separator = '\n';
  await processInBatches(fieldIds, { batchSize: FIELDS_PER_BATCH, reportProgress }, async (ids) => {
    const records = await listSectionRecords(sql, section, ids);
    if (records.length === 0) return;
    await writeText(separator + records.map((record) => JSON.stringify(record)).join(',\n'));
    separator = ',\n';
  });
}

/** Returns null for a missing picture, and for a damaged one, which the import would refuse. */
async function readPicture(files, fileName) {
  if (fileName === null || !(await files.hasFile(getPhotoPath(fileName)))) return null;
  const base64 = await files.readBase64(getPhotoPath(fileName));
  return hasJpegMarkers(base64) ? base64 : null;
}

/** Returns whether the photo has a picture, which is unreachable before the next one is read. */
async function writePhoto({ files, writeText }, { fileName, ...photo }) {
  const base64 = await readPicture(files, fileName);
  if (base64 === null) {
    await writeText(JSON.stringify({ ...photo, base64 }));
    return false;
  }
  // Base64 needs no escaping, and writing it on its own avoids a copy of the picture.
  await writeText(`${JSON.stringify(photo).slice(0, -1)},"base64":"`);
  await writeText(base64);
  await writeText('"}');
  return true;
}

async function writePhotos(context, reportProgress) {
  const photos = await listSectionRecords(context.sql, 'photos', context.fieldIds);
  let missingPictureCount = 0;
  for (const [index, photo] of photos.entries()) {
    await context.writeText(index === 0 ? '\n' : ',\n');
    const hasPicture = await writePhoto(context, photo);
    if (!hasPicture) missingPictureCount += 1;
    await reportProgress((index + 1) / photos.length);
  }
  return missingPictureCount;
}

/**
 * Writes the JSON of an export through `writeText`, one record per line and one picture at a time.
 * Returns the number of photos that were written without a picture.
 */
export async function writeDocument({ exportedAt, reportProgress, ...context }) {
  const { writeText } = context;
  await writeText(`{"formatVersion":${FORMAT_VERSION},"exportedAt":"${exportedAt}",\n`);

  let progress = 0;
  for (const [section, prefix] of Object.entries(SECTION_PREFIXES)) {
    await writeText(prefix);
    const reportSectionProgress = scaleProgress(reportProgress, progress, progress + SECTION_SHARE);
    await writeSection(context, section, reportSectionProgress);
    progress += SECTION_SHARE;
  }

  await writeText('],\n"photos":[');
  const missingPictureCount = await writePhotos(
    context,
    scaleProgress(reportProgress, progress, 1),
  );
  await writeText(']}\n');
  return missingPictureCount;
}
