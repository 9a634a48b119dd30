import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { useTranslator } from '../../providers/translator';
import { EditSessionForm } from './EditSessionForm';
import { useEditSessionQuery } from './useEditSession';

export function EditSessionScreen({ route }) {
  const { t } = useTranslator();
  const query = useEditSessionQuery(route.params.sessionId);

  if (!query.data) return <QueryFallback query={query} title={t('sessions.edit')} />;
  return (
    <Screen title={t('sessions.edit')}>
      <EditSessionForm {...query.data} />
    </Screen>
  );
}
