// What staff see of a contract and of its payments.
import { z } from 'zod';
import { CONTRACT_ROLES } from '../roles';
import { amountSchema, idSchema, instantSchema } from './fields';
import { paymentSchema } from './payments';
import { serviceSchema } from './services';

/** A payment's status, with `succeeded` replaced by its progress into billing. */
export const PAYMENT_STAGES = [
  'pending',
  'failed',
  'queued',
  'unconfirmed',
  'credited',
  'synchronized',
] as const;

export const subscriberRecordSchema = z.object({
  /** The contract's id. */
  id: idSchema,
  contractNumber: z.string(),
  holderName: z.string().nullable(),
  address: z.string(),
  phone: z.string().nullable(),
  isClosed: z.boolean(),
  balance: amountSchema,
  monthlyFee: amountSchema,
  currency: z.string(),
  synchronizedAt: instantSchema,
  buildingId: idSchema.nullable(),
  buildingAddress: z.string().nullable(),
  flatId: idSchema.nullable(),
  flatNumber: z.string().nullable(),
  flatAssignedAt: instantSchema,
  services: z.array(serviceSchema.omit({ contractId: true })),
  users: z.array(
    z.object({
      id: idSchema,
      /** Null for the user who signs in with the contract's password. */
      phone: z.string().nullable(),
      role: z.enum(CONTRACT_ROLES),
    }),
  ),
});

export const paymentRecordSchema = paymentSchema
  .omit({ status: true, paymentUrl: true, isCredited: true })
  .extend({ contractNumber: z.string(), stage: z.enum(PAYMENT_STAGES) });

export const creditResendResultSchema = z.object({
  /** False when billing turned out to have the credit already. */
  isResent: z.boolean(),
});

export type SubscriberRecord = z.output<typeof subscriberRecordSchema>;
export type PaymentStage = (typeof PAYMENT_STAGES)[number];
export type CreditResendResult = z.output<typeof creditResendResultSchema>;
