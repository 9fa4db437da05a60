import {
  type LocalizedText,
  NOTIFICATION_KINDS,
  NOTIFICATION_REF_TYPES,
} from '@domivo/domain';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineContractColumn } from '../contracts/tables';
import { defineUserColumn } from '../users/tables';

export const notificationKindEnum = pgEnum(
  'notification_kind',
  NOTIFICATION_KINDS,
);

export const notifications = pgTable(
  'notifications',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: defineUserColumn(),
    contractId: defineContractColumn(),
    kind: notificationKindEnum().notNull(),
    refType: text({ enum: NOTIFICATION_REF_TYPES }).notNull(),
    refId: text().notNull(),
    title: jsonb().$type<LocalizedText>().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [
    index('notifications_inbox_index').on(
      table.userId,
      table.createdAt,
      table.id,
    ),
  ],
);
