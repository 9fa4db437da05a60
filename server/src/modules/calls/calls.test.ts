import { expect, onTestFinished, test } from 'vitest';
import { startBackend } from '../../../../dev/startBackend';
import { createApiClient } from '../../../../dev/testing/apiClient';
import {
  backdateCall,
  listLoggedCalls,
  ringFlat,
  TERMINATE_LEADER_SQL,
} from '../../../../dev/testing/calls';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { createTestDatabase } from '../../../../dev/testing/testDatabase';
import { createServer } from '../../createServer';
import { assignFlat, getContract } from '../contracts/queries';

const backend = await startTestBackend();
const { callGateway, context } = backend;

async function startCall() {
  const owner = await backend.createSubscriber();
  return { owner, call: await ringFlat(owner, backend) };
}

async function getCall({ api }, { path }) {
  return (await api.get(path)).body;
}

async function listCallNotifications({ api }) {
  const { body } = await api.get('/notifications');
  return body.items.filter(item => item.kind === 'intercom_call');
}

function expectCommands({ id }, expectedCommands) {
  return expect
    .poll(() => callGateway.listCommands(id))
    .toEqual(expectedCommands);
}

async function createFlatmate(resident) {
  const flatmate = await backend.createSubscriber();
  const { flatId } = await getContract(context.database, resident.contractId);
  await assignFlat(context.database, flatmate.contractId, flatId);
  return flatmate;
}

test('rings every user of every contract of the flat, and no neighbour', async () => {
  const owner = await backend.createSubscriber({ balance: -350 });
  const residents = [
    owner,
    await backend.createHouseholdUser(owner, 'access_only'),
    await createFlatmate(owner),
  ];
  const neighbour = await backend.createSubscriber();
  const [neighbourSocket, ...sockets] = await Promise.all(
    [neighbour, ...residents].map(user =>
      openEventSocket(backend.apiUrl, user.accessToken),
    ),
  );
  backend.fakes.billing.faultMode = 'error';

  const call = await ringFlat(owner, backend);

  expect(call).toMatchObject({
    state: 'ringing',
    doorOpened: false,
    iceServers: [],
  });
  expect(call.offerSdp.match(/^a=candidate:.*/gm)).toSatisfy(lines =>
    lines.every(line => line.includes(' 127.0.0.1 ')),
  );
  for (const [index, { contractId }] of residents.entries()) {
    await expect
      .poll(() => sockets[index].events)
      .toContainEqual({ type: 'call.ringing', contractId, callId: call.id });
  }
  expect(neighbourSocket.events).toEqual([{ type: 'ready' }]);
});

test('a device that connects during a ring also rings', async () => {
  const { owner, call } = await startCall();
  const { events } = await openEventSocket(backend.apiUrl, owner.accessToken);

  await expect
    .poll(() => events)
    .toMatchObject([
      { type: 'ready' },
      { type: 'call.ringing', callId: call.id },
    ]);
});

test('the first of concurrent answers wins, and only its device can hang up', async () => {
  const owner = await backend.createSubscriber();
  const users = [owner, await backend.createHouseholdUser(owner, 'member')];
  const call = await ringFlat(owner, backend);

  const responses = await Promise.all(
    users.map(({ api }, index) =>
      api.post(`${call.path}/answer`, {
        sdp: call.answer.sdp.replace('s=-', `s=${index}`),
      }),
    ),
  );

  const statuses = responses.map(({ status }) => status);
  expect(statuses.toSorted()).toEqual([204, 409]);
  await expectCommands(call, ['accept']);
  await users[statuses.indexOf(409)].api.post(`${call.path}/hang-up`);
  expect(await getCall(owner, call)).toMatchObject({
    state: 'answered',
    offerSdp: null,
  });
  await users[statuses.indexOf(204)].api.post(`${call.path}/hang-up`);
  expect((await getCall(owner, call)).state).toBe('ended');
  await expectCommands(call, ['accept', 'end:unanswered']);
  expect(await listCallNotifications(owner)).toEqual([]);
});

test('a decline silences one user, and the last signed-in user declines the call', async () => {
  const owner = await backend.createSubscriber();
  const member = await backend.createHouseholdUser(owner, 'member');
  const { refreshToken } = await backend.createHouseholdUser(owner, 'member');
  await backend.api.post('/auth/sign-out', { refreshToken });
  const call = await ringFlat(owner, backend);

  await owner.api.post(`${call.path}/decline`);
  expect(await getCall(owner, call)).toMatchObject({
    state: 'ringing',
    isDeclinedByUser: true,
  });
  expect((await getCall(member, call)).isDeclinedByUser).toBe(false);

  await member.api.post(`${call.path}/decline`);
  expect((await getCall(owner, call)).state).toBe('declined');
  await expectCommands(call, ['end:declined']);
});

test('after 30 s a call is missed, with one notification, and cannot be answered', async () => {
  const { owner, call } = await startCall();
  await backdateCall(backend, call, 45);

  expect(await getCall(owner, call)).toMatchObject({
    state: 'missed',
    remainingRingMs: 0,
  });
  expect(await listLoggedCalls(owner)).toMatchObject([
    { id: call.id, state: 'missed' },
  ]);
  for (const command of ['answer', 'preview']) {
    const { body } = await owner.api.post(
      `${call.path}/${command}`,
      call.answer,
    );
    expect(body.code).toBe('call_not_ringing');
  }
  await expectCommands(call, ['end:unanswered']);
  expect(await listCallNotifications(owner)).toMatchObject([
    { refId: call.id, title: 'Missed intercom call: Entrance 1' },
  ]);
});

test('a conversation ends after its maximum duration', async () => {
  const { owner, call } = await startCall();
  await owner.api.post(`${call.path}/answer`, call.answer);
  await expectCommands(call, ['accept']);
  await backdateCall(backend, call, 300);

  await expectCommands(call, ['accept', 'end:unanswered']);
});

test('a call that the visitor cancels is missed', async () => {
  const { owner, call } = await startCall();
  await callGateway.hangUpCall(call.id);

  await expect.poll(() => listCallNotifications(owner)).toHaveLength(1);
  expect((await getCall(owner, call)).state).toBe('missed');
});

test('only an acknowledged door command ends a ring as opened', async () => {
  const { owner, call } = await startCall();
  backend.fakes.door.faultMode = 'error';
  await owner.api.post(`/doors/${call.doorId}/open`);
  // Any command first applies what is due.
  await owner.api.post(`${call.path}/hang-up`);
  expect(await getCall(owner, call)).toMatchObject({
    state: 'ringing',
    doorOpened: false,
  });

  backend.fakes.door.faultMode = 'none';
  await owner.api.post(`/doors/${call.doorId}/open`);

  await expect
    .poll(() => getCall(owner, call))
    .toMatchObject({ state: 'ended', doorOpened: true });
  await expectCommands(call, ['end:unanswered']);
  expect(await listCallNotifications(owner)).toEqual([]);
});

test('a panel reaches a flat by its number, and no flat that it does not serve', async () => {
  const owner = await backend.createSubscriber();
  const [intercom] = (await owner.api.get('/intercoms')).body.items;

  for (const number of ['13', '*#', '\0']) {
    const id = await callGateway.dialNumber(intercom.id, number);
    await expectCommands({ id }, ['end:unknownNumber']);
  }
  const id = await callGateway.dialNumber(intercom.id, '012');
  await expect.poll(() => listLoggedCalls(owner)).toMatchObject([{ id }]);
});

test.each(['', 'text', 'v=0\r\n\0', 'v=0\r\n\ud800'])(
  'refuses the description %j',
  async sdp => {
    const { owner, call } = await startCall();

    expect((await owner.api.post(`${call.path}/answer`, { sdp })).status).toBe(
      400,
    );
    expect((await getCall(owner, call)).state).toBe('ringing');
  },
);

test('a new resident cannot read an earlier call', async () => {
  const { owner, call } = await startCall();
  const newResident = await createFlatmate(owner);

  expect(await listLoggedCalls(newResident)).toEqual([]);
  expect((await newResident.api.get(call.path)).status).toBe(404);
});

test('a call is answered through a process that does not hold the gateway', async () => {
  const server = await createServer(
    { ...context.config, PORT: 0, DATABASE_POOL_SIZE: 2 },
    context.logger,
    context,
  );
  onTestFinished(() => server.close());
  const { owner, call } = await startCall();
  const api = createApiClient(server.app.listeningOrigin, owner.accessToken);

  const { body } = await api.post(`${call.path}/preview`, call.previewOffer);
  expect(body.sdp).toContain('a=sendonly');
  await api.post(`${call.path}/answer`, call.answer);
  await expectCommands(call, ['accept']);
});

test('after the leader loses its lock, its calls end and new calls ring', async () => {
  const { owner, call } = await startCall();
  await backend.runSql(TERMINATE_LEADER_SQL);

  await expect.poll(() => listCallNotifications(owner)).toHaveLength(1);
  expect(callGateway.listCommands(call.id)).toEqual([]);
  await expect
    .poll(() => ringFlat(owner, backend))
    .toMatchObject({ state: 'ringing' });
});

test('a ring that a server restart interrupts is missed, with one notification', async () => {
  const database = await createTestDatabase();
  let instance = await startBackend({ databaseUrl: database.url });
  onTestFinished(async () => {
    await instance.close();
    await database.drop();
  });
  const control = createApiClient(instance.controlUrl);
  const { contractId, accessToken } = (await control.post('/subscribers', {}))
    .body;
  await control.post('/calls', { contractId });

  await instance.close();
  instance = await startBackend({ databaseUrl: database.url });

  const api = createApiClient(instance.apiUrl, accessToken);
  expect(await listLoggedCalls({ api })).toMatchObject([{ state: 'missed' }]);
  expect(await listCallNotifications({ api })).toHaveLength(1);
}, 90_000);
