import { describe, expect, test, vi } from 'vitest';
import { FakeBillingServer } from '../../../../dev/fakes/FakeBillingServer';
import {
  startFakeServer,
  startStubServer,
} from '../../../../dev/fakes/testServers';
import { IntegrationError } from '../IntegrationError';
import { collectPages } from './collectPages';
import { createTmForumGateway, tmForumConfigSchema } from './tmForum';

const ACCOUNT = {
  contractNumber: '00123',
  phone: '+79001234567',
  holderName: 'Анна Иванова',
  address: 'Lesnaya 5, flat 12',
  currency: 'RUB',
  balanceMinorUnits: -350_00,
};
const POSTED_AT = new Date('2026-03-01T00:00:00Z');
const NEXT_CHARGE_AT = new Date('2026-04-01T00:00:00Z');
const CREDIT = {
  paymentId: 'payment-1',
  accountId: 'a',
  amountMinorUnits: 350_00,
  currency: 'RUB',
};

function createGateway(environment) {
  const logger = { warn: vi.fn() };
  const gateway = createTmForumGateway(tmForumConfigSchema.parse(environment), {
    defaultCountry: 'RU',
    currency: 'RUB',
    logger,
  });
  return { gateway, logger };
}

async function createFixture(environment = {}) {
  const billing = await startFakeServer(new FakeBillingServer());
  const { store } = billing;
  const { accountId } = store.addAccount({
    ...ACCOUNT,
    nextChargeAt: NEXT_CHARGE_AT,
  });
  const { gateway } = createGateway({
    ...billing.getEnvironment(),
    ...environment,
  });
  return {
    billing,
    store,
    gateway,
    accountId,
    credit: { ...CREDIT, accountId },
  };
}

async function createStubFixture(handleRequest, environment = {}) {
  const server = await startStubServer(handleRequest);
  return {
    server,
    ...createGateway({
      BILLING_URL: server.url,
      BILLING_CREDENTIAL: 'key',
      ...environment,
    }),
  };
}

function createListReply(rows) {
  return { json: rows, headers: { 'X-Total-Count': rows.length } };
}

function createAccountRow(id, name, state = 'Active') {
  return {
    id,
    name,
    state,
    accountBalance: [
      { balanceType: 'receivableBalance', amount: { value: 1 } },
    ],
  };
}

function createPaymentRow(id, fields = {}) {
  return {
    id,
    account: { id: 'a' },
    paymentDate: POSTED_AT,
    totalAmount: { value: 1 },
    ...fields,
  };
}

describe('reads from the fake', () => {
  test('finds an account by id and by number', async () => {
    const { gateway, store, accountId } = await createFixture();
    expect(await gateway.getAccount(accountId)).toEqual({
      ...ACCOUNT,
      accountId,
      isClosed: false,
    });
    store.updateAccount(accountId, { isClosed: true, phone: null });
    expect(await gateway.findAccountByNumber('00123')).toMatchObject({
      accountId,
      isClosed: true,
      phone: null,
    });
    expect(await gateway.findAccountByNumber('123')).toBeNull();
    await expect(gateway.getAccount('unknown')).rejects.toThrow('status=404');
  });

  test('lists accounts in pages', async () => {
    const { gateway, store } = await createFixture({ BILLING_PAGE_SIZE: '2' });
    for (const contractNumber of ['2', '3']) {
      store.addAccount({ ...ACCOUNT, contractNumber, nextChargeAt: null });
    }
    const pages = [];
    for await (const page of gateway.listAccounts()) {
      pages.push(page.map(account => account.contractNumber));
    }
    expect(pages).toEqual([['00123', '2'], ['3']]);
  });

  test('lists a product in each status', async () => {
    const { gateway, store, accountId } = await createFixture();
    const fields = {
      kind: 'tv',
      tariffName: 'Cinema',
      monthlyPriceMinorUnits: 299_90,
    };
    const { productId } = store.addProduct(accountId, {
      ...fields,
      status: 'active',
    });
    for (const [status, expectedPrice] of [
      ['pending', 299_90],
      ['active', 299_90],
      ['suspended', 299_90],
      ['terminated', 0],
    ]) {
      store.updateProduct(accountId, productId, { status });
      expect(await collectPages(gateway.listProducts({}))).toEqual([
        {
          ...fields,
          productId,
          accountId,
          status,
          monthlyPriceMinorUnits: expectedPrice,
        },
      ]);
    }
  });

  test('lists entries and bills since a date, from imported state', async () => {
    const { gateway, store, accountId } = await createFixture();
    const postEntry = (type, amountMinorUnits, postedAt = POSTED_AT) =>
      store.postEntry(accountId, {
        type,
        amountMinorUnits,
        postedAt,
        note: 'Март',
      });
    const expectedEntries = [
      postEntry('charge', 19_99),
      postEntry('charge', -5_00),
      postEntry('payment', -100_10),
      postEntry('refund', 30_00),
    ];
    postEntry('charge', 1_00, new Date(POSTED_AT.getTime() - 1));
    store.removeEntry(accountId, postEntry('charge', 7_00).entryId);
    store.importState(store.exportState());
    for (const filter of [
      { since: POSTED_AT },
      { since: POSTED_AT, accountId },
    ]) {
      expect(await collectPages(gateway.listLedgerEntries(filter))).toEqual(
        expectedEntries,
      );
      expect(await collectPages(gateway.listBillSchedules(filter))).toEqual([
        { accountId, nextChargeAt: NEXT_CHARGE_AT },
      ]);
    }
    expect((await gateway.getAccount(accountId)).balanceMinorUnits).toBe(
      -295_89,
    );
  });

  test('rejects a wrong credential', async () => {
    const { gateway } = await createFixture({ BILLING_CREDENTIAL: 'wrong' });
    await expect(collectPages(gateway.listAccounts())).rejects.toThrow(
      'status=401',
    );
  });
});

describe('reads from a server that ignores filters', () => {
  test('drops entries of other accounts and earlier dates', async () => {
    const rows = [
      createPaymentRow('1', { account: { id: 'b' } }),
      createPaymentRow('2', { paymentDate: '2026-03-01T02:59:59+03:00' }),
      createPaymentRow('3'),
    ];
    const { gateway } = await createStubFixture(({ path }) =>
      createListReply(path.endsWith('/payment') ? rows : []),
    );
    expect(
      await collectPages(
        gateway.listLedgerEntries({ accountId: 'a', since: POSTED_AT }),
      ),
    ).toMatchObject([{ entryId: '3' }]);
  });

  test('matches the canonical contract number of one open account', async () => {
    const { gateway } = await createStubFixture(() =>
      createListReply([
        createAccountRow('a', '7'),
        createAccountRow('b', '7'),
        createAccountRow('c', 'AB12', 'Closed'),
        createAccountRow('d', '№ ab-12'),
      ]),
    );
    expect(await gateway.findAccountByNumber('AB12')).toMatchObject({
      accountId: 'd',
    });
    expect(await gateway.findAccountByNumber('8')).toBeNull();
    await expect(gateway.findAccountByNumber('7')).rejects.toThrow(
      'openAccountCount=2',
    );
  });

  test.each([
    [{}, 'credited'],
    [{ status: 'pending' }, 'pending'],
    [{ totalAmount: null, paymentDate: null }, 'credited'],
    [{ status: 'Failed' }, 'absent'],
    [{ correlatorId: 'payment-2' }, 'absent'],
    [{ account: { id: 'b' } }, 'absent'],
  ])(
    'lookUpCredit for a payment with %j is %s',
    async (fields, expectedResult) => {
      const row = createPaymentRow('1', {
        correlatorId: CREDIT.paymentId,
        ...fields,
      });
      const { gateway } = await createStubFixture(() => createListReply([row]));
      expect(await gateway.lookUpCredit(CREDIT)).toBe(expectedResult);
    },
  );
});

test('skips a sparse row with a warning that names its id', async () => {
  const { gateway, logger } = await createStubFixture(() =>
    createListReply([
      { id: 'sparse', name: '1' },
      null,
      createAccountRow('a', '2'),
    ]),
  );
  expect(await collectPages(gateway.listAccounts())).toMatchObject([
    { accountId: 'a' },
  ]);
  expect(logger.warn.mock.calls.map(([fields]) => fields.rowId)).toEqual([
    'sparse',
    null,
  ]);
});

test.each([{ id: 'a', name: '1' }, createAccountRow('b', '1')])(
  'getAccount rejects the reply %j',
  async json => {
    const { gateway } = await createStubFixture(() => ({ json }));
    await expect(gateway.getAccount('a')).rejects.toThrow(IntegrationError);
  },
);

test("requests one account's ledger concurrently, with the configured names", async () => {
  const responses = [];
  const { gateway, server } = await createStubFixture(
    (_request, response) => {
      if (responses.push(response) === 3) {
        responses.forEach(pendingResponse => pendingResponse.end('[]'));
      }
    },
    {
      BILLING_CREDENTIAL_HEADER: 'X-Key',
      BILLING_PAYMENT_API_PATH: '/pay',
      BILLING_PAYMENT_ACCOUNT_FILTER: 'accountId',
      BILLING_SINCE_FILTER: '{field}From',
    },
  );
  await collectPages(
    gateway.listLedgerEntries({ accountId: 'a', since: POSTED_AT }),
  );
  expect(
    server.requests.find(({ path }) => path === '/pay/refund'),
  ).toMatchObject({
    headers: { 'x-key': 'key' },
    query: { accountId: 'a', refundDateFrom: POSTED_AT.toISOString() },
  });
});

test('a closed account without a balance is still reported as closed', async () => {
  const { gateway } = await createStubFixture(() => ({
    json: { id: 'a', name: '1', state: 'closed' },
  }));
  expect(await gateway.getAccount('a')).toMatchObject({ isClosed: true });
});

describe('creditPayment', () => {
  test.each([
    ['done', 'credited'],
    ['pending', 'unconfirmed'],
    ['failed', 'rejected'],
  ])('a 201 with status=%s is %s', async (status, expectedOutcome) => {
    const { gateway } = await createStubFixture(() => ({
      status: 201,
      json: { status },
    }));
    expect(await gateway.creditPayment(CREDIT)).toBe(expectedOutcome);
  });

  test.each([
    [false, 350_00],
    [true, 0],
  ])(
    'sent twice with isDeduplicating=%s leaves balance=%i',
    async (isDeduplicating, expectedBalance) => {
      const { billing, gateway, credit, accountId } = await createFixture({
        BILLING_DEDUPLICATES_CREDITS: String(isDeduplicating),
      });
      billing.isDeduplicating = gateway.isDeduplicating;
      expect(await gateway.creditPayment(credit)).toBe('credited');
      expect(
        await collectPages(gateway.listLedgerEntries({ accountId })),
      ).toMatchObject([
        {
          amountMinorUnits: -350_00,
          correlationId: credit.paymentId,
          note: '',
        },
      ]);
      expect(await gateway.creditPayment(credit)).toBe('credited');
      expect((await gateway.getAccount(accountId)).balanceMinorUnits).toBe(
        expectedBalance,
      );
    },
  );

  test.each([
    ['error', 'rejected', false],
    ['timeout', 'unconfirmed', true],
  ])('in faultMode=%s is %s', async (faultMode, expectedOutcome, isApplied) => {
    const { billing, gateway, credit } = await createFixture({
      BILLING_TIMEOUT_MS: '1000',
    });
    billing.faultMode = faultMode;
    expect(await gateway.creditPayment(credit)).toBe(expectedOutcome);
    billing.faultMode = 'none';
    expect(await gateway.lookUpCredit(credit)).toBe(
      isApplied ? 'credited' : 'absent',
    );
  });

  test('can take effect after its timeout', async () => {
    const { billing, gateway, credit, store, accountId } = await createFixture({
      BILLING_TIMEOUT_MS: '1000',
    });
    billing.creditDelayMs = 1_500;
    expect(await gateway.creditPayment(credit)).toBe('unconfirmed');
    expect(store.getAccount(accountId).entries).toEqual([]);
    await expect.poll(() => gateway.lookUpCredit(credit)).toBe('credited');
  });

  test.each([
    ['credited', [200, 201, 202, 204]],
    ['rejected', [400, 401, 404, 422, 429, 503]],
    ['unconfirmed', [303, 408, 409, 500, 502, 504]],
  ])('is %s for the statuses %j', async (expectedOutcome, statuses) => {
    for (const status of statuses) {
      const { gateway, server } = await createStubFixture(() => ({ status }));
      expect(await gateway.creditPayment(CREDIT)).toBe(expectedOutcome);
      expect(server.requests).toHaveLength(1);
    }
  });

  test.each([
    ['unconfirmed', 'before', response => response.socket.resetAndDestroy()],
    [
      'unconfirmed',
      'after',
      response =>
        response.writeHead(201).write('{', () => response.socket.end()),
    ],
  ])(
    'is %s when the connection closes %s the status line',
    async (expectedOutcome, _order, respond) => {
      const { gateway, server } = await createStubFixture(
        (_request, response) => {
          respond(response);
        },
      );
      expect(await gateway.creditPayment(CREDIT)).toBe(expectedOutcome);
      expect(server.requests).toHaveLength(1);
    },
  );

  test('is rejected when the connection is refused', async () => {
    const { gateway, server } = await createStubFixture(() => ({}));
    await server.close();
    expect(await gateway.creditPayment(CREDIT)).toBe('rejected');
  });
});
