import { ListContent } from '../../components/layout/ListContent';
import { useTranslator } from '../../providers/translator';
import { DeliveryButtons } from './DeliveryButtons';
import { FieldReportOptions } from './FieldReportOptions';
import { ReportFailure } from './ReportFailure';
import { ReportProgress } from './ReportProgress';
import { SessionChoice } from './SessionChoice';
import { useFieldReport } from './useFieldReport';

export function FieldReportForm({ field, sessions, actionItems, sessionId, hasOpenSubtests }) {
  const { t } = useTranslator();
  const { selection, job } = useFieldReport({ field, sessions, actionItems, sessionId });
  if (job.step) return <ReportProgress job={job} />;
  if (job.failure) return <ReportFailure job={job} />;

  function getFooterHint() {
    if (selection.isEmpty) return t('reports.nothingChosen');
    const hasExcessSessions = selection.isFull && sessions.length > selection.sessionCount;
    return hasExcessSessions ? t('reports.limitReached') : null;
  }

  return (
    <ListContent
      header={
        <FieldReportOptions
          selection={selection}
          sessionCount={sessions.length}
          actionItems={actionItems}
          hasOpenSubtests={hasOpenSubtests}
        />
      }
      data={sessions}
      renderRow={(session) => <SessionChoice session={session} selection={selection} />}
      footer={<DeliveryButtons disabled={selection.isEmpty} onPress={job.startJob} />}
      footerHint={getFooterHint()}
    />
  );
}
