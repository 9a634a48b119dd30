import { QueryFallback } from '../../components/layout/QueryFallback';
import { SessionResult } from './SessionResult';
import { useSessionResultQuery } from './useSessionResult';

export function SessionResultScreen({ route }) {
  const query = useSessionResultQuery(route.params.sessionId);
  return query.data ? <SessionResult {...query.data} /> : <QueryFallback query={query} />;
}
