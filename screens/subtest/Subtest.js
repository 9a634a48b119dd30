import { useTranslator } from '../../providers/translator';
import { GeneralTest } from './general/GeneralTest';
import { Guidance } from './guidance/Guidance';
import { InfiltrationTest } from './infiltration/InfiltrationTest';
import { StructureTest } from './structure/StructureTest';
import { SubtestContext } from './subtestContext';
import { useDraftForm } from './useDraftForm';
import { useInitialValues } from './useInitialValues';

/** Shows the guidance the first time a subtest opens in a session, and then its form. */
export function Subtest({ subtest, session, field, draft, lastRingSetup }) {
  const { t } = useTranslator();
  const initialValues = useInitialValues({ subtest, session, draft, lastRingSetup });
  const draftForm = useDraftForm({ sessionId: session.id, subtest, initialValues });

  const startSubtest = () => draftForm.updateValues({ isGuidanceRead: true });

  if (!draftForm.values.isGuidanceRead) {
    return (
      <Guidance subtest={subtest} buttonLabel={t('subtests.start')} onButtonPress={startSubtest} />
    );
  }

  return (
    <SubtestContext value={{ subtest, session, field, ...draftForm }}>
      {subtest === 'general' && <GeneralTest />}
      {subtest === 'structure' && <StructureTest />}
      {subtest === 'infiltration' && <InfiltrationTest />}
    </SubtestContext>
  );
}
