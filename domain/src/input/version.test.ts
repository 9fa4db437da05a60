import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isVersionBelow, parseVersion } from './version';

test.each([
  [' v1.4 ', '1.4.0'],
  ['2', '2.0.0'],
  ['1.02.10', '1.2.10'],
])('%j is version %s', (text, value) => {
  expect(parseVersion(text)).toEqual({ ok: true, value });
});

test.each(['', '1.', '1,2', '1.2.3.4', 'latest'])('%j is refused', text => {
  expect(parseVersion(text)).toEqual({ ok: false, error: 'version_format' });
});

test('versions compare by number, not by text', () => {
  const numbers = fc.array(fc.nat(120), { minLength: 3, maxLength: 3 });
  const getRank = ([major, minor, patch]) => major * 1e6 + minor * 1e3 + patch;
  fc.assert(
    fc.property(numbers, numbers, (left, right) => {
      expect(isVersionBelow(left.join('.'), right.join('.'))).toBe(
        getRank(left) < getRank(right),
      );
    }),
  );
});
