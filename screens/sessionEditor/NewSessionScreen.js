import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { useTranslator } from '../../providers/translator';
import { NewSessionForm } from './NewSessionForm';
import { useNewSessionQuery } from './useNewSession';

/** With a `templateSessionId`, it repeats that session's site, subtests and ring set-up. */
export function NewSessionScreen({ route }) {
  const { t } = useTranslator();
  const query = useNewSessionQuery(route.params);

  if (!query.data) return <QueryFallback query={query} title={t('sessions.new')} />;
  return (
    <Screen title={t('sessions.new')} subtitle={query.data.field.name}>
      <NewSessionForm {...query.data} />
    </Screen>
  );
}
