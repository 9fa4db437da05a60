import { DAY_MS } from './durations';
import type { InputErrorCode } from './input/text';
import type { Pass, PassValidity } from './schemas/passes';
import type { FieldError } from './schemas/problems';

export const MAX_ACTIVE_PASS_COUNT = 20;
export const MAX_PASS_DURATION_MS = 30 * DAY_MS;
export const PASS_CODE_LENGTH = 6;

export type PassTerms = Pick<
  Pass,
  'kind' | 'plate' | 'guestName' | 'validFrom' | 'validTo'
>;

function findValidToError(
  { kind, validFrom, validTo }: PassTerms,
  nowMs: number,
): InputErrorCode | null {
  if (kind === 'permanent') {
    return validTo === null ? null : 'invalid_value';
  }
  if (validTo === null) {
    return 'required';
  }
  const durationMs = Date.parse(validTo) - Date.parse(validFrom);
  if (durationMs <= 0) {
    return 'pass_ends_before_start';
  }
  if (durationMs > MAX_PASS_DURATION_MS) {
    return 'pass_too_long';
  }
  return Date.parse(validTo) <= nowMs ? 'pass_ends_in_past' : null;
}

/** Returns the rules that a new pass breaks, at most one per field. */
export function listPassErrors(terms: PassTerms, nowMs: number): FieldError[] {
  const errors: FieldError[] = [];
  if (!terms.plate && terms.kind === 'permanent') {
    errors.push({ field: 'plate', code: 'pass_plate_required' });
  } else if (!terms.plate && !terms.guestName) {
    errors.push({ field: 'guestName', code: 'pass_holder_required' });
  }
  const validToError = findValidToError(terms, nowMs);
  if (validToError) {
    errors.push({ field: 'validTo', code: validToError });
  }
  return errors;
}

/** Also correct for a cached pass, whose `status` can be out of date. */
export function getPassValidity(
  { status, validFrom, validTo }: Pass,
  nowMs: number,
): PassValidity {
  if (status !== 'active') {
    return status;
  }
  if (validTo && Date.parse(validTo) <= nowMs) {
    return 'expired';
  }
  return Date.parse(validFrom) > nowMs ? 'scheduled' : 'valid';
}

/** As in "012 345". */
export function formatPassCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}
