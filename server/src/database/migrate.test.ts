import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { createLogger } from '../logger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { createDatabase, createPool } from './connection';
import { migrateDatabase } from './migrate';

async function readMetadata(fileName) {
  return JSON.parse(
    await readFile(`${MIGRATIONS_DIRECTORY}/meta/${fileName}`, 'utf8'),
  );
}

const { entries: migrations } = await readMetadata('_journal.json');

test('migration times increase, since the migrator skips an older one', () => {
  const times = migrations.map(migration => migration.when);
  expect(times).toEqual(
    [...new Set(times)].sort((left, right) => left - right),
  );
});

test('the migrations match the table definitions', async () => {
  const { generateDrizzleJson, generateMigration } = createRequire(
    import.meta.url,
  )('drizzle-kit/api');
  const tables = Object.assign(
    {},
    ...Object.values(import.meta.glob('../**/tables.ts', { eager: true })),
  );
  const fileNames = await readdir(`${MIGRATIONS_DIRECTORY}/meta`);
  const snapshot = await readMetadata(
    fileNames
      .filter(name => name.endsWith('snapshot.json'))
      .sort()
      .at(-1),
  );
  const currentSnapshot = generateDrizzleJson(
    tables,
    snapshot.id,
    undefined,
    'snake_case',
  );
  expect(await generateMigration(snapshot, currentSnapshot)).toEqual([]);
});

test('concurrent processes apply each migration once', async () => {
  const testDatabase = await createTestDatabase();
  const logger = createLogger('silent');
  const pools = [1, 2, 3].map(() => createPool(testDatabase.url, 2, logger));
  onTestFinished(async () => {
    await Promise.all(pools.map(pool => pool.end()));
    await testDatabase.drop();
  });
  await Promise.all(
    pools.map(pool => migrateDatabase(createDatabase(pool), logger)),
  );
  const { rowCount } = await pools[0].query(
    'select from drizzle.__drizzle_migrations',
  );
  expect(rowCount).toBe(migrations.length);
});
