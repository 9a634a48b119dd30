import { groupItems } from '../../domain/collections';
import { calculateSum } from '../../domain/math';
import { hasAnyResult } from '../../domain/subtests';
import { joinDetails } from '../../i18n/formatters';
import { renderCards, renderSection, renderTable } from '../html/blocks';
import { listKeyFigureColumns, listLatestFigureCells } from '../keyFigures';
import { buildBadge } from '../resultCells';

const TONES_WORST_FIRST = ['problem', 'watch', 'good', 'neutral'];

function findLatestGeneralResult({ sessions }) {
  return sessions.find((session) => session.general)?.general;
}

/** Returns the fields' total area, as a lower bound if one of them has none; null if all lack it. */
export function describeTotalArea(histories, { t, formatArea }) {
  const areasHa = histories.map(({ field }) => field.areaHa).filter(Boolean);
  if (areasHa.length === 0) return null;
  const area = formatArea(calculateSum(areasHa));
  return areasHa.length < histories.length ? t('reports.minimumArea', { area }) : area;
}

export function renderVerdictCounts(histories, translator) {
  const { t } = translator;
  const historiesByTone = groupItems(
    histories,
    (history) => findLatestGeneralResult(history)?.verdict ?? 'neutral',
  );

  const cards = TONES_WORST_FIRST.map((tone) => {
    const members = historiesByTone.get(tone) ?? [];
    const count = members.filter((member) => findLatestGeneralResult(member)?.unknownCount).length;
    const label = t(tone === 'neutral' ? 'results.noVerdict' : `results.verdicts.${tone}`);
    const lines = [
      describeTotalArea(members, translator),
      count > 0 && t('reports.fieldsWithUnknowns', { count }),
    ];
    return {
      value: String(members.length),
      badge: buildBadge(tone, label),
      description: lines.filter(Boolean).join('\n'),
    };
  });
  return renderSection({ heading: t('reports.fieldsByVerdict'), html: renderCards(cards) });
}

export function renderFieldTable({ histories, farmName }, translator) {
  const { t } = translator;
  const untestedCells = [{ badge: buildBadge('neutral', t('results.notTested')) }, {}, {}];
  const rows = histories.map(({ field, sessions }) => {
    const farm = farmName === null && field.farmName;
    return [
      { title: field.name, description: joinDetails(translator.formatFieldDetails(field), farm) },
      ...(sessions.some(hasAnyResult)
        ? listLatestFigureCells(sessions, translator)
        : untestedCells),
    ];
  });

  return renderSection({
    heading: t('reports.latestResults'),
    suffix: t('fields.sortOrders.worstFirst'),
    html: renderTable([{ label: t('reports.field') }, ...listKeyFigureColumns(translator)], rows),
    isBreakable: true,
  });
}
