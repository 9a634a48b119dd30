import { GENERAL_QUESTIONS } from '../../content/generalQuestions';
import { JUDGEMENT_TONES } from '../../domain/change';
import { compareSessions, findPrecedingSession } from '../../domain/comparison';
import { describeDifference, describeKnownAnswers } from '../../domain/comparisonDescriptions';
import { describeActionItem } from '../../domain/descriptions';
import { joinTransition } from '../../i18n/formatters';
import { renderSection, renderTable } from '../html/blocks';
import {
  buildLayerScoreCell,
  buildRateCell,
  buildTopsoilCell,
  buildVerdictCell,
  EMPTY_CELL,
} from '../resultCells';

/** Lists `{ labelCell, earlier, later, change, buildCell }` for each value that Compare shows. */
function listChanges({ earlier, later, comparison }, translator) {
  const { t, formatLayerRange, formatLevelDepth } = translator;
  const { general, structure, infiltration } = comparison;
  const formatDepths = (pair, formatDepth) =>
    joinTransition([pair.earlier, pair.later].filter(Boolean).map(formatDepth));

  const verdictChange = general && {
    labelCell: { title: t('results.problemSigns') },
    earlier: earlier.general,
    later: later.general,
    change: general.change,
    buildCell: buildVerdictCell,
  };
  const topsoilChange = structure && {
    labelCell: { title: t('results.topsoilScore'), remark: t('results.topsoilNote') },
    earlier: earlier.structure,
    later: later.structure,
    change: structure.topsoilChange,
    buildCell: buildTopsoilCell,
  };
  const layerChanges = structure?.layerPairs.map((pair) => ({
    ...pair,
    labelCell: { title: t('reports.layer'), remark: formatDepths(pair, formatLayerRange) },
    buildCell: (layer) => buildLayerScoreCell(layer.score, translator),
  }));
  const levelChanges = infiltration?.levelPairs.map((pair) => ({
    ...pair,
    labelCell: {
      title: t('reports.rate'),
      remark: formatDepths(pair, (level) => formatLevelDepth(level.depthCm)),
    },
    buildCell: buildRateCell,
  }));
  return [verdictChange, topsoilChange, layerChanges, levelChanges].flat().filter(Boolean);
}

function buildChangeRow({ labelCell, earlier, later, change, buildCell }, translator) {
  const badge = change && {
    tone: JUDGEMENT_TONES[change.judgement],
    icon: change.direction,
    label: translator.t(`results.changes.${change.judgement}`),
  };
  const valueCells = [earlier, later].map((result) =>
    result ? buildCell(result, translator) : EMPTY_CELL,
  );
  return [labelCell, ...valueCells, { badge }];
}

function listNotes({ general, differences, doneItems }, translator) {
  const hasUnknowns = general && general.knownCount < GENERAL_QUESTIONS.length;
  const doneTitles = doneItems.map((item) => describeActionItem(item, translator));
  return [
    hasUnknowns && describeKnownAnswers(general, translator),
    differences.map((difference) => describeDifference(difference, translator)).join(' '),
    doneTitles.length > 0 && `${translator.t('compare.doneBetween')}: ${doneTitles.join('; ')}`,
  ];
}

/** Compares the newest of `sessions` with the preceding one. Returns null if there is only one. */
export function renderChanges({ sessions, actionItems }, translator) {
  const { t, formatDate } = translator;
  const [later] = sessions;
  const earlier = findPrecedingSession(sessions, later);
  if (!earlier) return null;

  const heading = t('reports.changeSinceLast');
  const comparison = compareSessions({ earlier, later, actionItems });
  const changes = listChanges({ earlier, later, comparison }, translator);
  if (changes.length === 0) {
    const note = t('reports.nothingToCompare', { date: formatDate(earlier.date) });
    return renderSection({ heading, notes: [note] });
  }

  const columns = [
    {},
    { label: formatDate(earlier.date), widthPx: 190 },
    { label: formatDate(later.date), widthPx: 190 },
    { label: t('reports.change'), widthPx: 72 },
  ];
  const rows = changes.map((change) => buildChangeRow(change, translator));
  const notes = listNotes(comparison, translator);
  return renderSection({ heading, html: renderTable(columns, rows), notes, isBreakable: true });
}
