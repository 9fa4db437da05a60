import { max } from 'drizzle-orm';
import { getOnlyRow, runTransaction } from '../../database/connection';
import { runUnlessLocked } from '../../database/locks';
import type { ServerContext } from '../../ServerContext';
import { storeAccounts } from './accounts';
import {
  upsertBillSchedules,
  upsertLedgerEntries,
  upsertProducts,
} from './cacheWrites';
import { billingSynchronizations } from './tables';

const DAY_MS = 24 * 60 * 60 * 1000;
const INITIAL_HISTORY_MS = 400 * DAY_MS;
const OVERLAP_MS = DAY_MS;

async function copyBillingPages(
  context: ServerContext,
  signal?: AbortSignal,
): Promise<void> {
  const { billingGateway, database } = context;
  const startedAt = new Date();
  const { previousStart } = getOnlyRow(
    await database
      .select({ previousStart: max(billingSynchronizations.startedAt) })
      .from(billingSynchronizations),
  );
  const since = new Date(
    previousStart
      ? previousStart.getTime() - OVERLAP_MS
      : startedAt.getTime() - INITIAL_HISTORY_MS,
  );

  let requestedAt = startedAt;
  for await (const accounts of billingGateway.listAccounts(signal)) {
    await runTransaction(database, transaction =>
      storeAccounts(context, transaction, accounts, requestedAt),
    );
    requestedAt = new Date();
  }
  for await (const products of billingGateway.listProducts({ signal })) {
    await upsertProducts(database, products);
  }
  const filter = { since, signal };
  for await (const entries of billingGateway.listLedgerEntries(filter)) {
    await upsertLedgerEntries(database, entries);
  }
  for await (const schedules of billingGateway.listBillSchedules(filter)) {
    await upsertBillSchedules(database, schedules);
  }
  await database.insert(billingSynchronizations).values({ startedAt });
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
