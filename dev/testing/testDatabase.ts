import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../database';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the server of DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `domivo_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  return {
    url: getDatabaseUrl(databaseName),
    drop: () => dropDatabase(databaseName),
  };
}
