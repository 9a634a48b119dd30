import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from '../providers/feedback';
import { useTranslator } from '../providers/translator';

/**
 * Asks before the screen closes while `hasUnsavedChanges`.
 * Returns `releaseGuard`, to call once the changes are saved.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const { askConfirmation } = useFeedback();
  const { t } = useTranslator();
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);

  function askToDiscard() {
    return askConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (isReleasedRef.current || (await askToDiscard())) navigation.dispatch(action);
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
