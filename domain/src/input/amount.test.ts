import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PAYMENT_AMOUNT_RANGE } from '../limits';
import { parseAmount } from './amount';

const parseRoubles = text => parseAmount(text, 'RUB', PAYMENT_AMOUNT_RANGE);
const payableAmounts = fc.integer({
  min: PAYMENT_AMOUNT_RANGE.minimum,
  max: PAYMENT_AMOUNT_RANGE.maximum,
});

test.each([
  ['350,5', 35050],
  ['350.50', 35050],
  ['350,50 ₽', 35050],
  ['₽350.5', 35050],
  ['350,5 РУБ.', 35050],
  ['RUB 350.50', 35050],
  ['1 234,56', 123456],
  ['1\u00A0234,56', 123456],
  ['1\u202F234,56', 123456],
  ['1,234.56', 123456],
  ['1.234,56', 123456],
  ['19.99', 1999],
  ['350.', 35000],
  ['0350', 35000],
  ['\u202D３５０\u202C ', 35000],
  ['10', 1000],
  ['100 000', 10000000],
])('parses %j as %i', (text, value) => {
  expect(parseRoubles(text)).toEqual({ ok: true, value });
});

test.each([
  ['1,500', 'amount_ambiguous'],
  ['10.999', 'amount_ambiguous'],
  ['1000.999', 'amount_too_precise'],
  ['1 000,999', 'amount_too_precise'],
  ['9,99', 'amount_below_minimum'],
  ['100000.01', 'amount_above_maximum'],
  ['1,000,000', 'amount_above_maximum'],
  ['9'.repeat(400), 'amount_above_maximum'],
  ['-350', 'amount_format'],
  ['−350', 'amount_format'],
  ['1e3', 'amount_format'],
  ['350 50', 'amount_format'],
  ['$350', 'amount_format'],
  ['1,23,4', 'amount_format'],
  ['.', 'amount_format'],
  ['  ', 'required'],
])('refuses %j with %s', (text, error) => {
  expect(parseRoubles(text)).toEqual({ ok: false, error });
});

test('reads back every amount that a locale formats', () => {
  fc.assert(
    fc.property(
      payableAmounts,
      fc.constantFrom('en', 'ru', 'de', 'fr', 'de-CH'),
      fc.constantFrom('narrowSymbol', 'code'),
      (value, locale, currencyDisplay) => {
        const text = (value / 100).toLocaleString(locale, {
          style: 'currency',
          currency: 'RUB',
          currencyDisplay,
        });
        expect(parseRoubles(text)).toEqual({ ok: true, value });
      },
    ),
  );
});

test('an accepted amount keeps every typed digit and is within the range', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9][\d ,.]{1,8}$/), text => {
      const result = parseRoubles(text);
      fc.pre(result.ok);
      expect(result.value / Number(text.replace(/\D/g, ''))).toBeOneOf([
        1, 10, 100,
      ]);
      expect(result.value).toBeGreaterThanOrEqual(PAYMENT_AMOUNT_RANGE.minimum);
      expect(result.value).toBeLessThanOrEqual(PAYMENT_AMOUNT_RANGE.maximum);
    }),
  );
});
