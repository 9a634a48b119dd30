import { groupItems } from '../domain/collections';
import { MODERATE_RATE_MM_PER_H } from '../domain/infiltration';
import { MAX_LAYER_SCORE } from '../domain/layerScore';
import { calculateVerdict, MAX_GENERAL_SCORE } from '../domain/verdict';
import { renderChapter, renderColumns, renderSection, renderTable } from './html/blocks';
import { buildBadge, buildLayerScoreCell, buildRateBadge } from './resultCells';

const COLUMNS = [{ widthPx: 60 }, {}];

function listVerdictRows({ t }) {
  const totals = Array.from({ length: MAX_GENERAL_SCORE + 1 }, (_, total) => total);
  const totalsByVerdict = groupItems(totals, (total) => calculateVerdict(total, MAX_GENERAL_SCORE));
  return [...totalsByVerdict].map(([verdict, range]) => [
    { value: `${range[0]}–${range.at(-1)}` },
    { badge: buildBadge(verdict, t(`results.verdicts.${verdict}`)) },
  ]);
}

function listLayerScoreRows(translator) {
  return Array.from({ length: MAX_LAYER_SCORE }, (_, index) => {
    const { value, badge } = buildLayerScoreCell(index + 1, translator);
    return [{ value }, { badge }];
  });
}

function listRateRows(translator) {
  const { min, max } = MODERATE_RATE_MM_PER_H;
  const rangesByClass = { high: `>${max}`, moderate: `${min}–${max}`, low: `<${min}` };
  return Object.entries(rangesByClass).map(([rateClass, value]) => [
    { value },
    { badge: buildRateBadge(rateClass, translator) },
  ]);
}

export function renderScaleKey(translator) {
  const { t } = translator;
  const renderScale = (scale, rows, suffix) =>
    renderSection({
      heading: t(`reports.scales.${scale}.heading`),
      suffix,
      html: renderTable(COLUMNS, rows),
      notes: [t(`reports.scales.${scale}.note`)],
    });

  return renderChapter({
    heading: t('reports.scaleKey'),
    blocks: [
      renderColumns([
        renderScale('general', listVerdictRows(translator)),
        renderScale('structure', listLayerScoreRows(translator)),
        renderScale('infiltration', listRateRows(translator), 'mm/h'),
      ]),
      renderSection({
        heading: t('settings.topics.limits.title'),
        notes: [t('settings.topics.basis.body'), t('settings.topics.limits.body')],
      }),
    ],
  });
}
