import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseFlatNumber } from './flat';

test.each([
  ['12', '12'],
  ['12a', '12A'],
  ['12 А', '12A'],
  ['12-а', '12A'],
  ['12–б', '12Б'],
  ['кв. № 012', '12'],
  ['Flat\u00a012\u200b', '12'],
  ['12/1', '12/1'],
  ['12 / 1', '12/1'],
  ['12-1', '12-1'],
  ['a-5', 'A5'],
])('%j is %s', (text, value) => {
  expect(parseFlatNumber(text)).toEqual({ ok: true, value });
});

test.each([
  [' ', 'required'],
  ['кв.', 'required'],
  ['12 1', 'flat_format'],
  ['12, 13', 'flat_format'],
  ['-12', 'flat_format'],
  ['12\u0000', 'flat_format'],
  ['1234567890123', 'flat_format'],
])('%j is refused with %s', (text, error) => {
  expect(parseFlatNumber(text)).toEqual({ ok: false, error });
});

test('a parsed number parses to itself, and never joins two numbers', () => {
  const listNumbers = text => text.match(/\d+/g)?.map(Number);
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0129aаБ /-') }), text => {
      const result = parseFlatNumber(text);
      fc.pre(result.ok);
      expect(parseFlatNumber(result.value)).toEqual(result);
      expect(listNumbers(result.value)).toEqual(listNumbers(text));
    }),
  );
});
