import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../../providers/services';

const LOCK_TAG = 'infiltrationTimer';

/** Keeps the display on while a timer runs and its screen is focused. */
export function useTimerKeepAwake(isTimerRunning) {
  const { keepAwake, logError } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!isTimerRunning) return undefined;
      keepAwake.acquireLock(LOCK_TAG).catch(logError);
      return () => keepAwake.releaseLock(LOCK_TAG).catch(logError);
    }, [isTimerRunning, keepAwake, logError]),
  );
}
