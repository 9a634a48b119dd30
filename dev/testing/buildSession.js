import { listLayerRanges } from '../../domain/layers';
import { calculateLayerScore, calculateTopsoilScore } from '../../domain/layerScore';
import { calculateGeneralResult } from '../../domain/verdict';
import { parseGeneralAnswers, parseLayerAnswers } from '../demo/resultFactories';

function buildGeneralResult(text) {
  const answers = parseGeneralAnswers(text);
  return { ...calculateGeneralResult(answers), answers };
}

function buildStructureResult(depthsCm, texts) {
  const layers = listLayerRanges(depthsCm).map((range, index) => {
    const answers = parseLayerAnswers(texts[index]);
    return { ...range, answers, score: calculateLayerScore(Object.values(answers)) };
  });
  return { layers, topsoilScore: calculateTopsoilScore(layers) };
}

/** Builds session details without a database. Each of `rates` is [depthCm, rateMmPerH]. */
export function buildSession({ general, depthsCm = [], layers, rates, ...properties } = {}) {
  return {
    id: properties.date,
    date: '2026-10-09',
    siteName: null,
    soilMoisture: null,
    lat: null,
    lng: null,
    general: general ? buildGeneralResult(general) : null,
    structure: layers ? buildStructureResult(depthsCm, layers) : null,
    infiltration: rates
      ? { levels: rates.map(([depthCm, rateMmPerH]) => ({ depthCm, rateMmPerH })) }
      : null,
    ...properties,
  };
}
