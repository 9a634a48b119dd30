import { useEffect, useState } from 'react';
import { useServices } from '../../providers/services';

export function useIsOffline() {
  const { network, logError } = useServices();
  const [isOffline, setIsOffline] = useState(false);

  useEffect(() => {
    network.checkIsOffline().then(setIsOffline, logError);
    const subscription = network.addListener(setIsOffline);
    return () => subscription.remove();
  }, [network, logError]);

  return isOffline;
}
