/** Upper bound on the raw length of a single-line field, before parsing. */
export const MAX_FIELD_LENGTH = 200;

/** Reasons for refusing a field. Clients translate each code. */
export const INPUT_ERROR_CODES = [
  'required',
  'invalid_value',
  'too_short',
  'too_long',
  'end_before_start',
  'amount_format',
  'amount_ambiguous',
  'amount_too_precise',
  'amount_below_minimum',
  'amount_above_maximum',
  'phone_format',
  'phone_country_not_allowed',
  'phone_has_access',
  'contract_number_format',
  'code_format',
  'password_too_short',
  'password_too_long',
  'plate_format',
  'pass_plate_required',
  'pass_holder_required',
  'pass_ends_before_start',
  'pass_ends_in_past',
  'pass_too_long',
  'too_many_photos',
  'photo_expired',
  'date_before_today',
  'password_wrong',
  'username_format',
  'time_zone_unknown',
  'flat_format',
  'already_exists',
  'flat_mismatch',
  'flat_code_format',
  'reading_format',
  'reading_too_precise',
  'reading_below_previous',
  'serial_format',
  'verification_code_format',
  'contract_has_cameras',
  'contract_not_found',
  'clip_too_short',
  'clip_too_long',
  'version_format',
  'time_in_past',
  'device_url_format',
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

/** Lengths count code points after trimming. With `minLength: 0` it can be empty. */
export interface TextRules {
  minLength: number;
  maxLength: number;
  isMultiline?: boolean;
}

/** Joiners and emoji tags are kept, because they change how text is drawn. */
const NON_PRINTING_CHARACTERS =
  /(?![\n\t\u200C\u200D]|[\u{E0020}-\u{E007F}])[\p{Cc}\p{Cf}\p{Cs}]/gu;

/** Parses a name or a message. Punctuation and markup stay as typed. */
export function parseText(
  text: string,
  { minLength, maxLength, isMultiline }: TextRules,
): ParseResult<string> {
  const printableText = text
    .replace(/\r\n?/g, '\n')
    .replace(NON_PRINTING_CHARACTERS, '')
    .trim();
  const value = isMultiline
    ? printableText
    : printableText.replace(/\s+/g, ' ');
  // Each astral code point has one low surrogate.
  const codePointCount = value.replace(/[\uDC00-\uDFFF]/g, '').length;
  if (codePointCount < minLength) {
    return { ok: false, error: minLength === 1 ? 'required' : 'too_short' };
  }
  return codePointCount > maxLength
    ? { ok: false, error: 'too_long' }
    : { ok: true, value };
}
