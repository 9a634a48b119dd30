import { screen } from '@testing-library/react-native';
import { listDrafts } from '../../../db/drafts';
import { OAK, OAK_SESSION, openNewSession, openOakResult } from '../../../dev/testing/mapScenarios';

test("starts all subtests with today's date and the GPS position in one tap", async () => {
  const { user, readNewestSession } = await openNewSession();

  await user.pressButton('Start test');

  expect(await readNewestSession()).toMatchObject({
    date: '2027-05-15',
    selectedSubtests: ['general', 'structure', 'infiltration'],
    lat: 58.4363,
    lng: 15.5197,
    locationAccuracyM: 4,
    locationSource: 'gps',
  });
});

test('defaults to the local date just after midnight', async () => {
  jest.setSystemTime(new Date('2027-05-15T22:30:00Z'));

  await openNewSession();

  expect(screen.getByText('16 May 2027 · Today')).toBeOnTheScreen();
});

test('refuses a future date', async () => {
  const { user } = await openNewSession();

  await user.pressButton(/Date/);
  await user.fillInput('Calendar', '2027-05-16');

  expect(screen.getByRole('alert')).toHaveTextContent('The date cannot be in the future');
  expect(screen.getByRole('button', { name: 'Start test' })).toBeDisabled();
});

test('opens the first chosen subtest', async () => {
  const { user } = await openNewSession();

  await user.pressCheckbox(/General questions/);
  await user.pressButton('Start test');

  expect(screen.getByRole('heading', { name: 'Soil structure test' })).toBeOnTheScreen();
});

test('requires a subtest', async () => {
  const { user } = await openNewSession();

  for (const name of [/General/, /Soil structure/, /Infiltration/]) await user.pressCheckbox(name);

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one subtest');
  expect(screen.getByRole('button', { name: 'Start test' })).toBeDisabled();
});

test('stores the optional details', async () => {
  const { user, readNewestSession } = await openNewSession();

  await user.pressButton(/Spot, crop and notes/);
  await user.fillInput('Spot name', ' Gate ');
  await user.pressRadio('Wet');
  await user.fillInput('Crop', 'Oats');
  await user.fillInput('Notes', 'After rain');
  await user.pressButton('Start test');

  expect(await readNewestSession()).toMatchObject({
    siteName: 'Gate',
    soilMoisture: 'wet',
    crop: 'Oats',
    notes: 'After rain',
  });
});

describe('Test here again', () => {
  async function repeatSession(session) {
    const app = await openOakResult({ sessions: [session] });
    await app.user.pressButton('Test here again');
    await app.user.pressButton('Start test');
    return app;
  }

  test('copies the site and the subtests but not the conditions', async () => {
    const { readNewestSession } = await repeatSession({
      ...OAK_SESSION,
      soilMoisture: 'wet',
      notes: 'Rain',
    });

    expect(await readNewestSession()).toMatchObject({
      date: '2027-05-15',
      siteName: 'By the oak',
      lat: 58.4372,
      lng: 15.5214,
      selectedSubtests: ['general'],
      soilMoisture: null,
      notes: null,
    });
  });

  test('copies no answers', async () => {
    const { user } = await repeatSession(OAK_SESSION);

    await user.pressButton('Start');

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(4);
  });

  test('copies the depths and the ring set-up but no readings', async () => {
    const { services } = await repeatSession({
      ...OAK,
      date: '2026-10-09',
      levels: [
        [0, 40],
        [25, 120, 17],
      ],
    });

    const [draft] = await services.database.read((sql) => listDrafts(sql, 'infiltration'));

    const emptyLevel = {
      ringDiameterCm: '15',
      volumeMl: '450',
      minutes: '',
      seconds: '',
      remainingWaterMm: '',
    };
    expect(draft.formValues.levels).toMatchObject([
      { ...emptyLevel, depthCm: '0' },
      { ...emptyLevel, depthCm: '25' },
    ]);
  });
});
