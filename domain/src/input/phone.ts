// Exported as `@domivo/domain/phone`, so that only its users bundle the
// numbering plan metadata.
import {
  type CountryCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { normalizeInput, type ParseResult } from './text';

export { type CountryCode, isSupportedCountry } from 'libphonenumber-js';

/**
 * Parses a number in national or international form into E.164. With
 * `allowedCountries`, a number of any other country is refused.
 */
export function parsePhone(
  text: string,
  defaultCountry: CountryCode,
  allowedCountries?: readonly CountryCode[],
): ParseResult<string> {
  const normalizedText = normalizeInput(text);
  if (normalizedText === '') {
    return { ok: false, error: 'required' };
  }
  const phone = parsePhoneNumberFromString(normalizedText, defaultCountry);
  if (!phone?.isValid() || phone.ext) {
    return { ok: false, error: 'phone_format' };
  }
  if (allowedCountries?.every(country => country !== phone.country)) {
    return { ok: false, error: 'phone_country_not_allowed' };
  }
  return { ok: true, value: phone.number };
}

/** Formats an E.164 `phone` for display, as in "+7 900 123 45 67". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
