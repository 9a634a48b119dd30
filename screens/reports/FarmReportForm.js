import ReportScene from '../../assets/illustrations/states/report.svg';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ChoiceChips } from '../../components/ui/ChoiceChips';
import { Scene } from '../../components/ui/Scene';
import { Section } from '../../components/ui/Section';
import { useTranslator } from '../../providers/translator';
import { DeliveryButtons } from './DeliveryButtons';
import { FormatChoices } from './FormatChoices';
import { ReportFailure } from './ReportFailure';
import { ReportProgress } from './ReportProgress';
import { useFarmReport } from './useFarmReport';

export function FarmReportForm({ allFields, initialFarmName }) {
  const { t } = useTranslator();
  const { job, ...choices } = useFarmReport({ allFields, initialFarmName });
  if (job.step) return <ReportProgress job={job} />;
  if (job.failure) return <ReportFailure job={job} />;

  const farmOptions = [null, ...choices.farmNames].map((farmName) => ({
    value: farmName,
    label: farmName ?? t('reports.allFields'),
  }));

  return (
    <ScrollContent footer={<DeliveryButtons onPress={job.startJob} />}>
      <Scene source={ReportScene} />
      <Section title={t('reports.format')}>
        <FormatChoices value={choices.format} onChange={choices.setFormat} />
      </Section>
      <Section title={t('fields.heading')} suffix={choices.fieldCount}>
        <ChoiceChips
          label={t('fields.farm')}
          options={farmOptions}
          value={choices.farmName}
          onChange={choices.setFarmName}
        />
      </Section>
    </ScrollContent>
  );
}
