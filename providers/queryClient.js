import { QueryCache, QueryClient } from '@tanstack/react-query';

export function createQueryClient(logError) {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError(error) }),
    defaultOptions: {
      // The database is local and only this app writes to it: data is current until a write.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}
