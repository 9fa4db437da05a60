import { randomBytes } from 'node:crypto';
import { HOUR_SECONDS } from '@domivo/domain';
import { addSecondsToNow } from '../../server/src/database/columns';
import { getOnlyRow } from '../../server/src/database/connection';
import { payments } from '../../server/src/modules/payments/tables';
import type { DevContext } from '../DevContext';

/** Creates a payment whose credit request never reached billing, an hour ago. */
export async function createLostCredit(
  { context }: DevContext,
  contractId: string,
  amountMinorUnits: number,
): Promise<string> {
  const paidAt = addSecondsToNow(-HOUR_SECONDS);
  const rows = await context.database
    .insert(payments)
    .values({
      contractId,
      amount: amountMinorUnits,
      currency: context.config.OPERATOR_CURRENCY,
      source: 'manual',
      status: 'succeeded',
      creditStatus: 'unconfirmed',
      gatewayRef: `pay_${randomBytes(13).toString('hex')}`,
      cardMask: '•••• 4242',
      createdAt: paidAt,
      completedAt: paidAt,
      creditRequestedAt: paidAt,
      nextCheckAt: addSecondsToNow(600),
    })
    .returning();
  return getOnlyRow(rows).id;
}
