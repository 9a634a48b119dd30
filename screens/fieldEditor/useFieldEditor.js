import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { deleteField, listFields, saveField } from '../../db/fields';
import { getCurrentTimestamp } from '../../domain/dates';
import { formatNumberInput } from '../../domain/numberInput';
import { createFieldFormSchema } from '../../domain/schemas/forms';
import { useDeletion } from '../../hooks/useDeletion';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useWrite } from '../../hooks/useWrite';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';

const EMPTY_FIELD = { name: '', areaHa: null, crop: '', farmName: '', soilType: null, notes: '' };

async function readEditorData(sql, fieldId) {
  const fields = await listFields(sql);
  return {
    field: fields.find(({ id }) => id === fieldId) ?? null,
    otherFields: fields.filter(({ id }) => id !== fieldId),
  };
}

export function useFieldEditorQuery(fieldId) {
  return useScreenQuery(readEditorData, fieldId, { isSnapshot: true });
}

/** @param {object | null} options.field The edited field, or null for a new one. */
export function useFieldEditor({ field, otherFields }) {
  const navigation = useNavigation();
  const { generateUuid } = useServices();
  const { t, decimalSeparator } = useTranslator();
  const runWrite = useWrite();
  const confirmDeletion = useDeletion();
  const [id] = useState(() => field?.id ?? generateUuid());

  const schema = useMemo(
    () => createFieldFormSchema(otherFields.map(({ name }) => name)),
    [otherFields],
  );
  const initialField = field ?? EMPTY_FIELD;
  const { form, releaseGuard } = useEditorForm(schema, {
    ...initialField,
    areaHa: formatNumberInput(initialField.areaHa, decimalSeparator),
  });

  const handleSave = form.handleSubmit((values) => {
    const updatedAt = getCurrentTimestamp();
    const record = { ...values, id, createdAt: field?.createdAt ?? updatedAt, updatedAt };
    return runWrite(
      (sql) => saveField(sql, record),
      () => {
        releaseGuard();
        navigation.goBack();
      },
    );
  });

  function handleDelete() {
    return confirmDeletion({
      question: {
        title: t('fields.deleteTitle', { name: field.name }),
        message: t('fields.deleteMessage'),
      },
      deleteRows: (sql) => deleteField(sql, id),
      onDeleted() {
        releaseGuard();
        navigation.popToTop();
      },
    });
  }

  return { form, handleSave, handleDelete };
}
