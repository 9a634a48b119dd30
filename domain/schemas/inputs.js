// Schemas that turn typed text into the number that a record schema validates.
import * as v from 'valibot';

/** Parses text with `parseText` (`parseDecimal` or `parseInteger`), then applies `valueSchema`. */
export function createNumberInputSchema(parseText, valueSchema) {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const { value, errorCode } = parseText(dataset.value);
      if (!errorCode) return value;
      addIssue({ message: errorCode });
      return NEVER;
    }),
    valueSchema,
  );
}

/** Like `createNumberInputSchema`, but blank text becomes null. */
export function createOptionalNumberInputSchema(parseText, valueSchema) {
  const parseOptionalText = (text) => (text.trim() === '' ? { value: null } : parseText(text));
  return createNumberInputSchema(parseOptionalText, v.nullable(valueSchema));
}

/** @returns {{ value: * } | { errorCode: string }} The output of `schema`, or its first error. */
export function parseInput(schema, input) {
  const result = v.safeParse(schema, input);
  return result.success ? { value: result.output } : { errorCode: result.issues[0].message };
}
