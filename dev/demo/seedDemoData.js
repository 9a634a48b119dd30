import { listFields } from '../../db/fields';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { getNameKey } from '../../domain/names';
import { DEMO_FIELDS } from './demoFarm';
import { seedField } from './seedField';

const NAME_PADDING = ' nordväst om Västerlösavägen mellan transformatorstationerna';

function resolveDates({ field, sessions = [], actions = [] }) {
  const currentYear = new Date().getFullYear();
  const resolveDate = ([yearsAgo, monthAndDay]) => `${currentYear - yearsAgo}-${monthAndDay}`;
  return {
    field,
    sessions: sessions.map((session) => ({
      crop: field.crop,
      soilMoisture: 'moist',
      ...session,
      date: resolveDate(session.date),
    })),
    actions: actions.map(({ season, doneDate, ...action }) => ({
      ...action,
      targetSeason: season ? `${currentYear}-${season}` : null,
      doneDate: doneDate && resolveDate(doneDate),
    })),
  };
}

function lengthenNames({ field, sessions, actions }) {
  const lengthenName = (name) => name?.padEnd(MAX_NAME_LENGTH, NAME_PADDING).trim() ?? null;
  return {
    field: { ...field, name: lengthenName(field.name), farmName: lengthenName(field.farmName) },
    sessions: sessions.map((session) => ({ ...session, siteName: lengthenName(session.siteName) })),
    actions,
  };
}

/** Adds each demo field whose name is free. `hasLongNames` pads the names to the longest allowed. */
export async function seedDemoData(services, { picture, hasLongNames = false }) {
  const existingFields = await services.database.read(listFields);
  const usedNameKeys = existingFields.map((field) => getNameKey(field.name));
  const descriptions = DEMO_FIELDS.map(resolveDates);
  for (const description of hasLongNames ? descriptions.map(lengthenNames) : descriptions) {
    if (usedNameKeys.includes(getNameKey(description.field.name))) continue;
    await seedField(services, description, picture);
  }
}
