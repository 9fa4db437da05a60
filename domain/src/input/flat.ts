import { normalizeInput, type ParseResult } from './text';

const CYRILLIC_HOMOGLYPHS = 'АВЕКМНОРСТУХ';
const LATIN_HOMOGLYPHS = 'ABEKMHOPCTYX';
const FLAT_PREFIX =
  /^(?:(?:КВАРТИРА|КВ|APARTMENT|APT|FLAT)\.? ?)?(?:№|#|NO\.)? ?/;
const MAX_FLAT_NUMBER_LENGTH = 12;

/** Replaces each upper-case Cyrillic letter that looks like a Latin one. */
export function replaceCyrillicHomoglyphs(text: string): string {
  return text.replace(
    /[А-Я]/g,
    letter => LATIN_HOMOGLYPHS[CYRILLIC_HOMOGLYPHS.indexOf(letter)] ?? letter,
  );
}

/**
 * Returns the register's form of a flat number: "кв. 12-а" is "12A". A
 * separator between digits is significant, so "12 1" is refused.
 */
export function parseFlatNumber(text: string): ParseResult<string> {
  const number = normalizeInput(text).toUpperCase().replace(FLAT_PREFIX, '');
  const value = replaceCyrillicHomoglyphs(number)
    .replace(/ ?([/-]) ?/g, '$1')
    .replace(/(\d)[ -](?=\p{L})/gu, '$1')
    .replace(/(\p{L})[ -](?=\d)/gu, '$1')
    .replace(/^0+(?=\d)/, '');
  if (value === '') {
    return { ok: false, error: 'required' };
  }
  return value.length <= MAX_FLAT_NUMBER_LENGTH &&
    /^[\p{L}\d]+(?:[/.-][\p{L}\d]+)*$/u.test(value)
    ? { ok: true, value }
    : { ok: false, error: 'flat_format' };
}
