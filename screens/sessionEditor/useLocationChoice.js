import { useNavigation, useRoute } from '@react-navigation/native';
import { saveLocationIfMissing } from '../../db/sites';
import { createGpsLocation, getLocation, NO_LOCATION } from '../../domain/locations';
import { hasLocation } from '../../domain/sites';
import { useWrite } from '../../hooks/useWrite';
import { useFeedback } from '../../providers/feedback';
import { useTranslator } from '../../providers/translator';
import { useGpsFix } from './useGpsFix';

/** The user's own choice comes first, so a fix that arrives after it changes nothing. */
function resolveLocation({ chosenLocation, fix, template }) {
  if (chosenLocation) return { status: 'chosen', location: chosenLocation };
  if (!fix) return { status: 'repeated', location: getLocation(template) };
  return {
    status: fix.status,
    location: fix.position ? createGpsLocation(fix.position) : NO_LOCATION,
  };
}

/**
 * The `location` of a new session. `status` is 'chosen' (a manual pin or Skip), 'repeated' (the
 * location of `template`) or the status of the GPS fix. The choice is the route parameter
 * `chosenLocation`, which is how the pin picker returns it.
 */
export function useLocationChoice(template) {
  const navigation = useNavigation();
  const { fieldId, chosenLocation } = useRoute().params;
  const { showSnackbar } = useFeedback();
  const { t } = useTranslator();
  const runWrite = useWrite();
  const { fix, fixPromise, requestFix } = useGpsFix(!template || !hasLocation(template));
  const { status, location } = resolveLocation({ chosenLocation, fix, template });

  function switchToGps() {
    navigation.setParams({ chosenLocation: undefined });
    requestFix();
  }

  /** The test starts without waiting for the GPS; a position that arrives later is added. */
  async function saveLateFix(sessionId) {
    if (status !== 'searching') return;
    const lateFix = await fixPromise;
    if (lateFix.position) {
      await runWrite((sql) =>
        saveLocationIfMissing(sql, sessionId, createGpsLocation(lateFix.position)),
      );
    } else {
      const reason = t(`location.statuses.${lateFix.status}`);
      showSnackbar({ message: t('location.lateFailure', { reason }) });
    }
  }

  return {
    status,
    location,
    switchToGps,
    saveLateFix,
    skipLocation: () => navigation.setParams({ chosenLocation: NO_LOCATION }),
    openPicker: () => navigation.navigate('PinPicker', { fieldId, location }),
  };
}
