import type { Payment } from '@domivo/domain';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { type Database, type Executor } from '../../database/connection';
import { getRow } from '../../database/rows';
import { defineStatement, type Placeholders } from '../../database/statements';
import { matchPermittedUser } from '../contracts/links';
import { contracts } from '../contracts/tables';
import { hasOpenPage } from './schedule';
import { type PaymentRecord, payments } from './tables';

/** Matches succeeded payments that the cached balance does not include yet. */
export const IS_CREDITING = sql`${payments.creditStatus} <> 'synchronized'`;

/** Sum of the enclosing query's contract's payments that match `condition`. */
export function selectPaymentTotal(condition: SQL): SQL<number> {
  const totalQuery = sql`
    select sum(${payments.amount}) from ${payments}
    where ${payments.contractId} = ${contracts.id} and (${condition})`;
  return sql`coalesce((${totalQuery}), 0)`.mapWith(Number);
}

export function getPaymentRecord(
  executor: Executor,
  paymentId: string,
): Promise<PaymentRecord> {
  return getRow(executor, payments, paymentId);
}

const selectPaymentByReference = defineStatement(
  (executor, { gatewayRef }: Placeholders<{ gatewayRef: string }>) =>
    executor.select().from(payments).where(eq(payments.gatewayRef, gatewayRef)),
);

export async function findPaymentByReference(
  executor: Executor,
  gatewayRef: string,
): Promise<PaymentRecord | undefined> {
  return (await selectPaymentByReference(executor, { gatewayRef }))[0];
}

export interface PaymentQueries {
  findPayment(
    userId: string,
    paymentId: string,
  ): Promise<PaymentRecord | undefined>;
}

export function preparePaymentQueries(database: Database): PaymentQueries {
  const detailQuery = database
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.id, sql.placeholder('paymentId')),
        matchPermittedUser(
          sql.placeholder('userId'),
          payments.contractId,
          'billing',
        ),
      ),
    )
    .prepare('select_payment');

  return {
    async findPayment(userId, paymentId) {
      const [payment] = await detailQuery.execute({ userId, paymentId });
      return payment;
    },
  };
}

export function serializePayment(
  payment: PaymentRecord,
  readerUserId: string,
): Payment {
  // The page offers the payer's saved cards, so nobody else receives its URL.
  const isPayable = payment.userId === readerUserId && hasOpenPage(payment);
  return {
    ...payment,
    paymentUrl: isPayable ? payment.paymentUrl : null,
    isCredited: payment.creditStatus === 'synchronized',
    createdAt: payment.createdAt.toISOString(),
  };
}
