import { useTranslator } from '../../providers/translator';
import { SessionForm } from './SessionForm';
import { useEditSession } from './useEditSession';

export function EditSessionForm({ session, sessions }) {
  const { t } = useTranslator();
  const { form, handleSave } = useEditSession(session);
  return (
    <SessionForm
      form={form}
      sessions={sessions}
      areDetailsOpen
      submitLabel={t('common.save')}
      onSubmit={handleSave}
    />
  );
}
