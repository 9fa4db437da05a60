import { DAY_MS } from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import {
  getOnlyRow,
  pipelineStatement,
  runTransaction,
  type Transaction,
} from '../../database/connection';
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
import { publishContractEvent } from '../contracts/links';
import { contracts } from '../contracts/tables';
import { INTERACTIVE_TIMEOUT_MS, storeAccounts } from './accounts';
import {
  deleteUnlistedCharges,
  type LedgerPeriod,
  MONTHLY_FEE,
  terminateUnlistedServices,
  upsertLedgerEntries,
  upsertProducts,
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

const selectLedgerState = defineStatement(
  (executor, { contractId }: Placeholders<{ contractId: string }>) =>
    executor
      .select({
        accountId: contracts.billingAccountId,
        ledgerSynchronizedAt: contracts.ledgerSynchronizedAt,
        nextChargeAt: contracts.nextChargeAt,
      })
      .from(contracts)
      .where(eq(contracts.id, contractId)),
);

const updateLedgerState = defineStatement(
  (
    executor,
    values: Placeholders<{
      contractId: string;
      until: Date;
      nextChargeAt: Date | null;
    }>,
  ) =>
    executor
      .update(contracts)
      .set({
        ledgerSynchronizedAt: values.until,
        nextChargeAt: values.nextChargeAt,
        openingBalance: OPENING_BALANCE,
        monthlyFee: MONTHLY_FEE,
      })
      .where(eq(contracts.id, values.contractId)),
);

/** The caller holds the lock of the contract's row. */
async function storeLedgerSnapshot(
  transaction: Transaction,
  contractId: string,
  { products, entries, schedules, period }: LedgerSnapshot,
): Promise<void> {
  const { until } = period;
  const state = getOnlyRow(
    await selectLedgerState(transaction, { contractId }),
  );
  if (state.ledgerSynchronizedAt && state.ledgerSynchronizedAt > until) {
    // A concurrent synchronization has stored a newer snapshot.
    return;
  }
  // `schedules` holds every recent bill of the account, so the date can move back.
  const nextChargeAt =
    schedules.length > 0
      ? new Date(
          Math.max(
            ...schedules.map(schedule => schedule.nextChargeAt.getTime()),
          ),
        )
      : state.nextChargeAt;
  const rowCounts = await Promise.all([
    upsertProducts(transaction, products),
    terminateUnlistedServices(transaction, contractId, products),
    upsertLedgerEntries(transaction, entries),
    deleteUnlistedCharges(transaction, contractId, entries, period),
  ]);
  await pipelineStatement(
    transaction,
    updateLedgerState(transaction, { contractId, until, nextChargeAt }),
  );
  if (
    rowCounts.some(Boolean) ||
    nextChargeAt?.getTime() !== state.nextChargeAt?.getTime()
  ) {
    await publishContractEvent(transaction, 'billing', {
      type: 'contract.updated',
      contractId,
    });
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
  const { accountId, ledgerSynchronizedAt } = getOnlyRow(
    await selectLedgerState(database, { contractId }),
  );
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
