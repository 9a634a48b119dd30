import { Buffer } from 'node:buffer';
import { RecordParser } from '../import/recordParser';

function createParser(text) {
  const parser = new RecordParser();
  const parseText = (chunk) => parser.parseChunk(Buffer.from(chunk));
  parseText(text);
  return parseText;
}

test('returns a record whose letter is split between two chunks', () => {
  const bytes = Buffer.from('{"answers":{"layer":[{"name":"Å"}');
  const parseText = createParser(bytes.subarray(0, -3));

  expect(parseText(bytes.subarray(-3))).toEqual([
    { section: 'answers.layer', record: { name: 'Å' } },
  ]);
});

test('does not count brackets inside text as nesting', () => {
  const parseText = createParser('{"fields":[');

  expect(parseText('"[",'.repeat(20))).toHaveLength(20);
});

test('refuses the 17th level of nesting', () => {
  const parseText = createParser(`{"extra":${'['.repeat(15)}`);

  expect(() => parseText('[')).toThrow('tooLarge: depth must be at most 16, got 17');
});

test('refuses a value at its first byte past 20 MB', () => {
  const parseText = createParser(`{"photos":[{${' '.repeat(19_999_999)}`);

  expect(() => parseText('"')).toThrow('valueBytes must be at most 20000000, got 20000001');
});

test('refuses record number 1,000,001', () => {
  const parseText = createParser(`{"fields":[${'{},'.repeat(1_000_000)}`);

  expect(() => parseText('{}')).toThrow('recordCount must be at most 1000000, got 1000001');
});

test('refuses a record of more than 1,000,000 tokens', () => {
  const parseText = createParser(`{"fields":[[${'true,'.repeat(500_000)}`);

  expect(() => parseText('true')).toThrow('valueTokenCount must be at most 1000000');
});
