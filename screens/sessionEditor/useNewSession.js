import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { saveDraft } from '../../db/drafts';
import { getField } from '../../db/fields';
import { getSessionDetails } from '../../db/sessionDetails';
import { listSessions, saveSession } from '../../db/sessions';
import { getCurrentTimestamp } from '../../domain/dates';
import { createRepeatedLevelForms, createSessionForm } from '../../domain/newSession';
import { createSessionFormSchema } from '../../domain/schemas/forms';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useWrite } from '../../hooks/useWrite';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';
import { useLocationChoice } from './useLocationChoice';

async function readEditorData(sql, { fieldId, templateSessionId }) {
  const field = await getField(sql, fieldId);
  if (!field) return null;
  return {
    field,
    sessions: await listSessions(sql, fieldId),
    template: templateSessionId ? await getSessionDetails(sql, templateSessionId) : null,
  };
}

export function useNewSessionQuery({ fieldId, templateSessionId }) {
  return useScreenQuery(readEditorData, { fieldId, templateSessionId }, { isSnapshot: true });
}

export function useNewSession({ field, template }) {
  const navigation = useNavigation();
  const { generateUuid } = useServices();
  const { decimalSeparator } = useTranslator();
  const runWrite = useWrite();
  const locationChoice = useLocationChoice(template);
  const [id] = useState(generateUuid);
  const { form, releaseGuard } = useEditorForm(
    createSessionFormSchema(),
    createSessionForm(field, template),
  );

  async function writeSession(sql, values) {
    const createdAt = getCurrentTimestamp();
    const record = { id, fieldId: field.id, createdAt, updatedAt: createdAt };
    await saveSession(sql, { ...record, ...values, ...locationChoice.location });

    if (template?.infiltration && values.selectedSubtests.includes('infiltration')) {
      const levels = createRepeatedLevelForms(template.infiltration.levels, {
        generateUuid,
        decimalSeparator,
      });
      const formValues = { levels, isGuidanceRead: false };
      await saveDraft(sql, { sessionId: id, subtest: 'infiltration', formValues });
    }
  }

  const handleStart = form.handleSubmit((values) =>
    runWrite(
      (sql) => writeSession(sql, values),
      () => {
        releaseGuard();
        navigation.replace('Subtest', { sessionId: id, subtest: values.selectedSubtests[0] });
        return locationChoice.saveLateFix(id);
      },
    ),
  );

  return { form, locationChoice, handleStart };
}
