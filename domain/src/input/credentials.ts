import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  SMS_CODE_LENGTH,
} from '../limits';
import { normalizeInput, type ParseResult } from './text';

const NUMBER_SIGN_PREFIX = /^(?:№|#|N[°º]|NO[.:]|NO (?=\d))/;

/**
 * Returns the canonical form of a contract number: upper case, with no number
 * sign, spaces or dashes. Leading zeros are significant.
 */
export function parseContractNumber(text: string): ParseResult<string> {
  const value = normalizeInput(text)
    .toUpperCase()
    .replace(NUMBER_SIGN_PREFIX, '')
    .replace(/[ -]/g, '');
  if (value === '') {
    return { ok: false, error: 'required' };
  }
  return /^[\p{L}\d/._]{1,64}$/u.test(value)
    ? { ok: true, value }
    : { ok: false, error: 'contract_number_format' };
}

export function parseSmsCode(text: string): ParseResult<string> {
  const value = normalizeInput(text).replace(/[ -]/g, '');
  if (value === '') {
    return { ok: false, error: 'required' };
  }
  return /^\d+$/.test(value) && value.length === SMS_CODE_LENGTH
    ? { ok: true, value }
    : { ok: false, error: 'code_format' };
}

/** Checks the length of `password` in code points and returns it unchanged. */
export function parseNewPassword(password: string): ParseResult<string> {
  const codePointCount = [...password].length;
  if (codePointCount < MIN_PASSWORD_LENGTH) {
    return { ok: false, error: 'password_too_short' };
  }
  if (codePointCount > MAX_PASSWORD_LENGTH) {
    return { ok: false, error: 'password_too_long' };
  }
  return { ok: true, value: password };
}
