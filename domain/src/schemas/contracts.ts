import { z } from 'zod';
import { CONTRACT_ROLES } from '../roles';
import {
  amountSchema,
  createPageSchema,
  idSchema,
  instantSchema,
} from './fields';

export const contractSchema = z.object({
  id: idSchema,
  number: z.string(),
  address: z.string(),
  role: z.enum(CONTRACT_ROLES),
  /** The last day of the user's access, in `timeZone`, if it has one. */
  accessEndDate: z.iso.date().optional(),
  /** Negative for a debt; null for a role without the billing permission. */
  balance: amountSchema.nullable(),
  currency: z.string(),
  autopayId: idSchema.nullable(),
  timeZone: z.string(),
  /** Current offset of `timeZone`, for a device that lacks the zone. */
  utcOffsetMinutes: z.int(),
  /** When `balance` was read from the billing system. */
  synchronizedAt: instantSchema,
});

export const contractPageSchema = createPageSchema(contractSchema);

export const synchronizationResultSchema = z.object({
  /** False when the billing system failed or timed out. */
  isSynchronized: z.boolean(),
});

export type Contract = z.output<typeof contractSchema>;
export type SynchronizationResult = z.output<
  typeof synchronizationResultSchema
>;
