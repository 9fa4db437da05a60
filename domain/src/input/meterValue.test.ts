import fc from 'fast-check';
import { expect, test } from 'vitest';
import { meterValueSchema } from '../schemas/meters';
import { MAX_METER_VALUE, parseMeterValue } from './meterValue';

const meterValues = fc.integer({ min: 0, max: MAX_METER_VALUE });

test.each([
  ['00123,456', 123_456],
  ['123.456', 123_456],
  ['119', 119_000],
  ['0', 0],
  [',5', 500],
  ['12 345,6', 12_345_600],
  ['12,345.6', 12_345_600],
  ['\u202D１２３,４\u202C м³', 123_400],
  ['8412 kWh', 8_412_000],
  ['8412 кВт·ч', 8_412_000],
])('parses %j as %i thousandths', (text, value) => {
  expect(parseMeterValue(text)).toEqual({ ok: true, value });
});

test.each([
  [' ', 'required'],
  ['-5', 'reading_format'],
  ['1e3', 'reading_format'],
  ['00123 456', 'reading_format'],
  ['1.2.3', 'reading_format'],
  ['123,4567', 'reading_too_precise'],
  ['100000000', 'too_long'],
])('refuses %j with %s', (text, error) => {
  expect(parseMeterValue(text)).toEqual({ ok: false, error });
});

test('reads back every value as each locale writes it', () => {
  fc.assert(
    fc.property(
      meterValues,
      fc.constantFrom('en-GB', 'ru-RU', 'de-DE'),
      (value, locale) => {
        const text = (value / 1000).toLocaleString(locale, {
          minimumFractionDigits: 3,
        });
        expect(parseMeterValue(text)).toEqual({ ok: true, value });
      },
    ),
  );
});

test('yields a refusal or an integer within the range for any text', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[\d., ]{0,16}$/),
  );
  fc.assert(
    fc.property(texts, text => {
      const { ok, value } = parseMeterValue(text);
      return (
        !ok ||
        (Number.isInteger(value) && value >= 0 && value <= MAX_METER_VALUE)
      );
    }),
  );
});

test('every value survives the wire format', () => {
  fc.assert(
    fc.property(meterValues, value => {
      const json = JSON.stringify(meterValueSchema.encode(value));
      expect(meterValueSchema.parse(JSON.parse(json))).toBe(value);
    }),
  );
});
