import { setTimeout as sleep } from 'node:timers/promises';
import { DOOR_COMMAND_TIMEOUT_MS } from '@domivo/domain';
import { expect, test } from 'vitest';
import { holdLocks } from '../../../../dev/testing/databaseLocks';
import { getBarrier, listOpenedDoorIds } from '../../../../dev/testing/doors';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();

test('a command that the database delays past its deadline is not sent', async () => {
  const owner = await backend.createSubscriber();
  const guard = await backend.createStaff('guard', owner);
  const { id } = await getBarrier(owner);
  const locks = await holdLocks(backend, 'lock auth_sessions, staff_sessions');

  const responses = Promise.all([
    owner.api.post(`/barriers/${id}/open`),
    guard.api.post(`/staff/guard-barriers/${id}/open`),
  ]);
  await locks.waitUntilBlocking(2);
  await sleep(DOOR_COMMAND_TIMEOUT_MS);
  await locks.commit();

  expect((await responses).map(({ body }) => body.result)).toEqual([
    'failed',
    'failed',
  ]);
  expect(await listOpenedDoorIds(backend, owner)).toEqual([]);
  expect(await backend.runSql('select result from door_commands')).toEqual([
    { result: 'failed' },
    { result: 'failed' },
  ]);
});
