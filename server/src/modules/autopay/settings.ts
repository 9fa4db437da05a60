import type { AutopaySettings } from '@domivo/domain';
import { and, eq, isNotNull, sql, or } from 'drizzle-orm';
import { type Database, runTransaction } from '../../database/connection';
import { insertRowIfAbsent } from '../../database/rows';
import { defineStatement, type Placeholders } from '../../database/statements';
import { ProblemError } from '../../http/problems';
import { publishAutopayUpdate, removeCards } from './cards';
import { enqueueAttemptIfDue } from './execution';
import { autopays } from './tables';

type StoredSettings = Pick<
  typeof autopays.$inferSelect,
  'contractId' | 'status' | 'threshold' | 'topUp'
>;

const updateSettings = defineStatement(
  (
    executor,
    { contractId, status, threshold, topUp }: Placeholders<StoredSettings>,
  ) =>
    executor
      .update(autopays)
      .set({ status, threshold, topUp })
      .where(
        and(
          eq(autopays.contractId, contractId),
          or(sql`${status} = 'off'`, isNotNull(autopays.cardToken)),
        ),
      ),
);

export function saveAutopaySettings(
  database: Database,
  contractId: string,
  { enabled, threshold, topUp }: AutopaySettings,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await insertRowIfAbsent(transaction, autopays, { contractId });
    const { rowCount } = await updateSettings(transaction, {
      contractId,
      status: enabled ? 'on' : 'off',
      threshold,
      topUp,
    });
    if (rowCount === 0) {
      throw new ProblemError(
        'card_required',
        `enabled=true needs a saved card for contractId=${contractId}`,
      );
    }
    await publishAutopayUpdate(transaction, contractId);
    await enqueueAttemptIfDue(transaction, { contractId });
  });
}

export function removeContractCard(
  database: Database,
  contractId: string,
): Promise<void> {
  return runTransaction(database, transaction =>
    removeCards(transaction, eq(autopays.contractId, contractId)),
  );
}
