// Triggers maintain copies that the staff lists read instead of joining.
import { expect, test } from 'vitest';
import {
  confirmMembership,
  createMeter,
} from '../../../../dev/testing/complex';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { runTransaction } from '../../database/connection';

const backend = await startTestBackend();
const { api } = await backend.createStaff('admin');

async function listItems(path) {
  return (await api.get(`/staff/${path}`)).body.items;
}

async function createResident() {
  const resident = await backend.createSubscriber();
  const { body } = await api.get(`/staff/subscribers/${resident.contractId}`);
  return { ...resident, flatId: body.flatId, buildingId: body.buildingId };
}

function waitForBlockedSession() {
  const listWaitingSessions = () =>
    backend.runSql(
      "select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'",
    );
  return expect.poll(listWaitingSessions).toHaveLength(1);
}

test('memberships and meters follow a change of their address and their contract', async () => {
  const resident = await createResident();
  const { contractId, flatId, buildingId } = resident;
  await confirmMembership(resident, backend);
  await createMeter(resident, backend);
  const { complexId } = (await api.get(`/staff/buildings/${buildingId}`)).body;

  for (const [table, id, column, field, value] of [
    ['complexes', complexId, 'name', 'complexName', 'Juniper'],
    ['buildings', buildingId, 'address', 'buildingAddress', 'Quayside'],
    ['contracts', contractId, 'number', 'contractNumber', 'ZK4410'],
    ['contracts', contractId, 'holder_name', 'holderName', 'Yusupova'],
    ['contracts', contractId, 'phone', 'phone', '+79995550142'],
  ]) {
    await backend.runSql(`update ${table} set ${column} = $1 where id = $2`, [
      value,
      id,
    ]);
    expect(
      await listItems(`memberships?q=${encodeURIComponent(value)}`),
    ).toMatchObject([{ contractId, [field]: value }]);
  }

  await backend.runSql("update flats set number = '731A' where id = $1", [
    flatId,
  ]);
  for (const name of ['memberships', 'meters']) {
    expect(await listItems(`${name}?flatNumber=731a`)).toMatchObject([
      { flatNumber: '731A', buildingAddress: 'Quayside' },
    ]);
  }
});

test('a membership that is created during a change of its building gets the new address', async () => {
  const { contractId, flatId, buildingId } = await createResident();
  let insertion;
  await runTransaction(backend.context.database, async ({ $client }) => {
    await $client.query(
      "update buildings set address = '5 New Street' where id = $1",
      [buildingId],
    );
    insertion = backend.runSql(
      "insert into memberships (contract_id, flat_id, status) values ($1, $2, 'pending')",
      [contractId, flatId],
    );
    await waitForBlockedSession();
  });
  await insertion;
  expect(await listItems(`memberships?buildingId=${buildingId}`)).toMatchObject(
    [{ buildingAddress: '5 New Street' }],
  );
});

test("a new membership does not wait for a change of its building's settings", async () => {
  const { contractId, flatId, buildingId } = await createResident();
  await runTransaction(backend.context.database, async ({ $client }) => {
    await $client.query(
      "update buildings set time_zone = 'Asia/Omsk' where id = $1",
      [buildingId],
    );
    expect(
      await backend.runSql(
        "insert into memberships (contract_id, flat_id, status) values ($1, $2, 'pending') returning building_id",
        [contractId, flatId],
      ),
    ).toEqual([{ building_id: buildingId }]);
  });
});

test('a rename that loses a deadlock is repeated', async () => {
  const resident = await createResident();
  const { contractId, buildingId } = resident;
  await confirmMembership(resident, backend);
  const path = `/staff/buildings/${buildingId}`;
  const { body: building } = await api.get(path);
  let rename;
  await runTransaction(backend.context.database, async ({ $client }) => {
    await $client.query(
      'select from memberships where contract_id = $1 for update',
      [contractId],
    );
    rename = api.put(path, { ...building, address: '6 New Street' });
    await waitForBlockedSession();
    await $client.query('select from buildings where id = $1 for update', [
      buildingId,
    ]);
    // PostgreSQL aborts this transaction instead if the rename has already waited for a second.
  }).catch(error => expect(error.code).toBe('40P01'));
  expect((await rename).status).toBe(200);
});

test('the list of unassigned cameras follows each assignment', async () => {
  const { cameraSerial, contractNumber } = await backend.createSubscriber();
  const [{ id }] = await listItems(`cameras?q=${cameraSerial}`);
  const isUnassigned = async () =>
    (await listItems('cameras?assignment=none')).some(item => item.id === id);

  expect(await isUnassigned()).toBe(false);
  await api.post(`/staff/cameras/${id}/unassign`);
  expect(await isUnassigned()).toBe(true);
  await api.post(`/staff/cameras/${id}/assign`, { contractNumber });
  expect(await isUnassigned()).toBe(false);
});
