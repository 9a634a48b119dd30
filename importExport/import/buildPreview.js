import { groupItems } from '../../domain/collections';
import { listGainedSubtests, planFields } from './mergePlan';

const RECORD_KINDS = ['fields', 'sessions', 'actionItems'];

function filterByStatus(matches, status) {
  return matches.filter((match) => match.status === status);
}

function countRecords(comparison, status) {
  return Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, filterByStatus(comparison[kind], status).length]),
  );
}

function listNewerRecords(comparison) {
  const fieldNames = new Map(comparison.storedFields.map(({ id, name }) => [id, name]));
  return RECORD_KINDS.flatMap((kind) =>
    filterByStatus(comparison[kind], 'newer').map(({ record, stored }) => ({
      kind,
      stored,
      fieldName: fieldNames.get(stored.fieldId ?? stored.id),
      updatedAt: record.updatedAt,
    })),
  );
}

function listNewFields(comparison, plannedFields) {
  const groupByField = (matches) => groupItems(matches, ({ record }) => record.fieldId);
  const sessions = groupByField(comparison.sessions);
  const actionItems = groupByField(comparison.actionItems);
  return plannedFields
    .filter(({ isNew }) => isNew)
    .map(({ record }) => ({
      ...record,
      counts: {
        sessions: sessions.get(record.id)?.length ?? 0,
        actionItems: actionItems.get(record.id)?.length ?? 0,
      },
    }));
}

/**
 * Describes what an import would do: `counts` by status and kind of record, `newFields`, `renames`
 * and `newerRecords`. `counts.new.subtests` counts the subtests that stored sessions gain.
 */
export function buildPreview(comparison, shouldUseNewer) {
  const plannedFields = planFields(comparison, shouldUseNewer);
  const subtestCount = comparison.sessions.flatMap(listGainedSubtests).length;
  const newCounts = { ...countRecords(comparison, 'new'), subtests: subtestCount };
  const newerRecords = listNewerRecords(comparison);
  const hasNewRecords = Object.values(newCounts).some((count) => count > 0);

  return {
    hasChanges: hasNewRecords || (shouldUseNewer && newerRecords.length > 0),
    counts: {
      new: newCounts,
      skipped: countRecords(comparison, 'skipped'),
      newer: countRecords(comparison, 'newer'),
    },
    newFields: listNewFields(comparison, plannedFields),
    renames: plannedFields
      .filter(({ record, nameInFile }) => record.name !== nameInFile)
      .map(({ record, nameInFile }) => ({ nameInFile, name: record.name })),
    newerRecords,
  };
}
