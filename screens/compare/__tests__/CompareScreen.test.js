import { screen } from '@testing-library/react-native';
import { openSession } from '../../../dev/testing/openScreens';

const LATER = {
  general: '1100211100',
  depthsCm: [25],
  layers: ['10100', '22210'],
  levels: [[0, 40]],
  soilMoisture: 'wet',
};
const EARLIER = {
  date: '2025-10-03',
  general: '2200211100',
  depthsCm: [23],
  layers: ['11110', '22210'],
  levels: [
    [0, 30],
    [25, 300],
  ],
  soilMoisture: 'dry',
};

async function openCompare(options) {
  const app = await openSession(LATER, options);
  await app.user.pressButton('Compare');
  return app;
}

test.each([
  /^Problem signs, from 9 to 7, Better/,
  /^0–23 cm → 0–25 cm, from 3 to 2, Better/,
  /^Surface, from 50\.9 to 38\.2, Worse$/,
  /^25 cm, from 5\.1 to not measured$/,
])('shows the row %s', async (expectedLabel) => {
  await openCompare({ sessions: [EARLIER] });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('shows both photos', async () => {
  await openCompare({ sessions: [EARLIER] });

  expect(screen.getAllByRole('img', { name: /Pit wall/ })).toHaveLength(2);
});

test('lists the answers that changed', async () => {
  await openCompare({ sessions: [EARLIER] });

  expect(screen.getByText('Often → In some places')).toBeOnTheScreen();
});

test('lists the measures finished in between', async () => {
  await openCompare({
    sessions: [EARLIER],
    actions: [{ measureKey: 'coverCrop', doneDate: '2026-08-12' }],
  });

  expect(screen.getByText('Sow a cover crop')).toBeOnTheScreen();
});

test('says that the soil moisture differed', async () => {
  await openCompare({ sessions: [EARLIER] });

  expect(screen.getByText(/soil moisture differed \(dry, then wet\)/)).toBeOnTheScreen();
});

test('keeps two chosen sessions in time order', async () => {
  const { user } = await openCompare({
    sessions: [EARLIER, { date: '2027-05-01', general: '1000000000' }],
  });

  await user.pressButton('Earlier test: 3 Oct 2025');
  await user.pressRadio(/1 May 2027/);

  expect(screen.getByLabelText(/^Problem signs, from 7 to 1, Better/)).toBeOnTheScreen();
});

test.each([
  ['Nothing to compare with yet', []],
  ['This is the first test', [{ date: '2027-05-01', general: '1000000000' }]],
  ['No subtest in common', [{ date: '2025-10-03' }]],
])('shows the empty state "%s"', async (expectedTitle, sessions) => {
  await openCompare({ sessions });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
