import { useEffect, useState } from 'react';
import { useServices } from '../../providers/services';

const GPS_TIMEOUT_MS = 20_000;

/** Resolves to `{ status: 'found', position }`, or to a `status` that says why there is none. */
async function requestFix({ location, logError }) {
  let timeoutId;
  try {
    const access = await location.requestAccess();
    if (access !== 'granted') return { status: access };
    const timeout = new Promise((resolve) => {
      timeoutId = setTimeout(() => resolve(null), GPS_TIMEOUT_MS);
    });
    const position = await Promise.race([location.getCurrentPosition(), timeout]);
    return position ? { status: 'found', position } : { status: 'timeout' };
  } catch (error) {
    logError(error);
    return { status: 'failed' };
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Requests the position once. `fixPromise` still resolves after the screen has closed. */
export function useGpsFix() {
  const services = useServices();
  const [fixPromise] = useState(() => requestFix(services));
  const [fix, setFix] = useState({ status: 'searching' });

  useEffect(() => {
    fixPromise.then(setFix);
  }, [fixPromise]);

  return { fix, fixPromise };
}
