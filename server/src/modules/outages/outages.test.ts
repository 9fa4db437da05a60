import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { listInbox } from '../../../../dev/testing/notifications';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { announceOutage } from './announcement';

const backend = await startTestBackend();
const agent = await backend.createStaff('agent');
const ESTIMATE = { expectedEndAt: '2099-01-01T10:00:00.000Z', note: 'Cable' };

const listOutages = async ({ api }) => (await api.get('/home')).body.outages;
const listTitles = async user =>
  (await listInbox(user)).map(item => item.title);

test('an outage reaches the users of its services in its buildings, until it ends', async () => {
  const owner = await backend.createSubscriber();
  const guest = await backend.createHouseholdUser(owner, 'access_only');
  const ownerWithoutTv = await backend.createSubscriber();
  const otherSubscriber = await backend.createSubscriber();
  await backend.runSql(
    "update services set status = 'terminated' where contract_id = $1 and kind = 'tv'",
    [ownerWithoutTv.contractId],
  );
  const { buildingId } = await backend.getAddress(owner);
  const { body } = await agent.api.post('/staff/outages', {
    ...ESTIMATE,
    serviceKinds: ['tv', 'tv'],
    buildingIds: [
      buildingId,
      buildingId,
      (await backend.getAddress(ownerWithoutTv)).buildingId,
    ],
  });
  const path = `/staff/outages/${body.id}`;
  expect(body.addresses).toHaveLength(2);

  await expect.poll(() => listTitles(owner)).toHaveLength(1);
  expect(await listOutages(owner)).toEqual([
    { ...ESTIMATE, id: body.id, serviceKinds: ['tv'] },
  ]);
  const unaffectedUsers = [guest, ownerWithoutTv, otherSubscriber];
  expect((await Promise.all(unaffectedUsers.map(listOutages))).flat()).toEqual(
    [],
  );

  const update = { expectedEndAt: '2099-01-02T10:00:00.000Z', note: null };
  await agent.api.post(`${path}/update`, update);
  expect(await listOutages(owner)).toMatchObject([update]);

  expect((await agent.api.post(`${path}/end`, {})).body.status).toBe('ended');
  expect((await agent.api.post(`${path}/end`, {})).body.code).toBe(
    'outage_ended',
  );
  expect(await listOutages(owner)).toEqual([]);
  await expect.poll(() => listTitles(owner)).toHaveLength(2);
  await announceOutage(backend.context, { outageId: body.id, buildingId });
  expect(await listTitles(owner)).toEqual([
    'The outage is over: TV',
    'Outage in your building: TV',
  ]);
  expect((await Promise.all(unaffectedUsers.map(listInbox))).flat()).toEqual(
    [],
  );
});

test('an access_only user sees the door services of an outage', async () => {
  const owner = await backend.createSubscriber();
  const guest = await backend.createHouseholdUser(owner, 'access_only');
  await agent.api.post('/staff/outages', {
    ...ESTIMATE,
    serviceKinds: ['intercom', 'internet'],
    buildingIds: [(await backend.getAddress(owner)).buildingId],
  });
  await expect
    .poll(() => listOutages(guest))
    .toMatchObject([{ serviceKinds: ['intercom'] }]);
});

test.each([
  ['buildingIds', [], 'required'],
  ['buildingIds', [randomUUID()], 'invalid_value'],
  ['serviceKinds', [], 'required'],
  ['expectedEndAt', '2020-01-01T00:00:00Z', 'time_in_past'],
])('%s=%j is refused with %s', async (field, value, code) => {
  const { buildingId } = await backend.getAddress(
    await backend.createSubscriber(),
  );
  const { body } = await agent.api.post('/staff/outages', {
    ...ESTIMATE,
    serviceKinds: ['tv'],
    buildingIds: [buildingId],
    [field]: value,
  });
  expect(body.errors).toEqual([{ field, code }]);
});
