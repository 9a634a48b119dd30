import { countFieldRecords, listSectionRecords } from '../../db/exportRows';
import { calculateMean, calculateSum } from '../../domain/math';
import { getPhotoPath } from '../../domain/storagePaths';

const BASE64_SIZE_RATIO = 4 / 3;
const MAX_SAMPLE_COUNT = 40;

/** A session's figure includes the records of its three subtests. */
const TYPICAL_RECORD_BYTES = { fields: 300, sessions: 4500, actionItems: 300 };

/** Measures evenly spaced samples, because each measurement is a synchronous native call. */
async function estimatePictureBytes(files, fileNames) {
  const step = Math.ceil(fileNames.length / MAX_SAMPLE_COUNT);
  const sizes = [];
  for (let index = 0; index < fileNames.length; index += step) {
    const path = getPhotoPath(fileNames[index]);
    sizes.push((await files.hasFile(path)) ? await files.getSize(path) : 0);
  }
  return sizes.length === 0 ? 0 : calculateMean(sizes) * fileNames.length * BASE64_SIZE_RATIO;
}

/** Returns the record `counts` and the approximate `byteCount` of an export of the given fields. */
export async function estimateExport(sql, files, fieldIds) {
  const photos = await listSectionRecords(sql, 'photos', fieldIds);
  const fileNames = photos.map((photo) => photo.fileName).filter(Boolean);
  const { sessions, actionItems } = await countFieldRecords(sql, fieldIds);
  const counts = { fields: fieldIds.length, sessions, photos: fileNames.length, actionItems };

  const recordBytes = calculateSum(
    Object.entries(TYPICAL_RECORD_BYTES).map(([kind, byteCount]) => counts[kind] * byteCount),
  );
  const pictureBytes = await estimatePictureBytes(files, fileNames);
  return { counts, byteCount: Math.round(recordBytes + pictureBytes) };
}
