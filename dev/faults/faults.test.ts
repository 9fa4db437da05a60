import { expect, test } from 'vitest';
import { createDoorScenario } from './doorScenario';
import { createPaymentScenario } from './paymentScenario';
import { runScenario } from './runScenario';

const TEST_TIMEOUT_MS = 240_000;

function listViolations(violations) {
  return Object.entries(violations).filter(([, count]) => count > 0);
}

test(
  'no fault loses or repeats a payment',
  async () => {
    const { figures, violations } = await runScenario(createPaymentScenario, {
      operationCount: 50,
      seed: 1,
    });
    expect(listViolations(violations)).toEqual([]);
    expect(figures.creditCount).toBeGreaterThan(0);
  },
  TEST_TIMEOUT_MS,
);

test(
  'no fault falsifies or repeats a door command',
  async () => {
    const { figures, violations } = await runScenario(createDoorScenario, {
      operationCount: 40,
      seed: 1,
    });
    // Lateness depends on the machine's load here; deadline.test.ts covers it.
    expect(listViolations({ ...violations, lateCommandCount: 0 })).toEqual([]);
    expect(figures.relayCommandCount).toBeGreaterThan(0);
  },
  TEST_TIMEOUT_MS,
);
