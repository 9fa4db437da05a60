import { INBOX_PAGE_SIZE } from '@domivo/domain';
import { expect, test, vi } from 'vitest';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import {
  listInbox,
  notifyOwner,
  TEST_CONTENT,
} from '../../../../dev/testing/notifications';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { runTransaction } from '../../database/connection';
import { deleteInvalidLinks } from '../contracts/links';
import { pushSender } from './push';
import { notifyUsers } from './service';

const backend = await startTestBackend();
const { database } = backend.context;

const getSummary = async ({ api }) => (await api.get('/home')).body.inbox;

test('the inbox is paged newest first, in the requested language', async () => {
  const user = await backend.createSubscriber();
  const totalCount = INBOX_PAGE_SIZE + 2;
  await Promise.all(
    Array.from({ length: totalCount }, () => notifyOwner(backend, user)),
  );

  const { body } = await user.api.get('/notifications', undefined, {
    'accept-language': 'ru',
  });
  const lastPage = (
    await user.api.get(`/notifications?cursor=${body.nextCursor}`)
  ).body;

  expect(body.items).toHaveLength(INBOX_PAGE_SIZE);
  expect(body.items[0]).toMatchObject({
    userId: user.userId,
    sequence: totalCount,
    title: TEST_CONTENT.title.ru,
    read: false,
  });
  expect(lastPage).toMatchObject({
    items: [{ sequence: 2 }, { sequence: 1 }],
    nextCursor: null,
  });
  expect(await getSummary(user)).toEqual({
    unreadCount: totalCount,
    lastSequence: totalCount,
  });
});

test.each(['cursor=x', 'cursor=%00', 'afterSequence=99999999999', 'limit=0'])(
  'the query %s is refused',
  async query => {
    const { api } = await backend.createSubscriber();
    expect((await api.get(`/notifications?${query}`)).status).toBe(400);
  },
);

test('a catch-up cannot skip a notification whose transaction is still open', async () => {
  const user = await backend.createSubscriber();
  let laterTransaction;

  await runTransaction(database, async transaction => {
    await notifyUsers(transaction, [user], { ...TEST_CONTENT, refId: 'slow' });
    laterTransaction = notifyOwner(backend, user, { refId: 'fast' });
    await expect
      .poll(() =>
        backend.runSql(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        ),
      )
      .not.toEqual([]);
    expect(await listInbox(user)).toEqual([]);
  });
  await laterTransaction;

  expect(
    (await user.api.get('/notifications?afterSequence=1')).body.items,
  ).toMatchObject([{ refId: 'fast', sequence: 2 }]);
});

test('reading lowers the count once, and tells the other devices', async () => {
  const user = await backend.createSubscriber();
  const secondContract = await backend.createSubscriber({ phone: user.phone });
  for (const contract of [user, secondContract, user, user]) {
    await notifyOwner(backend, contract);
  }
  const { events } = await openEventSocket(backend.apiUrl, user.accessToken);
  const { id } = (await listInbox(user)).at(-1);

  await Promise.all(
    [1, 2, 3].map(() => user.api.post(`/notifications/${id}/read`)),
  );
  expect((await getSummary(user)).unreadCount).toBe(3);
  await expect.poll(() => events).toContainEqual({ type: 'notification.read' });

  await user.api.post('/notifications/read', { lastSequence: 3 });
  expect((await getSummary(user)).unreadCount).toBe(1);
  expect((await listInbox(user)).map(item => item.read)).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

test('a user who loses a contract loses its notifications', async () => {
  const user = await backend.createSubscriber();
  const lostContract = await backend.createSubscriber({ phone: user.phone });
  await notifyOwner(backend, user);
  await notifyOwner(backend, lostContract);

  await backend.runSql('update contracts set is_closed = true where id = $1', [
    lostContract.contractId,
  ]);
  await runTransaction(database, transaction =>
    deleteInvalidLinks(backend.context, transaction, [lostContract.contractId]),
  );

  expect(await listInbox(user)).toMatchObject([
    { contractId: user.contractId },
  ]);
  expect(await getSummary(user)).toEqual({ unreadCount: 1, lastSequence: 2 });
});

test('a topic that is turned off notifies nobody, and important ones cannot be', async () => {
  const user = await backend.createSubscriber();
  await Promise.all([
    user.api.patch('/notifications/settings', { offer: false }),
    user.api.patch('/notifications/settings', { important_sms: false }),
  ]);
  expect(
    (await user.api.patch('/notifications/settings', { important: false }))
      .status,
  ).toBe(400);

  for (const kind of ['offer', 'important', 'ticket_reply']) {
    await notifyOwner(backend, user, { kind });
  }

  expect((await listInbox(user)).map(item => item.kind)).toEqual([
    'ticket_reply',
    'important',
  ]);
  expect(
    (await user.api.get('/profile')).body.notificationSettings,
  ).toMatchObject({ offer: false, important_sms: false, ticket_reply: true });
});

test('a push goes to the socket and carries the tokens of signed-in devices', async () => {
  const formerUser = await backend.createSubscriber();
  const user = await backend.createSubscriber();
  const token = 'token-of-a-shared-phone';
  await formerUser.api.put('/notifications/device', { token });
  await user.api.put('/notifications/device', { token });
  const { events } = await openEventSocket(backend.apiUrl, user.accessToken);
  using senderSpy = vi.spyOn(pushSender, 'sendDeliveries');
  const listTokens = ({ userId }) =>
    senderSpy.mock.calls
      .flatMap(([, deliveries]) => deliveries)
      .filter(({ notification }) => notification.userId === userId)
      .map(delivery => delivery.deviceTokens);

  await notifyOwner(backend, formerUser);
  await notifyOwner(backend, user);

  await expect
    .poll(() => events)
    .toContainEqual({
      type: 'notification.created',
      contractId: user.contractId,
      sequence: 1,
    });
  await expect.poll(() => listTokens(formerUser)).toEqual([[]]);
  await backend.api.post('/auth/sign-out', { refreshToken: user.refreshToken });
  await notifyOwner(backend, user);
  await expect.poll(() => listTokens(user)).toEqual([[token], []]);
});
