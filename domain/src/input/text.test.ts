import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseText } from './text';

const MESSAGE_RULES = { minLength: 10, maxLength: 2000, isMultiline: true };

test.each([
  [' '.repeat(10), 'too_short'],
  ['\u200B'.repeat(10), 'too_short'],
  ['😀'.repeat(5), 'too_short'],
  ['x'.repeat(2001), 'too_long'],
])('refuses the message of case %#', (text, error) => {
  expect(parseText(text, MESSAGE_RULES)).toEqual({ ok: false, error });
});

test.each(['O’Brien — <b>x</b>\n=1+1', '👨‍👩‍👧 our family', '😀'.repeat(2000)])(
  'keeps the message of case %#',
  value => {
    expect(parseText(value, MESSAGE_RULES)).toEqual({ ok: true, value });
  },
);

test('a parsed name is one storable line that parses to itself', () => {
  const rules = { minLength: 0, maxLength: 100 };
  const characters = fc.constantFrom(
    'a',
    ' ',
    '\0',
    '\r',
    '\n',
    '\uD83D',
    '\u202E',
  );
  fc.assert(
    fc.property(fc.string({ unit: characters }), text => {
      const result = parseText(text, rules);
      expect(result.value).toMatch(/^(a+( a+)*)?$/);
      expect(parseText(result.value, rules)).toEqual(result);
    }),
  );
});
