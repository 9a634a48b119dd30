import { useNavigation } from '@react-navigation/native';
import { useEffect, useId, useRef, useState } from 'react';
import { useFeedback } from '../providers/feedback';
import { useServices } from '../providers/services';

/**
 * Runs the long steps of an export or import with the display kept on. Leaving the screen cancels.
 *
 * `runTask(task)` calls `task({ signal, onProgress })` and resolves to `{ value }`, to `{ error }`
 * with a `TransferError`, or to `{ isCancelled }` after it has shown `cancelledMessage`.
 * `percent` is null while no task runs.
 */
export function useTransferTask(cancelledMessage) {
  const navigation = useNavigation();
  const { keepAwake, logError } = useServices();
  const { showSnackbar } = useFeedback();
  const lockTag = useId();
  const controllerRef = useRef(null);
  const [percent, setPercent] = useState(null);

  useEffect(() => {
    const abortTask = () => controllerRef.current?.abort();
    // The screen unmounts only after its closing animation.
    const removeListener = navigation.addListener('beforeRemove', abortTask);
    return () => {
      removeListener();
      abortTask();
    };
  }, [navigation]);

  async function runTask(task) {
    controllerRef.current = new AbortController();
    const onProgress = (fraction) => setPercent(Math.floor(fraction * 100));
    onProgress(0);
    keepAwake.acquireLock(lockTag).catch(logError);
    try {
      return { value: await task({ signal: controllerRef.current.signal, onProgress }) };
    } catch (error) {
      if (error.code !== 'cancelled') return { error };
      showSnackbar({ message: cancelledMessage });
      return { isCancelled: true };
    } finally {
      keepAwake.releaseLock(lockTag).catch(logError);
      setPercent(null);
    }
  }

  return { percent, runTask, cancelTask: () => controllerRef.current.abort() };
}
