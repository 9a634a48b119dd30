import { groupItems } from '../domain/collections';
import { listLayerRanges } from '../domain/layers';
import { calculateLayerScore, calculateTopsoilScore } from '../domain/layerScore';
import { IN_JSON_LIST, insertRows } from './statements';

function buildPhotoRow({ sessionId, photo: { id, fileName, width, height } }) {
  return { id, sessionId, fileName, width, height };
}

function buildLineRows({ photo, lines }) {
  return lines.map(({ id, depthCm, points }, order) => ({
    id,
    photoId: photo.id,
    order,
    depthCm,
    points: JSON.stringify(points),
  }));
}

function buildScoreRows({ sessionId, layers }) {
  return layers.map(({ answers }, layerOrder) => ({
    sessionId,
    layerOrder,
    score: calculateLayerScore(Object.values(answers)),
  }));
}

function buildAnswerRows({ sessionId, layers }) {
  return layers.flatMap(({ answers }, layerOrder) =>
    Object.entries(answers).map(([questionKey, value]) => ({
      sessionId,
      layerOrder,
      questionKey,
      value,
    })),
  );
}

/** Scores and inserts results given as `{ sessionId, photo, lines, layers }`, top layer first. */
export async function insertStructureResults(sql, results) {
  await insertRows(sql, 'profilePhotos', results.map(buildPhotoRow));
  await insertRows(sql, 'layerLines', results.flatMap(buildLineRows));
  await insertRows(sql, 'layerScores', results.flatMap(buildScoreRows));
  await insertRows(sql, 'layerAnswers', results.flatMap(buildAnswerRows));
}

function assembleResult(photo, lineRows, layerRows) {
  const lines = lineRows.map(({ id, depthCm, points }) => ({
    id,
    depthCm,
    points: JSON.parse(points),
  }));
  const ranges = listLayerRanges(lines.map((line) => line.depthCm));
  const layers = layerRows.map(({ layerOrder, score, answers }) => ({
    ...ranges[layerOrder],
    score,
    answers: JSON.parse(answers),
  }));
  return { photo, lines, layers, topsoilScore: calculateTopsoilScore(layers) };
}

/** Returns a Map from session id to `{ photo, lines, layers, topsoilScore }`. */
export async function getStructureResults(sql, sessionIds) {
  const parameters = [JSON.stringify(sessionIds)];
  const photoRows = await sql.getAllAsync(
    `SELECT * FROM profilePhotos WHERE sessionId ${IN_JSON_LIST}`,
    parameters,
  );
  const lineRows = await sql.getAllAsync(
    `SELECT layerLines.* FROM layerLines JOIN profilePhotos ON profilePhotos.id = photoId
     WHERE sessionId ${IN_JSON_LIST}
     ORDER BY "order"`,
    parameters,
  );
  const layerRows = await sql.getAllAsync(
    `SELECT sessionId, layerOrder, score, json_group_object(questionKey, value) AS answers
     FROM layerScores JOIN layerAnswers USING (sessionId, layerOrder)
     WHERE sessionId ${IN_JSON_LIST}
     GROUP BY sessionId, layerOrder
     ORDER BY sessionId, layerOrder`,
    parameters,
  );

  const linesByPhotoId = groupItems(lineRows, (row) => row.photoId);
  const layersBySessionId = groupItems(layerRows, (row) => row.sessionId);
  return new Map(
    photoRows.map(({ sessionId, ...photo }) => [
      sessionId,
      assembleResult(photo, linesByPhotoId.get(photo.id) ?? [], layersBySessionId.get(sessionId)),
    ]),
  );
}
