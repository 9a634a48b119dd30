import ErrorScene from '../../assets/illustrations/states/error.svg';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useTranslator } from '../../providers/translator';

export function ReportFailure({ job: { failure, startJob, cancelJob } }) {
  const { t } = useTranslator();
  const message = t(`reports.failures.${failure.cause}`);
  useAnnouncement(message);

  return (
    <ScrollContent>
      <EmptyState illustration={ErrorScene} title={t('reports.failedTitle')} message={message}>
        <Button
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={() => startJob(failure.channel)}
        />
        <Button variant="outlined" label={t('reports.changeChoices')} onPress={cancelJob} />
      </EmptyState>
    </ScrollContent>
  );
}
