import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openSession } from '../../../dev/testing/openScreens';
import { listPhotoFileNames } from '../../../dev/testing/testServices';

const SESSION = {
  general: '1100211100',
  depthsCm: [25, 40],
  layers: ['10100', '22210', '11110'],
  levels: [
    [0, 40],
    [25, 120, 17],
  ],
};
const PHOTO_NAME = 'Pit wall with 2 lines: 25 cm, 40 cm';

test('shows the key figure of each subtest', async () => {
  await openSession(SESSION);

  for (const text of ['7/20', '4/5', '4.2']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('hides the lines on request in the full-screen view', async () => {
  const { user } = await openSession(SESSION);
  await user.press(screen.getByRole('img', { name: PHOTO_NAME }));

  await user.pressButton('Hide lines');

  expect(screen.getByRole('img')).toHaveAccessibleName('Pit wall without lines');
});

test('keeps the lines and the answers when the photo file is missing', async () => {
  await openSession(SESSION);

  await act(async () => screen.UNSAFE_getAllByType(Image).at(-1).props.onError());

  expect(screen.getByRole('img', { name: PHOTO_NAME })).toHaveTextContent(
    /The photo is missing.*25 cm40 cm/,
  );
  expect(screen.getByText('25–40 cm · Poor')).toBeOnTheScreen();
});

test('gives the finding behind a recommendation', async () => {
  await openSession(SESSION);

  expect(screen.getByText('Only 4.2 mm/h at 25 cm')).toBeOnTheScreen();
});

test('adds a recommendation to the action list in one tap', async () => {
  const { user } = await openSession(SESSION);

  await user.pressButton('Add: Check drains and outlets');

  expect(
    screen.getByRole('button', { name: 'On the action list: Check drains and outlets' }),
  ).toBeDisabled();
});

test('tells a healthy field what to keep doing', async () => {
  await openSession({ general: '0000000000' });

  expect(screen.getByRole('heading', { name: 'Keep doing this' })).toBeOnTheScreen();
});

test('adds a subtest later', async () => {
  const { user } = await openSession({ general: '0000000000' });

  await user.pressButton(/Infiltration test/);
  await user.pressAndroidBack();

  expect(screen.getByRole('button', { name: /Continue test/ })).toHaveTextContent(
    /Infiltration test/,
  );
});

test('deletes the session with its photo file', async () => {
  const { user, services } = await openSession(SESSION);

  await user.pressButton('More options');
  await user.pressButton('Delete test session');
  await user.pressButton('Delete');

  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
  expect(await listPhotoFileNames(services)).toEqual([]);
});
