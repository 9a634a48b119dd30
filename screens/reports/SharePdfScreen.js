import ReportScene from '../../assets/illustrations/states/report.svg';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { hasAnyResult } from '../../domain/subtests';
import { useFieldHistory } from '../../hooks/useFieldHistory';
import { useTranslator } from '../../providers/translator';
import { FieldReportForm } from './FieldReportForm';

export function SharePdfScreen({ navigation, route }) {
  const { t } = useTranslator();
  const { fieldId, sessionId } = route.params;
  const query = useFieldHistory(fieldId);
  if (!query.data) return <QueryFallback query={query} title={t('reports.sharePdf')} />;

  const { field, sessions, actionItems } = query.data;
  const testedSessions = sessions.filter(hasAnyResult);
  const hasContent = testedSessions.length > 0 || actionItems.length > 0;

  return (
    <Screen title={t('reports.sharePdf')} subtitle={field.name}>
      {hasContent ? (
        <FieldReportForm
          field={field}
          sessions={testedSessions}
          actionItems={actionItems}
          sessionId={sessionId}
          hasOpenSubtests={sessions.some((session) => session.openSubtests.length > 0)}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration={ReportScene}
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
          >
            <Button variant="outlined" label={t('common.close')} onPress={navigation.goBack} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
