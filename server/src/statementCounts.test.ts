import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { addAssignedCamera } from '../../dev/testing/cameras';
import { createChannel } from '../../dev/testing/channels';
import {
  confirmMembership,
  createMeter,
  createNotice,
} from '../../dev/testing/complex';
import {
  createTestPass,
  getBarrier,
  getIntercom,
} from '../../dev/testing/doors';
import { notifyOwner } from '../../dev/testing/notifications';
import { createOffer } from '../../dev/testing/offers';
import { fileTicket } from '../../dev/testing/requests';
import { startTestBackend } from '../../dev/testing/testBackend';
import { PreparingClient } from './database/PreparingClient';

const backend = await startTestBackend({ JOB_CONCURRENCY: '0' });
const owner = await backend.createSubscriber({ historyMonthCount: 3 });
await confirmMembership(owner, backend);
await addAssignedCamera(owner);
// With several rows in each list, a statement per row changes the count.
for (let index = 0; index < 3; index++) {
  await Promise.all([
    createChannel(backend),
    createMeter(owner, backend),
    createNotice(owner, backend),
    createOffer(backend),
    createTestPass(owner),
    fileTicket(owner),
    notifyOwner(backend, owner),
  ]);
}

/** A request can also reload a process cache, hence the minimum. */
async function countStatements(sendRequest) {
  const counts = [];
  while (counts.length < 3) {
    using querySpy = vi.spyOn(PreparingClient.prototype, 'query');
    expect((await sendRequest()).status).toBe(200);
    counts.push(querySpy.mock.calls.length);
  }
  return Math.min(...counts);
}

test.each([
  '/autopay',
  '/barriers',
  '/cameras',
  '/channels',
  '/charges',
  '/charges/summary',
  '/complex',
  '/contracts',
  '/door-log',
  '/home',
  '/intercoms',
  '/meters',
  '/notices',
  '/notifications',
  '/offers',
  '/passes',
  '/requests',
  '/services',
])('GET %s runs one statement, and one for authentication', async path => {
  expect(await countStatements(() => owner.api.get(path))).toBe(2);
});

test.each([
  ['door', `/doors/${(await getIntercom(owner)).doorId}/open`],
  ['barrier', `/barriers/${(await getBarrier(owner)).id}/open`],
])('a %s command runs six statements', async (_kind, path) => {
  const sendCommand = () =>
    owner.api.post(path, {}, { 'idempotency-key': randomUUID() });
  expect(await countStatements(sendCommand)).toBe(6);
});

test('a process with JOB_CONCURRENCY=0 leaves its jobs in the queue', async () => {
  await owner.api.post('/contracts/link/code', { contractNumber: '0000001' });
  expect(
    await backend.runSql(
      "select attempts from graphile_worker.jobs where task_identifier = 'send_contract_code'",
    ),
  ).toContainEqual({ attempts: 0 });
});
