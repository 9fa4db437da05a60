import { expect, test } from 'vitest';
import { waitForJobs } from '../../../../dev/jobQueue';
import { openEventSocket } from '../../../../dev/testing/eventSocket';
import { uploadPhoto } from '../../../../dev/testing/photos';
import {
  createSuspensionBody,
  fileTicket,
  TICKET_BODY,
} from '../../../../dev/testing/requests';
import { signIn } from '../../../../dev/testing/signIn';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { runTransaction } from '../../database/connection';
import { userErasureHook } from '../users/hooks';
import { sendAnswerSmsJob } from './answerSms';
import { createTicket } from './service';

const backend = await startTestBackend();
const { database, runHook } = backend.context;
const agent = await backend.createStaff('agent');

const postTicket = async (api, overrides) =>
  (await api.post('/tickets', { ...TICKET_BODY, ...overrides })).body;
const answerTicket = (id, text, action = 'reply') =>
  agent.api.post(`/staff/tickets/${id}/${action}`, { text });

test('keeps the text as typed, and shows its photos to the household and staff', async () => {
  const owner = await backend.createSubscriber();
  const member = await backend.createHouseholdUser(owner, 'member');
  const text = 'O’Brien <b>x</b>\n=1+1 "\\"';
  const { url } = await uploadPhoto(owner.api);

  const { id } = await postTicket(owner.api, {
    text: ` ${text}\0\ud800`,
    photoUrls: [url],
  });

  const { items } = (await member.api.get('/tickets')).body;
  expect(items).toMatchObject([
    {
      id,
      text,
      userId: owner.userId,
      status: 'open',
      replyChannel: 'chat',
      messages: [],
    },
  ]);
  expect((await member.api.get('/requests')).body.items).toMatchObject([
    { id, comment: text },
  ]);
  const thread = (await agent.api.get(`/staff/tickets/${id}/thread`)).body;
  for (const { photoUrls } of [items[0], thread]) {
    expect((await fetch(photoUrls[0])).status).toBe(200);
  }
});

test('refuses invalid text and photos, and leaves the valid photos attachable', async () => {
  const { api } = await backend.createSubscriber();
  const { url } = await uploadPhoto(api);
  const foreignPhoto = await uploadPhoto(
    (await backend.createSubscriber()).api,
  );

  for (const [field, value, code] of [
    ['text', ' '.repeat(10), 'too_short'],
    ['text', '😀'.repeat(5), 'too_short'],
    ['text', 'x'.repeat(2001), 'too_long'],
    ['photoUrls', Array(4).fill(url), 'too_many_photos'],
    ['photoUrls', [url, foreignPhoto.url], 'photo_expired'],
    ['photoUrls', [url, 'not an upload\0'], 'photo_expired'],
  ]) {
    expect((await postTicket(api, { [field]: value })).errors).toEqual([
      { field, code },
    ]);
  }
  expect(
    (await postTicket(api, { text: '😀'.repeat(2000), photoUrls: [url] }))
      .photoUrls,
  ).toHaveLength(1);
});

test('an answer notifies at once, and a reply reopens the ticket', async () => {
  const subscriber = await backend.createSubscriber();
  const { api } = subscriber;
  const id = await fileTicket(subscriber);
  const socket = await openEventSocket(backend.apiUrl, subscriber.accessToken);

  await answerTicket(id, 'Please restart it');
  await expect
    .poll(() => socket.events)
    .toContainEqual({ type: 'request.updated', requestId: id });
  await api.post(`/tickets/${id}/close`);
  const sendReply = () =>
    api.post(
      `/tickets/${id}/messages`,
      { text: 'No' },
      { 'idempotency-key': 'reply' },
    );
  await Promise.all([sendReply(), sendReply()]);

  expect((await api.get('/notifications')).body.items).toMatchObject([
    { kind: 'ticket_reply', refType: 'ticket', refId: id },
  ]);
  expect((await api.get(`/tickets/${id}`)).body).toMatchObject({
    status: 'open',
    history: ['open', 'answered', 'closed', 'open'].map(status => ({ status })),
    messages: [
      { from: 'support', text: 'Please restart it' },
      { from: 'subscriber', text: 'No' },
    ],
  });
});

test('only a written answer in the sms channel is sent by SMS', async () => {
  const { contractNumber, password, phone } = await backend.createSubscriber();
  const api = await signIn(backend, { contractNumber, password });
  const { id } = await postTicket(api, { replyChannel: 'sms' });

  await answerTicket(await fileTicket({ api }), 'In the app only');
  await answerTicket(id, 'Agreed on Monday', 'log-call');
  await answerTicket(id, 'O’Brien comes at <10:00>');
  await waitForJobs(database, sendAnswerSmsJob);

  expect(backend.fakes.sms.listMessages(phone)).toMatchObject([
    { text: `Domivo, ticket ${id}: O’Brien comes at <10:00>` },
  ]);
  expect((await api.get(`/tickets/${id}`)).body.messages).toMatchObject([
    { channel: 'call' },
    { channel: 'sms' },
  ]);
});

test.each(['access_only', null])(
  'the data deletion ticket of a user with role=%s is private and single',
  async role => {
    const owner = await backend.createSubscriber();
    const { api, userId } = role
      ? await backend.createHouseholdUser(owner, role)
      : await backend.createSubscriber({ isLinked: false });
    const requestDeletion = () =>
      runTransaction(database, transaction =>
        createTicket(transaction, {
          userId,
          contractId: role && owner.contractId,
          topic: 'data_deletion',
          text: 'Delete my data',
          replyChannel: 'chat',
        }),
      );

    const { id } = await requestDeletion();
    await answerTicket(id, 'Are you sure?');

    expect(await requestDeletion()).toMatchObject({ id, status: 'open' });
    expect((await api.get(`/tickets/${id}`)).body.messages).toHaveLength(2);
    expect((await api.get('/notifications')).body.items).toHaveLength(
      role ? 1 : 0,
    );
    for (const path of ['/tickets', '/requests']) {
      expect((await owner.api.get(`${path}/${id}`)).status).toBe(404);
      expect((await owner.api.get(path)).body.items).toEqual([]);
    }
    expect((await owner.api.get('/notifications')).body.items).toEqual([]);
  },
);

test('an erasure removes the text and the photos of that user alone', async () => {
  const owner = await backend.createSubscriber();
  const member = await backend.createHouseholdUser(owner, 'member');
  const { api, userId } = owner;
  const text = 'Erased personal details';
  const { url } = await uploadPhoto(api);
  await answerTicket(
    (await postTicket(api, { text, photoUrls: [url] })).id,
    text,
  );
  await answerTicket(
    (await postTicket(api, { text, topic: 'data_deletion' })).id,
    text,
  );
  await api.post('/requests', {
    ...(await createSuspensionBody(api)),
    comment: text,
  });
  const keptId = await fileTicket(member);

  await runTransaction(database, transaction =>
    runHook(transaction, userErasureHook, { userId }),
  );

  const rows = await backend.runSql(
    'select text from requests union select text from ticket_messages',
  );
  expect(rows).not.toContainEqual({ text });
  await expect.poll(async () => (await fetch(url)).status).toBe(404);
  expect((await member.api.get('/requests')).body.items).toMatchObject([
    { id: keptId, comment: TICKET_BODY.text },
    { type: 'service', comment: '' },
  ]);
});
