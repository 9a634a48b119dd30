import { calculateGeneralResult } from '../domain/verdict';
import { IN_JSON_LIST, insertRows } from './statements';

/** Scores and inserts results given as `{ sessionId, answers }`. */
export async function insertGeneralResults(sql, results) {
  const resultRows = results.map(({ sessionId, answers }) => ({
    sessionId,
    ...calculateGeneralResult(answers),
  }));
  const answerRows = results.flatMap(({ sessionId, answers }) =>
    Object.entries(answers).map(([questionKey, { value, isUnknown }]) => ({
      sessionId,
      questionKey,
      value,
      isUnknown: Number(isUnknown),
    })),
  );
  await insertRows(sql, 'generalResults', resultRows);
  await insertRows(sql, 'generalAnswers', answerRows);
}

/** Returns a Map from session id to `{ totalScore, maxScore, verdict, unknownCount, answers }`. */
export async function getGeneralResults(sql, sessionIds) {
  const rows = await sql.getAllAsync(
    `SELECT sessionId, totalScore, maxScore, verdict, unknownCount,
       json_group_object(
         questionKey,
         json_object('value', value, 'isUnknown', json(iif(isUnknown, 'true', 'false')))
       ) AS answers
     FROM generalResults JOIN generalAnswers USING (sessionId)
     WHERE sessionId ${IN_JSON_LIST}
     GROUP BY sessionId`,
    [JSON.stringify(sessionIds)],
  );
  return new Map(
    rows.map(({ sessionId, answers, ...result }) => [
      sessionId,
      { ...result, answers: JSON.parse(answers) },
    ]),
  );
}
