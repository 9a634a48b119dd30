import { useEffect, useState } from 'react';
import { insertItem } from '../../../domain/collections';
import { createNextLevelForm, validateLevelForm } from '../../../domain/infiltrationForm';
import { useFeedback } from '../../../providers/feedback';
import { useServices } from '../../../providers/services';
import { useTranslator } from '../../../providers/translator';
import { useSubtest } from '../subtestContext';

/** Returns the draft's levels as `entries`, each its `form` with the result of validating it. */
export function useLevels() {
  const { generateUuid } = useServices();
  const { showSnackbar, hideSnackbar } = useFeedback();
  const { t } = useTranslator();
  const { values, getValues, updateValues } = useSubtest();

  const entries = values.levels.map((form) => ({ form, ...validateLevelForm(form) }));
  const listCompleteIds = () => entries.filter(({ level }) => level).map(({ form }) => form.id);
  // A level collapses to its result only when the user moves on, never while it is being typed.
  const [collapsedIds, setCollapsedIds] = useState(listCompleteIds);

  // Undo changes this form, so it must not outlive it.
  useEffect(() => hideSnackbar, [hideSnackbar]);

  function updateLevels(getNewLevels) {
    updateValues({ levels: getNewLevels(getValues('levels')) });
  }

  function replaceLevel(form) {
    updateLevels((forms) => forms.map((other) => (other.id === form.id ? form : other)));
  }

  function addLevel() {
    setCollapsedIds(listCompleteIds());
    updateLevels((forms) => [...forms, createNextLevelForm(generateUuid(), forms.at(-1))]);
  }

  function removeLevel(index) {
    const form = values.levels[index];
    const restoreLevel = () => updateLevels((forms) => insertItem(forms, index, form));
    updateLevels((forms) => forms.filter(({ id }) => id !== form.id));
    showSnackbar({
      message: t('infiltration.levelRemoved'),
      action: { label: t('common.undo'), onPress: restoreLevel },
    });
  }

  return {
    entries: entries.map((entry) => ({
      ...entry,
      isCollapsed: entry.level !== null && collapsedIds.includes(entry.form.id),
    })),
    expandLevel: (id) => setCollapsedIds(collapsedIds.filter((other) => other !== id)),
    replaceLevel,
    addLevel,
    removeLevel,
  };
}
