import { useState } from 'react';
import { convertToLevelForm, createFirstLevelForm } from '../../domain/infiltrationForm';
import { createStructureForm } from '../../domain/structureForm';
import { useServices } from '../../providers/services';
import { useTranslator } from '../../providers/translator';

/** Returns the values that a subtest opens with: its draft, its saved result or an empty form. */
export function useInitialValues({ subtest, session, draft, lastRingSetup }) {
  const { generateUuid } = useServices();
  const { decimalSeparator } = useTranslator();

  function createInputValues() {
    if (subtest === 'general') return { answers: session.general?.answers ?? {} };
    if (subtest === 'structure') return createStructureForm(session, decimalSeparator);

    const levels = session.infiltration
      ? session.infiltration.levels.map((level) => convertToLevelForm(level, decimalSeparator))
      : [createFirstLevelForm({ id: generateUuid(), ringSetup: lastRingSetup, decimalSeparator })];
    return { levels };
  }

  const [initialValues] = useState(
    () => draft ?? { ...createInputValues(), isGuidanceRead: session[subtest] !== null },
  );
  return initialValues;
}
