import { serializeActionItem } from './actionItems';
import { saveField, serializeField } from './fields';
import { parseSessionRow, serializeSession } from './sessions';
import { HAS_RESULT } from './sessionSql';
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
       ${HAS_RESULT.general} AS hasAnswers,
       ${HAS_RESULT.infiltration} AS hasLevels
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
  return insertRows(sql, 'fields', fields.map(serializeField));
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
  return insertRows(sql, 'sessions', sessions.map(serializeSession));
}

export function insertActionItems(sql, items) {
  return insertRows(sql, 'actionItems', items.map(serializeActionItem));
}
