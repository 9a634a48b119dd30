import { useState } from 'react';
import { saveActionItemUnlessDuplicate } from '../../db/actionItems';
import { getCurrentTimestamp } from '../../domain/dates';
import { useWrite } from '../../hooks/useWrite';
import { useFeedback } from '../../providers/feedback';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';

/** Ticks or unticks `item`. `isChecked` changes at once, before the write completes. */
export function useDoneToggle(item) {
  const { haptics, logError } = useServices();
  const { showSnackbar } = useFeedback();
  const { t } = useTranslator();
  const runWrite = useWrite();
  const [pendingDone, setPendingDone] = useState(null);

  function saveItem(record, onSaved) {
    return runWrite(
      (sql) => saveActionItemUnlessDuplicate(sql, { ...record, updatedAt: getCurrentTimestamp() }),
      (isSaved) => (isSaved ? onSaved?.() : showSnackbar({ message: t('actions.alreadyOpen') })),
    );
  }

  async function toggleDone() {
    const done = !item.done;
    let isSaved = false;
    haptics.signalSelection().catch(logError);
    setPendingDone(done);
    await saveItem({ ...item, done, doneAt: done ? getCurrentTimestamp() : null }, () => {
      isSaved = true;
      // Unticking erases the date on which the measure was done.
      if (!done) {
        showSnackbar({
          message: t('actions.reopened'),
          action: { label: t('common.undo'), onPress: () => saveItem(item) },
        });
      }
    });
    // A saved item moves to the other section, where it is a new row.
    if (!isSaved) setPendingDone(null);
  }

  return { isChecked: pendingDone ?? item.done, toggleDone };
}
