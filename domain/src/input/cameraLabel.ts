import { replaceCyrillicHomoglyphs } from './flat';
import { normalizeInput, type ParseResult } from './text';

export interface CameraLabel {
  serial: string;
  verificationCode?: string;
}

const SERIAL_PREFIX =
  /^(?:S\/N ?[:=#]?|(?:SN|SERIAL(?: NUMBER| NO\.?)?|СЕРИЙНЫЙ (?:НОМЕР|№))(?: ?[:=#]| ))/;
const CODE_PREFIX =
  /^(?:SC|(?:VERIFICATION |SAFETY )?CODE|КОД(?: ПОДТВЕРЖДЕНИЯ)?)(?: ?[:=]| )/;
const VENDOR_ADDRESS = /^(?:HTTPS?:\/\/|WWW\.)/;
const SERIAL_PATTERN = /^(?=.*\d)[A-Z\d]{6,32}$/;
const CODE_PATTERN = /^[A-Z\d]{6,16}$/;

function readIdentifier(
  field: string | undefined,
  prefix: RegExp,
  pattern: RegExp,
): string | undefined {
  const value = replaceCyrillicHomoglyphs(
    field?.replace(prefix, '') ?? '',
  ).replace(/[ -]/g, '');
  return pattern.test(value) ? value : undefined;
}

/** Returns the fields that hold the serial and the verification code. */
function selectFields(fields: string[]): (string | undefined)[] {
  const serialField = fields.find(field => SERIAL_PREFIX.test(field));
  if (serialField) {
    return [serialField, fields.find(field => CODE_PREFIX.test(field))];
  }
  if (VENDOR_ADDRESS.test(fields[0] ?? '')) {
    return fields.slice(1);
  }
  return fields.length === 1 ? fields : [];
}

/**
 * Parses a typed serial or the text of a label's QR code. A label either names
 * its fields, as in "{SN:…,SC:…}", or lists the vendor's address, the serial
 * and the verification code on separate lines.
 */
export function parseCameraLabel(text: string): ParseResult<CameraLabel> {
  const fields = text
    .split(/[\r\n,;{}]/)
    .map(field => normalizeInput(field).replace(/"/g, '').toUpperCase())
    .filter(Boolean);
  if (fields.length === 0) {
    return { ok: false, error: 'required' };
  }
  const [serialField, codeField] = selectFields(fields);
  const serial = readIdentifier(serialField, SERIAL_PREFIX, SERIAL_PATTERN);
  const verificationCode = readIdentifier(codeField, CODE_PREFIX, CODE_PATTERN);
  return serial
    ? { ok: true, value: { serial, verificationCode } }
    : { ok: false, error: 'serial_format' };
}

export function parseCameraSerial(text: string): ParseResult<string> {
  const result = parseCameraLabel(text);
  return result.ok ? { ok: true, value: result.value.serial } : result;
}

/** The code is optional, so blank text parses to "". */
export function parseVerificationCode(text: string): ParseResult<string> {
  const field = normalizeInput(text).toUpperCase();
  const value = field && readIdentifier(field, CODE_PREFIX, CODE_PATTERN);
  return value === undefined
    ? { ok: false, error: 'verification_code_format' }
    : { ok: true, value };
}
