import { useFeedback } from '../providers/feedback';
import { useTranslator } from '../providers/translator';

/** Returns `askToDiscard(message)`, which resolves to whether the user discards unsaved input. */
export function useDiscardDialog() {
  const { askConfirmation } = useFeedback();
  const { t } = useTranslator();
  return (message) =>
    askConfirmation({
      title: t('common.discardTitle'),
      message,
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
