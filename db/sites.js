import { mergeIntoSites } from '../domain/sites';
import { listSessionDetails } from './sessionDetails';
import { updateSession } from './sessions';

/** A cell's diagonal is at most 29 m, so that all of a cell is within one site's radius. */
const CELLS_PER_DEGREE = 5500;

// Groups the located sessions of the enclosing query's field by grid cell and site name. Sessions
// without a verdict form groups of their own, so that they hide no earlier verdict. With a single
// max(), SQLite takes the other columns from that row, so a group has the id of its newest session.
function selectSessionGroups(columns) {
  return `(
    SELECT ${columns}, max(date || sessions.createdAt || sessions.id) AS sortKey
    FROM sessions LEFT JOIN generalResults ON sessionId = sessions.id
    WHERE fieldId = fields.id AND lat IS NOT NULL
    GROUP BY CAST((lat + 90) * ${CELLS_PER_DEGREE} AS INTEGER),
      CAST((lng + 180) * ${CELLS_PER_DEGREE} AS INTEGER), siteName, verdict IS NULL
  )`;
}

// One compact JSON value reaches JavaScript much faster than a thousand rows.
const SELECT_GROUPS_BY_FIELD = `
  SELECT json_group_array(json_array(fields.id, name, json((
    SELECT json_group_array(json_array(groupId, siteName, lat, lng, verdict, unknownCount) ORDER BY sortKey DESC)
    FROM ${selectSessionGroups('sessions.id AS groupId, siteName, lat, lng, verdict, unknownCount')}
  )))) AS json
  FROM fields`;

const SELECT_SESSION_IDS_BY_GROUP = `
  SELECT (
    SELECT json_group_object(groupId, json(sessionIds))
    FROM ${selectSessionGroups('sessions.id AS groupId, json_group_array(sessions.id) AS sessionIds')}
  ) AS json
  FROM fields WHERE fields.id = ?`;

/** Returns each site as `{ id, fieldId, fieldName, siteName, lat, lng, verdict, groupIds }`. */
export async function listSites(sql) {
  const [{ json }] = await sql.getAllAsync(SELECT_GROUPS_BY_FIELD);
  return JSON.parse(json).flatMap(([fieldId, fieldName, groups]) =>
    mergeIntoSites(
      groups.map(([id, siteName, lat, lng, verdict, unknownCount]) => ({
        id,
        fieldId,
        fieldName,
        siteName,
        lat,
        lng,
        verdict,
        unknownCount,
      })),
    ),
  );
}

/** Returns the details of the sessions at a site from `listSites`, newest first. */
export async function listSiteSessions(sql, { fieldId, groupIds }) {
  const row = await sql.getFirstAsync(SELECT_SESSION_IDS_BY_GROUP, [fieldId]);
  if (!row) return [];
  const sessionIdsByGroup = JSON.parse(row.json);
  const sessionIds = groupIds.flatMap((groupId) => sessionIdsByGroup[groupId]);
  const fieldSessions = await listSessionDetails(sql, [fieldId]);
  return fieldSessions.filter((session) => sessionIds.includes(session.id));
}

/** Stores `location` unless the session has one already or has been deleted. */
export async function saveLocationIfMissing(sql, sessionId, location) {
  const session = await sql.getFirstAsync('SELECT id FROM sessions WHERE id = ? AND lat IS NULL', [
    sessionId,
  ]);
  if (session) await updateSession(sql, sessionId, location);
}
