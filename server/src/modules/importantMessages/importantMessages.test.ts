import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { waitForJobs } from '../../../../dev/jobQueue';
import { getContractAddress } from '../../../../dev/seed/staff';
import { listInbox, sendMessage } from '../../../../dev/testing/notifications';
import { signIn } from '../../../../dev/testing/signIn';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { runTransaction } from '../../database/connection';
import {
  BROADCAST_BATCH_SIZE,
  continueBroadcast,
  resumeBroadcasts,
} from '../notifications/broadcasts';
import { sendBroadcastSmsJob } from '../notifications/broadcastSms';
import { sendImportantMessage } from './service';

const backend = await startTestBackend({ SMS_TIMEOUT_MS: '3000' });
const { database } = backend.context;
const agent = await backend.createStaff('agent');
const PATH = '/staff/important-messages';

const waitUntilSent = id =>
  expect
    .poll(async () => (await agent.api.get(`${PATH}/${id}`)).body.status)
    .toBe('sent');
const countSms = ({ phone }, text) =>
  backend.fakes.sms.listMessages(phone).filter(message => message.text === text)
    .length;

test('a message reaches its audience and nobody else, once per user', async () => {
  const resident = await backend.createSubscriber();
  const secondContract = await backend.createSubscriber({
    phone: resident.phone,
  });
  const neighbour = await backend.createSubscriber();
  const otherSubscriber = await backend.createSubscriber();
  const address = await getContractAddress(database, resident.contractId);
  await backend.runSql(
    `update buildings set complex_id = $1, address = id
     where id in (select building_id from contracts where id = any($2))`,
    [address.complexId, [neighbour.contractId, secondContract.contractId]],
  );

  for (const audience of ['building', 'complex', 'everyone']) {
    const { id } = await sendMessage(backend, resident, {
      audience,
      title: audience,
      body: '<b>Line 1</b>\r\nLine 2',
    });
    await waitUntilSent(id);
  }

  const listTitles = async user =>
    (await listInbox(user)).map(item => item.title);
  expect(await listTitles(resident)).toEqual([
    'everyone',
    'complex',
    'building',
  ]);
  expect(await listTitles(neighbour)).toEqual(['everyone', 'complex']);
  expect(await listTitles(otherSubscriber)).toEqual(['everyone']);
  const [{ refId }] = await listInbox(otherSubscriber);
  expect(
    (await otherSubscriber.api.get(`/important-messages/${refId}`)).body,
  ).toEqual({
    id: refId,
    title: 'everyone',
    body: '<b>Line 1</b>\nLine 2',
    audienceName: null,
    createdAt: expect.any(String),
  });
});

test.each([
  [{ audience: undefined }, 'audience'],
  [{ audience: 'building' }, 'buildingId'],
  [{ audience: 'complex', complexId: randomUUID() }, 'complexId'],
  [{ title: ' \u0000 ' }, 'title'],
  [{ smsText: 'я'.repeat(269) }, 'smsText'],
])('%j is refused', async (overrides, field) => {
  const response = await agent.api.post(PATH, {
    title: 'Outage',
    body: 'Text',
    audience: 'everyone',
    ...overrides,
  });
  expect(response).toMatchObject({
    status: 400,
    body: { errors: [{ field }] },
  });
});

test('a form submitted twice sends one message', async () => {
  const body = { title: 'Twice', body: 'Text', audience: 'everyone' };
  const responses = await Promise.all([
    agent.api.post(PATH, body),
    agent.api.post(PATH, body),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  await waitUntilSent(responses.find(({ status }) => status === 201).body.id);
});

test('a phone gets one SMS, unless its user has turned them off', async () => {
  const owner = await backend.createSubscriber();
  const { contractNumber, password } = owner;
  const passwordApi = await signIn(backend, { contractNumber, password });
  const member = await backend.createHouseholdUser(owner, 'member');
  await member.api.patch('/notifications/settings', { important_sms: false });
  const smsText = 'Нет воды до 18:00';

  const { id } = await sendMessage(backend, owner, { smsText });
  await waitUntilSent(id);

  expect([countSms(owner, smsText), countSms(member, smsText)]).toEqual([1, 0]);
  for (const user of [owner, member, { api: passwordApi }]) {
    expect(await listInbox(user)).toMatchObject([{ refId: id }]);
  }
  expect((await agent.api.get(`${PATH}/${id}`)).body).toMatchObject({
    recipientCount: 3,
    smsCount: 1,
    sentSmsCount: 1,
  });
  expect(await backend.runSql('select from broadcast_sms')).toEqual([]);
});

test('a refused SMS is sent later, and one that timed out is not repeated', async () => {
  const owner = await backend.createSubscriber();
  backend.fakes.sms.faultMode = 'error';
  const { id } = await sendMessage(backend, owner, { smsText: 'Refused' });
  await waitForJobs(database, sendBroadcastSmsJob);
  expect((await agent.api.get(`${PATH}/${id}`)).body.status).toBe('sending');

  backend.fakes.sms.faultMode = 'timeout';
  await backend.runSql(
    "update broadcast_sms set next_attempt_at = now() - interval '1 s'",
  );
  await resumeBroadcasts(backend.context);
  await waitUntilSent(id);

  expect(countSms(owner, 'Refused')).toBe(1);
});

test('a broadcast survives a lost job and concurrent runs', async () => {
  const { contractId } = await backend.createSubscriber();
  const { buildingId } = await getContractAddress(database, contractId);
  await backend.runSql(
    `with created as (
       insert into users (auth_subject, language)
       select 'test:' || index, 'en' from generate_series(1, $2) as index returning id
     )
     insert into contract_links (user_id, contract_id, role) select id, $1, 'member' from created`,
    [contractId, 3 * BROADCAST_BATCH_SIZE],
  );
  const id = await runTransaction(database, async transaction => {
    const messageId = await sendImportantMessage(transaction, {
      title: 'Large',
      body: 'Text',
      audience: 'building',
      buildingId,
    });
    await transaction.execute(
      `select graphile_worker.remove_job(key) from graphile_worker.jobs where task_identifier = 'continue_broadcast'`,
    );
    return messageId;
  });
  const [reference] = await backend.runSql(
    'select id as "broadcastId" from broadcasts where ref_id = $1',
    [id],
  );

  await Promise.all([
    continueBroadcast(backend.context, reference),
    continueBroadcast(backend.context, reference),
  ]);
  await resumeBroadcasts(backend.context);
  await waitUntilSent(id);

  const expectedCount = 3 * BROADCAST_BATCH_SIZE + 2;
  expect(
    await backend.runSql(
      `select count(*)::int as "rowCount", count(distinct user_id)::int as "userCount"
       from notifications where ref_id = $1`,
      [id],
    ),
  ).toEqual([{ rowCount: expectedCount, userCount: expectedCount }]);
});
