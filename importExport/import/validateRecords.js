import * as v from 'valibot';
import {
  actionItemSchema,
  fieldSchema,
  generalAnswerSchema,
  infiltrationLevelSchema,
  layerAnswerSchema,
  layerLineSchema,
  photoSchema,
  sessionSchema,
} from '../../domain/schemas/records';
import { InvalidRecordError } from '../errors';
import { SECTIONS } from '../format';
import { processInBatches, scaleProgress } from '../progress';

const RECORDS_PER_BATCH = 100;

const stagedPhotoSchema = v.object({
  ...photoSchema.entries,
  fileName: v.nullable(v.string()),
  isPictureValid: v.boolean(),
});

const getId = (record) => record.id;
const getAnswerKey = (answer) => [answer.sessionId, answer.layerOrder, answer.questionKey].join();

/** `getKey` returns what must be unique within the section. */
const SECTION_RULES = {
  fields: { schema: fieldSchema, getKey: getId },
  sessions: { schema: sessionSchema, getKey: getId },
  'answers.general': { schema: generalAnswerSchema, getKey: getAnswerKey },
  'answers.layer': { schema: layerAnswerSchema, getKey: getAnswerKey },
  layers: { schema: layerLineSchema, getKey: getId },
  infiltration: { schema: infiltrationLevelSchema, getKey: getId },
  actionItems: { schema: actionItemSchema, getKey: getId },
  photos: { schema: stagedPhotoSchema, getKey: getId },
};

async function validateSection(section, records, reportProgress) {
  const { schema, getKey } = SECTION_RULES[section];
  const recordsByKey = new Map();

  function validateRecord(record) {
    const { issues, output } = v.safeParse(schema, record, { abortEarly: true });
    if (issues) {
      const property = issues[0].path?.[0].key;
      throw new InvalidRecordError({ rule: 'invalidValue', section, record, property });
    }
    const key = getKey(output);
    if (recordsByKey.has(key)) throw new InvalidRecordError({ rule: 'duplicate', section, record });
    recordsByKey.set(key, output);
  }

  await processInBatches(records, { batchSize: RECORDS_PER_BATCH, reportProgress }, (batch) =>
    batch.forEach(validateRecord),
  );
  return [...recordsByKey.values()];
}

/** Returns `sections` with each record normalised by its schema, and none of them twice. */
export async function validateRecords(sections, reportProgress) {
  const validSections = {};
  for (const [index, section] of SECTIONS.entries()) {
    validSections[section] = await validateSection(
      section,
      sections[section],
      scaleProgress(reportProgress, index / SECTIONS.length, (index + 1) / SECTIONS.length),
    );
  }
  return validSections;
}
