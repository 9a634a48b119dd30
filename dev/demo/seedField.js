import { saveActionItem } from '../../db/actionItems';
import { saveField } from '../../db/fields';
import { storePhoto } from '../../db/photoStorage';
import { saveSession } from '../../db/sessions';
import { replaceResults } from '../../db/subtestResults';
import { createActionItem } from '../../domain/actionItems';
import { getNoonTimestamp } from '../../domain/dates';
import {
  buildLinePoints,
  buildReadings,
  parseGeneralAnswers,
  parseLayerAnswers,
} from './resultFactories';

const FIELD_CREATED_AT = '2020-03-01T09:00:00.000Z';

async function buildResults(services, { general, depthsCm = [], layers, levels }, picture) {
  const { generateUuid } = services;
  const results = {};
  if (general) results.general = { answers: parseGeneralAnswers(general) };
  if (layers) {
    // The picture already has the stored format, so it is not encoded again for each session.
    const images = { encodeJpeg: async () => picture };
    results.structure = {
      photo: await storePhoto({ ...services, images }, picture.uri),
      lines: depthsCm.map((depthCm) => ({
        id: generateUuid(),
        depthCm,
        points: buildLinePoints(depthCm),
      })),
      layers: layers.map((text) => ({ answers: parseLayerAnswers(text) })),
    };
  }
  if (levels) {
    results.infiltration = {
      levels: levels.map((level) => ({ id: generateUuid(), ...buildReadings(level) })),
    };
  }
  return results;
}

async function seedSession(services, fieldId, description) {
  const { general, depthsCm, layers, levels, picture, ...properties } = description;
  const results = await buildResults(services, { general, depthsCm, layers, levels }, picture);
  const createdAt = getNoonTimestamp(properties.date);
  const session = {
    id: services.generateUuid(),
    fieldId,
    ...(properties.lat === undefined
      ? { locationSource: 'none' }
      : { locationSource: 'gps', locationAccuracyM: 4 }),
    selectedSubtests: Object.keys(results),
    createdAt,
    updatedAt: createdAt,
    ...properties,
  };
  await services.database.write(async (sql) => {
    await saveSession(sql, session);
    for (const [subtest, result] of Object.entries(results)) {
      await replaceResults(sql, subtest, [{ ...result, sessionId: session.id }]);
    }
  });
}

function buildActionItem(ids, { doneDate, ...properties }) {
  const doneState = doneDate && { done: true, doneAt: getNoonTimestamp(doneDate) };
  return { ...createActionItem(ids), ...doneState, ...properties };
}

/**
 * Stores a field with its sessions and actions through the app's repositories, and returns its id.
 * See demoFarm.js for the notation; dates here are YYYY-MM-DD. `picture` is `{ uri, width, height }`.
 */
export async function seedField(services, { field, sessions = [], actions = [] }, picture) {
  const { database, generateUuid } = services;
  const record = {
    id: generateUuid(),
    createdAt: FIELD_CREATED_AT,
    updatedAt: FIELD_CREATED_AT,
    ...field,
  };
  const fieldId = record.id;

  await database.write(async (sql) => {
    await saveField(sql, record);
    for (const action of actions) {
      await saveActionItem(sql, buildActionItem({ id: generateUuid(), fieldId }, action));
    }
  });
  for (const description of sessions) {
    await seedSession(services, fieldId, { picture, ...description });
  }
  return fieldId;
}
