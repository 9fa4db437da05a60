import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createDoorScenario } from './doorScenario';
import { createPaymentScenario } from './paymentScenario';
import { runScenario } from './runScenario';

const SCENARIOS = {
  payments: createPaymentScenario,
  doors: createDoorScenario,
};
const scenarioNameSchema = z.enum(['payments', 'doors']);

const { values } = parseArgs({
  options: {
    operations: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '1' },
    scenario: {
      type: 'string',
      multiple: true,
      default: scenarioNameSchema.options,
    },
  },
});
const { data: options, error } = z
  .object({
    operations: z.coerce.number().int().positive(),
    seed: z.coerce.number().int(),
    scenario: z.array(scenarioNameSchema),
  })
  .safeParse(values);
if (error) {
  console.error(z.prettifyError(error));
  process.exit(2);
}

const { operations: operationCount, seed } = options;
for (const name of options.scenario) {
  console.log(`scenario=${name} operations=${operationCount} seed=${seed}`);
  const { figures, violations } = await runScenario(SCENARIOS[name], {
    operationCount,
    seed,
  });
  console.table({ ...figures, ...violations });
  if (Object.values(violations).some(count => count > 0)) {
    console.error(`scenario=${name} failed`);
    process.exitCode = 1;
  }
}
