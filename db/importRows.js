import { getNameKey } from '../domain/names';
import { saveField } from './fields';
import { parseSessionRow } from './sessions';
import { IN_JSON_LIST, insertRows } from './statements';

/** The field or session that owns each row, by section of the export file. */
const OWNER_QUERIES = {
  sessions: 'SELECT id, fieldId AS ownerId FROM sessions',
  actionItems: 'SELECT id, fieldId AS ownerId FROM actionItems',
  photos: 'SELECT id, sessionId AS ownerId FROM profilePhotos',
  infiltration: 'SELECT id, sessionId AS ownerId FROM infiltrationLevels',
  layers: `SELECT layerLines.id, sessionId AS ownerId
    FROM layerLines JOIN profilePhotos ON profilePhotos.id = photoId`,
};

/** Returns a Map from each of `ids` that is stored to the id of its field or session. */
export async function getOwnerIds(sql, section, ids) {
  const rows = await sql.getAllAsync(
    `SELECT * FROM (${OWNER_QUERIES[section]}) WHERE id ${IN_JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map(({ id, ownerId }) => [id, ownerId]));
}

/**
 * Returns the stored sessions among `sessionIds`, each with `hasResult` by subtest and its `photo`
 * as `{ id, fileName }`, whose values are null without a structure result.
 */
export async function listStoredSessions(sql, sessionIds) {
  const rows = await sql.getAllAsync(
    `SELECT sessions.*, profilePhotos.id AS photoId, fileName,
       sessions.id IN (SELECT sessionId FROM generalResults) AS hasAnswers,
       sessions.id IN (SELECT sessionId FROM infiltrationLevels) AS hasLevels
     FROM sessions LEFT JOIN profilePhotos ON sessionId = sessions.id
     WHERE sessions.id ${IN_JSON_LIST}`,
    [JSON.stringify(sessionIds)],
  );
  return rows.map(({ photoId, fileName, hasAnswers, hasLevels, ...row }) => ({
    ...parseSessionRow(row),
    photo: { id: photoId, fileName },
    hasResult: {
      general: hasAnswers === 1,
      structure: photoId !== null,
      infiltration: hasLevels === 1,
    },
  }));
}

export function insertFields(sql, fields) {
  const rows = fields.map((field) => ({ ...field, nameKey: getNameKey(field.name) }));
  return insertRows(sql, 'fields', rows);
}

/** Updates stored fields, also if they exchange names with each other. */
export async function updateFields(sql, fields) {
  // No name has a key with a leading space.
  await sql.runAsync(`UPDATE fields SET nameKey = ' ' || id WHERE id ${IN_JSON_LIST}`, [
    JSON.stringify(fields.map((field) => field.id)),
  ]);
  for (const field of fields) await saveField(sql, field);
}

export function insertSessions(sql, sessions) {
  const rows = sessions.map((session) => ({
    ...session,
    selectedSubtests: JSON.stringify(session.selectedSubtests),
  }));
  return insertRows(sql, 'sessions', rows);
}

export function insertActionItems(sql, items) {
  const rows = items.map((item) => ({ ...item, done: Number(item.done) }));
  return insertRows(sql, 'actionItems', rows);
}
