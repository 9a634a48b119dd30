import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useId } from 'react';
import { useServices } from '../providers/services';

/**
 * Returns `{ data, status, refetch }` for `readData(sql, parameter)`. `data` is undefined while
 * loading and after an error; `QueryFallback` shows both.
 *
 * Each caller has its own cache entry, so a screen never opens with stale data. A write reloads
 * only the focused screen; a covered screen reloads when it regains the focus. With `isSnapshot`
 * the data is read once, as the initial values of a form.
 */
export function useScreenQuery(readData, parameter, { isSnapshot = false, initialData } = {}) {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const callerId = useId();

  const { data, status, refetch } = useQuery({
    queryKey: [callerId, parameter],
    queryFn: () => database.read((sql) => readData(sql, parameter)),
    enabled: (query) => query.state.status === 'pending' || navigation.isFocused(),
    initialData,
    staleTime: isSnapshot ? 'static' : Infinity,
  });

  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        { queryKey: [callerId], predicate: (query) => query.state.isInvalidated },
        { cancelRefetch: false },
      );
    }, [queryClient, callerId]),
  );

  return { data: status === 'success' ? data : undefined, status, refetch };
}
