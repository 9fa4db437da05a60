import { replaceCyrillicHomoglyphs } from './flat';
import { normalizeInput, type ParseResult } from './text';

/** The country code that follows the region on a Russian plate. */
const COUNTRY_SUFFIX = /^([A-Z]\d{3}[A-Z]{2}\d{2,3})RUS?$/;

/**
 * Returns a plate as cameras report it: "а 123 вс 77" is "A123BC77". Any
 * country's format is accepted.
 */
export function parsePlate(text: string): ParseResult<string> {
  const normalizedText = normalizeInput(text).normalize().toUpperCase();
  if (normalizedText === '') {
    return { ok: false, error: 'required' };
  }
  const value = replaceCyrillicHomoglyphs(normalizedText)
    .replace(/\u0406/g, 'I')
    .replace(/[ .·|/-]/g, '')
    .replace(COUNTRY_SUFFIX, '$1');
  return /^[\p{L}\d]{2,12}$/u.test(value)
    ? { ok: true, value }
    : { ok: false, error: 'plate_format' };
}
