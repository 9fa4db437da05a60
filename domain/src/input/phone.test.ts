import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, parsePhone } from './phone';

test.each([
  '8 (900) 555-01-01',
  '900 555 01 01',
  '79005550101',
  '+7(900)555–01–01',
  '\u202D+7 900 555-01-01\u202C',
])('parses %j by the default country', text => {
  expect(parsePhone(text, 'RU', ['RU'])).toEqual({
    ok: true,
    value: '+79005550101',
  });
});

test.each([
  ['', 'required'],
  ['900 555', 'phone_format'],
  ['+7 900 555 01 01 ext. 5', 'phone_format'],
  ['+49 151 23456789', 'phone_country_not_allowed'],
])('refuses %j with %s', (text, error) => {
  expect(parsePhone(text, 'RU', ['RU'])).toEqual({ ok: false, error });
});

test('reads back every formatted number, whatever the default country', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\+79\d{9}$/),
      fc.constantFrom('RU', 'DE', 'US'),
      (value, country) => {
        expect(parsePhone(formatPhone(value), country)).toEqual({
          ok: true,
          value,
        });
      },
    ),
  );
});
