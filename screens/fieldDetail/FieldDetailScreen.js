import NoSessionsScene from '../../assets/illustrations/states/no-sessions.svg';
import { HeaderButton } from '../../components/layout/HeaderButton';
import { ListContent } from '../../components/layout/ListContent';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { useFieldHistory } from '../../hooks/useFieldHistory';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { FieldOverview } from './FieldOverview';
import { SessionCard } from './SessionCard';

export function FieldDetailScreen({ navigation, route }) {
  const { t, formatFieldDetails } = useTranslator();
  const query = useFieldHistory(route.params.fieldId);
  if (!query.data) return <QueryFallback query={query} />;

  const { field, sessions } = query.data;
  const subtitle = joinDetails(formatFieldDetails(field), field.farmName);
  const editButton = (
    <HeaderButton
      icon="pencil-outline"
      label={t('fields.edit')}
      onPress={() => navigation.navigate('FieldEditor', { fieldId: field.id })}
    />
  );

  return (
    <Screen title={field.name} subtitle={subtitle} actions={editButton}>
      <ListContent
        header={<FieldOverview {...query.data} />}
        data={sessions}
        renderRow={(session) => <SessionCard session={session} />}
        empty={
          <EmptyState
            illustration={NoSessionsScene}
            title={t('fields.noTestsTitle')}
            message={t('fields.noTestsMessage')}
          />
        }
      />
    </Screen>
  );
}
