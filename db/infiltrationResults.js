import { calculateInfiltrationRate } from '../domain/infiltration';
import { IN_JSON_LIST, insertRows } from './statements';

function buildLevelRows({ sessionId, levels }) {
  return levels.map((level) => ({
    id: level.id,
    sessionId,
    depthCm: level.depthCm,
    ringDiameterCm: level.ringDiameterCm,
    volumeMl: level.volumeMl,
    seconds: level.seconds,
    remainingWaterMm: level.remainingWaterMm,
    rateMmPerH: calculateInfiltrationRate(level),
  }));
}

/** Calculates the rates of, and inserts, results given as `{ sessionId, levels }`. */
export function insertInfiltrationResults(sql, results) {
  return insertRows(sql, 'infiltrationLevels', results.flatMap(buildLevelRows));
}

/** Returns a Map from session id to `{ levels }`, shallowest level first. */
export async function getInfiltrationResults(sql, sessionIds) {
  const rows = await sql.getAllAsync(
    `SELECT * FROM infiltrationLevels WHERE sessionId ${IN_JSON_LIST} ORDER BY depthCm, rowid`,
    [JSON.stringify(sessionIds)],
  );
  const results = new Map(rows.map((row) => [row.sessionId, { levels: [] }]));
  for (const { sessionId, ...level } of rows) results.get(sessionId).levels.push(level);
  return results;
}

/** Returns `{ ringDiameterCm, volumeMl }` of the most recently saved level, or null. */
export function getLastRingSetup(sql) {
  return sql.getFirstAsync(
    'SELECT ringDiameterCm, volumeMl FROM infiltrationLevels ORDER BY rowid DESC LIMIT 1',
  );
}
