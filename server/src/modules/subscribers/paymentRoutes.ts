import {
  creditResendResultSchema,
  idSchema,
  paymentRecordSchema,
} from '@domivo/domain';
import { and, eq, isNotNull, lt, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { addSecondsToNow } from '../../database/columns';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { contracts } from '../contracts/tables';
import { IS_CREDITING } from '../payments/queries';
import {
  applyCreditLookup,
  lookUpUnconfirmedCredit,
} from '../payments/resending';
import { PAYMENT_TTL_SECONDS } from '../payments/schedule';
import { payments } from '../payments/tables';
import { defineFilter, filterByValue } from '../staff/filters';
import { registerStaffAction, registerStaffResource } from '../staff/resources';

const STAGE = sql`coalesce(${payments.creditStatus}::text, ${payments.status}::text)`;

/** Paid and not yet in the balance, or pending past the time when it expires. */
const IS_UNSETTLED = and(
  isNotNull(payments.nextCheckAt),
  or(
    IS_CREDITING,
    and(
      eq(payments.status, 'pending'),
      lt(payments.createdAt, addSecondsToNow(-PAYMENT_TTL_SECONDS)),
    ),
  ),
);

export function registerStaffPaymentRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const resource = registerStaffResource(app, context, {
    name: 'payments',
    table: payments,
    itemSchema: paymentRecordSchema,
    fields: { contractNumber: contracts.number, stage: STAGE },
    joins: [[contracts, eq(contracts.id, payments.contractId)]],
    orderBy: [payments.createdAt],
    isDescending: true,
    filters: {
      contractId: filterByValue(payments.contractId, idSchema),
      stage: filterByValue(STAGE, paymentRecordSchema.shape.stage),
      isUnsettled: defineFilter(z.literal('true'), () => IS_UNSETTLED),
    },
  });

  registerStaffAction(resource, {
    action: 'resend-credit',
    summary: 'Look an unconfirmed credit up, and resend it if billing lacks it',
    response: creditResendResultSchema,
    prepare: ({ params }) => lookUpUnconfirmedCredit(context, params.id),
    apply: (transaction, { prepared }) =>
      applyCreditLookup(transaction, prepared),
    getAuditDetails: result => result,
  });
}
