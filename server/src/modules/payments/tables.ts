import {
  PAYMENT_FAILURE_REASONS,
  PAYMENT_SOURCES,
  PAYMENT_STATUSES,
} from '@domivo/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineAmountColumn,
  defineInstantColumn,
} from '../../database/columns';
import { defineContractColumn } from '../contracts/tables';
import { users } from '../users/tables';

export const paymentStatusEnum = pgEnum('payment_status', PAYMENT_STATUSES);
export const paymentSourceEnum = pgEnum('payment_source', PAYMENT_SOURCES);
export const paymentFailureReasonEnum = pgEnum(
  'payment_failure_reason',
  PAYMENT_FAILURE_REASONS,
);

/**
 * Progress of a succeeded payment into billing.
 * `queued`: billing certainly lacks the credit.
 * `unconfirmed`: a request was started and its outcome is unknown.
 * `credited`: billing has the credit.
 * `synchronized`: the cached balance includes it.
 */
export const creditStatusEnum = pgEnum('credit_status', [
  'queued',
  'unconfirmed',
  'credited',
  'synchronized',
]);

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    contractId: defineContractColumn(),
    /** The payer. A financial record outlives its user. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    amount: defineAmountColumn().notNull(),
    currency: text().notNull(),
    source: paymentSourceEnum().notNull(),
    status: paymentStatusEnum().notNull().default('pending'),
    failureReason: paymentFailureReasonEnum(),
    creditStatus: creditStatusEnum(),
    gatewayRef: text().notNull().unique('payments_gateway_ref_key'),
    paymentUrl: text(),
    /** The payer's consent to save the card for autopay. */
    shouldSaveCard: boolean().notNull().default(false),
    cardMask: text(),
    createdAt: defineInstantColumn().notNull().defaultNow(),
    completedAt: defineInstantColumn(),
    creditRequestedAt: defineInstantColumn(),
    /** When reconciliation is next due; null once nothing can change. */
    nextCheckAt: defineInstantColumn().defaultNow(),
  },
  table => [
    index('payments_list_index').on(table.createdAt, table.id),
    index('payments_contract_index').on(table.contractId, table.createdAt),
    index('payments_user_index').on(table.userId),
    index('payments_crediting_index')
      .on(table.contractId)
      .where(sql`${table.creditStatus} <> 'synchronized'`),
    index('payments_next_check_index')
      .on(table.nextCheckAt)
      .where(sql`${table.nextCheckAt} is not null`),
    check('payments_amount_check', sql`${table.amount} > 0`),
    check(
      'payments_credit_status_check',
      sql`(${table.status} = 'succeeded') = (${table.creditStatus} is not null)`,
    ),
    check(
      'payments_reconciliation_check',
      sql`${table.nextCheckAt} is not null or ${table.status} = 'failed' or ${table.creditStatus} is not distinct from 'synchronized'`,
    ),
  ],
);

export type PaymentRecord = typeof payments.$inferSelect;
