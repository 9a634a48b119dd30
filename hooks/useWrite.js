import { useQueryClient } from '@tanstack/react-query';
import { isStorageLow } from '../domain/storageSpace';
import { useFeedback } from '../providers/feedback';
import { useServices } from '../providers/services';
import { useTranslator } from '../providers/translator';

/**
 * Returns `runWrite(writeData, onSuccess?)`, which runs `writeData(sql)` in a transaction, passes
 * its result to `onSuccess` and reloads the focused screen. After a failure it offers Try again
 * until the write succeeds or the user cancels.
 */
export function useWrite() {
  const { database, files, logError } = useServices();
  const { askConfirmation } = useFeedback();
  const { t } = useTranslator();
  const queryClient = useQueryClient();

  function askToRetry() {
    const isStorageFull = isStorageLow(files.getAvailableBytes());
    return askConfirmation({
      title: t('errors.saveTitle'),
      message: t(isStorageFull ? 'errors.storageFullMessage' : 'errors.saveMessage'),
      confirmLabel: t('common.tryAgain'),
    });
  }

  return async function runWrite(writeData, onSuccess) {
    let result;
    try {
      result = await database.write(writeData);
    } catch (error) {
      logError(error);
      if (await askToRetry()) await runWrite(writeData, onSuccess);
      return;
    }
    // `onSuccess` starts first, so that a screen that it closes is not reloaded.
    await Promise.all([onSuccess?.(result), queryClient.invalidateQueries()]);
  };
}
