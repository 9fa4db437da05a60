import { UNAUTHORIZED_CLOSE_CODE } from '@domivo/domain';
import { expect, test } from 'vitest';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { createCreditedPayment } from '../../../../dev/testing/payments';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { EVENT_CHANNEL } from '../events/channel';
import { RETRY_CLOSE_CODE } from './SocketRegistry';

const backend = await startTestBackend();
const openSocket = ({ accessToken }) =>
  openEventSocket(backend.apiUrl, accessToken);

test('billing events reach only the users with the billing permission', async () => {
  const owner = await backend.createSubscriber({ balance: -350 });
  const { contractId } = owner;
  const excludedSockets = [
    await openSocket(await backend.createHouseholdUser(owner, 'access_only')),
    await openSocket(await backend.createSubscriber()),
  ];
  const memberSocket = await openSocket(
    await backend.createHouseholdUser(owner, 'member'),
  );

  const payment = await createCreditedPayment(backend, owner);

  await expect
    .poll(() => memberSocket.events)
    .toContainEqual({ type: 'contract.updated', contractId });
  expect(memberSocket.events).toContainEqual({
    type: 'payment.updated',
    contractId,
    paymentId: payment.id,
  });
  for (const { events } of excludedSockets) {
    expect(events).toEqual([{ type: 'ready' }]);
  }
});

test('a synchronization without changes sends no event', async () => {
  const subscriber = await backend.createSubscriber({ historyMonthCount: 2 });
  const socket = await openSocket(subscriber);
  await subscriber.api.post('/contracts/synchronize');
  // The revocation is delivered after every earlier event.
  await backend.api.post('/auth/sign-out', subscriber);
  await socket.closeCode;
  expect(socket.events).toEqual([{ type: 'ready' }]);
});

test('revocation closes the socket and refuses the next one', async () => {
  const subscriber = await backend.createSubscriber();
  const socket = await openSocket(subscriber);
  await backend.api.post('/auth/sign-out', subscriber);
  expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  expect(await (await openSocket(subscriber)).closeCode).toBe(
    UNAUTHORIZED_CLOSE_CODE,
  );
});

test('an invalid token is refused', async () => {
  const socket = await openSocket({ accessToken: 'invalid' });
  expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  expect(socket.events).toEqual([]);
});

test('a lost database listener closes sockets, and events then resume', async () => {
  const subscriber = await backend.createSubscriber();
  const { contractId } = subscriber;
  let socket = await openSocket(subscriber);
  await backend.runSql(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
    [EVENT_CHANNEL],
  );
  expect(await socket.closeCode).toBe(RETRY_CLOSE_CODE);

  await expect
    .poll(async () => (socket = await openSocket(subscriber)).events, {
      interval: 300,
    })
    .toHaveLength(1);
  await backend.control.post('/charges', { contractId, amount: 10 });
  await expect
    .poll(() => socket.events)
    .toContainEqual({ type: 'contract.updated', contractId });
});
