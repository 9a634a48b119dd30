import { listOpenItems } from '../../domain/actionItems';
import { groupItems } from '../../domain/collections';
import { describeActionItem } from '../../domain/descriptions';
import { renderChapter, renderSection, renderTable } from '../html/blocks';

const COLUMNS = [{ widthPx: 26 }, { widthPx: 208 }, {}];

function renderSeason([targetSeason, items], translator) {
  const { t, formatTargetSeason } = translator;
  const rows = items.map((item) => [
    { icon: 'open' },
    { title: item.fieldName },
    { text: describeActionItem(item, translator), description: item.note },
  ]);
  return renderSection({
    heading: targetSeason ? formatTargetSeason(targetSeason) : t('actions.noSeason'),
    suffix: items.length,
    html: renderTable(COLUMNS, rows),
    isBreakable: true,
  });
}

/** Groups the open action items by season, in the order of `histories`. Returns null for none. */
export function renderOpenActions(histories, translator) {
  const items = histories.flatMap(({ field, actionItems }) =>
    actionItems.map((item) => ({ ...item, fieldName: field.name })),
  );
  const seasons = [...groupItems(listOpenItems(items), (item) => item.targetSeason)];
  if (seasons.length === 0) return null;

  return renderChapter({
    heading: translator.t('reports.openActions'),
    blocks: seasons.map((season) => renderSeason(season, translator)),
  });
}
