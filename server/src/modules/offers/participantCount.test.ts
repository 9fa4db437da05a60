import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../../dev/testing/testDatabase';
import { MIGRATIONS_DIRECTORY } from '../../paths';

const readMigrationFile = path =>
  readFile(`${MIGRATIONS_DIRECTORY}/${path}`, 'utf8');

test('the migration counts the participants of stored offers, and keeps their rows', async () => {
  const testDatabase = await createTestDatabase();
  const client = new pg.Client(testDatabase.url);
  await client.connect();
  onTestFinished(async () => {
    await client.end();
    await testDatabase.drop();
  });
  const { entries } = JSON.parse(await readMigrationFile('meta/_journal.json'));
  const migrationIndex = entries.findIndex(({ tag }) =>
    tag.endsWith('staff_list_indexes'),
  );
  const applyMigration = async ({ tag }) =>
    client.query(await readMigrationFile(`${tag}.sql`));
  const readTables = async () => ({
    offers: (await client.query('table offers order by title')).rows,
    participations: (
      await client.query('table offer_participations order by id')
    ).rows,
  });
  for (const entry of entries.slice(0, migrationIndex)) {
    await applyMigration(entry);
  }
  await client.query(`
    insert into contracts (billing_account_id, number, address, balance, currency, is_closed, synchronized_at)
    select index, index, '', 0, 'RUB', false, now() from generate_series(1, 3) as index;
    insert into offers (title, body, starts_at, ends_at)
    select unnest(array['Joined', 'Not joined']), 'Terms', now(), now() + interval '1 day';
    insert into offer_participations (offer_id, contract_id)
    select offers.id, contracts.id from offers, contracts where title = 'Joined'`);
  const { offers, participations } = await readTables();

  await applyMigration(entries[migrationIndex]);

  expect(await readTables()).toEqual({
    offers: [
      { ...offers[0], participant_count: 3 },
      { ...offers[1], participant_count: 0 },
    ],
    participations,
  });
});
