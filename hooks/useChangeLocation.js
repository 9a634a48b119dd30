import { updateSession } from '../db/sessions';
import { getLocation } from '../domain/locations';
import { hasLocation } from '../domain/sites';
import { useFeedback } from '../providers/feedback';
import { useTranslator } from '../providers/translator';
import { useWrite } from './useWrite';

/** Returns `changeLocation(session, location, onChanged?)`, which stores it and offers Undo. */
export function useChangeLocation() {
  const { showSnackbar } = useFeedback();
  const { t } = useTranslator();
  const runWrite = useWrite();

  return function changeLocation(session, location, onChanged) {
    const undoChange = () =>
      runWrite((sql) => updateSession(sql, session.id, getLocation(session)));
    return runWrite(
      (sql) => updateSession(sql, session.id, location),
      () => {
        showSnackbar({
          message: t(hasLocation(location) ? 'location.pinSaved' : 'location.pinRemoved'),
          action: { label: t('common.undo'), onPress: undoChange },
        });
        onChanged?.();
      },
    );
  };
}
