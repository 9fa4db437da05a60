import { type AmountRange, getCurrencyLabels } from '../money';
import { splitDecimalNumber } from './decimal';
import { normalizeInput, type ParseResult } from './text';

/** "1,500" is 1500 in English and 1.5 in Russian. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

function removeCurrencyLabel(text: string, currency: string): string {
  for (const label of getCurrencyLabels(currency)) {
    if (text.startsWith(label)) {
      return text.slice(label.length).trim();
    }
    if (text.endsWith(label)) {
      return text.slice(0, -label.length).trim();
    }
  }
  return text;
}

export function checkAmountRange(
  amountMinorUnits: number,
  range: AmountRange,
): ParseResult<number> {
  if (amountMinorUnits < range.minimum) {
    return { ok: false, error: 'amount_below_minimum' };
  }
  if (amountMinorUnits > range.maximum) {
    return { ok: false, error: 'amount_above_maximum' };
  }
  return { ok: true, value: amountMinorUnits };
}

/** Parses typed `text` into minor units within `range`. It never rounds. */
export function parseAmount(
  text: string,
  currency: string,
  range: AmountRange,
): ParseResult<number> {
  const number = removeCurrencyLabel(
    normalizeInput(text).toLowerCase(),
    currency,
  );
  if (number === '') {
    return { ok: false, error: 'required' };
  }
  if (AMBIGUOUS_AMOUNT.test(number)) {
    return { ok: false, error: 'amount_ambiguous' };
  }
  const parts = splitDecimalNumber(number);
  if (!parts) {
    return { ok: false, error: 'amount_format' };
  }
  const { integerDigits, fractionDigits } = parts;
  if (fractionDigits.length > 2) {
    return { ok: false, error: 'amount_too_precise' };
  }
  const digits = integerDigits + fractionDigits.padEnd(2, '0');
  return checkAmountRange(Number(digits), range);
}
