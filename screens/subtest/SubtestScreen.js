import { QueryFallback } from '../../components/layout/QueryFallback';
import { useTranslator } from '../../providers/translator';
import { Subtest } from './Subtest';
import { useSubtestQuery } from './useSubtestQuery';

export function SubtestScreen({ route }) {
  const { t } = useTranslator();
  const query = useSubtestQuery(route.params);
  if (!query.data) {
    return <QueryFallback query={query} title={t(`subtests.names.${route.params.subtest}`)} />;
  }
  return <Subtest {...query.data} />;
}
