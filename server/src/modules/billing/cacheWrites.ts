// Each function writes a whole page from billing with one statement.
import { type SQL, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../database/connection';
import type {
  BillingAccount,
  BillingProduct,
  BillSchedule,
  LedgerEntry,
} from '../../integrations/billing/BillingGateway';

/** Exposes `rows` as the relation `item`, with the columns of `columnList`. */
function createRecordSet(rows: object[], columnList: string): SQL {
  // PostgreSQL cannot store U+0000, and one such row must not fail its page.
  const json = JSON.stringify(rows, (_key, value: unknown) =>
    typeof value === 'string'
      ? value.toWellFormed().replaceAll('\0', '')
      : value,
  );
  return sql`json_to_recordset(${json}) as item(${sql.raw(columnList)})`;
}

const ACCOUNT_COLUMNS = `"accountId" text, "contractNumber" text,
  "holderName" text, address text, phone text, "balanceMinorUnits" bigint,
  currency text, "isClosed" boolean`;
const PRODUCT_COLUMNS = `"productId" text, "accountId" text, kind service_kind,
  "tariffName" text, "monthlyPriceMinorUnits" bigint, status service_status`;
const ENTRY_COLUMNS = `"entryId" text, "accountId" text, "productId" text,
  type charge_type, "amountMinorUnits" bigint, "postedAt" timestamptz(3),
  note text`;
const SCHEDULE_COLUMNS = '"accountId" text, "nextChargeAt" timestamptz(3)';

type ChangedContract = { id: string; isClosed: boolean };

/**
 * Returns the existing contracts that changed. A row that was
 * requested later than `requestedAt` is newer and is kept.
 */
export async function upsertAccounts(
  transaction: Transaction,
  accounts: BillingAccount[],
  requestedAt: Date,
): Promise<ChangedContract[]> {
  // The outer query's snapshot still holds the values from before the upsert.
  const { rows } = await transaction.execute<ChangedContract>(sql`
    with stored as (
      insert into contracts (billing_account_id, number, holder_name, address,
        phone, balance, currency, is_closed, synchronized_at)
      select distinct on ("accountId") item.*, ${requestedAt}::timestamptz
      from ${createRecordSet(accounts, ACCOUNT_COLUMNS)}
      order by "accountId"
      on conflict (billing_account_id) do update set
        number = excluded.number,
        holder_name = excluded.holder_name,
        address = excluded.address,
        phone = excluded.phone,
        balance = excluded.balance,
        balance_changed_at = case when contracts.balance = excluded.balance
          then contracts.balance_changed_at else excluded.synchronized_at end,
        currency = excluded.currency,
        is_closed = excluded.is_closed,
        synchronized_at = excluded.synchronized_at
      where contracts.synchronized_at <= excluded.synchronized_at
      returning *
    )
    select id, stored.is_closed as "isClosed"
    from stored join contracts as previous using (id)
    where to_jsonb(stored) - 'synchronized_at'
      <> to_jsonb(previous) - 'synchronized_at'
  `);
  return rows;
}

async function countChangedRows(
  executor: Executor,
  statement: SQL,
): Promise<number> {
  return (await executor.execute(statement)).rowCount ?? 0;
}

export function upsertProducts(
  executor: Executor,
  products: BillingProduct[],
): Promise<number> {
  return countChangedRows(
    executor,
    sql`
      insert into services (contract_id, billing_product_id, kind, tariff_name,
        monthly_price, status)
      select distinct on (1, 2) contracts.id, "productId", kind, "tariffName",
        "monthlyPriceMinorUnits", status
      from ${createRecordSet(products, PRODUCT_COLUMNS)}
      join contracts on contracts.billing_account_id = "accountId"
      order by 1, 2
      on conflict (contract_id, billing_product_id) do update set
        kind = excluded.kind,
        tariff_name = excluded.tariff_name,
        monthly_price = excluded.monthly_price,
        status = excluded.status
      where to_jsonb(services) - 'id' <> to_jsonb(excluded) - 'id'
    `,
  );
}

/** Recomputes `monthly_fee`; call it after writing these accounts' services. */
export async function updateMonthlyFees(
  executor: Executor,
  accountIds: string[],
): Promise<void> {
  const monthlyFee = sql`(
    select coalesce(sum(monthly_price), 0) from services
    where contract_id = contracts.id and status = 'active'
  )`;
  await executor.execute(sql`
    update contracts set monthly_fee = ${monthlyFee}
    where billing_account_id = any(${sql.param([...new Set(accountIds)])})
      and monthly_fee <> ${monthlyFee}
  `);
}

export function upsertLedgerEntries(
  executor: Executor,
  entries: LedgerEntry[],
): Promise<number> {
  return countChangedRows(
    executor,
    sql`
      insert into charges (contract_id, type, billing_entry_id, service_id,
        amount, posted_at, note)
      select distinct on (1, 2, 3) contracts.id, type, "entryId", services.id,
        "amountMinorUnits", "postedAt", note
      from ${createRecordSet(entries, ENTRY_COLUMNS)}
      join contracts on contracts.billing_account_id = "accountId"
      left join services on services.contract_id = contracts.id
        and services.billing_product_id = "productId"
      order by 1, 2, 3
      on conflict (contract_id, type, billing_entry_id) do update set
        service_id = excluded.service_id,
        amount = excluded.amount,
        posted_at = excluded.posted_at,
        note = excluded.note
      where to_jsonb(charges) - 'id' <> to_jsonb(excluded) - 'id'
    `,
  );
}

function updateNextChargeTimes(
  executor: Executor,
  schedules: BillSchedule[],
  comparison: '<' | '<>',
): Promise<number> {
  return countChangedRows(
    executor,
    sql`
      update contracts set next_charge_at = latest.next_charge_at
      from (
        select "accountId", max("nextChargeAt") as next_charge_at
        from ${createRecordSet(schedules, SCHEDULE_COLUMNS)}
        group by 1
      ) as latest
      where contracts.billing_account_id = latest."accountId"
        and (contracts.next_charge_at ${sql.raw(comparison)} latest.next_charge_at)
          is not false
    `,
  );
}

/** Keeps the latest date, since an account's bills can span several pages. */
export function upsertBillSchedules(
  executor: Executor,
  schedules: BillSchedule[],
): Promise<number> {
  return updateNextChargeTimes(executor, schedules, '<');
}

/** `schedules` holds every recent bill of the account, so the date can move back. */
export function replaceBillSchedule(
  executor: Executor,
  schedules: BillSchedule[],
): Promise<number> {
  return updateNextChargeTimes(executor, schedules, '<>');
}

/** `products` is billing's complete list for the contract. */
export function terminateUnlistedServices(
  transaction: Transaction,
  contractId: string,
  products: BillingProduct[],
): Promise<number> {
  return countChangedRows(
    transaction,
    sql`
      update services set status = 'terminated'
      where contract_id = ${contractId} and status <> 'terminated'
        and billing_product_id not in (
          select "productId" from ${createRecordSet(products, PRODUCT_COLUMNS)}
        )
    `,
  );
}

/** `entries` is billing's complete list for the contract within `period`. */
export function deleteUnlistedCharges(
  transaction: Transaction,
  contractId: string,
  entries: LedgerEntry[],
  period: { since: Date | undefined; until: Date },
): Promise<number> {
  return countChangedRows(
    transaction,
    sql`
      delete from charges
      where contract_id = ${contractId}
        and posted_at > ${period.since ?? '-infinity'}
        and posted_at < ${period.until}
        and (type, billing_entry_id) not in (
          select type, "entryId" from ${createRecordSet(entries, ENTRY_COLUMNS)}
        )
    `,
  );
}
