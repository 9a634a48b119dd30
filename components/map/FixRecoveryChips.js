import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';
import { Chip } from '../ui/Chip';

const PERMISSION_STATUSES = ['denied', 'approximate'];

/** The ways to get a position after the GPS has failed with `status`. */
export function FixRecoveryChips({ status, onRetry }) {
  const { links, logError } = useServices();
  const { t } = useTranslator();
  return (
    <>
      <Chip isStretched label={t('common.tryAgain')} onPress={onRetry} />
      {PERMISSION_STATUSES.includes(status) && (
        <Chip
          isStretched
          label={t('common.openSettings')}
          onPress={() => links.openAppSettings().catch(logError)}
        />
      )}
    </>
  );
}
