import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineUserColumn } from '../users/tables';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: defineUserColumn(),
    key: text().notNull(),
    requestHash: text().notNull(),
    /** Null while the first request runs, and after a crash interrupted it. */
    responseStatus: integer(),
    responseBody: text(),
    createdAt: defineInstantColumn().notNull().defaultNow(),
    expiresAt: defineInstantColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.key] })],
);
