import { useNavigation } from '@react-navigation/native';
import { deleteDraft } from '../../db/drafts';
import { deleteUnreferencedPhotos } from '../../db/photoStorage';
import { saveSubtest } from '../../db/subtestResults';
import { findNextSubtest } from '../../domain/subtests';
import { useDeletion } from '../../hooks/useDeletion';
import { useWrite } from '../../hooks/useWrite';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';
import { useSubtest } from './subtestContext';

/** The ways out of a subtest. */
export function useSubtestActions() {
  const navigation = useNavigation();
  const services = useServices();
  const { t } = useTranslator();
  const runWrite = useWrite();
  const confirmDeletion = useDeletion();
  const { session, subtest, confirmExit } = useSubtest();

  const sessionId = session.id;
  const isEditing = session[subtest] !== null;
  const nextSubtest = isEditing ? undefined : findNextSubtest(session.openSubtests, subtest);

  function openNextScreen() {
    if (nextSubtest) navigation.replace('Subtest', { sessionId, subtest: nextSubtest });
    else navigation.popTo('SessionResult', { sessionId });
  }

  function saveResult({ result, sessionChanges }) {
    return runWrite(
      (sql) => saveSubtest(sql, { sessionId, subtest, result, sessionChanges }),
      () => {
        openNextScreen();
        return deleteUnreferencedPhotos(services);
      },
    );
  }

  function discardChanges() {
    return confirmDeletion({
      question: {
        title: t('common.discardTitle'),
        message: t('subtests.discardMessage'),
        confirmLabel: t('common.discard'),
      },
      deleteRows: (sql) => deleteDraft(sql, { sessionId, subtest }),
      onDeleted: openNextScreen,
    });
  }

  async function skipSubtest() {
    if (await confirmExit()) openNextScreen();
  }

  async function pauseSession() {
    if (await confirmExit()) navigation.popTo('Tabs', { screen: 'Fields' });
  }

  return { isEditing, nextSubtest, saveResult, discardChanges, skipSubtest, pauseSession };
}
