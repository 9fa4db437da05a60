import type { AutopaySettings } from '@domivo/domain';
import { and, eq, isNotNull } from 'drizzle-orm';
import { type Database, runTransaction } from '../../database/connection';
import { ProblemError } from '../../http/problems';
import { publishAutopayUpdate, removeCards } from './cards';
import { enqueueAttemptIfDue } from './execution';
import { autopays } from './tables';

export function saveAutopaySettings(
  database: Database,
  contractId: string,
  { enabled, threshold, topUp }: AutopaySettings,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await transaction
      .insert(autopays)
      .values({ contractId })
      .onConflictDoNothing();
    const { rowCount } = await transaction
      .update(autopays)
      .set({ status: enabled ? 'on' : 'off', threshold, topUp })
      .where(
        and(
          eq(autopays.contractId, contractId),
          enabled ? isNotNull(autopays.cardToken) : undefined,
        ),
      );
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
