import { readdir } from 'node:fs/promises';
import { UNAUTHORIZED_CLOSE_CODE } from '@domivo/domain';
import { expect, test, vi } from 'vitest';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { requestDeletion } from '../../../../dev/testing/requests';
import { signIn } from '../../../../dev/testing/signIn';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();
const agent = await backend.createStaff('agent');

const fixtures = Object.values(
  import.meta.glob('../../../../dev/testing/erasureFixtures/*.fixture.ts', {
    eager: true,
    import: 'createUserData',
  }),
);

const eraseData = ticketId =>
  agent.api.post(`/staff/data-deletions/${ticketId}/erase`);

/** Searches every column of every table, those of the job queue included. */
async function findValues(values) {
  const tables = await backend.runSql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const statements = tables.map(
    ({ name }) => `select '${name}' as "tableName", searched.value
      from ${name} as stored, unnest($1::text[]) as searched(value)
      where strpos(lower(to_jsonb(stored)::text), lower(searched.value)) > 0`,
  );
  return backend.runSql(statements.join(' union '), [values]);
}

async function listStoredFiles() {
  const entries = await readdir(backend.context.config.FILE_STORAGE_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

/** Lists the tables whose rows refer to a user and are not deleted by cascade. */
async function listRetainingTables() {
  const rows = await backend.runSql(
    `select distinct 'public.' || conrelid::regclass as name
     from pg_constraint where confrelid = 'users'::regclass and confdeltype <> 'c'`,
  );
  return rows.map(row => row.name);
}

test('after a deletion no table or stored file holds the erased data', async () => {
  const user = await backend.createSubscriber({ historyMonthCount: 1 });
  const { contractNumber, password, userId } = user;
  const householdApi = await signIn(backend, { contractNumber, password });
  // Billing's phone remains with the contract, so the user gets a distinct one.
  user.phone = '+79990001122';
  await backend.runSql(
    `update users set phone = $2, auth_subject = 'phone:' || $2 where id = $1`,
    [userId, user.phone],
  );
  const erasedValues = [userId, user.phone];
  for (const createUserData of fixtures) {
    erasedValues.push(...(await createUserData(user, backend)));
  }
  const ticketId = await requestDeletion(user);
  const { closeCode } = await openEventSocket(backend.apiUrl, user.accessToken);
  const { body: charges } = await householdApi.get('/charges');

  const matches = await findValues(erasedValues);
  expect(new Set(matches.map(match => match.value))).toEqual(
    new Set(erasedValues),
  );
  expect(
    (await listRetainingTables()).filter(
      name =>
        !matches.some(
          match => match.tableName === name && match.value === userId,
        ),
    ),
    'tables that no file of dev/testing/erasureFixtures fills',
  ).toEqual([]);
  expect(await listStoredFiles()).not.toEqual([]);

  expect((await eraseData(ticketId)).body).toMatchObject({
    status: 'erased',
    phone: null,
  });

  await expect.poll(() => findValues(erasedValues)).toEqual([]);
  await expect.poll(listStoredFiles).toEqual([]);
  expect(await closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  expect((await user.api.get('/home')).status).toBe(401);
  expect((await householdApi.get('/charges')).body).toEqual(charges);
  expect(
    await backend.runSql('select from payments where contract_id = $1', [
      user.contractId,
    ]),
  ).toHaveLength(1);
  expect((await eraseData(ticketId)).status).toBe(409);
});

test('a deletion that fails erases nothing', async () => {
  const user = await backend.createSubscriber();
  const ticketId = await requestDeletion(user);
  const { runHook } = backend.context;
  using hookSpy = vi.spyOn(backend.context, 'runHook');
  hookSpy.mockImplementation(async (...parameters) => {
    await runHook(...parameters);
    throw new Error('the last handler failed');
  });

  expect((await eraseData(ticketId)).status).toBe(500);

  expect((await user.api.get(`/tickets/${ticketId}`)).body).toMatchObject({
    status: 'open',
    text: 'Please delete my personal data.',
  });
});

test('a request is filed once while open, and a closed one is not carried out', async () => {
  const user = await backend.createSubscriber();

  const [ticketId, repeatedId] = await Promise.all([
    requestDeletion(user),
    requestDeletion(user),
  ]);

  expect(repeatedId).toBe(ticketId);
  expect((await user.api.get(`/tickets/${ticketId}`)).body).toMatchObject({
    topic: 'data_deletion',
    messages: [],
  });

  await agent.api.post(`/staff/tickets/${ticketId}/change-status`, {
    status: 'closed',
  });
  expect((await eraseData(ticketId)).status).toBe(409);
  expect((await user.api.get('/profile')).body.deletionRequest).toBeNull();

  expect((await eraseData(await requestDeletion(user))).status).toBe(200);
});

test('a user without a contract can be erased', async () => {
  const user = await backend.createSubscriber({ isLinked: false });

  await eraseData(await requestDeletion(user));

  expect(await findValues([user.userId])).toEqual([]);
});
