import { DAY_MS } from '@domivo/domain';
import { and, gt, gte, inArray, max, ne } from 'drizzle-orm';
import { BATCH_SIZE, listContractBatches } from '../../database/batches';
import { type Database, getOnlyRow } from '../../database/connection';
import { runRetriedTransaction } from '../../database/deadlocks';
import { runUnlessLocked } from '../../database/locks';
import { enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { contracts } from '../contracts/tables';
import { publishBillingChanges, storeAccounts } from './accounts';
import {
  updateMonthlyFees,
  upsertBillSchedules,
  upsertLedgerEntries,
  upsertProducts,
} from './cacheWrites';
import {
  OPENING_BALANCE,
  synchronizeContractJob,
} from './contractSynchronization';
import { billingSynchronizations } from './tables';

const INITIAL_HISTORY_MS = 400 * DAY_MS;
const OVERLAP_MS = DAY_MS;

/**
 * Announces the new ledgers of the contracts whose balance has changed. Where the
 * copied entries do not explain the change, billing has backdated or removed an
 * entry, and the contract is synchronized alone.
 */
async function verifyChangedLedgers(
  database: Database,
  changedSince: Date,
): Promise<void> {
  const batches = listContractBatches(lastId =>
    database
      .select({ contractId: contracts.id })
      .from(contracts)
      .where(
        and(
          gt(contracts.id, lastId),
          gte(contracts.balanceChangedAt, changedSince),
        ),
      )
      .orderBy(contracts.id)
      .limit(BATCH_SIZE),
  );
  for await (const rows of batches) {
    const contractIds = rows.map(row => row.contractId);
    const inconsistentContracts = await database
      .select({ contractId: contracts.id })
      .from(contracts)
      .where(
        and(
          inArray(contracts.id, contractIds),
          ne(contracts.openingBalance, OPENING_BALANCE),
        ),
      );
    await enqueueJobs(database, synchronizeContractJob, inconsistentContracts);
    await publishBillingChanges(database, contractIds);
  }
}

async function copyBillingPages(
  context: ServerContext,
  signal?: AbortSignal,
): Promise<void> {
  const { billingGateway, database } = context;
  const startedAt = new Date();
  const { previousStart, previousEnd } = getOnlyRow(
    await database
      .select({
        previousStart: max(billingSynchronizations.startedAt),
        previousEnd: max(billingSynchronizations.completedAt),
      })
      .from(billingSynchronizations),
  );
  const since = new Date(
    previousStart
      ? previousStart.getTime() - OVERLAP_MS
      : startedAt.getTime() - INITIAL_HISTORY_MS,
  );

  let requestedAt = startedAt;
  for await (const accounts of billingGateway.listAccounts(signal)) {
    await runRetriedTransaction(database, transaction =>
      storeAccounts(context, transaction, accounts, requestedAt),
    );
    requestedAt = new Date();
  }
  for await (const products of billingGateway.listProducts({ signal })) {
    await upsertProducts(database, products);
    await updateMonthlyFees(
      database,
      products.map(product => product.accountId),
    );
  }
  const filter = { since, signal };
  for await (const entries of billingGateway.listLedgerEntries(filter)) {
    await upsertLedgerEntries(database, entries);
  }
  for await (const schedules of billingGateway.listBillSchedules(filter)) {
    await upsertBillSchedules(database, schedules);
  }
  await verifyChangedLedgers(database, previousEnd ?? startedAt);
  await database
    .insert(billingSynchronizations)
    .values({ startedAt, completedAt: new Date() });
  context.logger.info(
    { durationMs: Date.now() - startedAt.getTime() },
    'billing synchronized',
  );
}

/**
 * Copies every account and product, and the ledger since the previous completed
 * run, one page at a time. It does nothing while another run is in progress.
 */
export function synchronizeAllContracts(
  context: ServerContext,
  signal?: AbortSignal,
): Promise<void> {
  return runUnlessLocked(
    context.database.$client,
    'billing_synchronization',
    () => copyBillingPages(context, signal),
  );
}
