import { saveActionItemUnlessDuplicate } from '../db/actionItems';
import { createActionItem } from '../domain/actionItems';
import { useFeedback } from '../providers/feedback';
import { useServices } from '../providers/services';
import { useTranslator } from '../providers/translator';
import { useWrite } from './useWrite';

async function saveNewItems(sql, items) {
  let savedCount = 0;
  for (const item of items) {
    if (await saveActionItemUnlessDuplicate(sql, item)) savedCount += 1;
  }
  return savedCount;
}

/** Returns `addMeasures(field, measureKeys, onAdded?)`, which skips measures that are open. */
export function useAddMeasures() {
  const { generateUuid } = useServices();
  const { showSnackbar } = useFeedback();
  const { t } = useTranslator();
  const runWrite = useWrite();

  return function addMeasures(field, measureKeys, onAdded) {
    const items = measureKeys.map((measureKey) =>
      createActionItem({ id: generateUuid(), fieldId: field.id, measureKey }),
    );
    return runWrite(
      (sql) => saveNewItems(sql, items),
      (count) => {
        const messageKey = count > 0 ? 'actions.added' : 'actions.alreadyOpen';
        showSnackbar({ message: t(messageKey, { count, field: field.name }) });
        onAdded?.();
      },
    );
  };
}
