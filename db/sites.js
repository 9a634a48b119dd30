import { mergeIntoSites } from '../domain/sites';
import { updateSession } from './sessions';

/** A cell's diagonal is at most 29 m, so that all of a cell is within one site's radius. */
const CELLS_PER_DEGREE = 5500;

// With a single max(), SQLite takes the other columns from that row: each group's newest session.
// Sessions without a verdict form groups of their own, so that they hide no earlier verdict.
const SELECT_SESSION_GROUPS = `
  SELECT id, fieldId, siteName, lat, lng, verdict, json_group_array(id) AS sessionIds,
    max(date || createdAt || id) AS sortKey
  FROM sessions LEFT JOIN generalResults ON sessionId = id
  WHERE lat IS NOT NULL
  GROUP BY fieldId, siteName, verdict IS NULL,
    round(lat * ${CELLS_PER_DEGREE}), round(lng * ${CELLS_PER_DEGREE})`;

// One JSON value reaches JavaScript much faster than a thousand rows.
const SELECT_GROUPS_AS_JSON = `
  SELECT json_group_array(json_object(
    'id', sessionGroups.id, 'fieldId', fieldId, 'fieldName', fields.name, 'siteName', siteName,
    'lat', lat, 'lng', lng, 'verdict', verdict, 'sessionIds', json(sessionIds)
  ) ORDER BY sortKey DESC) AS json
  FROM (${SELECT_SESSION_GROUPS}) AS sessionGroups JOIN fields ON fields.id = fieldId`;

/** Returns each site as `{ id, fieldId, fieldName, siteName, lat, lng, verdict, sessionIds }`. */
export async function listSites(sql) {
  const [{ json }] = await sql.getAllAsync(SELECT_GROUPS_AS_JSON);
  return mergeIntoSites(JSON.parse(json));
}

/** Stores `location` unless the session has one already or has been deleted. */
export async function saveLocationIfMissing(sql, sessionId, location) {
  const session = await sql.getFirstAsync('SELECT id FROM sessions WHERE id = ? AND lat IS NULL', [
    sessionId,
  ]);
  if (session) await updateSession(sql, sessionId, location);
}
