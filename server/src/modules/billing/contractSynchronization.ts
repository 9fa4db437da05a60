import { DAY_MS } from '@domivo/domain';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { attemptIntegration } from '../../integrations/attempt';
import type {
  BillingProduct,
  BillSchedule,
  LedgerEntry,
} from '../../integrations/billing/BillingGateway';
import { collectPages } from '../../integrations/billing/collectPages';
import { defineJob } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { getContract } from '../contracts/queries';
import { contracts } from '../contracts/tables';
import {
  INTERACTIVE_TIMEOUT_MS,
  publishBillingChanges,
  storeAccounts,
} from './accounts';
import {
  deleteUnlistedCharges,
  terminateUnlistedServices,
  replaceBillSchedule,
  updateMonthlyFees,
  upsertLedgerEntries,
  upsertProducts,
  type LedgerPeriod,
} from './cacheWrites';
import { contractSynchronizedHook } from './hooks';
import { charges } from './tables';

/** Billing backdates and corrects entries until it closes their month. */
const LEDGER_LOOKBACK_MS = 45 * DAY_MS;

/** The balance before the cached charges. It is constant while they are complete. */
export const OPENING_BALANCE = sql`${contracts.balance} + (
  select coalesce(sum(${charges.amount}), 0) from ${charges}
  where ${charges.contractId} = ${contracts.id}
)`;

export const synchronizeContractJob = defineJob<{ contractId: string }>(
  'synchronize_contract',
  {
    priority: 'bulk',
    maxAttempts: 10,
    getKey: ({ contractId }) => contractId,
  },
);

interface SynchronizationOptions {
  signal?: AbortSignal;
  /** Extends the period of the ledger that is read back to this time. */
  includedTime?: Date;
  /** A payment that billing's balance is known to include. */
  creditedPaymentId?: string;
}

interface LedgerSnapshot {
  products: BillingProduct[];
  entries: LedgerEntry[];
  schedules: BillSchedule[];
  period: LedgerPeriod;
}

const advanceLedgerTime = defineStatement(
  (
    executor,
    { contractId, until }: Placeholders<{ contractId: string; until: Date }>,
  ) =>
    executor
      .update(contracts)
      .set({ ledgerSynchronizedAt: until })
      .where(
        and(
          eq(contracts.id, contractId),
          or(
            isNull(contracts.ledgerSynchronizedAt),
            lte(contracts.ledgerSynchronizedAt, until),
          ),
        ),
      ),
);

const updateOpeningBalance = defineStatement(
  (executor, { contractId }: Placeholders<{ contractId: string }>) =>
    executor
      .update(contracts)
      .set({ openingBalance: OPENING_BALANCE })
      .where(eq(contracts.id, contractId)),
);

async function storeLedgerSnapshot(
  transaction: Transaction,
  contractId: string,
  { products, entries, schedules, period }: LedgerSnapshot,
): Promise<void> {
  const { rowCount } = await advanceLedgerTime(transaction, {
    contractId,
    until: period.until,
  });
  if (rowCount === 0) {
    // A concurrent synchronization has stored a newer snapshot.
    return;
  }
  const changedRowCount =
    (await upsertProducts(transaction, products)) +
    (await terminateUnlistedServices(transaction, contractId, products)) +
    (await upsertLedgerEntries(transaction, entries)) +
    (await deleteUnlistedCharges(transaction, contractId, entries, period)) +
    (await replaceBillSchedule(transaction, schedules));
  await updateOpeningBalance(transaction, { contractId });
  if (changedRowCount > 0) {
    await publishBillingChanges(transaction, [contractId]);
  }
}

/** Copies one contract from billing atomically, or throws an IntegrationError. */
export async function synchronizeContract(
  context: ServerContext,
  contractId: string,
  {
    signal,
    includedTime = new Date(),
    creditedPaymentId,
  }: SynchronizationOptions = {},
): Promise<void> {
  const { billingGateway, database } = context;
  const { billingAccountId: accountId, ledgerSynchronizedAt } =
    await getContract(database, contractId);
  // The first synchronization reads the whole ledger.
  const since = ledgerSynchronizedAt
    ? new Date(
        Math.min(ledgerSynchronizedAt.getTime(), includedTime.getTime()) -
          LEDGER_LOOKBACK_MS,
      )
    : undefined;
  const period = { since, until: new Date() };
  const [products, entries, schedules] = await Promise.all([
    collectPages(billingGateway.listProducts({ accountId, signal })),
    collectPages(
      billingGateway.listLedgerEntries({ accountId, since, signal }),
    ),
    collectPages(
      billingGateway.listBillSchedules({ accountId, since, signal }),
    ),
  ]);
  // The balance is read last, so that it includes every payment in `entries`.
  const accountRequestedAt = new Date();
  const account = await billingGateway.getAccount(accountId, signal);

  await runTransaction(database, async transaction => {
    await storeAccounts(context, transaction, [account], accountRequestedAt);
    await storeLedgerSnapshot(transaction, contractId, {
      products,
      entries,
      schedules,
      period,
    });
    await updateMonthlyFees(transaction, [accountId]);
    await context.runHook(transaction, contractSynchronizedHook, {
      contractId,
      creditedPaymentIds: entries
        .flatMap(entry => entry.correlationId ?? [])
        .concat(creditedPaymentId ?? []),
    });
  });
}

/** Synchronizes for a waiting user. Returns false when billing fails or is slow. */
export function refreshContract(
  context: ServerContext,
  contractId: string,
): Promise<boolean> {
  return attemptIntegration(context.logger, () =>
    synchronizeContract(context, contractId, {
      signal: AbortSignal.timeout(INTERACTIVE_TIMEOUT_MS),
    }),
  );
}
