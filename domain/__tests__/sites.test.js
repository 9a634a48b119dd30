import { groupSessionsBySite, isSameSite, suggestSiteName } from '../sites';

const METERS_PER_DEGREE = 111_320;

/** Returns a session `northM` metres north of a fixed point, or without a position. */
function buildSession({ id, siteName = null, northM }) {
  if (northM === undefined) return { id, siteName, lat: null, lng: null };
  return { id, siteName, lat: 58 + northM / METERS_PER_DEGREE, lng: 15 };
}

test.each([
  [
    'one name in two spellings',
    { siteName: 'Ån', northM: 0 },
    { siteName: ' ån', northM: 500 },
    true,
  ],
  [
    'two names at one position',
    { siteName: 'Oak', northM: 0 },
    { siteName: 'Gate', northM: 0 },
    false,
  ],
  ['positions 30 m apart', { northM: 0 }, { siteName: 'Oak', northM: 30 }, true],
  ['positions 31 m apart', { northM: 0 }, { northM: 31 }, false],
  ['no name and no position', {}, {}, true],
  ['a name and nothing', { siteName: 'Oak' }, {}, false],
])('isSameSite compares %s', (_, first, second, expected) => {
  expect(isSameSite(buildSession(first), buildSession(second))).toBe(expected);
});

test('groupSessionsBySite adds an unnamed session to the named site at its position', () => {
  const sessions = [
    { id: 'c', northM: 10 },
    { id: 'b', siteName: 'Gate', northM: 200 },
    { id: 'a', siteName: 'Oak', northM: 0 },
  ].map(buildSession);

  expect(groupSessionsBySite(sessions)).toMatchObject([
    { id: 'a', name: 'Oak', sessions: [{ id: 'c' }, { id: 'a' }] },
    { id: 'b', name: 'Gate', sessions: [{ id: 'b' }] },
  ]);
});

test.each([
  [-30, 'Oak'],
  [-31, null],
  [25, 'Gate'],
  [undefined, null],
])('suggestSiteName at %s m north gives %s', (northM, expectedName) => {
  const sessions = [
    { northM: 25 },
    { siteName: 'Barn' },
    { siteName: 'Oak', northM: 0 },
    { siteName: 'Gate', northM: 40 },
  ].map(buildSession);

  expect(suggestSiteName(sessions, buildSession({ northM }))).toBe(expectedName);
});
