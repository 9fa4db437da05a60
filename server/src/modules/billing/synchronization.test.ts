import { DAY_MS } from '@domivo/domain';
import { describe, expect, test, vi } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { synchronizeContract } from './contractSynchronization';
import { synchronizeAllContracts } from './fullSynchronization';

const backend = await startTestBackend({ BILLING_PAGE_SIZE: '7' });
const { context, fakes } = backend;
const { store } = fakes.billing;

const postCharge = (accountId, amountMinorUnits, fields) =>
  store.postEntry(accountId, {
    type: 'charge',
    amountMinorUnits,
    postedAt: new Date(Date.now() - 1),
    note: 'Film rental',
    ...fields,
  });
const getContract = async api => (await api.get('/home')).body.contract;

describe('one contract', () => {
  test('copies the balance, services and ledger on demand', async () => {
    const { api, accountId } = await backend.createSubscriber({ balance: 100 });
    const [internet, tv] = store.getAccount(accountId).products;
    postCharge(accountId, 120_50, { productId: tv.productId });
    store.updateProduct(accountId, internet.productId, { status: 'suspended' });
    store.updateProduct(accountId, tv.productId, { status: 'terminated' });
    expect((await getContract(api)).balance).toBe(100);

    expect((await api.post('/contracts/synchronize')).body).toEqual({
      isSynchronized: true,
    });

    expect((await api.get('/home')).body).toMatchObject({
      contract: { balance: -20.5 },
      billing: { monthlyFee: 460 },
    });
    const services = (await api.get('/services')).body.items;
    expect(services.map(({ kind, status }) => `${kind} ${status}`)).toEqual([
      'internet suspended',
      'cctv active',
      'intercom active',
      'barrier active',
    ]);
    expect((await api.get('/charges')).body.items).toMatchObject([
      { amount: 120.5, serviceKind: 'tv' },
    ]);
  });

  test('keeps the ids of charges, and removes one that billing cancelled', async () => {
    const { api, accountId } = await backend.createSubscriber();
    const cancelledEntry = postCharge(accountId, 100);
    postCharge(accountId, 200);
    await api.post('/contracts/synchronize');
    const { items } = (await api.get('/charges')).body;

    store.removeEntry(accountId, cancelledEntry.entryId);
    await api.post('/contracts/synchronize');

    expect((await api.get('/charges')).body.items).toEqual([
      items.find(({ amount }) => amount === 2),
    ]);
  });

  test('keeps history older than the period that it reads', async () => {
    const { api } = await backend.createSubscriber({ historyMonthCount: 12 });
    const expectedSummary = (await api.get('/charges/summary')).body;
    await api.post('/contracts/synchronize');
    await api.post('/contracts/synchronize');
    expect((await api.get('/charges/summary')).body).toEqual(expectedSummary);
  });

  test.each(['error', 'timeout'])(
    'serves the cache with its time after a billing %s',
    async faultMode => {
      const { api, accountId } = await backend.createSubscriber({
        balance: -350,
      });
      const cachedContract = await getContract(api);
      postCharge(accountId, 100);
      fakes.billing.faultMode = faultMode;

      expect((await api.post('/contracts/synchronize')).body).toEqual({
        isSynchronized: false,
      });
      expect(await getContract(api)).toEqual(cachedContract);
    },
  );

  test('a slow, older reply does not replace a newer one', async () => {
    const { api, accountId, contractId } = await backend.createSubscriber({
      balance: 100,
    });
    const staleAccount = await context.billingGateway.getAccount(accountId);
    vi.spyOn(context.billingGateway, 'getAccount').mockImplementationOnce(
      async () => {
        postCharge(accountId, 30_00, { postedAt: new Date('2025-03-04') });
        await synchronizeContract(context, contractId);
        return staleAccount;
      },
    );

    await synchronizeContract(context, contractId);

    expect((await getContract(api)).balance).toBe(70);
    expect((await api.get('/charges?month=2025-03')).body.items).toHaveLength(
      1,
    );
  });

  test('is limited to 30 requests a minute', async () => {
    const { api } = await backend.createSubscriber();
    const responses = await Promise.all(
      Array.from({ length: 32 }, () => api.post('/contracts/synchronize')),
    );
    expect(
      responses.map(({ status }) => status).filter(status => status !== 200),
    ).toEqual([429, 429]);
  });
});

describe('every contract', () => {
  const countRuns = async () =>
    (await backend.runSql('select from billing_synchronizations')).length;

  test('copies several pages, and a repeat changes nothing', async () => {
    for (let index = 0; index < 30; index++) {
      const { accountId } = store.addAccount({
        contractNumber: `PAGED${index}`,
        phone: null,
        holderName: null,
        address: 'NUL\0 in the address',
        currency: 'RUB',
        balanceMinorUnits: 0,
        nextChargeAt: new Date('2099-01-01T09:00:00Z'),
      });
      const { productId } = store.addProduct(accountId, {
        kind: 'tv',
        tariffName: 'TV',
        monthlyPriceMinorUnits: 100,
        status: 'active',
      });
      postCharge(accountId, 100, { productId });
    }
    const readTotals = () =>
      backend.runSql(`
        select count(charges.service_id)::int as "chargeCount", sum(balance)::int as balance,
          count(next_charge_at)::int as "scheduleCount", max(charges.id) as "lastChargeId"
        from contracts join charges on charges.contract_id = contracts.id
        where number like 'PAGED%'`);

    await synchronizeAllContracts(context);
    const totals = await readTotals();
    await synchronizeAllContracts(context);

    expect(totals).toMatchObject([
      { chargeCount: 30, balance: -3000, scheduleCount: 30 },
    ]);
    expect(await readTotals()).toEqual(totals);
  });

  test('a backdated and a cancelled entry are found through the balance', async () => {
    const { api, accountId } = await backend.createSubscriber();
    const cancelledEntry = postCharge(accountId, 100);
    await api.post('/contracts/synchronize');
    await synchronizeAllContracts(context);

    store.removeEntry(accountId, cancelledEntry.entryId);
    postCharge(accountId, 500_00, {
      postedAt: new Date(Date.now() - 5 * DAY_MS),
    });
    await synchronizeAllContracts(context);

    await expect
      .poll(async () =>
        (await api.get('/charges/summary')).body.months.flatMap(
          ({ charged }) => charged || [],
        ),
      )
      .toEqual([500]);
  });

  test('a page is retried after a short outage', async () => {
    const runCount = await countRuns();
    fakes.billing.faultMode = 'error';
    setTimeout(() => (fakes.billing.faultMode = 'none'), 200);
    await synchronizeAllContracts(context);
    expect(await countRuns()).toBe(runCount + 1);
  });

  test('a failed run is not recorded, so the next one covers its period', async () => {
    const runCount = await countRuns();
    fakes.billing.faultMode = 'error';
    await expect(synchronizeAllContracts(context)).rejects.toThrow('503');
    expect(await countRuns()).toBe(runCount);
  });

  test('a run is skipped while another is in progress', async () => {
    const runCount = await countRuns();
    vi.spyOn(context.billingGateway, 'listProducts').mockImplementationOnce(
      async function* () {
        await synchronizeAllContracts(context);
        yield [];
      },
    );
    await synchronizeAllContracts(context);
    expect(await countRuns()).toBe(runCount + 1);
  });
});
