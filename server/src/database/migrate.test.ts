import {
  cp,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { createWorkerLogger } from '../jobs/worker';
import { createLogger } from '../logger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { createDatabase, createPool } from './connection';
import { migrateDatabase } from './migrate';

const logger = createLogger('silent');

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
  // drizzle-kit adds this, and the PDF reader of a later test file refuses it.
  onTestFinished(() => {
    delete Array.prototype.random;
  });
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

/** Applies the first `migrationCount` migrations, as an earlier release did. */
async function migratePartially(pool, migrationCount) {
  const migrationsDirectory = await mkdtemp(`${tmpdir()}/domivo-migrations-`);
  onTestFinished(() => rm(migrationsDirectory, { recursive: true }));
  await cp(MIGRATIONS_DIRECTORY, migrationsDirectory, { recursive: true });
  await writeFile(
    `${migrationsDirectory}/meta/_journal.json`,
    JSON.stringify({ entries: migrations.slice(0, migrationCount) }),
  );
  await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  await migrate(createDatabase(pool), {
    migrationsFolder: migrationsDirectory,
  });
}

test('0004_staff_search derives its columns from the stored rows', async () => {
  const testDatabase = await createTestDatabase();
  const pool = createPool(testDatabase.url, 2, logger);
  onTestFinished(async () => {
    await pool.end();
    await testDatabase.drop();
  });
  await migratePartially(pool, 4);
  const id = "md5('id')::uuid";
  await pool.query(`
    insert into complexes (id, name) values (${id}, 'Riverside');
    insert into buildings (id, complex_id, address) values (${id}, ${id}, '4 Birch Lane');
    insert into entrances (id, building_id, name) values (${id}, ${id}, '1');
    insert into flats (id, building_id, entrance_id, number) values (${id}, ${id}, ${id}, '12A');
    insert into contracts (id, billing_account_id, number, holder_name, address, balance,
      currency, is_closed, synchronized_at)
    values (${id}, 'A1', 'K1', 'Vera Kim', '', 0, 'RUB', false, now());
    insert into memberships (contract_id, flat_id, status) values (${id}, ${id}, 'confirmed');
    insert into meters (flat_id, kind, serial) values (${id}, 'gas', 'G1');
    insert into camera_devices (id, serial, model, retention_days, encrypted_source_url)
    values (${id}, 'ASSIGNED', '', 7, ''), (default, 'SPARE', '', 7, '');
    insert into cameras (device_id, serial, retention_days, contract_id)
    values (${id}, 'ASSIGNED', 7, ${id});
    select graphile_worker.add_job(unnest(array['send_push', 'delete_file']))`);

  await migrateDatabase(createDatabase(pool), logger);

  const listRows = async table => (await pool.query(`table ${table}`)).rows;
  expect(await listRows('memberships')).toMatchObject([
    {
      status: 'confirmed',
      flat_number: '12A',
      search_text: 'riverside 4 birch lane k1 vera kim',
    },
  ]);
  expect(await listRows('meters')).toMatchObject([
    { serial: 'G1', flat_number: '12A', leading_number: '12' },
  ]);
  expect(await listRows('spare_cameras')).toEqual([{ serial: 'SPARE' }]);
  expect(await listRows('graphile_worker.jobs')).toMatchObject([
    { task_identifier: 'delete_file' },
  ]);
});
