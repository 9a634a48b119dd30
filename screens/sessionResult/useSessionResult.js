import { useNavigation } from '@react-navigation/native';
import { listActionItems } from '../../db/actionItems';
import { getDraft } from '../../db/drafts';
import { getField } from '../../db/fields';
import { getSessionDetails } from '../../db/sessionDetails';
import { deleteSession, updateSession } from '../../db/sessions';
import { findRunningTimerStart } from '../../domain/timer';
import { useDeletion } from '../../hooks/useDeletion';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useWrite } from '../../hooks/useWrite';
import { useTranslator } from '../../providers/translator';

async function readSessionResult(sql, sessionId) {
  const session = await getSessionDetails(sql, sessionId);
  if (!session) return null;
  const [field, actionItems, draft] = await Promise.all([
    getField(sql, session.fieldId),
    listActionItems(sql, [session.fieldId]),
    getDraft(sql, { sessionId, subtest: 'infiltration' }),
  ]);
  return {
    session,
    field,
    actionItems,
    timerStartedAt: draft && findRunningTimerStart(draft.levels),
  };
}

export function useSessionResultQuery(sessionId) {
  return useScreenQuery(readSessionResult, sessionId);
}

export function useSessionActions(session) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const runWrite = useWrite();
  const confirmDeletion = useDeletion();

  function openSubtest(subtest) {
    navigation.navigate('Subtest', { sessionId: session.id, subtest });
  }

  function addSubtest(subtest) {
    const selectedSubtests = [...session.selectedSubtests, subtest];
    return runWrite(
      (sql) => updateSession(sql, session.id, { selectedSubtests }),
      () => openSubtest(subtest),
    );
  }

  function handleDelete() {
    return confirmDeletion({
      question: { title: t('sessions.deleteTitle'), message: t('sessions.deleteMessage') },
      deleteRows: (sql) => deleteSession(sql, session.id),
      onDeleted: navigation.goBack,
    });
  }

  return { openSubtest, addSubtest, handleDelete };
}
