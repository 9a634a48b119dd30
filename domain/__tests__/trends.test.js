import { buildSession } from '../../dev/testing/buildSession';
import { layOutTrend } from '../trendLayout';
import { buildSiteTrends } from '../trends';

describe('a trend', () => {
  test('uses the sessions of one site, oldest first', () => {
    const sites = buildSiteTrends([
      buildSession({ date: '2026-10-09', siteName: 'Oak', general: '1000000000' }),
      buildSession({ date: '2026-05-01', siteName: 'Gate', general: '2222222222' }),
      buildSession({ date: '2025-10-03', siteName: 'oak', general: '22?0000000' }),
    ]);

    expect(sites).toMatchObject([
      {
        name: 'Oak',
        series: [
          {
            points: [
              { value: 4, unknownCount: 1 },
              { value: 1, unknownCount: 0 },
            ],
          },
        ],
      },
    ]);
  });

  test('of infiltration follows comparable depths only', () => {
    const [{ series }] = buildSiteTrends([
      buildSession({
        date: '2026-10-09',
        rates: [
          [0, 38],
          [25, 4],
        ],
      }),
      buildSession({
        date: '2025-10-03',
        rates: [
          [3, 20],
          [22, 6],
        ],
      }),
    ]);

    expect(series).toMatchObject([
      { depthCm: 25, points: [{ value: 6 }, { value: 4 }], change: { judgement: 'worse' } },
    ]);
  });
});

describe('the layout', () => {
  function layOutPoints(metric, points, markerDates = []) {
    const plot = { left: 0, right: 300, top: 0, bottom: 100 };
    return layOutTrend({
      series: { metric, points },
      plot,
      markerDates,
      labelSpacing: { value: 40, date: 70 },
    });
  }
  const buildPoints = (dates) => dates.map((date) => ({ date, value: 10 }));

  test('spaces points and measures by their dates', () => {
    const layout = layOutPoints(
      'problemSigns',
      buildPoints(['2026-01-01', '2026-01-02', '2026-01-11']),
      ['2026-01-06'],
    );

    expect([...layout.points.map(({ x }) => x), ...layout.markerXs].map(Math.round)).toEqual([
      0, 30, 300, 150,
    ]);
  });

  test('centres points that share one date', () => {
    const layout = layOutPoints('problemSigns', buildPoints(['2026-01-01', '2026-01-01']));

    expect(layout.points).toMatchObject([
      { x: 150, y: 50 },
      { x: 150, y: 50 },
    ]);
  });

  test('labels four of 40 dates, among them the first and the last', () => {
    const dates = Array.from({ length: 40 }, (_, index) => `${1987 + index}-10-01`);

    const { dateLabels } = layOutPoints('problemSigns', buildPoints(dates));

    expect(dateLabels.map(({ date }) => date.slice(0, 4))).toEqual([
      '1987',
      '1997',
      '2007',
      '2026',
    ]);
  });

  test('keeps a rate of zero and a very high rate inside the plot', () => {
    const { points } = layOutPoints('infiltration', [
      { date: '2025-01-01', value: 0 },
      { date: '2026-01-01', value: 9000 },
    ]);

    expect(points.map(({ y }) => y)).toEqual([100, expect.closeTo(0)]);
  });
});
