import { useTranslator } from '../../providers/translator';
import { LocationRow } from './LocationRow';
import { SessionForm } from './SessionForm';
import { SiteNameOffer } from './SiteNameOffer';
import { useNewSession } from './useNewSession';

export function NewSessionForm({ field, sessions, template }) {
  const { t } = useTranslator();
  const { form, locationChoice, handleStart } = useNewSession({ field, template });
  const locationRow = (
    <LocationRow choice={locationChoice} template={template}>
      <SiteNameOffer
        control={form.control}
        sessions={sessions}
        location={locationChoice.location}
      />
    </LocationRow>
  );
  return (
    <SessionForm
      form={form}
      sessions={sessions}
      locationRow={locationRow}
      submitLabel={t('sessions.start')}
      onSubmit={handleStart}
    />
  );
}
