import { calculateRateChange, calculateScoreChange, compareKnownAnswers } from './change';
import { averageLevelsByDepth } from './infiltration';
import { pairLevels } from './pairing';
import { groupSessionsBySite } from './sites';

const MIN_POINT_COUNT = 2;

function buildProblemSignsSeries(sessions) {
  const results = sessions.filter((session) => session.general);
  if (results.length < MIN_POINT_COUNT) return [];
  const points = results.map(({ date, general }) => ({
    date,
    value: general.totalScore,
    unknownCount: general.unknownCount,
  }));
  const { change } = compareKnownAnswers(results[0].general, results.at(-1).general);
  return [{ id: 'problemSigns', metric: 'problemSigns', points, change }];
}

function buildTopsoilSeries(sessions) {
  const points = sessions
    .filter((session) => session.structure)
    .map(({ date, structure }) => ({ date, value: structure.topsoilScore }));
  if (points.length < MIN_POINT_COUNT) return [];
  const change = calculateScoreChange(points[0].value, points.at(-1).value);
  return [{ id: 'topsoilScore', metric: 'topsoilScore', points, change }];
}

/** Builds one series per depth. Older levels join the newest depth that they pair with. */
function buildInfiltrationSeries(sessions) {
  const depths = [];
  for (const { date, infiltration } of [...sessions].reverse()) {
    const levels = averageLevelsByDepth(infiltration?.levels ?? []);
    for (const { earlier: level, later: depth } of pairLevels(levels, depths)) {
      if (!level) continue;
      const point = { date, value: level.rateMmPerH };
      if (depth) depth.points.unshift(point);
      else depths.push({ depthCm: level.depthCm, points: [point] });
    }
  }
  return depths
    .filter(({ points }) => points.length >= MIN_POINT_COUNT)
    .sort((first, second) => first.depthCm - second.depthCm)
    .map(({ depthCm, points }) => ({
      id: `infiltration-${depthCm}`,
      metric: 'infiltration',
      depthCm,
      points,
      change: calculateRateChange(points[0].value, points.at(-1).value),
    }));
}

/**
 * Returns `{ id, name, series }` for each site that has at least one trend. `sessions` are one
 * field's details, newest first. A series is `{ id, metric, depthCm?, points, change }`, with its
 * `{ date, value }` points oldest first and `change` from the first to the last.
 */
export function buildSiteTrends(sessions) {
  const builders = [buildProblemSignsSeries, buildTopsoilSeries, buildInfiltrationSeries];
  return groupSessionsBySite(sessions)
    .map((site) => {
      const oldestFirst = [...site.sessions].reverse();
      const series = builders.flatMap((buildSeries) => buildSeries(oldestFirst));
      return { id: site.id, name: site.name, series };
    })
    .filter((site) => site.series.length > 0);
}
