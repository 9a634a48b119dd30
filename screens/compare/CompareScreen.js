import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useFieldHistory } from '../../hooks/useFieldHistory';
import { useTranslator } from '../../providers/translator';
import { SessionPair } from './SessionPair';

export function CompareScreen({ route }) {
  const { t } = useTranslator();
  const { fieldId, sessionId } = route.params;
  const query = useFieldHistory(fieldId);

  if (!query.data) return <QueryFallback query={query} title={t('compare.title')} />;
  return (
    <Screen title={t('compare.title')} subtitle={query.data.field.name}>
      <ScrollContent>
        <SessionPair {...query.data} sessionId={sessionId} />
      </ScrollContent>
    </Screen>
  );
}
