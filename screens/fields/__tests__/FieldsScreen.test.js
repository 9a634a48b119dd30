import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';

const FIELDS = [
  {
    field: { name: 'Åkanten', farmName: 'Ekbacken', crop: 'Havre' },
    sessions: [{ date: '2026-10-12', general: '2222222222' }],
  },
  { field: { name: 'Mossen', farmName: 'Lillgården' } },
  {
    field: { name: 'Hemskiftet', farmName: 'ekbacken', areaHa: 16 },
    sessions: [{ date: '2024-09-28', general: '??????????' }],
  },
];

/** The list recycles its rows, so their order on screen is that of their offsets. */
function getRowOffset(element) {
  return element.props.style?.top ?? getRowOffset(element.parent);
}

function listFieldNames() {
  return screen
    .queryAllByText(/^(Åkanten|Mossen|Hemskiftet)$/)
    .sort((first, second) => getRowOffset(first) - getRowOffset(second))
    .map((text) => text.props.children);
}

test('shows the area, the last test and the verdict with its unknown answers', async () => {
  await renderApp({ fields: FIELDS });

  expect(screen.getByRole('button', { name: /Hemskiftet/ })).toHaveTextContent(
    /16 ha · 28 Sep 2024.*Good10 unknown/,
  );
});

test.each([
  ['Name', ['Hemskiftet', 'Mossen', 'Åkanten']],
  ['Worst first', ['Åkanten', 'Hemskiftet', 'Mossen']],
  ['Longest since tested', ['Mossen', 'Hemskiftet', 'Åkanten']],
])('sorts by %s', async (sortOrder, expectedNames) => {
  const { user } = await renderApp({ fields: FIELDS });

  await user.pressButton(/Sort fields/);
  await user.pressRadio(sortOrder);

  expect(listFieldNames()).toEqual(expectedNames);
});

test.each([
  [' ÅKA', ['Åkanten']],
  ['havre ek', ['Åkanten']],
  ['lill', ['Mossen']],
  ['akanten', []],
])('a search for "%s" finds %j', async (text, expectedNames) => {
  const { user } = await renderApp({ fields: FIELDS });

  await user.pressButton('Search fields');
  await user.fillInput('Search fields', text);

  expect(listFieldNames()).toEqual(expectedNames);
});

test('filters by farm, whatever its letter case', async () => {
  const { user } = await renderApp({ fields: FIELDS });

  await user.pressRadio('Ekbacken');

  expect(listFieldNames()).toEqual(['Hemskiftet', 'Åkanten']);
});

test('has no farm filter with one farm', async () => {
  await renderApp({ fields: [FIELDS[0], FIELDS[2]] });

  expect(screen.queryByRole('radio', { name: 'All farms' })).not.toBeOnTheScreen();
});

test('renders only the rows near the top of a long list', async () => {
  await renderApp({
    fields: Array.from({ length: 100 }, (_, index) => ({ field: { name: `Skifte ${index + 1}` } })),
  });

  expect(screen.getByText('Skifte 1')).toBeOnTheScreen();
  expect(screen.queryByText('Skifte 50')).not.toBeOnTheScreen();
});

test('offers the other unfinished tests behind the most recent one', async () => {
  const sessions = [
    { date: '2026-10-09', selectedSubtests: ['general'] },
    { date: '2025-10-03', selectedSubtests: ['structure'] },
  ];
  const { user } = await renderApp({ fields: [{ field: { name: 'Mossen' }, sessions }] });

  await user.pressButton('1 more unfinished test');
  await user.pressButton(/3 Oct 2025/);

  expect(screen.getByRole('heading', { name: 'Soil structure test' })).toBeOnTheScreen();
});

test('clears the farm filter when a field is added', async () => {
  const { user } = await renderApp({ fields: FIELDS });
  await user.pressRadio('Lillgården');

  await user.pressButton('Add field');
  await user.fillInput('Name', 'Almen');
  await user.pressButton('Save');

  expect(screen.getByText('Almen')).toBeOnTheScreen();
});
