import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineUserColumn } from '../users/tables';

/** One signed-in device. Deleting the row revokes its tokens. */
export const authSessions = pgTable(
  'auth_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserColumn(),
    deviceName: text(),
    /** Number of rotations, which identifies the current refresh token. */
    generation: integer().notNull().default(0),
    /** Times of the latest rotations, newest first. */
    rotationTimes: defineInstantColumn().array().notNull().default([]),
    createdAt: defineInstantColumn().notNull().defaultNow(),
    expiresAt: defineInstantColumn().notNull(),
  },
  table => [index('auth_sessions_user_index').on(table.userId)],
);
