// One figure for each subtest: the verdict, the worst layer and the slowest infiltration.
import { findSlowestDepth } from '../domain/infiltration';
import { findWorstLayer } from '../domain/layers';
import { SUBTESTS } from '../domain/subtests';
import { joinDetails } from '../i18n/formatters';
import { buildLayerScoreCell, buildRateCell, buildVerdictCell, EMPTY_CELL } from './resultCells';

function buildWorstLayerCell({ layers }, translator) {
  const layer = findWorstLayer(layers);
  const description = translator.formatLayerRange(layer);
  return { ...buildLayerScoreCell(layer.score, translator), description };
}

function buildSlowestRateCell({ levels }, translator) {
  const level = findSlowestDepth(levels);
  const description = translator.formatLevelDepth(level.depthCm);
  return { ...buildRateCell(level, translator), description };
}

const CELL_BUILDERS = {
  general: buildVerdictCell,
  structure: buildWorstLayerCell,
  infiltration: buildSlowestRateCell,
};

export function listKeyFigureColumns({ t }) {
  return [
    { label: t('results.problemSigns'), widthPx: 190 },
    { label: t('results.worstLayer'), widthPx: 152 },
    { label: t('results.slowestRate'), widthPx: 134 },
  ];
}

export function listKeyFigureCells(session, translator) {
  return SUBTESTS.map((subtest) =>
    session[subtest] ? CELL_BUILDERS[subtest](session[subtest], translator) : EMPTY_CELL,
  );
}

/** Takes each figure from the first of `sessions` (newest first) that has it, and adds its date. */
export function listLatestFigureCells(sessions, translator) {
  return SUBTESTS.map((subtest) => {
    const session = sessions.find((candidate) => candidate[subtest]);
    if (!session) return EMPTY_CELL;
    const cell = CELL_BUILDERS[subtest](session[subtest], translator);
    const description = joinDetails(cell.description, translator.formatDate(session.date));
    return { ...cell, description };
  });
}
