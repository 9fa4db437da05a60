import { sql } from 'drizzle-orm';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineUserColumn } from '../users/tables';

/** One row per stored photo. */
export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserColumn(),
    /** Null once the photo is attached. */
    expiresAt: defineInstantColumn(),
  },
  table => [
    index('uploads_user_index').on(table.userId),
    index('uploads_expiry_index')
      .on(table.expiresAt)
      .where(sql`${table.expiresAt} is not null`),
  ],
);
