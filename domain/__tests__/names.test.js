import { compareNames, getNameKey, listDistinctNames } from '../names';

test.each([' åkanten ', 'ÅKANTEN', 'A\u030Akanten'])('"%s" is the same name as Åkanten', (name) => {
  expect(getNameKey(name)).toBe('åkanten');
});

test('å is not a', () => {
  expect(listDistinctNames(['Åkanten', 'Akanten', 'åkanten', null])).toEqual([
    'Akanten',
    'Åkanten',
  ]);
});

test('å, ä and ö sort last, and numbers by value', () => {
  const names = ['Östra', 'Ängen', 'Åkanten', 'Skifte 10', 'skifte 2', 'Almen'];

  expect(names.sort(compareNames)).toEqual([
    'Almen',
    'skifte 2',
    'Skifte 10',
    'Åkanten',
    'Ängen',
    'Östra',
  ]);
});
