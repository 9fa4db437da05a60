import { splitDecimalNumber } from './decimal';
import { normalizeInput, type ParseResult } from './text';

/** A meter value is an integer count of thousandths of the meter's unit. */
export const METER_VALUE_SCALE = 1_000;
export const MAX_METER_VALUE = 99_999_999_999;

const FRACTION_DIGIT_COUNT = 3;
const UNIT_SUFFIX = / ?(?:[mм][³3]|kwh|квт[ ·⋅*./-]?ч|gcal|гкал)$/i;

/** Parses a typed meter reading into thousandths. It never rounds. */
export function parseMeterValue(text: string): ParseResult<number> {
  const number = normalizeInput(text).replace(UNIT_SUFFIX, '');
  if (number === '') {
    return { ok: false, error: 'required' };
  }
  const digits = splitDecimalNumber(number);
  if (!digits) {
    return { ok: false, error: 'reading_format' };
  }
  const { integerDigits, fractionDigits } = digits;
  if (fractionDigits.length > FRACTION_DIGIT_COUNT) {
    return { ok: false, error: 'reading_too_precise' };
  }
  const value = Number(
    integerDigits + fractionDigits.padEnd(FRACTION_DIGIT_COUNT, '0'),
  );
  return value > MAX_METER_VALUE
    ? { ok: false, error: 'too_long' }
    : { ok: true, value };
}
