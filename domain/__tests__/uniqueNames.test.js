import { assignUniqueNames } from '../uniqueNames';

test.each([
  ['keeps a free name', ['Åker'], ['Aker'], ['Åker']],
  ['ignores letter case', ['Åker'], ['åKER'], ['Åker (2)']],
  ['takes the first free suffix', ['A'], ['A', 'A (2)', 'A (4)'], ['A (3)']],
  ['numbers equal names', ['A', 'A', 'A'], [], ['A', 'A (2)', 'A (3)']],
  ['leaves a later free name as it is', ['A', 'A (2)'], ['A'], ['A (3)', 'A (2)']],
  ['shortens to 60 characters', ['x'.repeat(60)], ['x'.repeat(60)], [`${'x'.repeat(56)} (2)`]],
])('%s', (_, names, usedNames, expectedNames) => {
  expect(assignUniqueNames(names, usedNames)).toEqual(expectedNames);
});

test('does not split a surrogate pair when it shortens a name', () => {
  const name = `${'x'.repeat(55)}🌱abc`;

  expect(assignUniqueNames([name], [name])).toEqual([`${'x'.repeat(55)} (2)`]);
});
