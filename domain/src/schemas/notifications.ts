import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './fields';

export const NOTIFICATION_KINDS = [
  'request_status',
  'ticket_reply',
  'offer',
  'important',
  'intercom_call',
] as const;

export const INBOX_PAGE_SIZE = 10;

export const notificationSchema = z.object({
  id: z.string(),
  userId: idSchema,
  contractId: idSchema,
  /** Increases in commit order within the user's inbox. */
  sequence: z.int(),
  kind: z.enum(NOTIFICATION_KINDS),
  /** One of NOTIFICATION_REF_TYPES, to which a later server can add. */
  refType: z.string(),
  refId: z.string(),
  /** In the language of the Accept-Language header. */
  title: z.string(),
  read: z.boolean(),
  at: instantSchema,
});

export const notificationPageSchema = createPageSchema(notificationSchema);

export const notificationParamsSchema = z.object({
  id: z.string().regex(/^\d{1,15}$/),
});

const sequenceParameterSchema = z.coerce
  .number<number>()
  .pipe(z.int32().min(0));

export const inboxQuerySchema = z.object({
  cursor: sequenceParameterSchema.optional(),
  limit: pageQuerySchema.shape.limit.unwrap().default(INBOX_PAGE_SIZE),
  /** Lists only later notifications, for a catch-up after a disconnection. */
  afterSequence: sequenceParameterSchema.optional(),
});

export const inboxReadRequestSchema = z.object({
  /** Leaves later notifications unread, since the user has not seen them. */
  lastSequence: z.int32().min(0).optional(),
});

export const inboxSummarySchema = z.object({
  unreadCount: z.int(),
  /** The `sequence` of the newest notification; 0 before the first. */
  lastSequence: z.int(),
});

/** What a user can turn off. The kind `important` always reaches the inbox. */
export const notificationSettingsSchema = z.object({
  request_status: z.boolean(),
  ticket_reply: z.boolean(),
  intercom_call: z.boolean(),
  offer: z.boolean(),
  important_sms: z.boolean(),
});

export const NOTIFICATION_TOPICS = notificationSettingsSchema.keyof().options;

export const deviceRegistrationSchema = z.object({
  token: z.string().regex(/^[\x21-\x7E]{16,1024}$/),
});

export type Notification = z.output<typeof notificationSchema>;
export type NotificationKind = Notification['kind'];
export type InboxQuery = z.output<typeof inboxQuerySchema>;
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;
export type NotificationTopic = keyof NotificationSettings;
