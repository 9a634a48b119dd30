import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { saveDraft } from '../../db/drafts';
import { useDiscardDialog } from '../../hooks/useDiscardDialog';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';

/**
 * A subtest's form. `updateValues(changes)` shows the changes at once and saves the whole form as
 * the draft, exactly as typed. `isDraftUnsaved` is true while the latest save has failed.
 */
export function useDraftForm({ sessionId, subtest, initialValues }) {
  const { database, logError } = useServices();
  const askToDiscard = useDiscardDialog();
  const { t } = useTranslator();
  const queryClient = useQueryClient();
  const { control, getValues, setValue } = useForm({ defaultValues: initialValues });
  const values = useWatch({ control });
  const [isDraftUnsaved, setIsDraftUnsaved] = useState(false);

  /** Resolves to whether the draft was saved. */
  async function writeDraft() {
    const formValues = getValues();
    try {
      await database.write((sql) => saveDraft(sql, { sessionId, subtest, formValues }));
    } catch (error) {
      logError(error);
      setIsDraftUnsaved(true);
      return false;
    }
    setIsDraftUnsaved(false);
    await queryClient.invalidateQueries();
    return true;
  }

  function updateValues(changes) {
    for (const [name, value] of Object.entries(changes)) setValue(name, value);
    return writeDraft();
  }

  /** Resolves to whether the screen may close: the draft is saved, or the user gives it up. */
  async function confirmExit() {
    if (!isDraftUnsaved || (await writeDraft())) return true;
    return askToDiscard(t('errors.draftMessage'));
  }

  return { values, getValues, updateValues, writeDraft, isDraftUnsaved, confirmExit };
}
