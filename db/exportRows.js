import { listActionItems } from './actionItems';
import { parseSessionRow } from './sessions';
import { IN_JSON_LIST } from './statements';

const OF_FIELDS = `JOIN sessions ON sessions.id = sessionId WHERE fieldId ${IN_JSON_LIST}`;

function createReader(query, parseRow = (row) => row) {
  return async (sql, fieldIds) =>
    (await sql.getAllAsync(query, [JSON.stringify(fieldIds)])).map(parseRow);
}

const SECTION_READERS = {
  fields: createReader(
    `SELECT * FROM fields WHERE id ${IN_JSON_LIST} ORDER BY rowid`,
    ({ nameKey, ...field }) => field,
  ),
  sessions: createReader(
    `SELECT * FROM sessions WHERE fieldId ${IN_JSON_LIST} ORDER BY rowid`,
    parseSessionRow,
  ),
  'answers.general': createReader(
    `SELECT generalAnswers.* FROM generalAnswers ${OF_FIELDS}`,
    (row) => ({ ...row, isUnknown: row.isUnknown === 1 }),
  ),
  'answers.layer': createReader(`SELECT layerAnswers.* FROM layerAnswers ${OF_FIELDS}`),
  layers: createReader(
    `SELECT layerLines.* FROM layerLines JOIN profilePhotos ON profilePhotos.id = photoId
     ${OF_FIELDS} ORDER BY layerLines.rowid`,
    (row) => ({ ...row, points: JSON.parse(row.points) }),
  ),
  infiltration: createReader(
    `SELECT infiltrationLevels.* FROM infiltrationLevels ${OF_FIELDS}
     ORDER BY infiltrationLevels.rowid`,
  ),
  actionItems: listActionItems,
  photos: createReader(`SELECT profilePhotos.* FROM profilePhotos ${OF_FIELDS}`),
};

/**
 * Returns the given fields' records for one section of the export file.
 * A photo has its `fileName` instead of `base64`.
 */
export function listSectionRecords(sql, section, fieldIds) {
  return SECTION_READERS[section](sql, fieldIds);
}

/** Returns the numbers of `sessions` and `actionItems` on the given fields. */
export function countFieldRecords(sql, fieldIds) {
  const idList = JSON.stringify(fieldIds);
  return sql.getFirstAsync(
    `SELECT (SELECT count(*) FROM sessions WHERE fieldId ${IN_JSON_LIST}) AS sessions,
       (SELECT count(*) FROM actionItems WHERE fieldId ${IN_JSON_LIST}) AS actionItems`,
    [idList, idList],
  );
}

/** Counts the sessions changed since the last full export, or all of them if there was none. */
export async function countUnexportedSessions(sql) {
  const { sessionCount } = await sql.getFirstAsync(
    `SELECT count(*) AS sessionCount FROM sessions
     WHERE updatedAt > (SELECT coalesce(lastExportedAt, '') FROM settings)`,
  );
  return sessionCount;
}
