import * as fc from 'fast-check';

import { GENERAL_QUESTIONS } from '../../content/generalQuestions';
import { LAYER_QUESTIONS } from '../../content/layerQuestions';
import { findMeasure, MEASURES } from '../../content/measures';
import { RECOMMENDATION_RULES } from '../../content/recommendationRules';
import { recommendMeasures } from '../recommendations';

const GENERAL_KEYS = GENERAL_QUESTIONS.map(({ key }) => key);
const LAYER_KEYS = LAYER_QUESTIONS.map(({ key }) => key);
const MEASURE_KEYS = MEASURES.map(({ key }) => key);
const SOIL_TYPES = ['sand', 'silt', 'clay', 'organic', null];
const LOOSENING_KEYS = ['subsoiling', 'loosenTopsoil'];

function buildGeneral(valuesByKey, { isUnknown = false } = {}) {
  const entries = Object.entries(valuesByKey).map(([key, value]) => [key, { value, isUnknown }]);
  return { general: { answers: Object.fromEntries(entries) } };
}

function buildStructure(...rows) {
  const layers = rows.map(([topCm, bottomCm, answers]) => ({ topCm, bottomCm, answers }));
  return { structure: { layers } };
}

function buildInfiltration(...rows) {
  return {
    infiltration: { levels: rows.map(([depthCm, rateMmPerH]) => ({ depthCm, rateMmPerH })) },
  };
}

function fillKeys(keys, value) {
  return Object.fromEntries(keys.map((key) => [key, value]));
}

function getRecommendations(results, options) {
  const session = { general: null, structure: null, infiltration: null, ...results };
  return recommendMeasures({ session, soilType: null, ...options });
}

function getMeasureKeys(results, options) {
  return getRecommendations(results, options).map(({ measureKey }) => measureKey);
}

function isDrainageMeasure(measureKey) {
  return findMeasure(measureKey).group === 'drainage';
}

describe('rules', () => {
  const GENERAL_CASES = [
    ['waterlogging', 2, ['checkDrains', 'clearDitches', 'surfaceInlets', 'pipeDrainage']],
    ['waterlogging', 1, ['checkDrains', 'surfaceInlets', 'levelHollows']],
    ['waterlogging', 0, ['checkDrains']],
    ['slowDrying', 2, ['checkDrains', 'avoidWetTraffic', 'pipeDrainage']],
    ['slowDrying', 1, ['checkDrains', 'repairDrains']],
    ['crusting', 2, ['gentleSeedbed', 'compost', 'shallowTillage']],
    ['crusting', 1, ['gentleSeedbed', 'retainStraw']],
    ['erosion', 2, ['coverCrop', 'grassStrips', 'winterStubble']],
    ['erosion', 1, ['coverCrop', 'winterStubble']],
    [
      'compactionSigns',
      2,
      ['lowerTyrePressure', 'avoidWetTraffic', 'reduceWheelLoad', 'fixedTrafficLanes'],
    ],
    ['compactionSigns', 1, ['planFieldTransport', 'lowerTyrePressure']],
    ['compactionSigns', 0, ['avoidWetTraffic']],
    ['tillageResistance', 2, ['tillWhenFriable', 'ley']],
    ['tillageResistance', 1, ['tillWhenFriable', 'retainStraw']],
    ['unevenEmergence', 2, ['tillWhenFriable', 'gentleSeedbed', 'lowerTyrePressure']],
    ['unevenEmergence', 1, ['tillWhenFriable', 'gentleSeedbed']],
    ['yieldVariation', 2, ['variedRotation', 'ley', 'deepRootedCrops']],
    ['yieldVariation', 1, ['variedRotation', 'winterCereals']],
    ['yieldVariation', 0, ['variedRotation']],
    ['earthworms', 2, ['encourageEarthworms', 'ley', 'farmyardManure']],
    ['earthworms', 1, ['encourageEarthworms', 'coverCrop']],
    ['earthworms', 0, ['encourageEarthworms']],
    ['organicMatter', 2, ['retainStraw', 'coverCrop', 'farmyardManure', 'greenManure']],
    ['organicMatter', 1, ['retainStraw', 'undersownCatchCrop']],
    ['organicMatter', 0, ['retainStraw']],
  ];
  const LAYER_CASES = [
    ['aggregateShape', 2, 0, 25, ['lowerTyrePressure', 'avoidWetTraffic', 'loosenTopsoil']],
    [
      'aggregateShape',
      2,
      25,
      40,
      ['reduceWheelLoad', 'deepRootedCrops', 'subsoiling', 'onLandPloughing'],
    ],
    ['aggregateShape', 2, 40, 60, ['reduceWheelLoad', 'deepRootedCrops']],
    ['aggregateShape', 1, 0, 25, ['lowerTyrePressure', 'coverCrop']],
    ['aggregateShape', 1, 25, 40, ['reduceWheelLoad', 'deepRootedCrops']],
    ['aggregateShape', 0, 0, 25, ['lowerTyrePressure', 'coverCrop']],
    ['roots', 2, 0, 25, ['ley', 'lowerTyrePressure', 'tillWhenFriable']],
    ['roots', 2, 25, 40, ['deepRootedCrops', 'reduceWheelLoad', 'ley']],
    ['roots', 1, 25, 40, ['ley', 'deepRootedCrops']],
    ['roots', 0, 0, 25, ['variedRotation']],
    ['pores', 2, 0, 25, ['lowerTyrePressure', 'encourageEarthworms', 'widerTyres']],
    ['pores', 2, 40, 60, ['reduceWheelLoad', 'deepRootedCrops', 'encourageEarthworms']],
    ['pores', 1, 0, 25, ['encourageEarthworms', 'avoidWetTraffic']],
    ['colorMottling', 2, 40, 60, ['checkDrains', 'clearDitches', 'pipeDrainage']],
    ['colorMottling', 1, 25, 40, ['checkDrains', 'avoidWetTraffic']],
    ['smell', 2, 0, 25, ['checkDrains', 'avoidWetTraffic', 'repairDrains']],
    ['smell', 1, 0, 25, ['checkDrains', 'avoidWetTraffic']],
  ];
  const LEVEL_CASES = [
    [4.9, 0, ['coverCrop', 'lowerTyrePressure', 'encourageEarthworms']],
    [4.9, 25, ['checkDrains', 'deepRootedCrops', 'reduceWheelLoad']],
    [5, 25, ['avoidWetTraffic', 'encourageEarthworms']],
  ];

  test.each(GENERAL_CASES)('%s=%d recommends %j', (question, answer, expected) => {
    expect(getMeasureKeys(buildGeneral({ [question]: answer }))).toEqual(expected);
  });

  test.each(LAYER_CASES)(
    '%s=%d at %d–%d cm recommends %j',
    (question, answer, topCm, bottomCm, expected) => {
      const results = buildStructure([topCm, bottomCm, { [question]: answer }]);

      expect(getMeasureKeys(results)).toEqual(expected);
    },
  );

  test.each(LEVEL_CASES)('%d mm/h at %d cm recommends %j', (rateMmPerH, depthCm, expected) => {
    expect(getMeasureKeys(buildInfiltration([depthCm, rateMmPerH]))).toEqual(expected);
  });

  test('has one case per rule', () => {
    expect([...GENERAL_CASES, ...LAYER_CASES, ...LEVEL_CASES]).toHaveLength(
      RECOMMENDATION_RULES.length,
    );
  });
});

describe('findings', () => {
  test('reports the shallowest matching layer', () => {
    const results = buildStructure(
      [0, 25, { roots: 0 }],
      [25, 40, { roots: 2 }],
      [40, null, { roots: 2 }],
    );

    expect(getRecommendations(results)[0]).toStrictEqual({
      measureKey: 'deepRootedCrops',
      isMaintenance: false,
      finding: {
        text: { sv: 'Rötterna stoppas på %{range}', en: 'Roots blocked at %{range}' },
        layer: { topCm: 25, bottomCm: 40 },
      },
    });
  });

  test('reports the slowest matching level', () => {
    const [{ finding }] = getRecommendations(buildInfiltration([25, 4.2], [40, 0]));

    expect(finding.level).toEqual({ depthCm: 40, rateMmPerH: 0 });
  });

  test('classifies replicates by their mean rate', () => {
    expect(getRecommendations(buildInfiltration([0, 2], [0, 20]))[0]).toMatchObject({
      isMaintenance: true,
      finding: { level: { depthCm: 0, rateMmPerH: 11 } },
    });
  });
});

describe('ranking', () => {
  test('lists a serious finding before a mild one', () => {
    const measureKeys = getMeasureKeys(buildGeneral({ waterlogging: 1, yieldVariation: 2 }));

    expect(measureKeys.slice(0, 2)).toEqual(['variedRotation', 'checkDrains']);
  });

  test('covers each problem before a second finding of the same problem', () => {
    const recommendations = getRecommendations(buildGeneral(fillKeys(GENERAL_KEYS, 2)));

    expect(recommendations.map(({ finding }) => finding.text.en)).toEqual([
      'Water often stands after rain',
      'Traffic damage across the field',
      'Soil is often carried off',
      'Organic matter is rarely added',
      'The field dries late in spring',
    ]);
  });

  test('alternates between the findings of different subtests', () => {
    const results = {
      ...buildStructure([25, 40, { aggregateShape: 2 }]),
      ...buildInfiltration([25, 4.2]),
    };

    expect(getMeasureKeys(results)).toEqual([
      'checkDrains',
      'reduceWheelLoad',
      'deepRootedCrops',
      'onLandPloughing',
      'subsoiling',
    ]);
  });

  test('removes excluded measures before applying the limit', () => {
    const results = buildGeneral(fillKeys(GENERAL_KEYS, 2));

    expect(getMeasureKeys(results, { excludedMeasureKeys: ['checkDrains', 'coverCrop'] })).toEqual([
      'clearDitches',
      'lowerTyrePressure',
      'grassStrips',
      'retainStraw',
      'avoidWetTraffic',
    ]);
  });
});

describe('subsoiling', () => {
  test.each([
    [20, 25],
    [15, 35],
    [25, 50],
    [30, null],
  ])('is advised for a dense layer with topCm=%s, bottomCm=%s', (topCm, bottomCm) => {
    const results = buildStructure([topCm, bottomCm, { aggregateShape: 2 }]);

    expect(getMeasureKeys(results)).toContain('subsoiling');
  });

  test.each([
    [0, 25],
    [0, null],
    [30, 80],
    [40, null],
  ])('is not advised for a dense layer with topCm=%s, bottomCm=%s', (topCm, bottomCm) => {
    const results = buildStructure([topCm, bottomCm, { aggregateShape: 2 }]);

    expect(getMeasureKeys(results)).not.toContain('subsoiling');
  });
});

describe('a wet field with a dense pan', () => {
  const WET_PAN = buildStructure([25, 40, { aggregateShape: 2, colorMottling: 1 }]);
  const PREFERRED_PAN_KEYS = ['reduceWheelLoad', 'deepRootedCrops'];

  test('gets drainage before subsoiling although the wetness is milder', () => {
    expect(getMeasureKeys(WET_PAN, { excludedMeasureKeys: PREFERRED_PAN_KEYS })).toEqual([
      'onLandPloughing',
      'checkDrains',
      'avoidWetTraffic',
      'subsoiling',
    ]);
  });

  test('gets no subsoiling when drainage falls outside the limit', () => {
    const general = buildGeneral({ erosion: 2, crusting: 2, earthworms: 2, organicMatter: 2 });
    const options = { excludedMeasureKeys: PREFERRED_PAN_KEYS };

    expect(getMeasureKeys({ ...general, ...WET_PAN }, options)).not.toContain('subsoiling');
  });

  test('gets subsoiling when drainage is on the action list', () => {
    expect(getMeasureKeys(WET_PAN, { excludedMeasureKeys: ['checkDrains'] })).toContain(
      'subsoiling',
    );
  });

  test('ignores an excluded key that is not in the catalogue', () => {
    expect(getMeasureKeys(WET_PAN, { excludedMeasureKeys: ['unknownKey'] })).toHaveLength(5);
  });
});

describe('soil types', () => {
  test.each([
    ['crusting', 'clay', ['gentleSeedbed', 'compost', 'shallowTillage', 'structureLiming']],
    ['crusting', 'sand', ['gentleSeedbed', 'compost']],
    ['crusting', 'organic', ['gentleSeedbed', 'shallowTillage']],
    ['erosion', 'clay', ['coverCrop', 'grassStrips', 'structureLiming']],
    ['tillageResistance', 'clay', ['tillWhenFriable', 'structureLiming', 'ley']],
    ['earthworms', 'organic', ['encourageEarthworms', 'ley']],
  ])('%s=2 on %s recommends %j', (question, soilType, expected) => {
    expect(getMeasureKeys(buildGeneral({ [question]: 2 }), { soilType })).toEqual(expected);
  });

  test('organic soil gets no subsoiling', () => {
    const results = buildStructure([25, 40, { aggregateShape: 2 }]);

    expect(getMeasureKeys(results, { soilType: 'organic' })).not.toContain('subsoiling');
  });
});

describe('maintenance advice', () => {
  const HEALTHY_ANSWERS = fillKeys(GENERAL_KEYS, 0);

  test('is given to a field without problems', () => {
    const recommendations = getRecommendations(buildGeneral(HEALTHY_ANSWERS));

    expect(recommendations.filter(({ isMaintenance }) => isMaintenance)).toHaveLength(5);
  });

  test('is given despite blocks, roots in cracks and fewer pores below 40 cm', () => {
    const results = buildStructure(
      [0, 40, fillKeys(LAYER_KEYS, 0)],
      [40, null, { aggregateShape: 1, roots: 1, pores: 1, colorMottling: 0, smell: 0 }],
    );

    expect(getRecommendations(results)[0].isMaintenance).toBe(true);
  });

  test('is not given to a session without results', () => {
    expect(getRecommendations({})).toEqual([]);
  });

  test('is not given when every answer is unknown', () => {
    expect(getRecommendations(buildGeneral(HEALTHY_ANSWERS, { isUnknown: true }))).toEqual([]);
  });

  test('is not given when every measure for a problem is excluded', () => {
    const results = buildGeneral({ ...HEALTHY_ANSWERS, erosion: 1 });
    const excludedMeasureKeys = ['coverCrop', 'winterStubble'];

    expect(getRecommendations(results, { excludedMeasureKeys })).toEqual([]);
  });
});

describe('invariants', () => {
  // Skewed towards 0: uniform answers fill the limit with first-choice measures in most runs.
  const answerArbitrary = fc.oneof(
    { arbitrary: fc.constant(0), weight: 4 },
    { arbitrary: fc.constantFrom(1, 2), weight: 1 },
  );
  const layerAnswersArbitrary = fc.record({
    ...fillKeys(LAYER_KEYS, answerArbitrary),
    aggregateShape: fc.constantFrom(0, 1, 2),
  });
  const structureArbitrary = fc
    .tuple(
      fc.integer({ min: 1, max: 35 }),
      fc.integer({ min: 36, max: 70 }),
      fc.array(layerAnswersArbitrary, { minLength: 3, maxLength: 3 }),
    )
    .map(([upperCm, lowerCm, answers]) =>
      buildStructure(
        [0, upperCm, answers[0]],
        [upperCm, lowerCm, answers[1]],
        [lowerCm, null, answers[2]],
      ),
    );
  const generalArbitrary = fc.record(fillKeys(GENERAL_KEYS, answerArbitrary)).map(buildGeneral);
  const infiltrationArbitrary = fc.tuple(fc.nat(60), fc.nat(20)).map(buildInfiltration);
  const resultsArbitrary = fc
    .tuple(
      fc.option(generalArbitrary, { freq: 2 }),
      fc.option(structureArbitrary),
      fc.option(infiltrationArbitrary, { freq: 2 }),
    )
    .map((subtestResults) => Object.assign({}, ...subtestResults));
  const optionsArbitrary = fc.record({
    soilType: fc.constantFrom(...SOIL_TYPES),
    excludedMeasureKeys: fc.subarray(MEASURE_KEYS),
  });

  function assertInvariant(checkInvariant) {
    fc.assert(fc.property(resultsArbitrary, optionsArbitrary, checkInvariant), {
      seed: 1,
      numRuns: 200,
    });
  }

  test('returns at most five measures', () => {
    assertInvariant((results, options) => getMeasureKeys(results, options).length <= 5);
  });

  test('returns no measure twice', () => {
    assertInvariant((results, options) => {
      const measureKeys = getMeasureKeys(results, options);
      return new Set(measureKeys).size === measureKeys.length;
    });
  });

  test('returns no excluded measure', () => {
    assertInvariant((results, options) =>
      getMeasureKeys(results, options).every((key) => !options.excludedMeasureKeys.includes(key)),
    );
  });

  test('returns structure liming only for clay', () => {
    assertInvariant((results, options) => {
      fc.pre(options.soilType !== 'clay');
      return !getMeasureKeys(results, options).includes('structureLiming');
    });
  });

  test('returns subsoiling only with a dense layer that starts above 40 cm', () => {
    assertInvariant((results, options) => {
      const layers = results.structure?.layers ?? [];
      fc.pre(!layers.some(({ topCm, answers }) => topCm < 40 && answers.aggregateShape === 2));
      return !getMeasureKeys(results, options).includes('subsoiling');
    });
  });

  test('returns loosening on a wet field only after drainage', () => {
    assertInvariant((results, options) => {
      const isWet =
        results.general?.answers.waterlogging.value > 0 ||
        results.structure?.layers.some(({ answers }) => answers.colorMottling + answers.smell > 0);
      const measureKeys = getMeasureKeys(results, options);
      const looseningIndex = measureKeys.findIndex((key) => LOOSENING_KEYS.includes(key));
      fc.pre(Boolean(isWet) && looseningIndex >= 0);

      const earlierKeys = [...options.excludedMeasureKeys, ...measureKeys.slice(0, looseningIndex)];
      expect(earlierKeys.filter(isDrainageMeasure)).not.toEqual([]);
      expect(measureKeys.slice(looseningIndex).filter(isDrainageMeasure)).toEqual([]);
    });
  });

  test.each(SOIL_TYPES)(
    'treats each worst general answer as a problem for soilType=%s',
    (soilType) => {
      for (const question of GENERAL_KEYS) {
        const results = buildGeneral({ ...fillKeys(GENERAL_KEYS, 0), [question]: 2 });

        expect(getRecommendations(results, { soilType })[0]).toMatchObject({
          isMaintenance: false,
        });
      }
    },
  );

  test.each(LAYER_KEYS)(
    'treats %s=2 as a problem at any depth and for any soil type',
    (question) => {
      const answers = { ...fillKeys(LAYER_KEYS, 0), [question]: 2 };
      const property = fc.property(
        fc.nat(199),
        fc.option(fc.integer({ min: 1, max: 60 })),
        fc.constantFrom(...SOIL_TYPES),
        (topCm, thicknessCm, soilType) => {
          const bottomCm = thicknessCm === null ? null : topCm + thicknessCm;
          const results = buildStructure([topCm, bottomCm, answers]);
          return getRecommendations(results, { soilType })[0]?.isMaintenance === false;
        },
      );

      fc.assert(property, { seed: 1, numRuns: 200 });
    },
  );
});
