// A `template` is the earlier session that "Test here again" repeats. Its answers are never copied.
import { getLocalDate } from './dates';
import { createFirstLevelForm } from './infiltrationForm';
import { formatNumberInput } from './numberInput';
import { SUBTESTS } from './subtests';

/** Returns the initial values of a new session on `field`. `template` may be null. */
export function createSessionForm(field, template) {
  return {
    date: getLocalDate(),
    selectedSubtests: template?.selectedSubtests.length > 0 ? template.selectedSubtests : SUBTESTS,
    siteName: template?.siteName ?? '',
    crop: field.crop ?? '',
    soilMoisture: null,
    notes: '',
  };
}

/** Returns a form for each of `levels`, with its depth, ring and volume but no readings. */
export function createRepeatedLevelForms(levels, { generateUuid, decimalSeparator }) {
  return levels.map((level) => ({
    ...createFirstLevelForm({ id: generateUuid(), ringSetup: level, decimalSeparator }),
    depthCm: formatNumberInput(level.depthCm, decimalSeparator),
  }));
}
