import type { Language } from './language';

/** Supported currencies have two decimal places. */
const MINOR_UNITS_PER_UNIT = 100;

/** Inclusive bounds in minor units. */
export interface AmountRange {
  minimum: number;
  maximum: number;
}

/** The sign of each currency, then the abbreviations that people type. */
const CURRENCY_LABELS: Record<string, readonly string[] | undefined> = {
  BYN: ['Br', 'руб.', 'руб', 'р.', 'р'],
  EUR: ['€'],
  GBP: ['£'],
  KZT: ['₸', 'тенге', 'тг.', 'тг'],
  RUB: ['₽', 'рублей', 'рубля', 'рубль', 'руб.', 'руб', 'р.', 'р'],
  UAH: ['₴', 'грн.', 'грн'],
  USD: ['$'],
};

/** Signs that English writes before the number. */
const PREFIX_CURRENCY_SIGNS = ['$', '£', '€'];

export function toMinorUnits(decimalAmount: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(decimalAmount * MINOR_UNITS_PER_UNIT) + 0;
}

export function toDecimalAmount(amountMinorUnits: number): number {
  return amountMinorUnits / MINOR_UNITS_PER_UNIT + 0;
}

/** Returns the sign of an ISO 4217 `currency`, or the code if it has none. */
export function getCurrencySign(currency: string): string {
  return CURRENCY_LABELS[currency]?.[0] ?? currency;
}

/** Adds the signs to `digits`, the formatted absolute value of `amount`. */
export function addAmountSigns(
  digits: string,
  amount: number,
  {
    currency,
    language,
    hasPlusSign,
  }: { currency: string; language: Language; hasPlusSign?: boolean },
): string {
  const plusSign = hasPlusSign && amount > 0 ? '+' : '';
  const sign = amount < 0 ? '\u2212' : plusSign;
  const currencySign = getCurrencySign(currency);
  return language === 'en' && PREFIX_CURRENCY_SIGNS.includes(currencySign)
    ? `${sign}${currencySign}${digits}`
    : `${sign}${digits}\u00a0${currencySign}`;
}

/** Returns the lower-case labels that can accompany a typed amount. */
export function getCurrencyLabels(currency: string): string[] {
  return [currency, ...(CURRENCY_LABELS[currency] ?? [])].map(label =>
    label.toLowerCase(),
  );
}
