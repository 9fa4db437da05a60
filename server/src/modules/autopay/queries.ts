import {
  type Autopay,
  PAYMENT_AMOUNT_RANGE,
  suggestPayment,
} from '@domivo/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import { type Database, getOnlyRow } from '../../database/connection';
import { contracts } from '../contracts/tables';
import { payments } from '../payments/tables';
import { autopays } from './tables';

export interface AutopayQueries {
  getAutopay(contractId: string): Promise<Autopay>;
}

export function prepareAutopayQueries(database: Database): AutopayQueries {
  const attempts = database
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.contractId, contracts.id),
        eq(payments.source, 'autopay'),
      ),
    )
    .orderBy(desc(payments.createdAt))
    .limit(1)
    .as('attempts');
  const autopayQuery = database
    .select({
      id: autopays.id,
      status: autopays.status,
      threshold: autopays.threshold,
      topUp: autopays.topUp,
      cardMask: autopays.cardMask,
      monthlyFee: contracts.monthlyFee,
      attempt: {
        id: attempts.id,
        amount: attempts.amount,
        status: attempts.status,
        createdAt: attempts.createdAt,
      },
    })
    .from(contracts)
    .leftJoin(autopays, eq(autopays.contractId, contracts.id))
    .leftJoinLateral(attempts, sql`true`)
    .where(eq(contracts.id, sql.placeholder('contractId')))
    .prepare('select_autopay');

  return {
    async getAutopay(contractId) {
      const { monthlyFee, attempt, ...autopay } = getOnlyRow(
        await autopayQuery.execute({ contractId }),
      );
      // With one monthly fee as both amounts, the balance covers each next charge.
      const suggestedAmount =
        suggestPayment(-monthlyFee)?.amountMinorUnits ??
        PAYMENT_AMOUNT_RANGE.minimum;
      return {
        ...autopay,
        contractId,
        enabled: autopay.status === 'on',
        status: autopay.status ?? 'off',
        threshold: autopay.threshold ?? suggestedAmount,
        topUp: autopay.topUp ?? suggestedAmount,
        lastAttempt: attempt && {
          ...attempt,
          createdAt: attempt.createdAt.toISOString(),
        },
      };
    },
  };
}
