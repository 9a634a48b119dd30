// Schemas for the editors: the record schemas plus the rules that apply only to typed input.
import * as v from 'valibot';
import { getLocalDate } from '../dates';
import { getNameKey } from '../names';
import { parseDecimal } from '../numberInput';
import { createOptionalNumberInputSchema } from './inputs';
import { fieldSchema, sessionSchema } from './records';

/** @param {string[]} otherNames The names of all fields except the edited one. */
export function createFieldFormSchema(otherNames) {
  const usedNameKeys = new Set(otherNames.map(getNameKey));
  const { name, areaHa, crop, farmName, soilType, notes } = fieldSchema.entries;
  return v.object({
    name: v.pipe(
      name,
      v.check((text) => !usedNameKeys.has(getNameKey(text)), 'nameInUse'),
    ),
    areaHa: createOptionalNumberInputSchema(parseDecimal, areaHa),
    crop,
    farmName,
    soilType,
    notes,
  });
}

/**
 * Refuses a future date, except the unchanged `savedDate` of an edited session: an import or
 * travel across time zones can leave one that is after today.
 */
export function createSessionFormSchema(savedDate) {
  const { date, selectedSubtests, siteName, crop, soilMoisture, notes } = sessionSchema.entries;
  return v.object({
    date: v.pipe(
      date,
      v.check((text) => text === savedDate || text <= getLocalDate(), 'futureDate'),
    ),
    selectedSubtests: v.pipe(selectedSubtests, v.nonEmpty('subtestRequired')),
    siteName,
    crop,
    soilMoisture,
    notes,
  });
}
