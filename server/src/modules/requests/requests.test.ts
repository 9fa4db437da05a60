import { requestPageSchema } from '@domivo/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  createSuspensionBody,
  fileSuspension,
  fileTicket,
  TICKET_BODY,
} from '../../../../dev/testing/requests';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();
const admin = await backend.createStaff('admin');

const changeStatus = (id, status, reason) =>
  admin.api.post(`/staff/service-requests/${id}/change-status`, {
    status,
    reason,
  });

test('accepts one of several equal requests, and another once it is finished', async () => {
  const { api } = await backend.createSubscriber();
  const body = {
    ...(await createSuspensionBody(api)),
    comment: 'x'.repeat(500),
  };

  const responses = await Promise.all(
    Array.from({ length: 6 }, () => api.post('/requests', body)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([
    201, 409, 409, 409, 409, 409,
  ]);
  const { items } = (await api.get('/requests')).body;
  expect(items).toMatchObject([
    { ...body, status: 'new', tariffName: 'TV Family' },
  ]);
  expect(
    (await api.post('/requests', { ...body, action: 'connect' })).status,
  ).toBe(201);
  await changeStatus(items[0].id, 'in_progress');
  expect((await api.post('/requests', body)).body.code).toBe(
    'already_requested',
  );
  await changeStatus(items[0].id, 'done');
  expect((await api.post('/requests', body)).status).toBe(201);
});

test.each([
  ['Europe/Moscow', '2025-03-04', '2025-03-05'],
  ['America/New_York', '2025-03-03', '2025-03-04'],
])(
  'at 21:30Z in %s, refuses %s and accepts %s',
  async (timeZone, yesterday, today) => {
    const { api } = await backend.createSubscriber({ timeZone });
    const body = await createSuspensionBody(api);
    vi.setSystemTime('2025-03-04T21:30Z');
    onTestFinished(() => vi.useRealTimers());

    expect(
      (await api.post('/requests', { ...body, desiredDate: yesterday })).body
        .errors,
    ).toEqual([{ field: 'desiredDate', code: 'date_before_today' }]);
    expect(
      (await api.post('/requests', { ...body, desiredDate: today })).body
        .desiredDate,
    ).toBe(today);
  },
);

test('refuses invalid requests and the service of another contract', async () => {
  const { api } = await backend.createSubscriber();
  const body = await createSuspensionBody(api);
  const foreignBody = await createSuspensionBody(
    (await backend.createSubscriber()).api,
  );

  for (const [overrides, expectedStatus] of [
    [{ serviceId: foreignBody.serviceId }, 404],
    [{ serviceId: null }, 400],
    [{ tariffId: body.serviceId }, 400],
    [{ desiredDate: '2099-02-30' }, 400],
    [{ desiredDate: '0000-01-01' }, 400],
    [{ comment: 'x'.repeat(501) }, 400],
  ]) {
    expect(
      (await api.post('/requests', { ...body, ...overrides })).status,
      JSON.stringify(overrides),
    ).toBe(expectedStatus);
  }
  expect((await api.get('/requests')).body).toEqual({
    items: [],
    nextCursor: null,
  });
});

test('a request can name a published tariff, once for each contract', async () => {
  const [first, second] = [
    await backend.createSubscriber(),
    await backend.createSubscriber(),
  ];
  const { body: tariff } = await admin.api.post('/staff/tariffs', {
    kind: 'tv',
    name: 'Cinema',
    monthlyPrice: 199.9,
  });
  const body = {
    action: 'connect',
    tariffId: tariff.id,
    desiredDate: '2099-01-01',
  };

  expect((await first.api.get('/tariffs')).body.items).toContainEqual({
    ...tariff,
    monthlyPrice: 199.9,
  });
  expect((await first.api.post('/requests', body)).body).toMatchObject({
    serviceId: null,
    serviceKind: 'tv',
    tariffName: 'Cinema',
  });
  expect((await first.api.post('/requests', body)).status).toBe(409);
  expect((await second.api.post('/requests', body)).status).toBe(201);

  expect(
    (await admin.api.delete(`/staff/tariffs/${tariff.id}`)).body.code,
  ).toBe('record_in_use');
  await admin.api.put(`/staff/tariffs/${tariff.id}`, {
    ...tariff,
    isPublished: false,
  });
  expect(JSON.stringify((await first.api.get('/tariffs')).body)).not.toContain(
    tariff.id,
  );
  expect((await first.api.post('/requests', body)).status).toBe(404);
});

test('a status change follows the table, is recorded and notifies', async () => {
  const subscriber = await backend.createSubscriber();
  const id = await fileSuspension(subscriber);

  expect((await changeStatus(id, 'closed')).status).toBe(409);
  expect((await changeStatus(id, 'in_progress')).status).toBe(200);
  expect((await subscriber.api.post(`/requests/${id}/cancel`)).status).toBe(
    409,
  );
  expect((await changeStatus(id, 'rejected', '  ')).body.errors).toEqual([
    { field: 'reason', code: 'required' },
  ]);
  expect((await changeStatus(id, 'rejected', 'Part of a bundle')).status).toBe(
    200,
  );
  expect((await changeStatus(id, 'done')).body.code).toBe(
    'request_status_changed',
  );

  expect(
    (await subscriber.api.get(`/requests/${id}`)).body.history,
  ).toMatchObject([
    { status: 'new' },
    { status: 'in_progress', reason: null },
    { status: 'rejected', reason: 'Part of a bundle' },
  ]);
  expect((await subscriber.api.get('/notifications')).body.items).toMatchObject(
    [
      {
        kind: 'request_status',
        refType: 'request',
        refId: id,
        title: `Request No. ${id} was rejected`,
      },
      { title: `Request No. ${id} is in progress` },
    ],
  );
});

test('a cancelled request leaves the queue and can be filed again', async () => {
  const subscriber = await backend.createSubscriber();
  const id = await fileSuspension(subscriber);

  expect(
    (await subscriber.api.post(`/requests/${id}/cancel`)).body,
  ).toMatchObject({ status: 'rejected', isCancelled: true });

  const nextId = await fileSuspension(subscriber);
  const queue = await admin.api.get(
    `/staff/service-requests?status=new,in_progress&q=${subscriber.contractNumber}`,
  );
  expect(queue.body.items).toMatchObject([
    { id: nextId, phone: subscriber.phone },
  ]);
});

test('pages every type by latest activity, also when times are equal', async () => {
  const subscriber = await backend.createSubscriber();
  const { api, contractId } = subscriber;
  const ids = [await fileTicket(subscriber), await fileSuspension(subscriber)];
  ids.push(
    (await api.post('/tickets', { ...TICKET_BODY, topic: 'data_deletion' }))
      .body.id,
  );
  ids.push(
    await fileTicket(subscriber),
    await fileTicket(subscriber),
    await fileTicket(subscriber),
  );
  await backend.runSql(
    `update requests set updated_at = '2025-03-04 21:30:00.120Z' where contract_id = $1`,
    [contractId],
  );
  await api.post(`/tickets/${ids[0]}/messages`, { text: 'Any news?' });

  const pages = [];
  for (let cursor = ''; cursor !== null; cursor = pages.at(-1).nextCursor) {
    pages.push(
      requestPageSchema.parse(
        (await api.get(`/requests?limit=2&cursor=${cursor}`)).body,
      ),
    );
  }

  expect(
    pages.map(page => page.items.map(({ id }) => ids.indexOf(id))),
  ).toEqual([
    [0, 5],
    [4, 3],
    [2, 1],
  ]);
  expect(pages[1].items[0].updatedAt).toBe('2025-03-04T21:30:00.120Z');
  expect((await api.get(`/requests/${ids[1]}`)).body).toMatchObject(
    pages[2].items[1],
  );
});

test('closing the contract withdraws its unfinished requests', async () => {
  const subscriber = await backend.createSubscriber();
  await fileSuspension(subscriber);
  await fileTicket(subscriber);
  await subscriber.api.post('/tickets', {
    ...TICKET_BODY,
    topic: 'data_deletion',
  });

  backend.fakes.billing.store.updateAccount(subscriber.accountId, {
    isClosed: true,
  });
  await subscriber.api.post('/contracts/synchronize');

  expect(
    await backend.runSql(
      'select status from requests where contract_id = $1 order by id',
      [subscriber.contractId],
    ),
  ).toEqual([{ status: 'rejected' }, { status: 'closed' }, { status: 'open' }]);
});
