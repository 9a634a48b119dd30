import { deleteUnreferencedPhotos } from '../db/photoStorage';
import { useFeedback } from '../providers/feedback';
import { useServices } from '../providers/services';
import { useTranslator } from '../providers/translator';
import { useWrite } from './useWrite';

/**
 * Returns `confirmDeletion({ question, deleteRows, onDeleted })`. If the user confirms `question`,
 * it runs `deleteRows(sql)`, calls `onDeleted` and deletes the photo files that lost their rows.
 */
export function useDeletion() {
  const services = useServices();
  const { askConfirmation } = useFeedback();
  const { t } = useTranslator();
  const runWrite = useWrite();

  return async function confirmDeletion({ question, deleteRows, onDeleted }) {
    const defaults = { confirmLabel: t('common.delete'), isDestructive: true };
    if (!(await askConfirmation({ ...defaults, ...question }))) return;
    await runWrite(deleteRows, () => {
      onDeleted();
      return deleteUnreferencedPhotos(services);
    });
  };
}
