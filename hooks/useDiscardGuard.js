import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslator } from '../providers/translator';
import { useDiscardDialog } from './useDiscardDialog';

/**
 * Asks before the screen closes while `hasUnsavedChanges`.
 * Returns `releaseGuard`, to call once the changes are saved.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const askToDiscard = useDiscardDialog();
  const { t } = useTranslator();
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    if (isReleasedRef.current || (await askToDiscard(t('common.discardMessage')))) {
      navigation.dispatch(action);
    }
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
