import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePlate } from './plate';

test.each([
  ['а123вс77', 'A123BC77'],
  ['A 123 BC 77', 'A123BC77'],
  ['А123bС|77 rus', 'A123BC77'],
  ['\u202Da-123–bc\u00a077', 'A123BC77'],
  ['MU\u0308-AB 1234', 'MÜAB1234'],
  ['АІ 1234 ВК', 'AI1234BK'],
  ['京A·12345', '京A12345'],
])('parses %j as %s', (text, value) => {
  expect(parsePlate(text)).toEqual({ ok: true, value });
});

test.each([
  '--',
  'A',
  '<b>x</b>',
  'A123BC77, B456CE99',
  'A1\u0000',
  '\ud800A1',
])('refuses %j', text => {
  expect(parsePlate(text)).toEqual({ ok: false, error: 'plate_format' });
});

test('the alphabet, the case and the separators do not matter', () => {
  const spellings = ['AaАа', 'BbВв', 'HhНн', 'OoОо', 'YyУу', '0000', '77７７'];
  const characterArbitrary = fc.tuple(
    fc.constantFrom(...spellings),
    fc.nat(3),
    fc.constantFrom('', ' ', '-', '\u200b'),
  );
  fc.assert(
    fc.property(
      fc.array(characterArbitrary, { minLength: 2, maxLength: 12 }),
      characters => {
        const text = characters
          .map(([spelling, index, separator]) => spelling[index] + separator)
          .join('');
        expect(parsePlate(text).value).toBe(
          characters.map(([spelling]) => spelling[0]).join(''),
        );
      },
    ),
  );
});
