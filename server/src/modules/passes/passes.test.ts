import { MAX_PASS_DURATION_MS } from '@domivo/domain';
import { expect, test } from 'vitest';
import { getContractAddress } from '../../../../dev/seed/staff';
import {
  createTestPass,
  getInstantAfterHours,
  PERMANENT_PASS,
} from '../../../../dev/testing/doors';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { runTransaction } from '../../database/connection';
import { flatAssignedHook } from '../contracts/flatHooks';
import { publishContractEvent } from '../contracts/links';
import { assignFlat } from '../contracts/queries';

const backend = await startTestBackend();
const { database, runHook } = backend.context;

const validFrom = getInstantAfterHours(1);
const addToStart = durationMs =>
  new Date(Date.parse(validFrom) + durationMs).toISOString();
const FUTURE_PASS = {
  kind: 'temporary',
  guestName: 'O’Brien <b>',
  validFrom,
  validTo: addToStart(MAX_PASS_DURATION_MS),
};

const listPasses = async ({ api }, query = '') =>
  (await api.get(`/passes?${query}`)).body;
const postPasses = ({ api }, passCount) =>
  Array.from({ length: passCount }, () => api.post('/passes', FUTURE_PASS));
const expirePass = ({ id }) =>
  backend.runSql(
    `update passes set valid_from = now() - interval '2 hours', valid_to = now() - interval '1 hour' where id = $1`,
    [id],
  );
const moveContract = ({ contractId }, flatId) =>
  runTransaction(database, async transaction => {
    await assignFlat(transaction, contractId, flatId);
    await runHook(transaction, flatAssignedHook, {
      contractIds: [contractId],
    });
  });

test('a pass is stored as parsed, once per Idempotency-Key', async () => {
  const subscriber = await backend.createSubscriber();
  const sendRequest = () =>
    subscriber.api.post(
      '/passes',
      { ...FUTURE_PASS, plate: 'а 123 вс 77' },
      { 'idempotency-key': 'key-1' },
    );
  const { body } = await sendRequest();
  await sendRequest();

  expect(body).toMatchObject({
    ...FUTURE_PASS,
    plate: 'A123BC77',
    status: 'active',
    code: expect.stringMatching(/^\d{6}$/),
  });
  expect((await listPasses(subscriber)).items).toEqual([body]);
});

test('an invalid pass is refused at its field and not created', async () => {
  const subscriber = await backend.createSubscriber();
  for (const [changes, field, code] of [
    [{ validTo: null }, 'validTo', 'required'],
    [{ validTo: validFrom }, 'validTo', 'pass_ends_before_start'],
    [{ validTo: addToStart(-1) }, 'validTo', 'pass_ends_before_start'],
    [
      { validTo: addToStart(MAX_PASS_DURATION_MS + 1) },
      'validTo',
      'pass_too_long',
    ],
    [
      {
        validFrom: getInstantAfterHours(-2),
        validTo: getInstantAfterHours(-1),
      },
      'validTo',
      'pass_ends_in_past',
    ],
    [{ validFrom: '0000-01-01T00:00:00Z' }, 'validFrom', 'invalid_value'],
    [{ guestName: ' \u0000', plate: ' ' }, 'guestName', 'pass_holder_required'],
    [{ plate: '=1+1' }, 'plate', 'plate_format'],
    [{ kind: 'permanent', validTo: null }, 'plate', 'pass_plate_required'],
    [PERMANENT_PASS, 'validTo', 'invalid_value'],
  ]) {
    const { body } = await subscriber.api.post('/passes', {
      ...FUTURE_PASS,
      ...changes,
    });
    expect(body.errors).toEqual([{ field, code }]);
  }
  expect((await listPasses(subscriber)).items).toEqual([]);
});

test('a pass for another complex is refused', async () => {
  const { complexId } = await createTestPass(await backend.createSubscriber());
  const { api } = await backend.createSubscriber();
  expect(
    (await api.post('/passes', { ...PERMANENT_PASS, complexId })).status,
  ).toBe(404);
});

test('ended passes follow the active ones across pages, and stay ended', async () => {
  const subscriber = await backend.createSubscriber();
  const permanentPass = await createTestPass(subscriber);
  const expiredPass = await createTestPass(subscriber, FUTURE_PASS);
  const revokedPass = await createTestPass(subscriber);
  await createTestPass(subscriber);
  await expirePass(expiredPass);
  for (const { id } of [revokedPass, revokedPass, expiredPass]) {
    expect((await subscriber.api.post(`/passes/${id}/revoke`)).status).toBe(
      200,
    );
  }

  const { nextCursor } = await listPasses(subscriber, 'limit=1');
  expect(
    (await listPasses(subscriber, `cursor=${nextCursor}`)).items,
  ).toMatchObject([
    { id: permanentPass.id, status: 'active', validTo: null },
    { id: revokedPass.id, status: 'revoked' },
    { id: expiredPass.id, status: 'expired' },
  ]);
});

test.each([
  ['contract', 25, 'pass_limit_reached'],
  ['complex', 20, 'complex_pass_limit_reached'],
])(
  'concurrent requests stay within the limit per %s',
  async (scope, expectedCount, code) => {
    const subscriber = await backend.createSubscriber();
    const neighbour = await backend.createSubscriber();
    const { complexId, flatId } = await getContractAddress(
      database,
      subscriber.contractId,
    );
    await assignFlat(database, neighbour.contractId, flatId);
    await backend.runSql(
      'update complexes set pass_limit_scope = $1 where id = $2',
      [scope, complexId],
    );

    const responses = await Promise.all([
      ...postPasses(neighbour, 5),
      ...postPasses(subscriber, 25),
    ]);

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(
      expectedCount,
    );
    expect(responses.filter(({ body }) => body.code === code)).toHaveLength(
      30 - expectedCount,
    );

    const [firstPass, secondPass] = (await listPasses(subscriber)).items;
    await expirePass(firstPass);
    await subscriber.api.post(`/passes/${secondPass.id}/revoke`);
    const laterResponses = await Promise.all(postPasses(subscriber, 3));
    expect(laterResponses.map(({ status }) => status).sort()).toEqual([
      201, 201, 409,
    ]);
  },
);

test('only leaving the complex revokes the passes of a moved contract', async () => {
  const subscriber = await backend.createSubscriber();
  const { flatId } = await getContractAddress(database, subscriber.contractId);
  await createTestPass(subscriber);

  await moveContract(subscriber, flatId);
  expect((await listPasses(subscriber)).items[0].status).toBe('active');
  await moveContract(subscriber, null);
  expect((await listPasses(subscriber)).items[0].status).toBe('revoked');
  expect((await subscriber.api.post('/passes', PERMANENT_PASS)).body.code).toBe(
    'passes_unavailable',
  );
});

test('creating and revoking a pass send an event to the users who can see it', async () => {
  const owner = await backend.createSubscriber();
  const { contractId } = owner;
  const [memberEvents, guestEvents] = await Promise.all(
    ['member', 'access_only'].map(async role => {
      const { accessToken } = await backend.createHouseholdUser(owner, role);
      return (await openEventSocket(backend.apiUrl, accessToken)).events;
    }),
  );

  const { id } = await createTestPass(owner);
  await owner.api.post(`/passes/${id}/revoke`);
  await owner.api.post(`/passes/${id}/revoke`);

  // Events arrive in order, so this one follows every `pass.updated`.
  const lastEvent = { type: 'contract.updated', contractId };
  await publishContractEvent(database, 'doors', lastEvent);
  await expect
    .poll(() => [memberEvents.at(-1), guestEvents.at(-1)])
    .toEqual([lastEvent, lastEvent]);
  const expectedEvent = { type: 'pass.updated', contractId };
  expect(memberEvents.filter(({ type }) => type === 'pass.updated')).toEqual([
    expectedEvent,
    expectedEvent,
  ]);
  expect(guestEvents).not.toContainEqual(expectedEvent);
});
