import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { broadcasts } from '../notifications/tables';

export const importantMessages = pgTable(
  'important_messages',
  {
    id: uuid().primaryKey(),
    title: text().notNull(),
    body: text().notNull(),
    /** As it was when the message was sent; null for everyone. */
    audienceName: text(),
    broadcastId: uuid()
      .notNull()
      .references(() => broadcasts.id),
    createdAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [
    index('important_messages_list_index').on(table.createdAt, table.id),
    index('important_messages_audience_index').on(
      sql`coalesce(${table.audienceName}, '')`,
      table.createdAt,
    ),
    index('important_messages_broadcast_index').on(table.broadcastId),
  ],
);
