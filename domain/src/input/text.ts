/** Upper bound on the raw length of a single-line field, before parsing. */
export const MAX_FIELD_LENGTH = 200;

/** Reasons for refusing a field. Clients translate each code. */
export const INPUT_ERROR_CODES = [
  'required',
  'invalid_value',
  'too_long',
  'amount_format',
  'amount_ambiguous',
  'amount_too_precise',
  'amount_below_minimum',
  'amount_above_maximum',
  'phone_format',
  'phone_country_not_allowed',
  'contract_number_format',
  'code_format',
  'password_too_short',
  'password_too_long',
] as const;

export type InputErrorCode = (typeof INPUT_ERROR_CODES)[number];

export type ParseResult<Value> =
  { ok: true; value: Value } | { ok: false; error: InputErrorCode };

export function isInputErrorCode(value: unknown): value is InputErrorCode {
  return INPUT_ERROR_CODES.includes(value as InputErrorCode);
}

/**
 * Removes invisible characters, converts full-width forms to ASCII, and maps
 * every kind of dash to "-" and every run of white space to one space.
 */
export function normalizeInput(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/[\uFF01-\uFF5E]/g, character => character.normalize('NFKC'))
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
