import { expect, test } from 'vitest';
import { RELAY_CREDENTIALS } from '../../../../dev/fakes/FakeRelayServer';
import { createFakeDoor } from '../../../../dev/seed/doors';
import { getContractAddress } from '../../../../dev/seed/staff';
import {
  createDeviceBody,
  createTestPass,
  getBarrier,
  getIntercom,
  listOpenedDoorIds,
} from '../../../../dev/testing/doors';
import { signIn } from '../../../../dev/testing/signIn';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { entrances } from '../addresses/tables';
import { assignFlat } from '../contracts/queries';
import { prepareDoorQueries } from './queries';
import { intercoms } from './tables';

const backend = await startTestBackend({ DOOR_COMMANDS_PER_MINUTE: '6' });
const { database } = backend.context;

const openDoor = ({ api }, doorId, headers?) =>
  api.post(`/doors/${doorId}/open`, undefined, headers);
const listLogRows = ({ contractId }) =>
  backend.runSql(
    'select * from door_commands where contract_id = $1 order by id',
    [contractId],
  );

async function addEntrance({ contractId }, name, isShared) {
  const { buildingId } = await getContractAddress(database, contractId);
  const [entrance] = await database
    .insert(entrances)
    .values({ buildingId, name })
    .returning();
  const door = createFakeDoor(backend, `Entrance ${name}`, 'akuvox');
  await database.insert(intercoms).values({
    ...door,
    doorId: door.id,
    entranceId: entrance.id,
    buildingId,
    isShared,
  });
  return door.id;
}

test.each([
  ['none', 'opened', 1],
  ['error', 'failed', 0],
  ['timeout', 'unconfirmed', 1],
])(
  'the fault %s gives and logs %s',
  async (faultMode, result, commandCount) => {
    const subscriber = await backend.createSubscriber();
    const { doorId } = await getIntercom(subscriber);
    await backend.control.put('/faults/door', { mode: faultMode });

    expect(await openDoor(subscriber, doorId)).toMatchObject({
      status: 200,
      body: { result },
    });
    expect(await listOpenedDoorIds(backend, subscriber)).toHaveLength(
      commandCount,
    );
    expect(await listLogRows(subscriber)).toMatchObject([
      { user_id: subscriber.userId, door_id: doorId, source: 'app', result },
    ]);
  },
);

test('the fourth of six entrances fires only the fourth relay', async () => {
  const subscriber = await backend.createSubscriber();
  for (const name of ['10', '4', '2', '5', '3']) {
    await addEntrance(subscriber, name, true);
  }
  const { items } = (await subscriber.api.get('/intercoms')).body;
  await openDoor(subscriber, items[3].doorId);

  expect(items).toHaveLength(6);
  expect(items[3].name).toBe('Entrance 4');
  expect(await listOpenedDoorIds(backend, subscriber)).toEqual([
    items[3].doorId,
  ]);
});

test("another entrance's door is refused unless it is shared", async () => {
  const subscriber = await backend.createSubscriber();
  const doorId = await addEntrance(subscriber, '2', false);
  expect((await subscriber.api.get('/intercoms')).body.items).toHaveLength(1);
  expect((await openDoor(subscriber, doorId)).status).toBe(404);
  expect(backend.fakes.door.listCommands([doorId])).toEqual([]);
});

test('a contract without a flat has no doors', async () => {
  const subscriber = await backend.createSubscriber();
  const { doorId } = await getIntercom(subscriber);
  await assignFlat(database, subscriber.contractId, null);
  expect((await subscriber.api.get('/barriers')).body.items).toEqual([]);
  expect((await openDoor(subscriber, doorId)).status).toBe(404);
});

test('debt, suspension and outages of billing and media block nothing', async () => {
  const subscriber = await backend.createSubscriber({ balance: -9000 });
  await backend.runSql(
    `update services set status = 'suspended' where contract_id = $1`,
    [subscriber.contractId],
  );
  backend.fakes.billing.faultMode = 'timeout';
  backend.fakes.media.faultMode = 'timeout';

  await openDoor(subscriber, (await getIntercom(subscriber)).doorId);
  await subscriber.api.post(
    `/barriers/${(await getBarrier(subscriber)).id}/open`,
  );

  expect(await listLogRows(subscriber)).toMatchObject([
    { door_kind: 'intercom', result: 'opened' },
    { door_kind: 'barrier', result: 'opened' },
  ]);
});

test("a second contract's door opens, and is logged under that contract", async () => {
  const first = await backend.createSubscriber();
  const { contractId } = await backend.createSubscriber({ phone: first.phone });
  const [{ doorId }] = (
    await first.api.get(`/intercoms?contractId=${contractId}`)
  ).body.items;

  expect(
    (
      await first.api.post(`/doors/${doorId}/open`, {
        contractId: first.contractId,
      })
    ).status,
  ).toBe(404);
  await openDoor(first, doorId);
  expect(await listLogRows({ contractId })).toMatchObject([
    { result: 'opened' },
  ]);
});

test('password and phone sign-in give the same doors and passes', async () => {
  const subscriber = await backend.createSubscriber();
  const { contractNumber, password, phone } = subscriber;
  await createTestPass(subscriber);
  const passwordApi = await signIn(backend, { contractNumber, password });
  await backend.api.post('/auth/code', { phone });
  const phoneApi = await signIn(backend, {
    phone,
    code: await backend.readSmsCode(phone),
  });

  for (const path of ['/intercoms', '/barriers', '/passes']) {
    const { body } = await passwordApi.get(path);
    expect(body.items).toHaveLength(1);
    expect((await phoneApi.get(path)).body).toEqual(body);
  }
});

test('concurrent repeats of an Idempotency-Key fire the relay once', async () => {
  const subscriber = await backend.createSubscriber();
  const { doorId } = await getIntercom(subscriber);
  const responses = await Promise.all(
    Array.from({ length: 5 }, () =>
      openDoor(subscriber, doorId, { 'idempotency-key': 'key-1' }),
    ),
  );
  expect(responses.map(({ body }) => body.result)).toEqual(
    Array(5).fill('opened'),
  );
  expect(await listOpenedDoorIds(backend, subscriber)).toEqual([doorId]);
});

test('concurrent commands are each logged with their own result', async () => {
  const subscriber = await backend.createSubscriber();
  const expectedResults = {};
  for (const [index, result] of [
    'failed',
    'opened',
    'opened',
    'failed',
    'opened',
  ].entries()) {
    const doorId = await addEntrance(subscriber, `B${index}`, true);
    expectedResults[doorId] = result;
    if (result === 'failed') {
      backend.fakes.door.refusingDeviceIds.add(doorId);
    }
  }
  await Promise.all(
    Object.keys(expectedResults).map(doorId =>
      openDoor(subscriber, doorId, { 'idempotency-key': doorId }),
    ),
  );

  const rows = await listLogRows(subscriber);
  expect(
    Object.fromEntries(rows.map(row => [row.door_id, row.result])),
  ).toEqual(expectedResults);
});

test("a lookup batched with the resident's gives another user no door", async () => {
  const resident = await backend.createSubscriber();
  const otherUser = await backend.createSubscriber();
  const { doorId } = await getIntercom(resident);
  const { findPermittedDoor } = prepareDoorQueries(database);
  const doors = await Promise.all(
    [resident, otherUser].map(({ userId }) =>
      findPermittedDoor({ kind: 'intercom', doorId, userId }),
    ),
  );
  expect(doors.map(door => door?.id)).toEqual([doorId, undefined]);
});

test('the rate limit applies to each user separately', async () => {
  const subscriber = await backend.createSubscriber();
  const member = await backend.createHouseholdUser(subscriber, 'member');
  const { doorId } = await getIntercom(subscriber);
  const responses = await Promise.all(
    Array.from({ length: 8 }, () => openDoor(subscriber, doorId)),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
  expect(await listOpenedDoorIds(backend, subscriber)).toHaveLength(6);
  expect((await openDoor(member, doorId)).body.result).toBe('opened');
});

async function addPanel() {
  const subscriber = await backend.createSubscriber();
  const { api } = await backend.createStaff('admin');
  const { entranceId } = await getContractAddress(
    database,
    subscriber.contractId,
  );
  const { body: panel } = await api.post('/staff/intercoms', {
    ...createDeviceBody(backend),
    entranceId,
  });
  const updatePanel = changes =>
    api.put(`/staff/intercoms/${panel.id}`, { ...panel, ...changes });
  return { subscriber, panel, updatePanel };
}

test('a device password outlasts an update and is never readable', async () => {
  const { subscriber, panel, updatePanel } = await addPanel();
  const { body } = await updatePanel({ name: 'Back door', password: null });

  expect(body.name).toBe('Back door');
  expect((await openDoor(subscriber, panel.doorId)).body.result).toBe('opened');
  expect(JSON.stringify([panel, body])).not.toMatch(/password/i);
  expect(
    JSON.stringify([
      await backend.runSql('table intercoms'),
      await backend.runSql('table audit_entries'),
      backend.logLines,
    ]),
  ).not.toContain(RELAY_CREDENTIALS.password);
});

test('invalid device settings are refused at their field', async () => {
  const { panel, updatePanel } = await addPanel();
  for (const [changes, field] of [
    [{ url: `${panel.url}-2` }, 'password'],
    [{ url: panel.url.replace('//', '//admin:secret@') }, 'url'],
    [{ url: panel.url.replace('http', 'ftp') }, 'url'],
    [{ url: `${panel.url}\u0000` }, 'url'],
    [{ username: 'admin"' }, 'username'],
    [{ model: 'beward', relayNumber: 3 }, 'relayNumber'],
    [{ entranceId: panel.id }, 'entranceId'],
  ]) {
    expect(
      (await updatePanel(changes)).body.errors?.[0].field,
      JSON.stringify(changes),
    ).toBe(field);
  }
});

test('a password that cannot be decrypted gives `failed`', async () => {
  const subscriber = await backend.createSubscriber();
  const { doorId } = await getIntercom(subscriber);
  await backend.runSql(
    'update intercoms set encrypted_password = reverse(encrypted_password) where door_id = $1',
    [doorId],
  );
  expect((await openDoor(subscriber, doorId)).body.result).toBe('failed');
  expect(backend.logLines.join()).toContain('another SECRET_KEY');
});
