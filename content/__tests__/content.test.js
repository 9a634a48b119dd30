import { GENERAL_QUESTIONS } from '../generalQuestions';
import { GUIDANCE } from '../guidance';
import { LAYER_QUESTIONS } from '../layerQuestions';
import { findMeasure, MEASURE_GROUPS, MEASURES } from '../measures';
import { MEASURE_RESTRICTIONS, RECOMMENDATION_RULES } from '../recommendationRules';

const QUESTIONS = [...GENERAL_QUESTIONS, ...LAYER_QUESTIONS];
const GUIDANCE_CARDS = Object.values(GUIDANCE);

function listKeys(records) {
  return records.map(({ key }) => key);
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listVariables(template) {
  return [...template.matchAll(/%\{(\w+)\}/g)].map(([, name]) => name).sort();
}

function isFullyTranslated(text) {
  if (!text?.sv?.trim() || !text?.en?.trim()) return false;
  return listVariables(text.sv).join() === listVariables(text.en).join();
}

describe('translations', () => {
  test.each([
    ['question', QUESTIONS, ['label', 'title']],
    ['option', QUESTIONS.flatMap(({ options }) => options), ['label', 'description']],
    ['guidance card', GUIDANCE_CARDS, ['why', 'when']],
    ['tool', GUIDANCE_CARDS.flatMap(({ tools }) => tools), ['label']],
    ['step', GUIDANCE_CARDS.flatMap(({ steps }) => steps), ['title', 'body']],
    ['measure group', MEASURE_GROUPS, ['title', 'description']],
    ['measure', MEASURES, ['title', 'summary', 'body', 'why', 'when', 'effectTime', 'caution']],
    ['rule', RECOMMENDATION_RULES, ['text']],
  ])('every %s has its texts and variables in both languages', (_name, records, properties) => {
    const incompleteRecords = records.filter(
      (record) => !properties.every((property) => isFullyTranslated(record[property])),
    );

    expect(incompleteRecords).toEqual([]);
  });
});

describe('questions', () => {
  test('have unique keys across both subtests', () => {
    expect(listDuplicates(listKeys(QUESTIONS))).toEqual([]);
  });

  test('have three options each', () => {
    expect(listKeys(QUESTIONS.filter(({ options }) => options.length !== 3))).toEqual([]);
  });

  test.each(['sv', 'en'])('have unique layer option labels in %s', (language) => {
    const options = LAYER_QUESTIONS.flatMap((question) => question.options);

    expect(listDuplicates(options.map(({ label }) => label[language]))).toEqual([]);
  });
});

describe('measures', () => {
  test('have unique keys', () => {
    expect(listDuplicates(listKeys(MEASURES))).toEqual([]);
  });

  test('belong to known groups', () => {
    const groupKeys = listKeys(MEASURE_GROUPS);

    expect(listKeys(MEASURES.filter(({ group }) => !groupKeys.includes(group)))).toEqual([]);
  });

  test.each(listKeys(MEASURE_GROUPS))('number at least five in group %s', (groupKey) => {
    expect(MEASURES.filter(({ group }) => group === groupKey).length).toBeGreaterThanOrEqual(5);
  });
});

describe('findMeasure', () => {
  test('returns the measure with the given key', () => {
    expect(findMeasure('coverCrop').title).toEqual({
      sv: 'Så mellangröda',
      en: 'Sow a cover crop',
    });
  });

  test.each(['unknownKey', 'constructor', null])('returns undefined for %s', (key) => {
    expect(findMeasure(key)).toBeUndefined();
  });
});

describe('recommendation rules', () => {
  function listAvailableVariables({ question, rateClasses }) {
    if (rateClasses) return ['depth', 'rate'];
    return listKeys(LAYER_QUESTIONS).includes(question) ? ['range'] : [];
  }

  test('name only measures in the catalogue', () => {
    const measureKeys = [
      ...RECOMMENDATION_RULES.flatMap((rule) => rule.measureKeys),
      ...Object.keys(MEASURE_RESTRICTIONS),
    ];

    expect(measureKeys.filter((key) => !findMeasure(key))).toEqual([]);
  });

  test('use only the variables that their finding provides', () => {
    const invalidRules = RECOMMENDATION_RULES.filter(({ when, text }) =>
      listVariables(text.en).some((name) => !listAvailableVariables(when).includes(name)),
    );

    expect(listKeys(invalidRules)).toEqual([]);
  });

  test('name a known problem unless they give maintenance advice', () => {
    const problemRules = RECOMMENDATION_RULES.filter(({ severity }) => severity !== 'none');

    expect(new Set(problemRules.map(({ problem }) => problem))).toEqual(
      new Set(['wetness', 'compaction', 'surface', 'fertility']),
    );
  });
});
