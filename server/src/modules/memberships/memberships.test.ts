import { expect, test } from 'vitest';
import {
  confirmMembership,
  createMeter,
  createNotice,
  issueCode,
  MANAGEMENT_REQUEST_BODY,
  registerResident,
} from '../../../../dev/testing/complex';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { uploadPhoto } from '../../../../dev/testing/photos';
import { getWrongCode, signIn } from '../../../../dev/testing/signIn';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();
const admin = await backend.createStaff('admin');

const postRegistration = ({ api }, code, flat = '12') =>
  api.post('/complex/membership', { flat, code });
const getState = async ({ api }) => (await api.get('/complex')).body;
const moveContract = ({ contractId }, flatId) =>
  admin.api.post(`/staff/flat-assignments/${contractId}`, { flatId });

test.each(['an unconnected building', 'no flat'])(
  'with %s, a request reaches staff once and registration is refused',
  async situation => {
    const resident = await backend.createSubscriber({
      isBuildingConnected: situation === 'no flat',
      isCameraAssigned: false,
    });
    if (situation === 'no flat') {
      await moveContract(resident, null);
    }
    expect(await getState(resident)).toMatchObject({
      complex: null,
      connectionRequestedAt: null,
    });
    expect((await postRegistration(resident)).body.code).toBe(
      'building_not_connected',
    );

    await Promise.all(
      [1, 2, 3].map(() => resident.api.post('/complex/connection-request')),
    );
    const { body } = await admin.api.get(
      `/staff/service-requests?q=${resident.contractNumber}`,
    );
    expect(body.items).toMatchObject([
      { createdAt: (await getState(resident)).connectionRequestedAt },
    ]);
  },
);

test.each([
  ['12A', ['12a', '12 А', '12-а'], '12'],
  ['12/1', ['12/1', '12 / 1'], '121'],
])(
  'flat %s is registered as %j, and not as %s',
  async (number, spellings, otherNumber) => {
    const resident = await backend.createSubscriber();
    await backend.runSql('update flats set number = $1 where id = $2', [
      number,
      (await backend.getAddress(resident)).flatId,
    ]);
    expect(
      (await postRegistration(resident, '', otherNumber)).body.errors,
    ).toEqual([{ field: 'flat', code: 'flat_mismatch' }]);
    for (const flat of spellings) {
      expect(
        (await postRegistration(resident, '', flat)).body.membership,
      ).toMatchObject({
        flat: number,
        status: 'pending',
      });
    }
  },
);

test('a code works once, for its own flat, and is stored and logged nowhere', async () => {
  const resident = await backend.createSubscriber();
  const code = await issueCode(resident, backend);
  const storedRows = await backend.runSql(
    'select code_hash from verification_codes union select details::text from audit_entries',
  );
  expect(JSON.stringify(storedRows)).not.toContain(code);
  const neighbour = await backend.createSubscriber();
  expect((await postRegistration(neighbour, code)).body.code).toBe(
    'invalid_code',
  );

  const typedCode = `${code.slice(0, 3)}-${code.slice(3)}`;
  const responses = await Promise.all(
    [1, 2, 3].map(() => postRegistration(resident, typedCode)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  expect((await postRegistration(resident)).body.membership.status).toBe(
    'confirmed',
  );
});

test.each([
  [4, '6 days 23 hours', 200],
  [5, '0', 400],
  [0, '7 days 1 second', 400],
])(
  'after %i wrong attempts and %s, the right code gets %i',
  async (attemptCount, age, expectedStatus) => {
    const resident = await backend.createSubscriber();
    const code = await issueCode(resident, backend);
    await Promise.all(
      Array.from({ length: attemptCount }, () =>
        postRegistration(resident, getWrongCode(code)),
      ),
    );
    await backend.runSql(
      'update verification_codes set expires_at = expires_at - $1::interval',
      [age],
    );
    expect((await getState(resident)).membership).toBeNull();
    expect((await postRegistration(resident, code)).status).toBe(
      expectedStatus,
    );
  },
);

test('every action needs an approved membership, and the resident hears of each decision', async () => {
  const resident = await backend.createSubscriber();
  const dispatcher = await backend.createStaff('dispatcher', resident);
  const meterId = await createMeter(resident, backend);
  const noticeId = await createNotice(resident, backend);
  const listOutcomes = async () => {
    const responses = await Promise.all([
      resident.api.get('/complex/requests'),
      resident.api.post('/complex/requests', MANAGEMENT_REQUEST_BODY),
      resident.api.get('/notices'),
      resident.api.get(`/notices/${noticeId}`),
      resident.api.get('/meters'),
      resident.api.get(`/meters/${meterId}`),
      resident.api.post(`/meters/${meterId}/readings`, { value: 121 }),
    ]);
    return [...new Set(responses.map(({ body }) => body.code ?? 'success'))];
  };
  const path = `/staff/memberships/${await registerResident(resident)}`;
  expect(await listOutcomes()).toEqual(['membership_required']);

  const { events } = await openEventSocket(
    backend.apiUrl,
    resident.accessToken,
  );
  await dispatcher.api.post(`${path}/approve`);
  await dispatcher.api.post(`${path}/approve`);
  await expect
    .poll(() => events.map(event => event.type))
    .toContain('complex.updated');
  expect(await listOutcomes()).toEqual(['success']);

  await dispatcher.api.post(`${path}/end`);
  expect(await listOutcomes()).toEqual(['membership_required']);
  expect((await resident.api.get('/notifications')).body.items).toMatchObject([
    { title: 'The management company closed your access to My Complex' },
    { title: 'Your flat is confirmed in My Complex' },
  ]);
});

test('the password user shares the membership of the phone user', async () => {
  const resident = await backend.createSubscriber();
  const id = await confirmMembership(resident, backend);
  const { contractNumber, password } = resident;
  const api = await signIn(backend, { contractNumber, password });
  expect((await getState({ api })).membership).toMatchObject({
    id,
    status: 'confirmed',
  });
});

test('moving the contract ends the membership, also if it moves back', async () => {
  const resident = await backend.createSubscriber({ isCameraAssigned: false });
  const { flatId } = await backend.getAddress(resident);
  await confirmMembership(resident, backend);
  await moveContract(resident, flatId);
  expect((await getState(resident)).membership).not.toBeNull();

  const neighbour = await backend.createSubscriber();
  await moveContract(resident, (await backend.getAddress(neighbour)).flatId);
  await moveContract(resident, flatId);
  expect((await getState(resident)).membership).toBeNull();
});

test('closing the contract ends the membership', async () => {
  const resident = await backend.createSubscriber();
  const id = await confirmMembership(resident, backend);
  backend.fakes.billing.store.updateAccount(resident.accountId, {
    isClosed: true,
  });
  await resident.api.post('/contracts/synchronize');
  expect((await admin.api.get(`/staff/memberships/${id}`)).status).toBe(404);
});

test('disconnecting the building suspends its memberships', async () => {
  const resident = await backend.createSubscriber();
  await confirmMembership(resident, backend);
  await backend.runSql(
    'update buildings set is_connected = false where id = $1',
    [(await backend.getAddress(resident)).buildingId],
  );
  expect((await getState(resident)).complex).toBeNull();
  expect((await resident.api.get('/notices')).status).toBe(403);
});

test("a request reaches the dispatcher and Requests, and never the flat's next resident", async () => {
  const resident = await backend.createSubscriber({ isCameraAssigned: false });
  const { flatId } = await backend.getAddress(resident);
  const dispatcher = await backend.createStaff('dispatcher', resident);
  await confirmMembership(resident, backend);
  const photoUrls = [(await uploadPhoto(resident.api)).url];
  const { body } = await resident.api.post('/complex/requests', {
    ...MANAGEMENT_REQUEST_BODY,
    photoUrls,
  });
  const path = `/staff/management-requests/${body.id}`;
  await dispatcher.api.post(`${path}/change-status`, { status: 'in_progress' });
  expect((await dispatcher.api.get(`${path}/thread`)).body).toMatchObject({
    photoUrls: [expect.any(String)],
    history: [{ status: 'new' }, { status: 'in_progress' }],
  });

  const successor = await backend.createSubscriber({ isCameraAssigned: false });
  await moveContract(successor, flatId);
  await confirmMembership(successor, backend);
  for (const listPath of ['/requests', '/complex/requests']) {
    expect((await resident.api.get(listPath)).body.items).toMatchObject([
      { id: body.id, type: 'management', status: 'in_progress' },
    ]);
    expect((await successor.api.get(listPath)).body.items).toEqual([]);
  }
  expect((await successor.api.get(`/requests/${body.id}`)).status).toBe(404);

  await moveContract(resident, null);
  expect((await dispatcher.api.get(path)).body.isCancelled).toBe(true);
});
