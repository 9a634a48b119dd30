import * as fc from 'fast-check';
import {
  formatNumberInput,
  getUnambiguousSpellings,
  parseDecimal,
  parseInteger,
} from '../numberInput';

describe('parseDecimal', () => {
  test.each([
    ['24.5', 24.5],
    [' 24,5 ', 24.5],
    [',5', 0.5],
    ['5,', 5],
    ['0,125', 0.125],
    ['1 250', 1250],
    ['1\u00A0250,5', 1250.5],
    ['1\u202F250', 1250],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1250,125', 1250.125],
    ['−3', -3],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseDecimal(text)).toEqual({ value });
  });

  test.each([
    ['  ', 'required'],
    ['1,250', 'ambiguous'],
    ['12.500', 'ambiguous'],
    ['2 5', 'notANumber'],
    ['1,2,3', 'notANumber'],
    ['1e3', 'notANumber'],
    ['0x10', 'notANumber'],
    ['12 ha', 'notANumber'],
    [',', 'notANumber'],
  ])('refuses "%s" as %s', (text, errorCode) => {
    expect(parseDecimal(text)).toEqual({ errorCode });
  });

  test('reads back every formatted value', () => {
    const valueArbitrary = fc.nat(10_000_000).map((thousandths) => thousandths / 1000);
    const property = fc.property(valueArbitrary, fc.constantFrom(',', '.'), (value, separator) => {
      expect(parseDecimal(formatNumberInput(value, separator))).toEqual({ value });
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('parseInteger', () => {
  test.each([
    ['1,000', 1000],
    ['1.000', 1000],
    ['1 000', 1000],
    ['450,0', 450],
    ['007', 7],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseInteger(text)).toEqual({ value });
  });

  test.each(['0,500', '12,5'])('refuses "%s"', (text) => {
    expect(parseInteger(text)).toEqual({ errorCode: 'notAnInteger' });
  });
});

test.each([
  ['1,250', { whole: '1250', decimal: '1,25' }],
  ['1.255', { whole: '1255', decimal: '1,2550' }],
])('spells both meanings of "%s"', (text, expectedSpellings) => {
  expect(getUnambiguousSpellings(text, ',')).toEqual(expectedSpellings);
});
