import { expect, test } from 'vitest';
import {
  confirmMembership,
  createMeter,
  MANAGEMENT_REQUEST_BODY,
} from '../../../../dev/testing/complex';
import { holdLocks } from '../../../../dev/testing/databaseLocks';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();

async function createMember() {
  const resident = await backend.createSubscriber({ isCameraAssigned: false });
  await confirmMembership(resident, backend);
  return resident;
}

async function moveIntoFlat(resident, { flatId }) {
  const { api } = await backend.createStaff('admin');
  await api.post(`/staff/flat-assignments/${resident.contractId}`, { flatId });
}

test("a dispatcher does not learn a former resident's new address", async () => {
  const resident = await createMember();
  const { api } = await backend.createStaff('dispatcher', resident);
  await resident.api.post('/complex/requests', MANAGEMENT_REQUEST_BODY);
  const listAddresses = async (query = '') =>
    (await api.get(`/staff/management-requests?q=${query}`)).body.items.map(
      item => item.address,
    );
  expect(await listAddresses('Sadovaya')).toEqual([
    expect.stringContaining('Sadovaya'),
  ]);

  await moveIntoFlat(
    resident,
    await backend.getAddress(await backend.createSubscriber()),
  );
  backend.fakes.billing.store.updateAccount(resident.accountId, {
    address: '7 Rechnaya Street, flat 12',
  });
  await resident.api.post('/contracts/synchronize');

  expect(await listAddresses()).toEqual([null]);
  expect(await listAddresses('Rechnaya')).toEqual([]);
});

test('nothing is filed for a flat whose membership is ending', async () => {
  const resident = await createMember();
  const meterId = await createMeter(resident, backend);
  const locks = await holdLocks(
    backend,
    'delete from memberships where contract_id = $1',
    [resident.contractId],
  );

  const responses = Promise.all([
    resident.api.post('/complex/requests', MANAGEMENT_REQUEST_BODY),
    resident.api.post(`/meters/${meterId}/readings`, { value: 121 }),
  ]);
  await Promise.race([responses, locks.waitUntilBlocking(2)]);
  await locks.commit();

  expect((await responses).map(({ body }) => body.code)).toEqual([
    'membership_required',
    'membership_required',
  ]);
});
