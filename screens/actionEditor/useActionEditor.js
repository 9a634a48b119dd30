import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  deleteActionItem,
  saveActionItem,
  saveActionItemUnlessDuplicate,
} from '../../db/actionItems';
import { createActionItem, moveDoneDate } from '../../domain/actionItems';
import { getCurrentTimestamp, getLocalDate } from '../../domain/dates';
import { actionItemSchema } from '../../domain/schemas/records';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useWrite } from '../../hooks/useWrite';
import { useFeedback } from '../../providers/feedback';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';

/** @param {object | null} options.item The edited item, or null for a new custom one. */
export function useActionEditor({ field, item }) {
  const navigation = useNavigation();
  const { generateUuid } = useServices();
  const { showSnackbar } = useFeedback();
  const { t } = useTranslator();
  const runWrite = useWrite();
  const [newItem] = useState(() => createActionItem({ id: generateUuid(), fieldId: field.id }));
  const initialItem = item ?? newItem;
  const { form, releaseGuard } = useEditorForm(actionItemSchema, {
    ...initialItem,
    doneDate: initialItem.doneAt && getLocalDate(initialItem.doneAt),
  });

  function closeEditor() {
    releaseGuard();
    navigation.goBack();
  }

  function saveValues(sql, values) {
    const record = moveDoneDate(values, form.getValues('doneDate'));
    return saveActionItem(sql, { ...record, updatedAt: getCurrentTimestamp() });
  }

  const handleSave = form.handleSubmit((values) =>
    runWrite((sql) => saveValues(sql, values), closeEditor),
  );

  /** Keeps the finished item, and adds an open one for the same measure. */
  const handleRepeat = form.handleSubmit((values) => {
    const { measureKey, customText, note } = values;
    return runWrite(
      async (sql) => {
        await saveValues(sql, values);
        return saveActionItemUnlessDuplicate(sql, { ...newItem, measureKey, customText, note });
      },
      (isSaved) => {
        if (!isSaved) showSnackbar({ message: t('actions.alreadyOpen') });
        closeEditor();
      },
    );
  });

  function handleRemove() {
    const restoreItem = () => runWrite((sql) => saveActionItem(sql, item));
    return runWrite(
      (sql) => deleteActionItem(sql, item.id),
      () => {
        showSnackbar({
          message: t('actions.removed'),
          action: { label: t('common.undo'), onPress: restoreItem },
        });
        closeEditor();
      },
    );
  }

  return { form, handleSave, handleRepeat, handleRemove };
}
