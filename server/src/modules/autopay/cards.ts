import { and, eq, inArray, isNotNull, not, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../database/connection';
import { defineJob, enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import type { AccountChanges } from '../billing/hooks';
import { matchPermittedUser, publishContractEvent } from '../contracts/links';
import type { PaymentCompletion } from '../payments/hooks';
import type { UserErasure } from '../users/hooks';
import { autopays } from './tables';

export const deleteGatewayCardJob = defineJob<{ cardToken: string }>(
  'delete_gateway_card',
);

export function publishAutopayUpdate(
  executor: Executor,
  contractId: string,
): Promise<void> {
  return publishContractEvent(executor, 'billing', {
    type: 'autopay.updated',
    contractId,
  });
}

/** The gateway can give a user's card one token for several contracts. */
export async function deleteUnusedGatewayCard(
  { database, paymentGateway }: ServerContext,
  { cardToken }: { cardToken: string },
): Promise<void> {
  if (
    (await database.$count(autopays, eq(autopays.cardToken, cardToken))) === 0
  ) {
    await paymentGateway.deleteSavedCard(cardToken);
  }
}

/** Locks the matching rows with a card, and returns their contracts' ids. */
async function releaseCards(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<string[]> {
  const rows = await transaction
    .select()
    .from(autopays)
    .where(and(condition, isNotNull(autopays.cardToken)))
    .for('update');
  await enqueueJobs(
    transaction,
    deleteGatewayCardJob,
    rows.flatMap(({ cardToken }) => (cardToken ? { cardToken } : [])),
  );
  return rows.map(row => row.contractId);
}

/** Removes the cards of the matching rows, which turns their autopay off. */
export async function removeCards(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<void> {
  for (const contractId of await releaseCards(transaction, condition)) {
    await transaction
      .update(autopays)
      .set({ status: 'off', cardToken: null, cardMask: null, cardUserId: null })
      .where(eq(autopays.contractId, contractId));
    await publishAutopayUpdate(transaction, contractId);
  }
}

/** A user who lost access to a contract could not stop its autopay. */
export function removeCardsOfFormerOwners(
  transaction: Transaction,
  { contractIds }: AccountChanges,
): Promise<void> {
  return removeCards(
    transaction,
    and(
      inArray(autopays.contractId, contractIds),
      not(
        matchPermittedUser(autopays.cardUserId, autopays.contractId, 'autopay'),
      ),
    ),
  );
}

export function removeCardsOfErasedUser(
  transaction: Transaction,
  { userId }: UserErasure,
): Promise<void> {
  return removeCards(transaction, eq(autopays.cardUserId, userId));
}

/** Makes the card of a succeeded payment the contract's card, given consent. */
export async function saveConsentedCard(
  transaction: Transaction,
  { payment, cardToken }: PaymentCompletion,
): Promise<void> {
  const { contractId, userId, status, shouldSaveCard } = payment;
  if (status !== 'succeeded' || !shouldSaveCard || !cardToken || !userId) {
    return;
  }
  const card = {
    cardToken,
    cardMask: payment.cardMask ?? '••••',
    cardUserId: userId,
  };
  await releaseCards(transaction, eq(autopays.contractId, contractId));
  await transaction
    .insert(autopays)
    .values({ contractId, ...card })
    .onConflictDoUpdate({ target: autopays.contractId, set: card });
  await publishAutopayUpdate(transaction, contractId);
  // The payer can have lost access while the payment page was open.
  await removeCardsOfFormerOwners(transaction, { contractIds: [contractId] });
}
