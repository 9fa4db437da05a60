import { expect, test } from 'vitest';
import { createTestPass } from '../../../../dev/testing/doors';
import {
  listInbox,
  notifyOwner,
  sendMessage,
} from '../../../../dev/testing/notifications';
import { signIn } from '../../../../dev/testing/signIn';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { BATCH_SIZE } from '../../database/batches';
import { deleteOldRecords } from './module';

const backend = await startTestBackend({ AUDIT_RETENTION_DAYS: '400' });
const { runSql } = backend;

function runRetention() {
  return deleteOldRecords(backend.context, new AbortController().signal);
}

test('deletes old notifications and corrects the unread count', async () => {
  const owner = await backend.createSubscriber();
  await notifyOwner(backend, owner, { refId: 'old' });
  await owner.api.post('/notifications/read');
  for (const refId of ['old', 'old', 'recent']) {
    await notifyOwner(backend, owner, { refId });
  }
  await runSql(
    `update notifications set created_at = now() - interval '181 days' where ref_id = 'old'`,
  );

  await runRetention();

  expect(await listInbox(owner)).toMatchObject([{ refId: 'recent' }]);
  expect((await owner.api.get('/home')).body.inbox.unreadCount).toBe(1);
});

test.each([
  [
    'door_commands',
    180,
    'door_kind, door_id, door_name, source',
    `'barrier', gen_random_uuid(), 'Gate', enum_first(null::door_command_source)`,
  ],
  ['audit_entries', 400, 'resource_name, action, details', `'a', 'b', '{}'`],
])('keeps %s for %d days', async (table, dayCount, columns, values) => {
  const insertRows = (rowCount, ageDays) =>
    runSql(
      `insert into ${table} (${columns}, created_at)
       select ${values}, now() - make_interval(days => $2) from generate_series(1, $1)
       returning id`,
      [rowCount, ageDays],
    );
  await runSql(`delete from ${table}`);
  await insertRows(2 * BATCH_SIZE + 1, dayCount + 1);
  const recentRows = await insertRows(1, dayCount - 1);

  await runRetention();

  expect(await runSql(`select id from ${table}`)).toEqual(recentRows);
});

test('deletes a pass by its end, not by its age', async () => {
  const owner = await backend.createSubscriber();
  const activePass = await createTestPass(owner);
  const endedPass = await createTestPass(owner, {
    kind: 'permanent',
    plate: 'B456EK77',
  });
  await runSql(
    `update passes set valid_from = now() - interval '2 years',
       revoked_at = case id when $1 then now() - interval '181 days' end`,
    [endedPass.id],
  );

  await runRetention();

  expect(await runSql('select id from passes')).toEqual([
    { id: activePass.id },
  ]);
});

test('keeps the old broadcast of an important message only', async () => {
  const owner = await backend.createSubscriber();
  await sendMessage(backend, owner);
  await runSql('delete from important_messages');
  await sendMessage(backend, owner);
  await runSql(`update broadcasts set completed_at = '2020-01-01'`);

  await runRetention();

  expect(await runSql('select from broadcasts')).toHaveLength(1);
});

test('keeps the latest billing synchronization at any age', async () => {
  await runSql(
    `insert into billing_synchronizations
     values ('2020-01-01Z', '2020-01-01Z'), ('2020-02-01Z', '2020-02-01Z')`,
  );

  await runRetention();

  expect(
    await runSql('select started_at from billing_synchronizations'),
  ).toEqual([{ started_at: new Date('2020-02-01') }]);
});

test('deletes a job a week after its last attempt', async () => {
  await runSql(`
    select graphile_worker.reschedule_jobs(
      array[(graphile_worker.add_job('unhandled', job_key => key, max_attempts => 3)).id],
      run_at => now() - make_interval(days => age_days),
      attempts => attempts
    )
    from (values ('expired', 8, 3), ('recent', 6, 3), ('retrying', 8, 2))
      as job(key, age_days, attempts)
  `);

  await runRetention();

  expect(
    await runSql(
      `select key from graphile_worker.jobs where task_identifier = 'unhandled' order by 1`,
    ),
  ).toEqual([{ key: 'recent' }, { key: 'retrying' }]);
});

test.each([
  'attempt_counters',
  'verification_codes',
  'authorization_codes',
  'auth_sessions',
  'idempotency_keys',
])('deletes only the expired rows of %s', async table => {
  for (let index = 0; index < 2; index++) {
    const { api, contractNumber, password, phone } =
      await backend.createSubscriber();
    await signIn(backend, { contractNumber, password });
    await api.post('/auth/code', { phone });
    await api.post('/payments', { amount: 350 }, { 'idempotency-key': 'key' });
  }
  const countRows = async () => (await runSql(`select from ${table}`)).length;
  const initialRowCount = await countRows();
  await runSql(
    `update ${table} set expires_at = '2020-01-01' where ctid = (select min(ctid) from ${table})`,
  );

  await runSql('select graphile_worker.add_job($1)', [
    `delete_expired_${table}`,
  ]);

  await expect.poll(countRows).toBe(initialRowCount - 1);
});
