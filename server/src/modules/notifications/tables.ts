import {
  type ContractPermission,
  type LocalizedText,
  NOTIFICATION_KINDS,
  type NotificationRefType,
} from '@domivo/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { contractLinks } from '../contracts/tables';
import { authSessions } from '../sessions/tables';
import { defineUserColumn } from '../users/tables';

export const notificationKindEnum = pgEnum(
  'notification_kind',
  NOTIFICATION_KINDS,
);

const contentColumns = {
  kind: notificationKindEnum().notNull(),
  refType: text().$type<NotificationRefType>().notNull(),
  refId: text().notNull(),
  title: jsonb().$type<LocalizedText>().notNull(),
};

export const notifications = pgTable(
  'notifications',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid().notNull(),
    contractId: uuid().notNull(),
    /** Increases in commit order within one user's inbox; `id` does not. */
    sequence: integer().notNull(),
    ...contentColumns,
    isRead: boolean().notNull().default(false),
    createdAt: defineInstantColumn()
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  table => [
    unique('notifications_inbox_key').on(table.userId, table.sequence),
    // A user who loses a contract loses its notifications.
    foreignKey({
      name: 'notifications_link_fk',
      columns: [table.userId, table.contractId],
      foreignColumns: [contractLinks.userId, contractLinks.contractId],
    }).onDelete('cascade'),
  ],
);

/** A device's push address. It ends with the device's auth session. */
export const deviceTokens = pgTable('device_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => authSessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique('device_tokens_token_key'),
});

/** One notification for many users, with the progress of its delivery. */
export const broadcasts = pgTable('broadcasts', {
  id: uuid().primaryKey().defaultRandom(),
  /** With both null, the audience is every user. */
  complexId: uuid(),
  buildingId: uuid(),
  /** Null includes every role. */
  permission: text().$type<ContractPermission>(),
  ...contentColumns,
  smsText: text(),
  /** Users are processed in the order of their ids. Null outside a run. */
  lastUserId: uuid(),
  recipientCount: integer().notNull().default(0),
  smsCount: integer().notNull().default(0),
  sentSmsCount: integer().notNull().default(0),
  createdAt: defineInstantColumn().notNull().defaultNow(),
  /** When every recipient had the notification. */
  notifiedAt: defineInstantColumn(),
  /** When no SMS remained to be sent either. */
  completedAt: defineInstantColumn(),
});

/** The SMS of an incomplete broadcast: one per phone, which users can share. */
export const broadcastSms = pgTable(
  'broadcast_sms',
  {
    broadcastId: uuid()
      .notNull()
      .references(() => broadcasts.id, { onDelete: 'cascade' }),
    phone: text().notNull(),
    userId: defineUserColumn(),
    /** Null from the start of a request that the gateway has not refused. */
    nextAttemptAt: defineInstantColumn().defaultNow(),
  },
  table => [
    index('broadcast_sms_user_index').on(table.userId),
    primaryKey({ columns: [table.broadcastId, table.phone] }),
    index('broadcast_sms_due_index')
      .on(table.broadcastId, table.nextAttemptAt)
      .where(sql`${table.nextAttemptAt} is not null`),
  ],
);

export type BroadcastRecord = typeof broadcasts.$inferSelect;
