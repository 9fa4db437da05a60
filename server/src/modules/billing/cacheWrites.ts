// Each function writes a whole page from billing with one statement.
import { type SQL, sql } from 'drizzle-orm';
import { matchAnyId } from '../../database/batchedCalls';
import type { Executor, Transaction } from '../../database/connection';
import {
  defineSqlStatement,
  type Placeholders,
} from '../../database/statements';
import type {
  BillingAccount,
  BillingProduct,
  BillSchedule,
  LedgerEntry,
} from '../../integrations/billing/BillingGateway';
import { contracts } from '../contracts/tables';

/** The JSON text of a page from billing. */
type PageValues = { items: string };

function serializePage(rows: object[]): PageValues {
  // PostgreSQL cannot store U+0000, and one such row must not fail its page.
  const items = JSON.stringify(rows, (_key, value: unknown) =>
    typeof value === 'string'
      ? value.toWellFormed().replaceAll('\0', '')
      : value,
  );
  return { items };
}

/** Exposes `items` as the relation `item`, with the columns of `columnList`. */
function selectItems(items: SQL, columnList: string): SQL {
  return sql`json_to_recordset(${items}) as item(${sql.raw(columnList)})`;
}

/** The returned function resolves with the number of changed rows. */
function definePageWrite<Item extends object>(
  buildSql: (items: SQL) => SQL,
): (executor: Executor, page: Item[]) => Promise<number> {
  const writePage = defineSqlStatement(({ items }: Placeholders<PageValues>) =>
    buildSql(items),
  );
  return async (executor, page) =>
    page.length &&
    Number((await writePage(executor, serializePage(page))).rowCount);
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

// The outer query's snapshot still holds the values from before the upsert.
const writeAccounts = defineSqlStatement(
  ({
    items,
    requestedAt,
  }: Placeholders<PageValues & { requestedAt: Date }>) => sql<ChangedContract>`
    with stored as (
      insert into contracts (billing_account_id, number, holder_name, address,
        phone, balance, currency, is_closed, synchronized_at)
      select distinct on ("accountId") item.*, ${requestedAt}::timestamptz
      from ${selectItems(items, ACCOUNT_COLUMNS)}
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
      <> to_jsonb(previous) - 'synchronized_at'`,
);

/**
 * Returns the existing contracts that changed. A row that was
 * requested later than `requestedAt` is newer and is kept.
 */
export async function upsertAccounts(
  transaction: Transaction,
  accounts: BillingAccount[],
  requestedAt: Date,
): Promise<ChangedContract[]> {
  const values = { ...serializePage(accounts), requestedAt };
  return (await writeAccounts(transaction, values)).rows;
}

export const upsertProducts = definePageWrite<BillingProduct>(
  items => sql`
    insert into services (contract_id, billing_product_id, kind, tariff_name,
      monthly_price, status)
    select distinct on (1, 2) contracts.id, "productId", kind, "tariffName",
      "monthlyPriceMinorUnits", status
    from ${selectItems(items, PRODUCT_COLUMNS)}
    join contracts on contracts.billing_account_id = "accountId"
    order by 1, 2
    on conflict (contract_id, billing_product_id) do update set
      kind = excluded.kind,
      tariff_name = excluded.tariff_name,
      monthly_price = excluded.monthly_price,
      status = excluded.status
    where (services.kind, services.tariff_name, services.monthly_price, services.status)
      is distinct from (excluded.kind, excluded.tariff_name, excluded.monthly_price, excluded.status)`,
);

export const MONTHLY_FEE = sql`(
  select coalesce(sum(monthly_price), 0) from services
  where contract_id = contracts.id and status = 'active'
)`;

const writeMonthlyFees = defineSqlStatement(
  ({ accountIds }: Placeholders<{ accountIds: string[] }>) => sql`
    update contracts set monthly_fee = ${MONTHLY_FEE}
    where ${matchAnyId(contracts.billingAccountId, accountIds)}
      and monthly_fee <> ${MONTHLY_FEE}`,
);

/** Recomputes `monthly_fee`; call it after writing these accounts' services. */
export async function updateMonthlyFees(
  executor: Executor,
  accountIds: string[],
): Promise<void> {
  await writeMonthlyFees(executor, { accountIds: [...new Set(accountIds)] });
}

export const upsertLedgerEntries = definePageWrite<LedgerEntry>(
  items => sql`
    insert into charges (contract_id, type, billing_entry_id, service_id,
      amount, posted_at, note)
    select distinct on (1, 2, 3) contracts.id, type, "entryId", services.id,
      "amountMinorUnits", "postedAt", note
    from ${selectItems(items, ENTRY_COLUMNS)}
    join contracts on contracts.billing_account_id = "accountId"
    left join services on services.contract_id = contracts.id
      and services.billing_product_id = "productId"
    order by 1, 2, 3
    on conflict (contract_id, type, billing_entry_id) do update set
      service_id = excluded.service_id,
      amount = excluded.amount,
      posted_at = excluded.posted_at,
      note = excluded.note
    where (charges.service_id, charges.amount, charges.posted_at, charges.note)
      is distinct from (excluded.service_id, excluded.amount, excluded.posted_at, excluded.note)`,
);

/** Keeps the latest date, since an account's bills can span several pages. */
export const upsertBillSchedules = definePageWrite<BillSchedule>(
  items => sql`
    update contracts set next_charge_at = latest.next_charge_at
    from (
      select "accountId", max("nextChargeAt") as next_charge_at
      from ${selectItems(items, SCHEDULE_COLUMNS)}
      group by 1
    ) as latest
    where contracts.billing_account_id = latest."accountId"
      and (contracts.next_charge_at < latest.next_charge_at) is not false`,
);

const terminateServices = defineSqlStatement(
  ({
    items,
    contractId,
  }: Placeholders<PageValues & { contractId: string }>) => sql`
    update services set status = 'terminated'
    where contract_id = ${contractId} and status <> 'terminated'
      and billing_product_id not in (
        select "productId" from ${selectItems(items, PRODUCT_COLUMNS)}
      )`,
);

/** `products` is billing's complete list for the contract. */
export async function terminateUnlistedServices(
  transaction: Transaction,
  contractId: string,
  products: BillingProduct[],
): Promise<number> {
  const values = { ...serializePage(products), contractId };
  return Number((await terminateServices(transaction, values)).rowCount);
}

export interface LedgerPeriod {
  since: Date | undefined;
  until: Date;
}

const deleteCharges = defineSqlStatement(
  ({
    items,
    contractId,
    since,
    until,
  }: Placeholders<PageValues & LedgerPeriod & { contractId: string }>) => sql`
    delete from charges
    where contract_id = ${contractId}
      and posted_at > coalesce(${since}::timestamptz, '-infinity')
      and posted_at < ${until}
      and (type, billing_entry_id) not in (
        select type, "entryId" from ${selectItems(items, ENTRY_COLUMNS)}
      )`,
);

/** `entries` is billing's complete list for the contract within `period`. */
export async function deleteUnlistedCharges(
  transaction: Transaction,
  contractId: string,
  entries: LedgerEntry[],
  period: LedgerPeriod,
): Promise<number> {
  const values = { ...serializePage(entries), ...period, contractId };
  return Number((await deleteCharges(transaction, values)).rowCount);
}
