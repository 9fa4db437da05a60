import { z } from 'zod';
import { MAX_PAGE_SIZE } from '../limits';
import { createTextField, idSchema, instantSchema } from './fields';
import { SERVICE_KINDS } from './services';

export const OUTAGE_STATUSES = ['active', 'ended'] as const;

const serviceKindsSchema = z.array(z.enum(SERVICE_KINDS));

export const outageSchema = z.object({
  id: idSchema,
  /** For a subscriber, only the kinds that affect them. */
  serviceKinds: serviceKindsSchema,
  note: z.string().nullable(),
  /** It can be in the past: only staff end an outage. */
  expectedEndAt: instantSchema,
});

export const staffOutageSchema = outageSchema.extend({
  status: z.enum(OUTAGE_STATUSES),
  addresses: z.array(z.string()),
  createdAt: instantSchema,
  endedAt: instantSchema.nullable(),
});

export const outageUpdateSchema = z.object({
  note: createTextField({ minLength: 0, maxLength: 300 })
    .nullable()
    .default(null),
  expectedEndAt: instantSchema,
});

export const outageCreationSchema = outageUpdateSchema.extend({
  buildingIds: z
    .array(idSchema)
    .min(1, 'required')
    .max(MAX_PAGE_SIZE, 'too_long'),
  serviceKinds: serviceKindsSchema.min(1, 'required'),
});

export type Outage = z.output<typeof outageSchema>;
export type StaffOutage = z.output<typeof staffOutageSchema>;
export type OutageStatus = StaffOutage['status'];
export type OutageUpdate = z.output<typeof outageUpdateSchema>;
export type OutageCreation = z.output<typeof outageCreationSchema>;
