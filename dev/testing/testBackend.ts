import type { ContractRole, StaffRole } from '@domivo/domain';
import { afterAll, afterEach } from 'vitest';
import type { z } from 'zod';
import { contractLinks } from '../../server/src/modules/contracts/tables';
import { UNMATCHED_SCHEDULE } from '../environment';
import { type ContractAddress, getContractAddress } from '../seed/staff';
import {
  createSubscriber,
  type Subscriber,
  subscriberOptionsSchema,
} from '../seed/subscribers';
import { type Backend, startBackend } from '../startBackend';
import { type ApiClient, createApiClient } from './apiClient';
import { createTestStaff, type TestStaff } from './staffClient';
import { createTestDatabase } from './testDatabase';

const TEST_ENVIRONMENT = {
  LOG_LEVEL: 'info',
  // Parallel test files share PostgreSQL's default of 100 connections.
  DATABASE_POOL_SIZE: '5',
  BILLING_SYNC_SCHEDULE: UNMATCHED_SCHEDULE,
};

export interface TestSubscriber extends Subscriber {
  api: ApiClient;
}

export interface TestBackend extends Backend {
  /** A client without a token. */
  api: ApiClient;
  control: ApiClient;
  logLines: string[];
  createSubscriber(
    options?: z.input<typeof subscriberOptionsSchema>,
  ): Promise<TestSubscriber>;
  /** Creates a user whose only contract is that of `owner`, with `role`. */
  createHouseholdUser(
    owner: Subscriber,
    role: ContractRole,
  ): Promise<TestSubscriber>;
  /** A dispatcher or a guard works in the complex of `resident`, or in a new one. */
  createStaff(role: StaffRole, resident?: Subscriber): Promise<TestStaff>;
  getAddress(resident: Subscriber): Promise<ContractAddress>;
  /** Returns the code of the latest SMS to `phone`. */
  readSmsCode(phone: string): Promise<string | undefined>;
  runSql(text: string, values?: unknown[]): Promise<unknown[]>;
}

/** Starts a backend on a new database for the calling Vitest file. */
export async function startTestBackend(
  environment: Record<string, string> = {},
): Promise<TestBackend> {
  const testDatabase = await createTestDatabase();
  const logLines: string[] = [];
  const backend = await startBackend({
    databaseUrl: testDatabase.url,
    environment: { ...TEST_ENVIRONMENT, ...environment },
    logDestination: { write: line => logLines.push(line) },
  }).catch(async error => {
    await testDatabase.drop();
    throw error;
  });
  afterEach(() => {
    for (const fake of Object.values(backend.fakes)) {
      fake.faultMode = 'none';
    }
  });
  afterAll(async () => {
    await backend.close();
    await testDatabase.drop();
  });
  return addTestMethods(backend, logLines);
}

export function addTestMethods(
  backend: Backend,
  logLines: string[] = [],
): TestBackend {
  const { database } = backend.context;
  const control = createApiClient(backend.controlUrl);
  const testBackend: TestBackend = {
    ...backend,
    api: createApiClient(backend.apiUrl),
    control,
    logLines,
    async createSubscriber(options = {}) {
      const subscriber = await createSubscriber(
        backend,
        subscriberOptionsSchema.parse(options),
      );
      return {
        ...subscriber,
        api: createApiClient(backend.apiUrl, subscriber.accessToken),
      };
    },
    async createHouseholdUser({ contractId }, role) {
      const user = await testBackend.createSubscriber({ isLinked: false });
      await database
        .insert(contractLinks)
        .values({ userId: user.userId, contractId, role });
      return { ...user, contractId };
    },
    createStaff: (role, resident) =>
      createTestStaff(backend, { role, contractId: resident?.contractId }),
    getAddress: ({ contractId }) => getContractAddress(database, contractId),
    async readSmsCode(phone) {
      const { body } = await control.get(
        `/sms?phone=${encodeURIComponent(phone)}`,
      );
      return (body as { items: { text: string }[] }).items[0]?.text.match(
        /\d{6}/,
      )?.[0];
    },
    async runSql(text, values) {
      return (await database.$client.query(text, values)).rows;
    },
  };
  return testBackend;
}
