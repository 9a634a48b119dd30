import { screen } from '@testing-library/react-native';
import { openField } from '../../../dev/testing/openScreens';

const OPEN_ITEM = { measureKey: 'coverCrop', note: 'Oil radish' };
const DONE_ITEM = { measureKey: 'coverCrop', doneDate: '2026-08-12' };

async function openActionList(options) {
  const app = await openField(options);
  await app.user.pressButton(/Action list/);
  return app;
}

test('adds a custom item with a note and a target season', async () => {
  const { user } = await openActionList();

  await user.pressButton('Your own');
  await user.fillInput('What is to be done', 'Flush the outlet');
  await user.fillInput('Note', 'By the river');
  await user.pressButton(/Target season/);
  await user.pressRadio('Autumn 2027');
  await user.pressButton('Save');

  expect(screen.getByRole('button', { name: /Flush the outlet/ })).toHaveTextContent(
    'Flush the outletBy the riverAutumn 2027',
  );
});

test('dates a ticked item', async () => {
  const { user } = await openActionList({ actions: [OPEN_ITEM] });

  await user.pressCheckbox('Sow a cover crop');

  expect(screen.getByRole('checkbox')).toBeChecked();
  expect(screen.getByText('May 2027')).toBeOnTheScreen();
});

test('unticks an item again when the write fails and the user cancels', async () => {
  const { user, services } = await openActionList({ actions: [OPEN_ITEM], logError: jest.fn() });
  services.databaseFault.mode = 'full';

  await user.pressCheckbox('Sow a cover crop');
  await user.pressButton('Cancel');

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('restores the done date when unticking is undone', async () => {
  const { user } = await openActionList({ actions: [DONE_ITEM] });
  await user.pressCheckbox('Sow a cover crop');

  await user.pressButton('Undo');

  expect(screen.getByText('Aug 2026')).toBeOnTheScreen();
});

test('changes the date on which an item was done', async () => {
  const { user } = await openActionList({ actions: [DONE_ITEM] });
  await user.pressButton(/Sow a cover crop/);

  await user.pressButton(/Done on/);
  await user.fillInput('Calendar', '2025-09-01');
  await user.pressButton('Save');

  expect(screen.getByText('Sep 2025')).toBeOnTheScreen();
});

test('restores a removed item on Undo', async () => {
  const { user } = await openActionList({ actions: [OPEN_ITEM] });
  await user.pressButton(/Sow a cover crop/);
  await user.pressButton('Remove from list');
  expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();

  await user.pressButton('Undo');

  expect(screen.getByText('Oil radish')).toBeOnTheScreen();
});

test('repeats a finished measure as a new open item', async () => {
  const { user } = await openActionList({ actions: [DONE_ITEM] });

  await user.pressButton(/Sow a cover crop/);
  await user.pressButton('Do it again');
  await user.pressAndroidBack();

  expect(screen.getByText('1 open · 1 done')).toBeOnTheScreen();
});

test('does not reopen a measure that is already open', async () => {
  const { user } = await openActionList({ actions: [OPEN_ITEM, DONE_ITEM] });

  await user.press(screen.getByRole('checkbox', { checked: true }));

  expect(screen.getByText('Already on the list')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(1);
});

test.each([
  ['open', {}, false],
  ['done since the test', { doneDate: '2026-11-01' }, false],
  ['done before the test', { doneDate: '2024-11-01' }, true],
])('whether a measure that is %s is recommended', async (_, itemState, isExpected) => {
  await openActionList({
    sessions: [{ date: '2026-10-09', general: '2000000000' }],
    actions: [{ measureKey: 'checkDrains', ...itemState }],
  });

  expect(screen.queryByRole('button', { name: 'Add: Check drains and outlets' }) !== null).toBe(
    isExpected,
  );
});

test('a later infiltration test does not hide the findings of the general questions', async () => {
  await openActionList({
    sessions: [
      { date: '2026-10-01', general: '2222222222' },
      { date: '2026-10-02', levels: [[0, 20]] },
    ],
  });

  expect(screen.getByRole('button', { name: 'Add: Check drains and outlets' })).toBeOnTheScreen();
  expect(screen.queryByText('Keep doing this')).not.toBeOnTheScreen();
});
