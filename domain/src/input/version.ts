import { normalizeInput, type ParseResult } from './text';

/** Parses a version as the stores show it into MAJOR.MINOR.PATCH. */
export function parseVersion(text: string): ParseResult<string> {
  const match = /^v?(\d{1,4})(?:\.(\d{1,4}))?(?:\.(\d{1,4}))?$/i.exec(
    normalizeInput(text),
  );
  if (!match) {
    return { ok: false, error: 'version_format' };
  }
  const numbers = match.slice(1).map(digits => Number(digits ?? 0));
  return { ok: true, value: numbers.join('.') };
}

/** Both arguments are results of `parseVersion`. */
export function isVersionBelow(version: string, minimum: string): boolean {
  const padNumbers = (text: string): string =>
    text.replace(/\d+/g, digits => digits.padStart(4, '0'));
  return padNumbers(version) < padNumbers(minimum);
}
