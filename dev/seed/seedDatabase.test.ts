import { expect, test } from 'vitest';
import { signIn } from '../testing/signIn';
import { startTestBackend } from '../testing/testBackend';
import { seedDatabase } from './seedDatabase';
import { TEST_LOGINS } from './testLogins';

const SEED_TIMEOUT_MS = 120_000;

const backend = await startTestBackend();

test(
  'seeding twice gives each test login once, the first with a debt of 350',
  async () => {
    await seedDatabase(backend);
    await seedDatabase(backend);

    expect(await backend.runSql('select from contracts')).toHaveLength(
      TEST_LOGINS.length,
    );
    const [{ contractNumber, password }] = TEST_LOGINS;
    const api = await signIn(backend, { contractNumber, password });
    expect((await api.get('/home')).body.contract.balance).toBe(-350);
  },
  SEED_TIMEOUT_MS,
);
