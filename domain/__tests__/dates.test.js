import {
  compareTargetSeasons,
  getLocalDate,
  getSeason,
  isCalendarDate,
  listTargetSeasons,
} from '../dates';

test.each([
  ['2027-01-07T23:30:00Z', '2027-01-08'],
  ['2027-06-30T22:30:00Z', '2027-07-01'],
])('the local date at %s is %s', (timestamp, expectedDate) => {
  expect(getLocalDate(timestamp)).toBe(expectedDate);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-03-28', true],
])('%s exists: %s', (date, isExpected) => {
  expect(isCalendarDate(date)).toBe(isExpected);
});

test.each([
  ['2027-02-28', 'winter'],
  ['2027-03-01', 'spring'],
  ['2027-06-01', 'summer'],
  ['2027-11-30', 'autumn'],
  ['2027-12-01', 'winter'],
])('%s is in %s', (date, expectedSeason) => {
  expect(getSeason(date)).toBe(expectedSeason);
});

test('in January the first target season is the winter that began the year before', () => {
  expect(listTargetSeasons('2027-01-08', 3)).toEqual(['2026-winter', '2027-spring', '2027-summer']);
});

test('target seasons sort by time, with undecided last', () => {
  const seasons = [null, '2028-spring', '2027-autumn', '2027-summer'];

  expect(seasons.sort(compareTargetSeasons)).toEqual([
    '2027-summer',
    '2027-autumn',
    '2028-spring',
    null,
  ]);
});
