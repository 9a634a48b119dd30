import ReportScene from '../../assets/illustrations/states/report.svg';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { StepProgress } from '../../components/ui/StepProgress';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useTranslator } from '../../providers/translator';

const SEGMENT_COUNT = 12;

export function ReportProgress({ job: { step, cancelJob } }) {
  const { t } = useTranslator();
  const isReady = step.fraction === 1;
  const title = t(isReady ? 'reports.ready' : 'reports.creating');
  useAnnouncement(title);

  const buttonLabel = t(isReady ? 'common.close' : 'common.cancel');
  return (
    <ScrollContent footer={<Button variant="outlined" label={buttonLabel} onPress={cancelJob} />}>
      <EmptyState
        illustration={ReportScene}
        title={title}
        message={t(`reports.steps.${step.name}`, step)}
      >
        <StepProgress
          label={title}
          stepCount={SEGMENT_COUNT}
          stepIndex={Math.floor(step.fraction * (SEGMENT_COUNT - 1))}
        />
      </EmptyState>
    </ScrollContent>
  );
}
