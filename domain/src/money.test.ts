import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toDecimalAmount, toMinorUnits } from './money';
import { amountSchema } from './schemas/fields';

test('every amount survives JSON unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e12, max: 1e12 }), amountMinorUnits => {
      const json = JSON.stringify(amountSchema.encode(amountMinorUnits));
      expect(json).toMatch(/^-?\d+(\.\d{1,2})?$/);
      expect(amountSchema.parse(JSON.parse(json))).toBe(amountMinorUnits);
    }),
  );
});

test('a third decimal is refused and never rounded', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{1,6}\.\d\d[1-9]$/), text => {
      expect(amountSchema.safeParse(Number(text)).success).toBe(false);
    }),
  );
});

test('zero has no sign', () => {
  expect(toMinorUnits(-0)).toBe(0);
  expect(toDecimalAmount(-0)).toBe(0);
});
