import { expect, test } from 'vitest';
import {
  createCreditedPayment,
  createPendingPayment,
} from '../../../../dev/testing/payments';
import { readPdfPages } from '../../../../dev/testing/pdf';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { consumeAttempt } from '../verification/attemptLimits';
import { DOCUMENT_LIMIT } from './module';

const backend = await startTestBackend();

async function downloadPages({ accessToken }, path, language = 'en') {
  const response = await fetch(backend.apiUrl + path, {
    headers: {
      authorization: `Bearer ${accessToken}`,
      'accept-language': language,
    },
  });
  expect(response.headers.get('content-type')).toBe('application/pdf');
  return readPdfPages(new Uint8Array(await response.arrayBuffer()));
}

const insertRows = ({ contractId }, type, amount, postedAt, notes) =>
  backend.runSql(
    `insert into charges (contract_id, billing_entry_id, type, amount, posted_at, note)
     select $1, gen_random_uuid(), $2, $3, $4, note from unnest($5::text[]) as note`,
    [contractId, type, amount, postedAt, notes],
  );

test("a statement covers the month of the contract's zone, in either language", async () => {
  const owner = await backend.createSubscriber({
    timeZone: 'Asia/Yekaterinburg',
    balance: -350,
  });
  const markup = '<b>Ёж</b> (a) Tj \\ ₸₴€';
  await insertRows(owner, 'charge', 1_00, '2025-02-28T18:59:59Z', ['Earlier']);
  await insertRows(owner, 'charge', 650_50, '2025-02-28T19:00Z', [markup]);
  await insertRows(owner, 'charge', -50_00, '2025-03-02T10:00Z', ['Discount']);
  await insertRows(owner, 'payment', -1_500_00, '2025-03-31T18:59Z', ['']);
  await insertRows(owner, 'charge', 1_00, '2025-03-31T19:00Z', ['Later']);

  const [english] = await downloadPages(owner, '/statements/2025-03');
  expect(english).toContain(
    `Statement for March 2025 Contract ${owner.contractNumber}`,
  );
  expect(english).toContain(`1 Mar 2025, 00:00 ${markup} −650.50 ₽`);
  expect(english).toContain('31 Mar 2025, 23:59 Payment +1,500.00 ₽');
  expect(english).toMatch(
    /Charged 600.50 ₽ Paid 1,500.00 ₽ Balance .* −350.00 ₽/,
  );
  expect(english).not.toMatch(/Earlier|Later/);

  const [russian] = await downloadPages(owner, '/statements/2025-03', 'ru');
  expect(russian).toContain('Выписка за март 2025');
  expect(russian).toContain('31.03.2025, 23:59 Платёж +1 500,00 ₽');

  expect(await downloadPages(owner, '/statements/2020-01')).toEqual([
    expect.stringContaining('No charges or payments'),
  ]);
  for (const month of ['2025-13', '0000-01', 'March']) {
    expect((await owner.api.get(`/statements/${month}`)).status).toBe(400);
  }
});

test('a long statement has every row once, and a header and a number on each page', async () => {
  const owner = await backend.createSubscriber();
  const notes = Array.from({ length: 150 }, (_, index) => `Row-${index}`);
  await insertRows(
    owner,
    'charge',
    10_00,
    '2025-03-04',
    notes.toSpliced(70, 0, 'word '.repeat(3_000), 'x'.repeat(3_000)),
  );

  const pages = await downloadPages(owner, '/statements/2025-03');
  expect(pages.join(' ').match(/Row-\d+/g)).toEqual(notes);
  expect(pages.length).toBeGreaterThan(3);
  for (const [index, page] of pages.entries()) {
    expect(page).toContain(`${index + 1} / ${pages.length}`);
    expect(page.includes('Date Description')).toBe(page.includes('Row-'));
  }
  expect(pages.join(' ')).toContain('Charged 1,520.00 ₽');
});

test('a receipt exists for a succeeded payment and for a payment row only', async () => {
  const owner = await backend.createSubscriber();
  const payment = await createCreditedPayment(backend, owner);
  const [paymentRow] = (await owner.api.get('/charges')).body.items;

  const [receipt] = await downloadPages(
    owner,
    `/payments/${payment.id}/receipt`,
  );
  expect(receipt).toContain('Amount 350.00 ₽');
  expect(receipt).toContain(payment.gatewayRef);
  const [rowReceipt] = await downloadPages(
    owner,
    `/charges/${paymentRow.id}/receipt`,
    'ru',
  );
  expect(rowReceipt).toContain('Сумма 350,00 ₽');
  expect(rowReceipt).toContain(`Номер операции ${paymentRow.id}`);

  const pendingPayment = await createPendingPayment(owner);
  await insertRows(owner, 'charge', 1_00, '2025-03-04', ['Fee']);
  const [fee] = (await owner.api.get('/charges?month=2025-03')).body.items;
  for (const path of [`/payments/${pendingPayment.id}`, `/charges/${fee.id}`]) {
    expect((await owner.api.get(`${path}/receipt`)).status).toBe(404);
  }
});

test('documents past DOCUMENT_LIMIT are refused', async () => {
  const { api, userId } = await backend.createSubscriber();
  for (let index = 0; index < DOCUMENT_LIMIT.maxAttempts; index += 1) {
    await consumeAttempt(backend.context, DOCUMENT_LIMIT, userId);
  }
  expect((await api.get('/statements/2025-03')).status).toBe(429);
});
