import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  parseContractNumber,
  parseNewPassword,
  parseSmsCode,
} from './credentials';

const separators = fc.constantFrom(
  '',
  ' ',
  '-',
  '–',
  '\u00A0',
  '\u200B',
  '\u202D',
  '\uFEFF',
);
const separatedDigits = fc.array(
  fc.tuple(fc.integer({ min: 0, max: 9 }), separators),
  { minLength: 6, maxLength: 6 },
);

test.each([
  ['№ 0012 345', '0012345'],
  ['0012-345', '0012345'],
  ['#0012345', '0012345'],
  ['No. 0012345', '0012345'],
  ['no123', 'NO123'],
  ['ab-12/3', 'AB12/3'],
  ['дг 77', 'ДГ77'],
])('the contract number %j is %s', (text, value) => {
  expect(parseContractNumber(text)).toEqual({ ok: true, value });
});

test.each([
  ['№ ', 'required'],
  ['<b>1</b>', 'contract_number_format'],
  ['12\u00003', 'contract_number_format'],
])('the contract number %j is refused with %s', (text, error) => {
  expect(parseContractNumber(text)).toEqual({ ok: false, error });
});

test('separators and invisible characters change neither a code nor a contract number', () => {
  fc.assert(
    fc.property(separatedDigits, pairs => {
      const expectedResult = {
        ok: true,
        value: pairs.map(([digit]) => digit).join(''),
      };
      expect(parseSmsCode(pairs.flat().join(''))).toEqual(expectedResult);
      expect(parseContractNumber(pairs.flat().join(''))).toEqual(
        expectedResult,
      );
    }),
  );
});

test.each(['01234', '0123456', '01234a'])(
  'the SMS code %s is refused',
  text => {
    expect(parseSmsCode(text)).toEqual({ ok: false, error: 'code_format' });
  },
);

test('a password is never changed', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', minLength: 8, maxLength: 100 }),
      value => {
        expect(parseNewPassword(value)).toEqual({ ok: true, value });
      },
    ),
  );
});

test('the length of a password counts code points', () => {
  expect(parseNewPassword('🔑'.repeat(7)).error).toBe('password_too_short');
  expect(parseNewPassword('x'.repeat(101)).error).toBe('password_too_long');
});
