import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { notificationSettingsSchema } from './notifications';

export const deletionRequestSchema = z.object({
  /** A ticket with the topic `data_deletion`. */
  ticketId: z.string(),
  /** Null for a user without a contract. */
  contractId: idSchema.nullable(),
  createdAt: instantSchema,
});

export const profileSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  /** Null for the user of a contract's password. */
  phone: z.string().nullable(),
  contractIds: z.array(idSchema),
  createdAt: instantSchema,
  notificationSettings: notificationSettingsSchema,
  /** The request that staff have yet to carry out. */
  deletionRequest: deletionRequestSchema.nullable(),
});

export const staffDeletionRequestSchema = z.object({
  /** The ticket's id. */
  id: z.string(),
  /** `withdrawn`: staff closed the ticket without erasing. */
  status: z.enum(['pending', 'erased', 'withdrawn']),
  userId: idSchema.nullable(),
  phone: z.string().nullable(),
  contractId: idSchema.nullable(),
  contractNumber: z.string().nullable(),
  createdAt: instantSchema,
});

export type StaffDeletionRequest = z.output<typeof staffDeletionRequestSchema>;
export type DeletionRequest = z.output<typeof deletionRequestSchema>;
export type Profile = z.output<typeof profileSchema>;
