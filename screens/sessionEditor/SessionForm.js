import { FormDateRow } from '../../components/forms/FormDateRow';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useTranslator } from '../../providers/translator';
import { OptionalDetails } from './OptionalDetails';
import { SubtestChoices } from './SubtestChoices';

/** The inputs that creating and editing a session share. `sessions` are all those on its field. */
export function SessionForm({
  form,
  sessions,
  locationRow,
  areDetailsOpen = false,
  submitLabel,
  onSubmit,
}) {
  const { t } = useTranslator();
  const { control } = form;
  const { errors, isSubmitting } = form.formState;
  const hasErrors = Object.keys(errors).length > 0;

  return (
    <ScrollContent
      hasInputs
      footerHint={hasErrors && t('validation.correctInputs')}
      footer={
        <Button
          label={submitLabel}
          disabled={hasErrors}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      <RowGroup>
        <FormDateRow control={control} name="date" label={t('sessions.date')} />
        {locationRow}
      </RowGroup>
      <Section title={t('sessions.subtests')}>
        <SubtestChoices control={control} />
      </Section>
      <Section title={t('common.optional')}>
        <OptionalDetails control={control} sessions={sessions} isInitiallyOpen={areDetailsOpen} />
      </Section>
    </ScrollContent>
  );
}
