import { expect, onTestFinished, test } from 'vitest';
import { ringFlat } from '../../../dev/testing/calls';
import { getBarrier, getIntercom } from '../../../dev/testing/doors';
import { openEventSocket } from '../../../dev/testing/eventSocket';
import { startTestBackend } from '../../../dev/testing/testBackend';

const MAX_QUEUE_LENGTH = 20;
const MAX_DELAY_MS = 5;
const SHED_RESPONSE = { status: 503, body: { code: 'server_overloaded' } };

const queueBackend = await startTestBackend({
  OVERLOAD_DATABASE_QUEUE_LENGTH: String(MAX_QUEUE_LENGTH),
});
const delayBackend = await startTestBackend({
  OVERLOAD_EVENT_LOOP_DELAY_MS: String(MAX_DELAY_MS),
});

test('a slow event loop sheds Home, while doors open and a call is answered', async () => {
  const owner = await delayBackend.createSubscriber();
  const { api, accessToken, refreshToken } = owner;
  const timer = setInterval(() =>
    Atomics.wait(
      new Int32Array(new SharedArrayBuffer(4)),
      0,
      0,
      5 * MAX_DELAY_MS,
    ),
  );
  onTestFinished(() => clearInterval(timer));
  await expect.poll(() => api.get('/home')).toMatchObject(SHED_RESPONSE);

  const { doorId } = await getIntercom(owner);
  const { id: barrierId } = await getBarrier(owner);
  for (const path of [`/doors/${doorId}/open`, `/barriers/${barrierId}/open`]) {
    expect((await api.post(path)).body.result).toBe('opened');
  }
  const { events } = await openEventSocket(delayBackend.apiUrl, accessToken);
  expect(events[0]).toEqual({ type: 'ready' });
  const call = await ringFlat(owner, delayBackend);
  for (const { status } of await Promise.all([
    api.post(`${call.path}/answer`, call.answer),
    api.post('/auth/refresh', { refreshToken }),
    api.get('/health'),
    api.get('/ready'),
  ])) {
    expect(status).toBeLessThan(300);
  }
  expect(await api.get('/home')).toMatchObject(SHED_RESPONSE);
});

test('a long database queue sheds Home until it clears, and admits a door command', async () => {
  const owner = await queueBackend.createSubscriber();
  const { doorId } = await getIntercom(owner);
  const { config, database } = queueBackend.context;
  const clients = await Promise.all(
    Array.from({ length: config.DATABASE_POOL_SIZE }, () =>
      database.$client.connect(),
    ),
  );
  const queuedQueries = Array.from({ length: MAX_QUEUE_LENGTH + 1 }, () =>
    database.$client.query('select'),
  );

  const queueLength = database.$client.waitingCount;
  const command = owner.api.post(`/doors/${doorId}/open`);
  try {
    await expect
      .poll(() => database.$client.waitingCount)
      .toBeGreaterThan(queueLength);
    const response = await owner.api.get('/home');
    expect(response).toMatchObject(SHED_RESPONSE);
    expect(response.headers.get('retry-after')).toBe('5');
  } finally {
    clients.forEach(client => client.release());
  }

  await Promise.all(queuedQueries);
  expect((await command).body.result).toBe('opened');
  expect((await owner.api.get('/home')).status).toBe(200);
});
