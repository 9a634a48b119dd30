import { useEffect, useState } from 'react';
import { requestGpsFix } from '../../hooks/requestGpsFix';
import { useServices } from '../../providers/services';

/** `fix` is null until one is requested. `fixPromise` still resolves after the screen has closed. */
export function useGpsFix(isRequestedAtStart) {
  const services = useServices();
  const [fixPromise, setFixPromise] = useState(() =>
    isRequestedAtStart ? requestGpsFix(services) : null,
  );
  const [settledFix, setSettledFix] = useState(null);

  useEffect(() => {
    let isLatestRequest = true;
    fixPromise?.then((fix) => isLatestRequest && setSettledFix(fix));
    return () => {
      isLatestRequest = false;
    };
  }, [fixPromise]);

  function requestFix() {
    setSettledFix(null);
    setFixPromise(requestGpsFix(services));
  }

  return { fix: fixPromise && (settledFix ?? { status: 'searching' }), fixPromise, requestFix };
}
