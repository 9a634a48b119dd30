import { buildSession } from '../../dev/testing/buildSession';
import { compareSessions, findPrecedingSession } from '../comparison';

function compareBuiltSessions(earlier, later, actionItems = []) {
  return compareSessions({
    earlier: buildSession({ date: '2025-10-03', ...earlier }),
    later: buildSession(later),
    actionItems,
  });
}

describe('the preceding session', () => {
  const buildTested = (date, siteName) => buildSession({ date, siteName, general: '0000000000' });

  test('is from the same site if there is one', () => {
    const sessions = [
      buildTested('2026-10-09', 'Oak'),
      buildTested('2026-05-01', 'Gate'),
      buildTested('2025-10-03', ' oak'),
    ];

    expect(findPrecedingSession(sessions, sessions[0]).date).toBe('2025-10-03');
  });

  test('is otherwise the latest earlier one that has a result', () => {
    const sessions = [
      buildTested('2026-10-09', 'Oak'),
      buildSession({ date: '2026-09-01' }),
      buildTested('2026-05-01', 'Gate'),
      buildTested('2025-10-03', 'Gate'),
    ];

    expect(findPrecedingSession(sessions, sessions[0]).date).toBe('2026-05-01');
  });

  test('does not exist for the oldest session', () => {
    const sessions = [buildTested('2026-10-09'), buildTested('2025-10-03')];

    expect(findPrecedingSession(sessions, sessions[1])).toBeUndefined();
  });
});

test.each([
  ['2200000000', '2100000000', { direction: 'down', judgement: 'better' }],
  ['0000000000', '1000000000', { direction: 'up', judgement: 'worse' }],
  ['2200000000', '2?00000000', { direction: 'none', judgement: 'same' }],
  ['2222222222', '??????????', null],
])('from the general answers %s to %s the change is %j', (earlier, later, expectedChange) => {
  expect(compareBuiltSessions({ general: earlier }, { general: later }).general.change).toEqual(
    expectedChange,
  );
});

test('an answer that became unknown is listed as changed, without a judgement', () => {
  const { general } = compareBuiltSessions({ general: '0000000000' }, { general: '?000000000' });

  expect(general.changedAnswers).toMatchObject([
    { question: { key: 'waterlogging' }, change: null },
  ]);
});

test('changed layer answers come from paired layers', () => {
  const { structure } = compareBuiltSessions(
    { layers: ['20000'] },
    { depthsCm: [25], layers: ['10000', '22222'] },
  );

  expect(structure.changedAnswers).toMatchObject([
    { question: { key: 'aggregateShape' }, layer: { topCm: 0 }, change: { judgement: 'better' } },
  ]);
});

test('replicates are compared by their mean, and a higher rate is better', () => {
  const { infiltration } = compareBuiltSessions(
    { rates: [[0, 20]] },
    {
      rates: [
        [0, 10],
        [0, 40],
      ],
    },
  );

  expect(infiltration.levelPairs).toMatchObject([
    { later: { rateMmPerH: 25 }, change: { direction: 'up', judgement: 'better' } },
  ]);
});

test('an unpaired level has no change', () => {
  const { infiltration } = compareBuiltSessions({ rates: [[0, 20]] }, { rates: [[25, 4]] });

  expect(infiltration.levelPairs.map((pair) => pair.change)).toEqual([null, null]);
});

test.each([
  [{ siteName: 'Oak' }, { siteName: 'Gate' }, ['site']],
  [{ lat: 58.4, lng: 15.5 }, { lat: 58.401, lng: 15.5 }, ['site']],
  [{ soilMoisture: 'dry' }, { soilMoisture: 'wet' }, ['soilMoisture']],
  [{ soilMoisture: 'dry' }, { soilMoisture: null }, []],
  [{ date: '2026-05-01' }, { date: '2026-10-09' }, ['season']],
])('between %j and %j the conditions %j differ', (earlier, later, expectedConditions) => {
  expect(
    compareBuiltSessions(earlier, later).differences.map(({ condition }) => condition),
  ).toEqual(expectedConditions);
});

test('only measures finished between the two dates are listed', () => {
  const items = ['2025-10-02', '2026-08-12', '2026-10-10'].map((date) => ({
    id: date,
    done: true,
    doneAt: `${date}T10:00:00.000Z`,
  }));

  expect(compareBuiltSessions({}, {}, items).doneItems.map(({ id }) => id)).toEqual(['2026-08-12']);
});
