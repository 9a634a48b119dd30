import { EMPTY_PROFILE, reduceProfile } from '../profileEditor';
import { listSoilLayers, validateLines } from '../structureForm';

const buildPoints = (y) => [
  { x: 0, y },
  { x: 1, y },
];

/** Layers at 0–25, 25–40 and 40+ cm, whose `roots` answers are 0, 1 and 2. */
const PROFILE = {
  lines: [
    { id: 'upper', points: buildPoints(0.4), depthText: '25' },
    { id: 'lower', points: buildPoints(0.6), depthText: '40' },
  ],
  layers: [0, 1, 2].map((roots) => ({ answers: { roots } })),
};

/** Returns the `roots` answer by the top depth of each layer. */
function getAnswersByDepth(profile) {
  return Object.fromEntries(
    listSoilLayers(profile).map(({ topCm, answers }) => [topCm, answers.roots ?? null]),
  );
}

test.each([
  [
    'adding a line keeps the answers on the upper part',
    { type: 'addLine', id: 'new', points: buildPoints(0.5), depthText: '30' },
    { 0: 0, 25: 1, 30: null, 40: 2 },
  ],
  [
    'a line at 0 cm changes no layer',
    { type: 'addLine', id: 'new', points: buildPoints(0.1), depthText: '0' },
    { 0: 0, 25: 1, 40: 2 },
  ],
  [
    'a line at 200 cm changes no layer',
    { type: 'addLineAtDepth', id: 'new', depthText: '200' },
    { 0: 0, 25: 1, 40: 2 },
  ],
  [
    'removing a line keeps the answers of the upper layer',
    { type: 'removeLine', id: 'upper' },
    { 0: 0, 40: 2 },
  ],
  [
    'moving a line keeps all answers',
    { type: 'moveLine', id: 'upper', points: buildPoints(0.2) },
    { 0: 0, 25: 1, 40: 2 },
  ],
  [
    'changing a depth keeps all answers',
    { type: 'setDepth', id: 'upper', depthText: '22,5' },
    { 0: 0, 22.5: 1, 40: 2 },
  ],
  ['clearing keeps the answers of the top layer', { type: 'clearLines' }, { 0: 0 }],
])('%s', (_, action, expectedAnswers) => {
  expect(getAnswersByDepth(reduceProfile(PROFILE, action))).toEqual(expectedAnswers);
});

test('removing a line at 0 cm keeps the answers of the layer below it', () => {
  const profile = reduceProfile(PROFILE, { type: 'addLineAtDepth', id: 'surface', depthText: '0' });

  expect(reduceProfile(profile, { type: 'removeLine', id: 'surface' })).toEqual(PROFILE);
});

test('passing through 0 while typing a depth moves no answers', () => {
  const profile = { lines: [PROFILE.lines[0]], layers: [PROFILE.layers[2], { answers: {} }] };
  const actions = ['0', '30'].map((depthText) => ({ type: 'setDepth', id: 'upper', depthText }));

  expect(getAnswersByDepth(actions.reduce(reduceProfile, profile))).toEqual({ 0: 2, 30: null });
});

test('lines drawn from the bottom up are ordered down the photo', () => {
  const actions = [...PROFILE.lines].reverse().map((line) => ({ type: 'addLine', ...line }));

  expect(actions.reduce(reduceProfile, EMPTY_PROFILE).lines).toEqual(PROFILE.lines);
});

test.each([
  ['10', 0.2],
  ['30', 0.5],
  ['60', 0.8],
])('a line typed at %s cm is horizontal at the height %d', (depthText, y) => {
  const { lines } = reduceProfile(PROFILE, { type: 'addLineAtDepth', id: 'new', depthText });

  expect(lines.find((line) => line.id === 'new').points).toEqual([
    { x: 0.03, y },
    { x: 0.5, y },
    { x: 0.97, y },
  ]);
});

test.each([
  ['25', 'depthOrder'],
  ['24', 'depthOrder'],
  ['201', 'outOfRange'],
  ['', 'required'],
])('the depth "%s" below a line at 25 cm has the error %s', (depthText, expectedCode) => {
  const { lines } = reduceProfile(PROFILE, { type: 'setDepth', id: 'lower', depthText });

  expect(validateLines(lines)[1].errorCode).toBe(expectedCode);
});

test('a line moved below a deeper line is invalid', () => {
  const profile = reduceProfile(PROFILE, {
    type: 'moveLine',
    id: 'upper',
    points: buildPoints(0.9),
  });

  expect(validateLines(profile.lines)[1]).toMatchObject({ id: 'upper', errorCode: 'depthOrder' });
});
