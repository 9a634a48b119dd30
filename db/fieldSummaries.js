import { HAS_RESULT, NEWEST_FIRST } from './sessionSql';

function selectLatestSessionId(resultTable) {
  return `(
    SELECT id FROM sessions
    WHERE fieldId = fields.id AND EXISTS (SELECT 1 FROM ${resultTable} WHERE sessionId = sessions.id)
    ${NEWEST_FIRST} LIMIT 1
  )`;
}

const HAS_ANY_RESULT = `(${Object.values(HAS_RESULT).join(' OR ')})`;

const SELECT_SUMMARIES = `
  SELECT fields.id, name, areaHa, crop, farmName, totalScore, verdict, unknownCount,
    fileName AS photoFileName,
    coalesce(
      (SELECT date FROM sessions WHERE fieldId = fields.id AND ${HAS_ANY_RESULT} ${NEWEST_FIRST} LIMIT 1),
      (SELECT max(date) FROM sessions WHERE fieldId = fields.id)
    ) AS lastTestDate,
    (
      SELECT json_group_array(score ORDER BY layerOrder) FROM layerScores
      WHERE sessionId = profilePhotos.sessionId
    ) AS layerScores
  FROM fields
  LEFT JOIN generalResults ON generalResults.sessionId = ${selectLatestSessionId('generalResults')}
  LEFT JOIN profilePhotos ON profilePhotos.sessionId = ${selectLatestSessionId('profilePhotos')}`;

/**
 * Returns every field with `lastTestDate`, its latest `general` result (or null) and the
 * `photoFileName` and `layerScores` of its latest profile, in one query.
 */
export async function listFieldSummaries(sql) {
  const rows = await sql.getAllAsync(SELECT_SUMMARIES);
  return rows.map(({ totalScore, verdict, unknownCount, layerScores, ...field }) => ({
    ...field,
    general: verdict && { totalScore, verdict, unknownCount },
    layerScores: JSON.parse(layerScores),
  }));
}
