import { hash } from 'node:crypto';
import { tmpdir } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { compileServer } from '../../scripts/compileServer';
import { loadConfig } from '../../server/src/config';
import { createServer } from '../../server/src/createServer';
import { createPool } from '../../server/src/database/connection';
import { createAdapters } from '../../server/src/integrations/adapters';
import { createLogger } from '../../server/src/logger';
import { DEV_ENVIRONMENT, UNMATCHED_SCHEDULE } from '../environment';
import { FakeCallGateway } from '../fakes/calls/FakeCallGateway';
import { startFakes } from '../fakes/startFakes';
import { createTestDatabase } from '../testing/testDatabase';
import { CLUSTER_APPLICATION_NAME } from './injection';
import type {
  Chooser,
  FaultEnvironment,
  Scenario,
  ScenarioFactory,
  ScenarioReport,
} from './Scenario';
import { ServerCluster } from './ServerCluster';

export interface RunOptions {
  operationCount: number;
  seed: number;
}

const WAVE_SIZE = 10;
/** An operation that takes longer continues under the following waves' faults. */
const WAVE_TIMEOUT_MS = 3_000;

const FAULT_RUN_VARIABLES = {
  PUBLIC_URL: 'https://api.domivo.example',
  PORT: '0',
  METRICS_PORT: '0',
  LOG_LEVEL: 'silent',
  FILE_STORAGE_DIRECTORY: tmpdir(),
  DATABASE_POOL_SIZE: '4',
  BILLING_SYNC_SCHEDULE: UNMATCHED_SCHEDULE,
  BILLING_TIMEOUT_MS: '1500',
  PAYMENT_TIMEOUT_MS: '1500',
  JOB_LEASE_SECONDS: '3',
  DOOR_COMMANDS_PER_MINUTE: '100000',
};

function createChooser(scope: string): Chooser {
  return <Value>(label: string, values: readonly Value[]) =>
    values[
      hash('sha256', `${scope} ${label}`, 'buffer').readUInt32BE() %
        values.length
    ] as Value;
}

async function runWaves(
  environment: FaultEnvironment,
  { faults, runOperation }: Scenario,
  { operationCount, seed }: RunOptions,
): Promise<void> {
  const operations: Promise<void>[] = [];
  async function runOperations(): Promise<void> {
    const startIndex = operations.length;
    const endIndex = Math.min(startIndex + WAVE_SIZE, operationCount);
    for (let index = startIndex; index < endIndex; index++) {
      operations.push(
        runOperation(index, createChooser(`${seed} operation ${index}`)),
      );
    }
    await Promise.race([
      Promise.all(operations.slice(startIndex)),
      sleep(WAVE_TIMEOUT_MS),
    ]);
  }
  for (let waveIndex = 0; operations.length < operationCount; waveIndex++) {
    await faults[waveIndex % faults.length]?.(environment, {
      chooseValue: createChooser(`${seed} wave ${waveIndex}`),
      runOperations,
    });
    environment.cluster.assertRunning();
  }
  await Promise.all(operations);
}

/** Runs a scenario on a new build of the server and a new database. */
export async function runScenario(
  createScenario: ScenarioFactory,
  options: RunOptions,
): Promise<ScenarioReport> {
  await compileServer();
  const testDatabase = await createTestDatabase();
  const runningFakes = await startFakes();
  const { fakes } = runningFakes;
  const variables = {
    ...DEV_ENVIRONMENT,
    ...runningFakes.environment,
    ...FAULT_RUN_VARIABLES,
    DATABASE_URL: testDatabase.url,
  };
  const config = loadConfig(variables);
  const logger = createLogger('silent');
  const pool = createPool(testDatabase.url, 2, logger);
  const cluster = new ServerCluster({
    ...variables,
    PGAPPNAME: CLUSTER_APPLICATION_NAME,
  });
  const environment = { cluster, fakes, pool };
  try {
    const { context, close } = await createServer(
      config,
      logger,
      createAdapters(config, logger),
    );
    const scenario = await createScenario(
      environment,
      { context, fakes, callGateway: new FakeCallGateway(config.HOST) },
      options.operationCount,
    ).finally(close);
    await cluster.start();
    await runWaves(environment, scenario, options);
    return await scenario.verifyOutcome();
  } finally {
    await cluster.stop();
    await Promise.all([runningFakes.close(), pool.end()]);
    await testDatabase.drop();
  }
}
