import { z } from 'zod';
import type {
  BillSchedule,
  CreditOutcome,
  LedgerEntry,
  PaymentCredit,
} from './BillingGateway';
import { keywordSchema } from './tmForumConfig';
import {
  dateTimeSchema,
  entitySchema,
  InvalidRowError,
  type MappingContext,
  type Money,
  moneySchema,
  negateAmount,
  optionalTextSchema,
  parseRow,
  requireField,
  sumMoney,
} from './tmForumRows';

const describedEntitySchema = entitySchema.extend({
  name: optionalTextSchema,
  description: optionalTextSchema,
});

const chargeSchema = describedEntitySchema.extend({
  billingAccount: entitySchema,
  product: entitySchema.nullish(),
  date: dateTimeSchema,
  type: keywordSchema.nullish(),
  taxIncludedAmount: moneySchema,
  taxExcludedAmount: moneySchema,
  appliedTax: z.array(z.object({ taxAmount: moneySchema })).nullish(),
});

/** A transfer is a TMF676 payment or refund. */
const transferHeaderSchema = z.object({
  account: entitySchema,
  correlatorId: optionalTextSchema,
  status: keywordSchema.nullish(),
});

const transferDetailsSchema = describedEntitySchema.extend({
  paymentDate: dateTimeSchema.nullish(),
  refundDate: dateTimeSchema.nullish(),
  statusDate: dateTimeSchema.nullish(),
  totalAmount: moneySchema,
  amount: moneySchema,
  taxAmount: moneySchema,
});

const billSchema = z.object({
  billingAccount: entitySchema,
  billDate: dateTimeSchema.nullish(),
  nextBillDate: dateTimeSchema.nullish(),
});

function getNote(row: z.output<typeof describedEntitySchema>): string {
  return row.description || row.name || '';
}

/** An amount without tax is usable only together with the list of its taxes. */
function listChargeAmounts(charge: z.output<typeof chargeSchema>): Money[] {
  return charge.taxIncludedAmount || !charge.appliedTax
    ? [charge.taxIncludedAmount]
    : [
        charge.taxExcludedAmount,
        ...charge.appliedTax.map(tax => tax.taxAmount),
      ];
}

/** Maps a TMF678 appliedCustomerBillingRate. */
export function mapCharge(
  row: unknown,
  { config, currency }: MappingContext,
): LedgerEntry {
  const charge = parseRow(row, chargeSchema);
  const amountMinorUnits = sumMoney(
    'taxIncludedAmount',
    listChargeAmounts(charge),
    currency,
  );
  const isDiscount = config.BILLING_DISCOUNT_TYPES.includes(charge.type ?? '');
  return {
    entryId: charge.id,
    accountId: charge.billingAccount.id,
    productId: charge.product?.id ?? null,
    type: 'charge',
    amountMinorUnits: isDiscount
      ? negateAmount(Math.abs(amountMinorUnits))
      : amountMinorUnits,
    postedAt: charge.date,
    note: getNote(charge),
    correlationId: null,
  };
}

/** Maps a TMF676 payment or refund; null when it has moved no money. */
export function mapTransfer(
  type: 'payment' | 'refund',
  row: unknown,
  { config, currency }: MappingContext,
): LedgerEntry | null {
  const { account, correlatorId, status } = parseRow(row, transferHeaderSchema);
  if (classifyTransferStatus(status, config) !== 'credited') {
    return null;
  }
  const transfer = parseRow(row, transferDetailsSchema);
  const totalMinorUnits = sumMoney(
    'totalAmount',
    transfer.totalAmount
      ? [transfer.totalAmount]
      : [transfer.amount, transfer.taxAmount],
    currency,
  );
  // A negative total is ambiguous: a reversal, or another sign convention.
  if (totalMinorUnits < 0) {
    throw new InvalidRowError('totalAmount.value');
  }
  const isPayment = type === 'payment';
  return {
    entryId: transfer.id,
    accountId: account.id,
    productId: null,
    type,
    amountMinorUnits: isPayment
      ? negateAmount(totalMinorUnits)
      : totalMinorUnits,
    postedAt: requireField(
      `${type}Date`,
      transfer[`${type}Date`] ?? transfer.statusDate,
    ),
    note: getNote(transfer),
    correlationId: (isPayment && correlatorId) || null,
  };
}

/** Whether `row` is the payment of `credit`, in any status. */
export function isCreditRow(row: unknown, credit: PaymentCredit): boolean {
  const payment = transferHeaderSchema.safeParse(row).data;
  return (
    payment?.correlatorId === credit.paymentId &&
    payment.account.id === credit.accountId
  );
}

/** Maps a TMF678 customerBill; null before `since` or without a next date. */
export function mapBillSchedule(
  row: unknown,
  since?: Date,
): BillSchedule | null {
  const { billingAccount, billDate, nextBillDate } = parseRow(row, billSchema);
  if (!nextBillDate || (since && billDate && billDate < since)) {
    return null;
  }
  return { accountId: billingAccount.id, nextChargeAt: nextBillDate };
}

function classifyTransferStatus(
  status: string | null | undefined,
  config: MappingContext['config'],
): CreditOutcome {
  if (config.BILLING_FAILED_PAYMENT_STATUSES.includes(status ?? '')) {
    return 'rejected';
  }
  return config.BILLING_PENDING_PAYMENT_STATUSES.includes(status ?? '')
    ? 'unconfirmed'
    : 'credited';
}

/** Classifies the TMF676 payment in a 2xx reply, which can itself have failed. */
export function classifyCreditReply(
  row: unknown,
  { config }: MappingContext,
): CreditOutcome {
  const { data } = transferHeaderSchema.pick({ status: true }).safeParse(row);
  return classifyTransferStatus(data?.status, config);
}
