import * as fc from 'fast-check';
import { MAX_NAME_LENGTH, NUMBER_LIMITS } from '../../domain/limits';
import { getNameKey } from '../../domain/names';
import { SOIL_MOISTURES, SOIL_TYPES } from '../../domain/schemas/records';

const allowNull = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const allowAbsence = (arbitrary) => fc.option(arbitrary, { freq: 3, nil: {} });
const mergeRecords = (...arbitraries) =>
  fc.tuple(...arbitraries).map((parts) => Object.assign({}, ...parts));
const createDouble = ({ min, max }) => fc.double({ min, max, noNaN: true });
const createAnswers = (characters, length) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength: length, maxLength: length });

// As the forms store it: trimmed, NFC-normalised and not empty.
const textArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...'åÄö "\'\\/<>&{}[],:\n\t\u2028🌱'),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    ),
  })
  .map((text) => text.trim().normalize('NFC'))
  .filter((text) => text !== '' && text.length <= MAX_NAME_LENGTH);

const dateArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

const structureArbitrary = fc.subarray([0, 12.5, 25, 40, 90, 200]).chain((depthsCm) => {
  const layerCount = depthsCm.filter((depthCm) => depthCm > 0 && depthCm < 200).length + 1;
  return fc.record({
    depthsCm: fc.constant(depthsCm),
    layers: fc.array(createAnswers('012', 5), { minLength: layerCount, maxLength: layerCount }),
    earthwormCount: allowNull(fc.nat(999)),
    spadeTreadCount: allowNull(fc.nat(99)),
  });
});

const levelArbitrary = fc.tuple(
  fc.constantFrom(0, 22.5, 200),
  fc.integer({ min: 1, max: 1440 }),
  allowNull(createDouble({ min: 0, max: 25 })),
);

const sessionArbitrary = mergeRecords(
  fc.record({
    date: dateArbitrary,
    siteName: allowNull(textArbitrary),
    crop: allowNull(textArbitrary),
    notes: allowNull(textArbitrary),
    soilMoisture: allowNull(fc.constantFrom(...SOIL_MOISTURES)),
  }),
  allowAbsence(
    fc.record({ lat: createDouble(NUMBER_LIMITS.lat), lng: createDouble(NUMBER_LIMITS.lng) }),
  ),
  allowAbsence(fc.constant({ selectedSubtests: ['general', 'structure', 'infiltration'] })),
  allowAbsence(fc.record({ general: createAnswers('012?', 10) })),
  allowAbsence(structureArbitrary),
  allowAbsence(fc.record({ levels: fc.array(levelArbitrary, { minLength: 1, maxLength: 4 }) })),
);

const actionArbitrary = mergeRecords(
  fc.oneof(fc.constant({ measureKey: 'coverCrop' }), fc.record({ customText: textArbitrary })),
  fc.record({
    note: allowNull(textArbitrary),
    targetSeason: allowNull(fc.constantFrom('2027-spring', '2028-winter')),
    doneDate: allowNull(dateArbitrary),
  }),
);

/** Generates descriptions for `seedField`, with every optional value both present and absent. */
export const farmArbitrary = fc.uniqueArray(
  fc.record({
    field: fc.record({
      name: textArbitrary,
      areaHa: allowNull(createDouble(NUMBER_LIMITS.areaHa)),
      crop: allowNull(textArbitrary),
      notes: allowNull(textArbitrary),
      farmName: allowNull(textArbitrary),
      soilType: allowNull(fc.constantFrom(...SOIL_TYPES)),
    }),
    sessions: fc.array(sessionArbitrary, { maxLength: 6 }),
    actions: fc.array(actionArbitrary, { maxLength: 3 }),
  }),
  { selector: ({ field }) => getNameKey(field.name), maxLength: 14, size: 'max' },
);
