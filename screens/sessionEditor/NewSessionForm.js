import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useTranslator } from '../../providers/translator';
import { SessionForm } from './SessionForm';
import { useNewSession } from './useNewSession';

export function NewSessionForm({ field, sessions }) {
  const { t } = useTranslator();
  const { form, fix, handleStart } = useNewSession(field);
  const locationRow = (
    <ListRow
      leading={<IconTile icon="crosshairs-gps" />}
      title={t('location.title')}
      description={t(`location.statuses.${fix.status}`, {
        accuracy: Math.round(fix.position?.accuracyM),
      })}
    />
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
