import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { NewerDatabaseError, openConnection } from '../db/connection';
import { recoverInterruptedWork } from '../db/recovery';
import { getSettings } from '../db/settings';
import { loadFonts } from '../theme/fonts';
import { SETTINGS_QUERY_KEY } from './settings';

async function startApp(injectedServices, queryClient) {
  // Without its fonts the app is still usable, in the system font.
  const fontsPromise = loadFonts().catch(injectedServices.logError);
  try {
    const database = await openConnection(injectedServices.openDatabase);
    const services = { ...injectedServices, database };
    queryClient.setQueryData(SETTINGS_QUERY_KEY, await database.read(getSettings));
    await recoverInterruptedWork(services);
    return services;
  } finally {
    await fontsPromise;
  }
}

/** Opens the database and loads the fonts, then hides the splash screen. */
export function useStartup(injectedServices) {
  const { data: settings } = useQuery({ queryKey: SETTINGS_QUERY_KEY, queryFn: skipToken });
  const {
    data: services,
    error,
    isFetched,
    refetch,
  } = useQuery({
    queryKey: ['startup'],
    queryFn: ({ client }) => startApp(injectedServices, client),
    staleTime: 'static',
    structuralSharing: false,
  });

  useEffect(() => {
    if (isFetched) injectedServices.systemUi.hideSplashScreen();
  }, [isFetched, injectedServices]);

  const fault = error instanceof NewerDatabaseError ? 'newer' : 'open';
  return {
    isStarting: !isFetched,
    services: services ?? injectedServices,
    settings,
    fault: services ? null : fault,
    retryStartup: refetch,
  };
}
