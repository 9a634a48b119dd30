import { useNavigation } from '@react-navigation/native';
import { getSessionDetails } from '../../db/sessionDetails';
import { listSessions, updateSession } from '../../db/sessions';
import { deleteSubtest } from '../../db/subtestResults';
import { createSessionFormSchema } from '../../domain/schemas/forms';
import { useDeletion } from '../../hooks/useDeletion';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useWrite } from '../../hooks/useWrite';
import { useTranslator } from '../../providers/translator';

async function readEditorData(sql, sessionId) {
  const session = await getSessionDetails(sql, sessionId);
  return session && { session, sessions: await listSessions(sql, session.fieldId) };
}

export function useEditSessionQuery(sessionId) {
  return useScreenQuery(readEditorData, sessionId, { isSnapshot: true });
}

export function useEditSession(session) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const runWrite = useWrite();
  const confirmDeletion = useDeletion();
  const { date, selectedSubtests, siteName, crop, soilMoisture, notes } = session;
  const { form, releaseGuard } = useEditorForm(createSessionFormSchema(date), {
    date,
    selectedSubtests,
    siteName,
    crop,
    soilMoisture,
    notes,
  });

  function closeEditor() {
    releaseGuard();
    navigation.goBack();
  }

  const handleSave = form.handleSubmit((values) => {
    const deletedSubtests = selectedSubtests
      .filter((subtest) => !values.selectedSubtests.includes(subtest))
      .filter((subtest) => session[subtest] || session.draftSubtests.includes(subtest));

    async function writeChanges(sql) {
      for (const subtest of deletedSubtests) {
        await deleteSubtest(sql, { sessionId: session.id, subtest });
      }
      await updateSession(sql, session.id, values);
    }

    if (deletedSubtests.length === 0) return runWrite(writeChanges, closeEditor);
    const subtests = deletedSubtests.map((subtest) => t(`subtests.names.${subtest}`)).join(', ');
    return confirmDeletion({
      question: {
        title: t('sessions.removeSubtestsTitle'),
        message: t('sessions.removeSubtestsMessage', { subtests }),
        confirmLabel: t('sessions.remove'),
      },
      deleteRows: writeChanges,
      onDeleted: closeEditor,
    });
  });

  return { form, handleSave };
}
