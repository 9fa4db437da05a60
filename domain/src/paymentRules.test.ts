import { expect, test } from 'vitest';
import {
  listPaymentSourceStatuses,
  PAYMENT_STATUSES,
  suggestPayment,
} from './paymentRules';

test.each([
  [-350_00, { amountMinorUnits: 350_00, clampedTo: null }],
  [-10_00, { amountMinorUnits: 10_00, clampedTo: null }],
  [-1, { amountMinorUnits: 10_00, clampedTo: 'minimum' }],
  [-100_000_01, { amountMinorUnits: 100_000_00, clampedTo: 'maximum' }],
  [0, null],
  [500, null],
])('a balance of %i minor units suggests %j', (balance, expectedSuggestion) => {
  expect(suggestPayment(balance)).toEqual(expectedSuggestion);
});

test('succeeded is final, and nothing returns to pending', () => {
  expect(PAYMENT_STATUSES.flatMap(listPaymentSourceStatuses)).not.toContain(
    'succeeded',
  );
  expect(listPaymentSourceStatuses('pending')).toEqual([]);
});
