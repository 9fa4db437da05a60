import { z } from 'zod';
import {
  amountSchema,
  contractScopeSchema,
  createPageSchema,
  idSchema,
  instantSchema,
  monthSchema,
  pageQuerySchema,
} from './fields';
import { SERVICE_KINDS } from './services';

export const CHARGE_TYPES = ['charge', 'payment', 'refund'] as const;

/** Decimal digits, which the app presents as the transaction number. */
const chargeIdSchema = z.string().regex(/^\d{1,18}$/);

export const chargeSchema = z.object({
  id: chargeIdSchema,
  contractId: idSchema,
  serviceId: idSchema.nullable(),
  serviceKind: z.enum(SERVICE_KINDS).nullable(),
  /** Positive when it lowers the balance; negative for a payment or a discount. */
  amount: amountSchema,
  /** A `refund` returns a payment to the payer, so its amount is positive. */
  type: z.enum(CHARGE_TYPES),
  postedAt: instantSchema,
  /** The billing system's description; it can be empty. */
  note: z.string(),
});

export const chargePageSchema = createPageSchema(chargeSchema);

export const chargeParamsSchema = z.object({ id: chargeIdSchema });

export const chargeFilterSchema = contractScopeSchema.extend({
  /** Defaults to the current month in the contract's time zone. */
  month: monthSchema.regex(/^[12]/).optional(),
  serviceId: idSchema.optional(),
});

export const chargeQuerySchema = chargeFilterSchema.extend(
  pageQuerySchema.shape,
);

const monthSummarySchema = z.object({
  month: monthSchema,
  /** Charges less discounts. */
  charged: amountSchema,
  /** Payments, as a positive amount. */
  paid: amountSchema,
  refunded: amountSchema,
  /** `charged` by kind of service, largest first; null stands for no service. */
  services: z.array(
    z.object({
      serviceKind: z.enum(SERVICE_KINDS).nullable(),
      charged: amountSchema,
    }),
  ),
});

export const chargeSummarySchema = z.object({
  /** The 12 months that end with the requested month, oldest first. */
  months: z.array(monthSummarySchema),
  /** Month of the contract's oldest row of any service; null without rows. */
  earliestMonth: monthSchema.nullable(),
});

export type Charge = z.output<typeof chargeSchema>;
export type ChargeType = Charge['type'];
export type ChargeFilter = z.output<typeof chargeFilterSchema>;
export type ChargeQuery = z.output<typeof chargeQuerySchema>;
export type MonthSummary = z.output<typeof monthSummarySchema>;
export type ChargeSummary = z.output<typeof chargeSummarySchema>;
