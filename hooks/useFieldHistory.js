import { useQueryClient } from '@tanstack/react-query';
import { getFieldHistory } from '../db/fieldHistories';
import { useServices } from '../providers/services';
import { useScreenQuery } from './useScreenQuery';

const PREFETCH_LIFETIME_MS = 1000;

const getPrefetchKey = (fieldId) => ['fieldHistory', fieldId];

/** Returns a function to await just before opening a screen, which then skips its loading state. */
export function usePrefetchFieldHistory() {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return (fieldId) =>
    queryClient.prefetchQuery({
      queryKey: getPrefetchKey(fieldId),
      queryFn: () => database.read((sql) => getFieldHistory(sql, fieldId)),
      gcTime: PREFETCH_LIFETIME_MS,
    });
}

/** Queries `{ field, sessions, actionItems }`. The sessions have their details, newest first. */
export function useFieldHistory(fieldId) {
  const prefetched = useQueryClient().getQueryState(getPrefetchKey(fieldId));
  const initialData = prefetched?.isInvalidated ? undefined : prefetched?.data;
  return useScreenQuery(getFieldHistory, fieldId, { initialData });
}
