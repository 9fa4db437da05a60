import { expect, test } from 'vitest';
import {
  backdateCall,
  listLoggedCalls,
  ringFlat,
} from '../../../../dev/testing/calls';
import { holdLocks } from '../../../../dev/testing/databaseLocks';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { advanceCall } from './transitions';

const backend = await startTestBackend();

async function createForwardingSubscriber() {
  const subscriber = await backend.createSubscriber();
  await subscriber.api.put('/call-forwarding', { enabled: true });
  return subscriber;
}

/** Returns the call's state once the forwarding delay has passed. */
async function getStateAfterDelay(call) {
  await backdateCall(backend, call, 5);
  return (await advanceCall(backend.context, call.id)).state;
}

test('forwards a call that no device shows to the phones of those who asked for it', async () => {
  const owner = await backend.createSubscriber();
  const member = await backend.createHouseholdUser(owner, 'access_only');
  const { body } = await member.api.put('/call-forwarding', {
    enabled: true,
    phone: '+79990000000',
  });
  expect(body).toEqual({ enabled: true, phone: member.phone, doorCode: '5' });
  expect((await owner.api.get('/call-forwarding')).body.enabled).toBe(false);
  const call = await ringFlat(owner, backend);

  expect(await getStateAfterDelay(call)).toBe('ended');
  await expect
    .poll(() => backend.callGateway.listCommands(call.id))
    .toEqual([`forward:${member.phone}`]);
  expect(await listLoggedCalls(owner)).toMatchObject([{ isForwarded: true }]);
  expect((await owner.api.get('/notifications')).body.items).toMatchObject([
    { title: 'Intercom call forwarded to a phone: Entrance 1' },
  ]);
});

test('does not forward a call that a device shows', async () => {
  const owner = await backend.createSubscriber();
  const call = await ringFlat(owner, backend);
  await owner.api.post(`${call.path}/present`);
  await owner.api.put('/call-forwarding', { enabled: true });

  expect(await getStateAfterDelay(call)).toBe('ringing');
});

test('does not forward after the setting is turned off', async () => {
  const owner = await createForwardingSubscriber();
  await owner.api.put('/call-forwarding', { enabled: false });

  expect(await getStateAfterDelay(await ringFlat(owner, backend))).toBe(
    'ringing',
  );
});

test('does not forward to a user who has lost the contract', async () => {
  const { userId, contractId } = await createForwardingSubscriber();
  await backend.runSql('delete from contract_links where user_id = $1', [
    userId,
  ]);
  const { body: call } = await backend.control.post('/calls', { contractId });

  expect(await getStateAfterDelay(call)).toBe('ringing');
});

test('neither rings nor forwards to a guest whose link has ended', async () => {
  const owner = await backend.createSubscriber();
  const guest = await backend.createHouseholdUser(owner, 'access_only');
  await guest.api.put('/call-forwarding', { enabled: true });
  const { contractId } = await backend.createSubscriber({ phone: guest.phone });
  const { events } = await openEventSocket(backend.apiUrl, guest.accessToken);
  const linkKey = [guest.userId, owner.contractId];
  const linkCondition = 'user_id = $1 and contract_id = $2';
  // The lock keeps the expiry job from deleting the link.
  const locks = await holdLocks(
    backend,
    `select from contract_links where ${linkCondition} for key share`,
    linkKey,
  );
  await backend.runSql(
    `update contract_links set ends_at = now() - interval '1 second' where ${linkCondition}`,
    linkKey,
  );

  expect(await getStateAfterDelay(await ringFlat(owner, backend))).toBe(
    'ringing',
  );

  // Events arrive in order, so a ring of the first call would precede this one.
  await backend.control.post('/calls', { contractId });
  await expect
    .poll(() => events.filter(({ type }) => type === 'call.ringing'))
    .toMatchObject([{ contractId }]);
  await locks.commit();
});
