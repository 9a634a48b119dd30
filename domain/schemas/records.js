// One schema per stored record. Forms and the import both validate with these.
import * as v from 'valibot';
import { GENERAL_QUESTIONS } from '../../content/generalQuestions';
import { LAYER_QUESTIONS } from '../../content/layerQuestions';
import { TARGET_SEASON_PATTERN } from '../dates';
import { calculatePouredDepthMm } from '../infiltration';
import {
  MAX_CUSTOM_ACTION_LENGTH,
  MAX_LINE_COUNT,
  MAX_LINE_POINT_COUNT,
  MAX_NAME_LENGTH,
  NUMBER_LIMITS,
} from '../limits';
import { SUBTESTS } from '../subtests';
import {
  allowNull,
  createIntegerSchema,
  createNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  notesSchema,
  optionalNameSchema,
  timestampSchema,
} from './values';

export const SOIL_TYPES = ['sand', 'silt', 'clay', 'organic'];
export const SOIL_MOISTURES = ['dry', 'moist', 'wet'];

const MAX_JPEG_SIDE_PX = 65_535;

const answerValueSchema = v.picklist([0, 1, 2]);
const orderSchema = createIntegerSchema({ min: 0, max: MAX_LINE_COUNT });
const photoSideSchema = createIntegerSchema({ min: 1, max: MAX_JPEG_SIDE_PX });
const fractionSchema = createNumberSchema({ min: 0, max: 1 });
const nonNegativeSchema = createNumberSchema({ min: 0, max: Number.MAX_SAFE_INTEGER });

export const fieldSchema = v.object({
  id: idSchema,
  name: v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty('nameRequired')),
  areaHa: allowNull(createNumberSchema(NUMBER_LIMITS.areaHa)),
  crop: optionalNameSchema,
  notes: notesSchema,
  farmName: optionalNameSchema,
  soilType: allowNull(v.picklist(SOIL_TYPES)),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const sessionSchema = v.object({
  id: idSchema,
  fieldId: idSchema,
  date: dateSchema,
  lat: allowNull(createNumberSchema(NUMBER_LIMITS.lat)),
  lng: allowNull(createNumberSchema(NUMBER_LIMITS.lng)),
  locationSource: v.picklist(['gps', 'manual', 'none']),
  locationAccuracyM: allowNull(nonNegativeSchema),
  siteName: optionalNameSchema,
  crop: optionalNameSchema,
  soilMoisture: allowNull(v.picklist(SOIL_MOISTURES)),
  selectedSubtests: allowNull(v.array(v.picklist(SUBTESTS))),
  earthwormCount: allowNull(createIntegerSchema(NUMBER_LIMITS.earthwormCount)),
  spadeTreadCount: allowNull(createIntegerSchema(NUMBER_LIMITS.spadeTreadCount)),
  notes: notesSchema,
  createdAt: timestampSchema,
  updatedAt: allowNull(timestampSchema),
});

export const generalAnswerSchema = v.pipe(
  v.object({
    sessionId: idSchema,
    questionKey: v.picklist(GENERAL_QUESTIONS.map((question) => question.key)),
    value: answerValueSchema,
    isUnknown: v.nullish(v.boolean(), false),
  }),
  v.forward(
    v.check((answer) => !answer.isUnknown || answer.value === 0, 'outOfRange'),
    ['value'],
  ),
);

export const photoSchema = v.object({
  id: idSchema,
  sessionId: idSchema,
  width: photoSideSchema,
  height: photoSideSchema,
});

export const layerLineSchema = v.object({
  id: idSchema,
  photoId: idSchema,
  order: orderSchema,
  depthCm: createNumberSchema(NUMBER_LIMITS.depthCm),
  points: v.pipe(
    v.array(v.object({ x: fractionSchema, y: fractionSchema })),
    v.minLength(2),
    v.maxLength(MAX_LINE_POINT_COUNT),
  ),
});

export const layerAnswerSchema = v.object({
  sessionId: idSchema,
  layerOrder: orderSchema,
  questionKey: v.picklist(LAYER_QUESTIONS.map((question) => question.key)),
  value: answerValueSchema,
});

export const infiltrationLevelSchema = v.pipe(
  v.object({
    id: idSchema,
    sessionId: idSchema,
    depthCm: createNumberSchema(NUMBER_LIMITS.depthCm),
    ringDiameterCm: createNumberSchema(NUMBER_LIMITS.ringDiameterCm),
    volumeMl: createNumberSchema(NUMBER_LIMITS.volumeMl),
    seconds: createNumberSchema(NUMBER_LIMITS.seconds),
    remainingWaterMm: allowNull(nonNegativeSchema),
  }),
  v.forward(
    v.check(
      (level) => (level.remainingWaterMm ?? 0) <= calculatePouredDepthMm(level),
      'outOfRange',
    ),
    ['remainingWaterMm'],
  ),
);

export const actionItemSchema = v.pipe(
  v.object({
    id: idSchema,
    fieldId: idSchema,
    // Any key is valid: a file from a later release may name a measure that this catalogue lacks.
    measureKey: optionalNameSchema,
    customText: createOptionalTextSchema(MAX_CUSTOM_ACTION_LENGTH),
    note: notesSchema,
    targetSeason: allowNull(v.pipe(v.string(), v.regex(TARGET_SEASON_PATTERN))),
    done: v.boolean(),
    doneAt: allowNull(timestampSchema),
    updatedAt: allowNull(timestampSchema),
  }),
  v.forward(
    v.check((item) => item.measureKey !== null || item.customText !== null, 'textRequired'),
    ['customText'],
  ),
);
