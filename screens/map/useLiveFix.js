import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { GPS_TIMEOUT_MS } from '../../hooks/requestGpsFix';
import { useServices } from '../../providers/services';

const SEARCHING = { status: 'searching' };

/** Calls `onFix` with each position or failure. Returns a function that stops the GPS. */
function watchFixes({ location, logError }, onFix) {
  let isStopped = false;
  let timeoutId;

  function reportFix(fix) {
    clearTimeout(timeoutId);
    if (!isStopped) onFix(fix);
  }

  function reportError(error) {
    logError(error);
    reportFix({ status: 'failed' });
  }

  async function startWatch() {
    const access = await location.requestAccess();
    if (isStopped || access !== 'granted') return reportFix({ status: access });
    // The watch continues after the timeout, so a later position still replaces the message.
    timeoutId = setTimeout(() => reportFix({ status: 'timeout' }), GPS_TIMEOUT_MS);
    return location.watchPosition(
      (position) => reportFix({ status: 'found', position }),
      reportError,
    );
  }

  const subscriptionPromise = startWatch().catch(reportError);
  return function stopWatch() {
    isStopped = true;
    clearTimeout(timeoutId);
    subscriptionPromise.then((subscription) => subscription?.remove());
  };
}

/** Follows the user while `isEnabled` and focused: `{ status, position?, restartWatch }`. */
export function useLiveFix(isEnabled) {
  const services = useServices();
  const isActive = useIsFocused() && isEnabled;
  const [fix, setFix] = useState(SEARCHING);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    if (!isActive) return undefined;
    const stopWatch = watchFixes(services, setFix);
    return () => {
      stopWatch();
      setFix(SEARCHING);
    };
  }, [services, isActive, attemptCount]);

  return { ...fix, restartWatch: () => setAttemptCount(attemptCount + 1) };
}
