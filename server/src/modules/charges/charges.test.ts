import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';

const backend = await startTestBackend();
const { store } = backend.fakes.billing;

/** Each row is [postedAt, amountMinorUnits, type, serviceKind]. */
async function createSubscriberWithLedger(rows, options) {
  const subscriber = await backend.createSubscriber(options);
  const { products } = store.getAccount(subscriber.accountId);
  for (const [postedAt, amountMinorUnits, type = 'charge', kind] of rows) {
    const productId = products.find(
      product => product.kind === kind,
    )?.productId;
    store.postEntry(subscriber.accountId, {
      type,
      amountMinorUnits,
      postedAt: new Date(postedAt),
      note: 'Card payment',
      productId,
    });
  }
  await subscriber.api.post('/contracts/synchronize');
  return subscriber;
}

const listAmounts = async (api, query) =>
  (await api.get(`/charges?${query}`)).body.items.map(({ amount }) => amount);

test('a row and its detail have the fields of the API example', async () => {
  const { api, contractId } = await createSubscriberWithLedger([
    ['2025-03-04T09:12:00Z', -350_00, 'payment'],
  ]);
  const page = (await api.get('/charges?month=2025-03&serviceId=')).body;
  const expectedCharge = {
    id: expect.stringMatching(/^\d+$/),
    contractId,
    serviceId: null,
    serviceKind: null,
    amount: -350,
    type: 'payment',
    postedAt: '2025-03-04T09:12:00.000Z',
    note: 'Card payment',
  };
  expect(page).toEqual({ items: [expectedCharge], nextCursor: null });
  expect((await api.get(`/charges/${page.items[0].id}`)).body).toEqual(
    expectedCharge,
  );
});

test.each([
  ['Europe/Moscow', '2025-02-28T21:00:00Z', '2025-03-31T21:00:00Z'],
  ['America/New_York', '2025-03-01T05:00:00Z', '2025-04-01T04:00:00Z'],
])('in %s, March runs from %s to %s', async (timeZone, start, end) => {
  const times = [start, end].flatMap(time => [Date.parse(time) - 1, time]);
  const { api } = await createSubscriberWithLedger(
    times.map((time, index) => [time, (index + 1) * 100]),
    { timeZone },
  );
  expect(await listAmounts(api, 'month=2025-03')).toEqual([3, 2]);
  const { months } = (await api.get('/charges/summary?month=2025-04')).body;
  expect(months.slice(-3).map(({ charged }) => charged)).toEqual([1, 5, 4]);
});

test('the service filter applies to the list and the summary', async () => {
  const { api } = await createSubscriberWithLedger([
    ['2023-11-01T09:00:00Z', 1_00],
    ['2025-03-01T09:00:00Z', 650_00, 'charge', 'internet'],
    ['2025-03-02T09:00:00Z', 390_00, 'charge', 'tv'],
    ['2025-03-03T09:00:00Z', -40_10, 'charge', 'tv'],
    ['2025-03-04T09:00:00Z', 800_00],
    ['2025-03-05T09:00:00Z', -2000_00, 'payment'],
    ['2025-03-06T09:00:00Z', 200_00, 'refund'],
  ]);
  const summary = (await api.get('/charges/summary?month=2025-03')).body;
  expect(summary.earliestMonth).toBe('2023-11');
  expect(summary.months).toHaveLength(12);
  expect(summary.months[0]).toEqual({
    month: '2024-04',
    charged: 0,
    paid: 0,
    refunded: 0,
    services: [],
  });
  expect(summary.months[11]).toEqual({
    month: '2025-03',
    charged: 1799.9,
    paid: 2000,
    refunded: 200,
    services: [
      { serviceKind: null, charged: 800 },
      { serviceKind: 'internet', charged: 650 },
      { serviceKind: 'tv', charged: 349.9 },
    ],
  });

  const tv = (await api.get('/services')).body.items.find(
    ({ kind }) => kind === 'tv',
  );
  const filter = `month=2025-03&serviceId=${tv.id}`;
  expect(await listAmounts(api, filter)).toEqual([-40.1, 390]);
  expect(
    (await api.get(`/charges/summary?${filter}`)).body.months[11],
  ).toMatchObject({ charged: 349.9, paid: 0 });
  const otherSubscriber = await backend.createSubscriber();
  expect(await listAmounts(otherSubscriber.api, filter)).toEqual([]);
});

test('a new account has an empty list and 12 empty months', async () => {
  const { api } = await backend.createSubscriber();
  expect((await api.get('/charges')).body).toEqual({
    items: [],
    nextCursor: null,
  });
  const { months, earliestMonth } = (await api.get('/charges/summary')).body;
  expect(earliestMonth).toBeNull();
  expect(months.map(({ charged }) => charged)).toEqual(Array(12).fill(0));
});

test('pages hold each row once and add up to the summary exactly', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.constantFrom('2025-03-04', '2025-03-05'),
          fc.integer({ min: 1, max: 9_999_999 }),
        ),
        { minLength: 10, maxLength: 40 },
      ),
      fc.integer({ min: 1, max: 12 }),
      async (rows, limit) => {
        const { api } = await createSubscriberWithLedger(rows);
        const items = [];
        for (let cursor = ''; cursor !== null;) {
          const page = (
            await api.get(
              `/charges?month=2025-03&limit=${limit}&cursor=${cursor}`,
            )
          ).body;
          items.push(...page.items);
          cursor = page.nextCursor;
        }
        const expectedAmounts = rows.map(([, amount]) => amount);
        expect(items.map(({ amount }) => amount).sort()).toEqual(
          expectedAmounts.map(amount => amount / 100).sort(),
        );
        const { months } = (await api.get('/charges/summary?month=2025-03'))
          .body;
        expect(months[11].charged).toBe(
          expectedAmounts.reduce((sum, amount) => sum + amount) / 100,
        );
      },
    ),
    { numRuns: 8 },
  ));

test.each([
  'month=2025-13',
  'month=March',
  'serviceId=s_3',
  'cursor=abc',
  'limit=0',
  'limit=201',
])('refuses %s and names the parameter', async query => {
  const { api } = await backend.createSubscriber();
  expect((await api.get(`/charges?${query}`)).body).toMatchObject({
    status: 400,
    errors: [{ field: query.split('=')[0] }],
  });
});
