import { z } from 'zod';
import { createPageSchema, idSchema, instantSchema } from './fields';

export const NOTIFICATION_KINDS = [
  'request_status',
  'ticket_reply',
  'offer',
  'important',
  'intercom_call',
] as const;

/** Types of the object that `refId` identifies. */
export const NOTIFICATION_REF_TYPES = ['payment'] as const;

export const notificationSchema = z.object({
  id: z.string(),
  userId: idSchema,
  contractId: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  refType: z.enum(NOTIFICATION_REF_TYPES),
  refId: z.string(),
  /** In the language of the Accept-Language header. */
  title: z.string(),
  read: z.boolean(),
  at: instantSchema,
});

export const notificationPageSchema = createPageSchema(notificationSchema);

export type Notification = z.output<typeof notificationSchema>;
