import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { flatAssignedHook } from '../contracts/flatHooks';

const backend = await startTestBackend();
const { api } = await backend.createStaff('admin');

async function createResident() {
  const subscriber = await backend.createSubscriber({
    isCameraAssigned: false,
  });
  return { ...subscriber, ...(await backend.getAddress(subscriber)) };
}

test('a flat number is stored in one form and is unique in its building', async () => {
  const { entranceId } = await createResident();
  const addFlat = async number =>
    (await api.post('/staff/flats', { entranceId, number })).body;
  expect(await addFlat('12 А')).toMatchObject({ number: '12A' });
  expect((await addFlat('12-a')).errors).toEqual([
    { field: 'number', code: 'already_exists' },
  ]);
});

test('a range adds the missing flats, which page in numeric order', async () => {
  const { entranceId, buildingId } = await createResident();
  const addFlats = (firstNumber, lastNumber) =>
    api.post(`/staff/entrances/${entranceId}/add-flats`, {
      firstNumber,
      lastNumber,
    });
  expect((await addFlats(1, 1001)).status).toBe(400);
  expect((await addFlats(2, 1)).status).toBe(400);
  await addFlats(1, 25);

  const numbers = [];
  let cursor = '';
  do {
    const { body } = await api.get(
      `/staff/flats?buildingId=${buildingId}&limit=7&cursor=${cursor}`,
    );
    numbers.push(...body.items.map(flat => Number(flat.number)));
    cursor = body.nextCursor;
  } while (cursor);
  expect(numbers).toEqual(Array.from({ length: 25 }, (_, index) => index + 1));

  const { body } = await api.get(
    `/staff/flats?buildingId=${buildingId}&q=кв. 25`,
  );
  expect(body.items).toMatchObject([{ number: '25' }]);
});

test.each([
  ['cursor=WyJ4Il0.forged', 400],
  ['buildingId=1', 400],
  ['ids=1,2', 400],
  ['limit=201', 400],
  ['q=%00%25_%5C%27', 200],
])('the query %s gets %i', async (query, status) => {
  expect((await api.get(`/staff/flats?${query}`)).status).toBe(status);
});

test('a missing parent is a field error, and a parent in use is not deleted', async () => {
  const { complexId, flatId } = await createResident();
  const { body } = await api.post('/staff/buildings', {
    complexId: randomUUID(),
    address: '1 Polevaya Street',
  });
  expect(body.errors).toEqual([{ field: 'complexId', code: 'invalid_value' }]);
  for (const path of [`complexes/${complexId}`, `flats/${flatId}`]) {
    expect((await api.delete(`/staff/${path}`)).body).toMatchObject({
      status: 409,
      code: 'record_in_use',
    });
  }
});

test('a flat moves with its contracts to another entrance, but not to another building', async () => {
  const { flatId, buildingId, contractId } = await createResident();
  const moveFlat = entranceId =>
    api.put(`/staff/flats/${flatId}`, { entranceId, number: '12' });
  expect(
    (await moveFlat((await createResident()).entranceId)).body.errors,
  ).toEqual([{ field: 'entranceId', code: 'invalid_value' }]);

  const { id } = (
    await api.post('/staff/entrances', { buildingId, name: 'North' })
  ).body;
  await moveFlat(id);
  expect(
    await backend.runSql(
      'select entrance_id as id from contracts where id = $1',
      [contractId],
    ),
  ).toEqual([{ id }]);
});

test("a building's zone must be known, and becomes its contracts' zone", async () => {
  const resident = await createResident();
  const setZone = timeZone =>
    api.put(`/staff/buildings/${resident.buildingId}`, {
      address: '1 Polevaya Street',
      timeZone,
    });
  for (const timeZone of [
    'Mars/Olympus',
    '+03:00',
    'UTC+3',
    'CET',
    'posix/Asia/Omsk',
  ]) {
    expect((await setZone(timeZone)).body.errors, timeZone).toEqual([
      { field: 'timeZone', code: 'time_zone_unknown' },
    ]);
  }
  await setZone('asia/omsk');
  expect((await resident.api.get('/home')).body.contract).toMatchObject({
    timeZone: 'Asia/Omsk',
    utcOffsetMinutes: 360,
  });
});

test('an assignment is timed, announced and hooked once, however often it is sent', async () => {
  const resident = await createResident();
  const { contractId } = resident;
  const { flatId } = await createResident();
  const { events } = await openEventSocket(
    backend.apiUrl,
    resident.accessToken,
  );
  const hookSpy = vi.spyOn(backend.context, 'runHook');
  const readRecord = async () =>
    (await api.get(`/staff/subscribers/${contractId}`)).body;
  const assignFlat = id =>
    api.post(`/staff/flat-assignments/${contractId}`, { flatId: id });
  const initialRecord = await readRecord();
  expect((await assignFlat(randomUUID())).body.errors).toEqual([
    { field: 'flatId', code: 'invalid_value' },
  ]);

  await assignFlat(flatId);
  const record = await readRecord();
  expect(record.flatId).toBe(flatId);
  expect(record.flatAssignedAt > initialRecord.flatAssignedAt).toBe(true);
  await expect
    .poll(() => events)
    .toContainEqual({ type: 'contract.updated', contractId });

  await assignFlat(flatId.toUpperCase());
  expect(await readRecord()).toEqual(record);
  expect(
    hookSpy.mock.calls
      .filter(([, hook]) => hook === flatAssignedHook)
      .map(call => call[2]),
  ).toEqual([{ contractIds: [contractId] }]);

  await assignFlat(null);
  expect(await readRecord()).toMatchObject({ flatId: null, buildingId: null });
});

test('a contract with a private camera gets its first flat, and cannot leave it', async () => {
  const owner = await createResident();
  const neighbour = await createResident();
  const assignFlat = flatId =>
    api.post(`/staff/flat-assignments/${owner.contractId}`, { flatId });
  const [device] = (await api.get(`/staff/cameras?q=${owner.cameraSerial}`))
    .body.items;
  await assignFlat(null);
  await api.post(`/staff/cameras/${device.id}/assign`, {
    contractNumber: owner.contractNumber,
  });

  expect((await assignFlat(owner.flatId)).status).toBe(204);
  expect((await assignFlat(neighbour.flatId)).body.errors).toEqual([
    { field: 'flatId', code: 'contract_has_cameras' },
  ]);
  expect((await assignFlat(null)).body.code).toBe('contract_has_cameras');

  await api.post(`/staff/cameras/${device.id}/unassign`);
  expect((await assignFlat(neighbour.flatId)).status).toBe(204);
});
