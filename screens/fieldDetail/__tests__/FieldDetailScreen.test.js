import { screen } from '@testing-library/react-native';
import { openField } from '../../../dev/testing/openScreens';

const SESSIONS = [
  { date: '2025-10-03', siteName: 'Oak', general: '222222?000', levels: [[0, 120]] },
  { date: '2026-10-09', siteName: 'Oak', general: '2221000000', levels: [[0, 40]] },
  { date: '2024-05-01', siteName: 'Gate', layers: ['11111'] },
  { date: '2025-05-01', siteName: 'Gate', layers: ['22222'] },
];

test('explains that a new field has no tests', async () => {
  await openField();

  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
});

test('lists the sessions newest first', async () => {
  await openField({ sessions: SESSIONS });

  const dates = screen.getAllByText(/^\d+ \w+ \d{4}$/).map((text) => text.props.children);
  expect(dates).toEqual(['9 Oct 2026', '3 Oct 2025', '1 May 2025', '1 May 2024']);
});

test('describes the trend of the latest site, with unknowns and measures, for screen readers', async () => {
  await openField({
    sessions: SESSIONS,
    actions: [{ measureKey: 'coverCrop', doneDate: '2026-08-12' }],
  });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Problem signs. 3 Oct 2025: 12, 1 unknown. 9 Oct 2026: 7. Measure done 12 Aug 2026: Sow a cover crop',
  );
});

test('switches the chart to infiltration', async () => {
  const { user } = await openField({ sessions: SESSIONS });

  await user.pressRadio('Infiltration · Surface');

  expect(screen.getByRole('img')).toHaveAccessibleName(/3 Oct 2025: 12\.7\. 9 Oct 2026: 38\.2/);
});

test('switches the chart to another site', async () => {
  const { user } = await openField({ sessions: SESSIONS });

  await user.pressButton('Spot: Oak');
  await user.pressRadio('Gate');

  expect(screen.getByText('Worse since May 2024')).toBeOnTheScreen();
});

test('says what a trend needs after one test', async () => {
  await openField({ sessions: [SESSIONS[0]] });

  expect(screen.getByText(/Repeat a test at the same spot/)).toBeOnTheScreen();
});
