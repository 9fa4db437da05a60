const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBERS = [
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

interface DecimalDigits {
  integerDigits: string;
  fractionDigits: string;
}

/**
 * Splits an unsigned number at its decimal separator, or returns null for any
 * other text. A single comma or point is the decimal separator.
 */
export function splitDecimalNumber(number: string): DecimalDigits | null {
  const match = [UNGROUPED_NUMBER, ...GROUPED_NUMBERS]
    .map(pattern => pattern.exec(number))
    .find(Boolean);
  if (!match || !/\d/.test(number)) {
    return null;
  }
  const [, integerPart = '', fractionDigits = ''] = match;
  return { integerDigits: integerPart.replace(/\D/g, ''), fractionDigits };
}
