// Schemas for single values. Each message is an error code that i18n/ translates.
import * as v from 'valibot';
import { isCalendarDate } from '../dates';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';

// Every control character except tab and line feed. SQLite would truncate a text at NUL.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F]/g;

function normalizeText(text) {
  return text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '').trim().normalize('NFC');
}

export function createTextSchema(maxLength) {
  return v.pipe(v.string(), v.transform(normalizeText), v.maxLength(maxLength, 'tooLong'));
}

/** Accepts what `schema` accepts, and turns null or an absent value into null. */
export function allowNull(schema) {
  return v.nullish(schema, null);
}

/** Like `createTextSchema`, but blank text becomes null. */
export function createOptionalTextSchema(maxLength) {
  return allowNull(
    v.pipe(
      createTextSchema(maxLength),
      v.transform((text) => text || null),
    ),
  );
}

export function createNumberSchema({ min, max }) {
  return v.pipe(v.number(), v.minValue(min, 'outOfRange'), v.maxValue(max, 'outOfRange'));
}

export function createIntegerSchema(limits) {
  return v.pipe(createNumberSchema(limits), v.integer('notAnInteger'));
}

export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const dateSchema = v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate));

/** Converts a timestamp to UTC with milliseconds, so that timestamps compare as strings. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => isCalendarDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text))),
  v.transform((text) => new Date(text).toISOString()),
);

export const optionalNameSchema = createOptionalTextSchema(MAX_NAME_LENGTH);

export const notesSchema = createOptionalTextSchema(MAX_NOTES_LENGTH);
