import { screen } from '@testing-library/react-native';
import { OAK_SESSION, openMap } from '../../../dev/testing/mapScenarios';

const TRACK_SESSION = { ...OAK_SESSION, siteName: 'Track', general: '2222222222' };
const DISTANT_SESSION = { date: '2026-05-01', lat: 58.5, lng: 15.6 };

test('explains an empty map', async () => {
  await openMap({ sessions: [{ date: '2026-10-09' }] });

  expect(screen.getByRole('heading', { name: 'No pins yet' })).toBeOnTheScreen();
});

test('opens with a labelled pin for each site when location is denied', async () => {
  await openMap({ sessions: [OAK_SESSION, DISTANT_SESSION], gps: { mode: 'denied' } });

  expect(screen.getByRole('button', { name: 'North field, By the oak, Watch' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'North field, No verdict' })).toBeOnTheScreen();
});

test('explains the colours in a legend', async () => {
  await openMap();

  expect(screen.getByLabelText('Pin colours')).toHaveTextContent(
    /Good.*Watch.*Problem.*No verdict/,
  );
});

test('updates the scale when zooming out', async () => {
  const { user } = await openMap();
  expect(screen.getByLabelText('Scale: 50 m')).toBeOnTheScreen();

  await user.pressButton('Zoom out');

  expect(screen.getByLabelText('Scale: 100 m')).toBeOnTheScreen();
});

test('separates the sites of a pressed cluster', async () => {
  const { user } = await openMap({
    sessions: [OAK_SESSION, { ...TRACK_SESSION, lat: 58.438 }, DISTANT_SESSION],
  });

  await user.pressButton('2 spots, worst: Problem');

  expect(screen.getByRole('button', { name: 'North field, Track, Problem' })).toBeOnTheScreen();
});

test('offers a choice between sites at the same position', async () => {
  const { user } = await openMap({ sessions: [OAK_SESSION, TRACK_SESSION] });

  await user.pressButton('2 spots, worst: Problem');
  await user.pressButton(/Track · Problem/);

  expect(screen.getByRole('button', { name: /9 Oct 2026/ })).toHaveTextContent(/Track.*Problem/);
});
