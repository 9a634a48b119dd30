import { listDoneItems, listOpenItems } from '../../domain/actionItems';
import { describeActionItem } from '../../domain/descriptions';
import { renderChapter, renderSection, renderTable } from '../html/blocks';

const COLUMNS = [{ widthPx: 26 }, {}, { widthPx: 110, isEndAligned: true }];

function buildItemRow(item, translator) {
  const time = item.done
    ? item.doneAt && translator.formatDate(item.doneAt)
    : item.targetSeason && translator.formatTargetSeason(item.targetSeason);
  return [
    { icon: item.done ? 'done' : 'open' },
    { title: describeActionItem(item, translator), description: item.note },
    { detail: time },
  ];
}

function renderItems(heading, items, translator) {
  if (items.length === 0) return null;
  const rows = items.map((item) => buildItemRow(item, translator));
  const html = renderTable(COLUMNS, rows);
  return renderSection({ heading, suffix: items.length, html, isBreakable: true });
}

export function renderActionList({ field, actionItems }, translator) {
  const { t } = translator;
  return renderChapter({
    heading: t('actions.title'),
    remark: field.name,
    blocks: [
      renderItems(t('actions.open'), listOpenItems(actionItems), translator),
      renderItems(t('actions.done'), listDoneItems(actionItems), translator),
    ],
  });
}
