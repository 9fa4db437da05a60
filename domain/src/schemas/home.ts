import { z } from 'zod';
import { AUTOPAY_STATUSES } from './autopay';
import { contractSchema } from './contracts';
import { amountSchema, idSchema, instantSchema } from './fields';
import { inboxSummarySchema } from './notifications';
import { featuredOfferSchema } from './offers';
import { outageSchema } from './outages';

const billingOverviewSchema = z.object({
  /** The contract holder's name in the billing system. */
  holderName: z.string().nullable(),
  /** A calendar date in the contract's time zone; never in the past. */
  nextChargeDate: z.iso.date().nullable(),
  /** Sum of the active services' monthly prices. */
  monthlyFee: amountSchema,
  /** Succeeded payments that the balance does not include yet. */
  creditingAmount: amountSchema,
  autopayStatus: z.enum(AUTOPAY_STATUSES),
});

export const homeSchema = z.object({
  user: z.object({
    id: idSchema,
    phone: z.string().nullable(),
    /** Only a `phone` user can link further contracts. */
    signInMethod: z.enum(['phone', 'password']),
  }),
  /** The requested contract; null when the user has linked none. */
  contract: contractSchema.nullable(),
  /** Every contract of the user, in the order of linking. */
  contracts: z.array(contractSchema),
  /** Null without a contract or without the billing permission. */
  billing: billingOverviewSchema.nullable(),
  /** Each FeatureId that is absent or hidden. An app ignores unknown ids. */
  unavailableFeatures: z.array(z.string()).default([]),
  /** Covers every contract of the user. */
  inbox: inboxSummarySchema,
  /** Empty without a contract or without the offers permission. */
  offers: z.array(featuredOfferSchema),
  /** The active outages that affect the user in `contract`. */
  outages: z.array(outageSchema).default([]),
  /** True when GET /invitations has items to show. */
  hasInvitations: z.boolean().optional(),
  serverTime: instantSchema,
});

export type BillingOverview = z.output<typeof billingOverviewSchema>;
export type Home = z.output<typeof homeSchema>;
