import { describeActionItem } from '../../domain/descriptions';
import { joinDetails } from '../../i18n/formatters';
import { formatRecordCounts, formatTimestamp } from '../../i18n/transferFormatters';

const RECORD_ICONS = {
  fields: 'sprout-outline',
  sessions: 'shovel',
  actionItems: 'format-list-checks',
};

function describeNewerRecord({ kind, stored, fieldName, updatedAt }, translator) {
  const { t, formatDate } = translator;
  return {
    icon: RECORD_ICONS[kind],
    title: joinDetails(
      fieldName,
      kind === 'sessions' && t('transfer.testOn', { date: formatDate(stored.date) }),
      kind === 'actionItems' && describeActionItem(stored, translator),
    ),
    description: t('transfer.versionTimes', {
      fileTime: formatTimestamp(updatedAt, translator),
      storedTime: formatTimestamp(stored.updatedAt, translator),
    }),
  };
}

function describeRename({ name, nameInFile }, { t }) {
  return {
    icon: 'pencil-outline',
    title: name,
    description: t('transfer.renameReason', { name: nameInFile }),
  };
}

function describeNewField({ name, areaHa, counts }, translator) {
  return {
    icon: RECORD_ICONS.fields,
    title: name,
    description: joinDetails(
      areaHa && translator.formatArea(areaHa),
      formatRecordCounts(counts, translator),
    ),
  };
}

/** Returns the preview's lists as one array of `{ heading, count }` and record rows. */
export function listPreviewRows(preview, translator) {
  const describers = {
    newerRecords: describeNewerRecord,
    renames: describeRename,
    newFields: describeNewField,
  };
  return Object.entries(describers).flatMap(([listName, describeItem]) => {
    const items = preview[listName];
    if (items.length === 0) return [];
    return [
      { id: listName, heading: translator.t(`transfer.lists.${listName}`), count: items.length },
      ...items.map((item, index) => ({ id: listName + index, ...describeItem(item, translator) })),
    ];
  });
}
