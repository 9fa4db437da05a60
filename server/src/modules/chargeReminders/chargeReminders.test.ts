import { expect, test } from 'vitest';
import { listInbox } from '../../../../dev/testing/notifications';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import { BATCH_SIZE } from '../../database/batches';
import { sendChargeReminders } from './service';

const backend = await startTestBackend();
const DUE_TIME = '2099-03-29T10:00+05:00';

const runJob = time => sendChargeReminders(backend.context, new Date(time));
const scheduleCharge = ({ contractId }, time) =>
  backend.runSql('update contracts set next_charge_at = $2 where id = $1', [
    contractId,
    time,
  ]);

/** The monthly fee is 1,500. */
async function createOwner(options = {}) {
  const owner = await backend.createSubscriber({
    timeZone: 'Asia/Yekaterinburg',
    balance: 1499.99,
    ...options,
  });
  await scheduleCharge(owner, '2099-04-01T00:30+05:00');
  return owner;
}

test("each charge gets one reminder, 3 days ahead in the daytime of the contract's zone", async () => {
  const owner = await createOwner();
  const member = await backend.createHouseholdUser(owner, 'member');
  const guest = await backend.createHouseholdUser(owner, 'access_only');

  for (const time of ['28T19:00', '29T09:59', '29T20:00']) {
    await runJob(`2099-03-${time}+05:00`);
  }
  expect(await listInbox(owner)).toEqual([]);

  await Promise.all([runJob(DUE_TIME), runJob(DUE_TIME)]);
  await runJob('2099-03-30T12:00+05:00');
  expect(await listInbox(owner)).toMatchObject([
    { refType: 'charge_reminder', title: expect.stringContaining('1 April') },
  ]);
  expect(await listInbox(member)).toHaveLength(1);
  expect(await listInbox(guest)).toEqual([]);

  await scheduleCharge(owner, '2099-05-01T00:30+05:00');
  await runJob('2099-04-30T12:00+05:00');
  expect(await listInbox(owner)).toHaveLength(2);
});

test('a sufficient balance, a payment being credited and running autopay prevent it', async () => {
  const funded = await createOwner({ balance: 1500 });
  const payer = await createOwner();
  await backend.runSql(
    `insert into payments (contract_id, amount, currency, source, status, credit_status, gateway_ref, next_check_at)
     values ($1, 1, 'RUB', 'manual', 'succeeded', 'queued', 'crediting', '2099-12-31')`,
    [payer.contractId],
  );
  const autopayOwners = {
    on: await createOwner(),
    paused: await createOwner(),
  };
  for (const [status, owner] of Object.entries(autopayOwners)) {
    await backend.runSql(
      `insert into autopays (contract_id, status, threshold, top_up, card_token, card_mask, card_user_id)
       values ($1, $2, 0, 1000, 'token', '4242', $3)`,
      [owner.contractId, status, owner.userId],
    );
  }

  await runJob(DUE_TIME);
  for (const owner of [funded, payer, autopayOwners.on]) {
    expect(await listInbox(owner)).toEqual([]);
  }
  expect(await listInbox(autopayOwners.paused)).toHaveLength(1);
});

test('every contract is reminded, across batches and for a user with two', async () => {
  const owner = await createOwner();
  await createOwner({ phone: owner.phone });
  const contractCount = BATCH_SIZE + 1;
  await backend.runSql(
    `with contract as (
       insert into contracts (billing_account_id, number, address, balance, currency, is_closed, next_charge_at, monthly_fee, synchronized_at)
       select 'bulk' || index, 'bulk', '', 0, 'RUB', false, '2099-03-31T12:00Z', 1, now()
       from generate_series(1, $1) as index returning id
     ), account as (
       insert into users (id, auth_subject, language) select id, id, 'en' from contract returning id
     )
     insert into contract_links (user_id, contract_id, role) select id, id, 'owner' from account`,
    [contractCount],
  );

  await runJob('2099-03-29T15:00+05:00');
  expect(await listInbox(owner)).toHaveLength(2);
  expect(
    await backend.runSql(
      "select from notifications where ref_id = '2099-03-31'",
    ),
  ).toHaveLength(contractCount);
});
