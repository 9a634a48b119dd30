import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { calculateElapsedSeconds } from '../../domain/timer';

// Shorter than a second, so that timer drift never skips a displayed value.
const POLL_INTERVAL_MS = 200;

/**
 * Returns `calculateElapsedSeconds` for the current time. The caller re-renders once a second
 * while its screen is focused, so it should be a leaf component.
 */
export function useElapsedSeconds(timerStartedAt) {
  const [seconds, setSeconds] = useState(() => calculateElapsedSeconds(timerStartedAt, Date.now()));

  useFocusEffect(
    useCallback(() => {
      const updateSeconds = () => setSeconds(calculateElapsedSeconds(timerStartedAt, Date.now()));
      updateSeconds();
      const intervalId = setInterval(updateSeconds, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [timerStartedAt]),
  );

  return seconds;
}
