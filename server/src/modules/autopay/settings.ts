import {
  type Autopay,
  type AutopaySettings,
  PAYMENT_AMOUNT_RANGE,
  suggestPayment,
} from '@domivo/domain';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { selectIsoInstant } from '../../database/columns';
import {
  type Database,
  getOnlyRow,
  runTransaction,
} from '../../database/connection';
import { ProblemError } from '../../http/problems';
import { contracts } from '../contracts/tables';
import { payments } from '../payments/tables';
import { selectMonthlyFee } from '../services/queries';
import { publishAutopayUpdate, removeCards } from './cards';
import { enqueueAttemptIfDue } from './execution';
import { autopays } from './tables';

export async function getAutopay(
  database: Database,
  contractId: string,
): Promise<Autopay> {
  const { autopay, monthlyFee } = getOnlyRow(
    await database
      .select({ autopay: autopays, monthlyFee: selectMonthlyFee() })
      .from(contracts)
      .leftJoin(autopays, eq(autopays.contractId, contracts.id))
      .where(eq(contracts.id, contractId)),
  );
  const [lastAttempt = null] = await database
    .select({
      id: payments.id,
      amount: payments.amount,
      status: payments.status,
      createdAt: selectIsoInstant(payments.createdAt),
    })
    .from(payments)
    .where(
      and(eq(payments.contractId, contractId), eq(payments.source, 'autopay')),
    )
    .orderBy(desc(payments.createdAt))
    .limit(1);
  // With one monthly fee as both amounts, the balance covers each next charge.
  const suggestedAmount =
    suggestPayment(-monthlyFee)?.amountMinorUnits ??
    PAYMENT_AMOUNT_RANGE.minimum;
  return {
    id: autopay?.id ?? null,
    contractId,
    enabled: autopay?.status === 'on',
    status: autopay?.status ?? 'off',
    threshold: autopay?.threshold ?? suggestedAmount,
    topUp: autopay?.topUp ?? suggestedAmount,
    cardMask: autopay?.cardMask ?? null,
    lastAttempt,
  };
}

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
