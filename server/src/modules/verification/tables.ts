import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';

/** Fixed-window counters that every server process shares. */
export const attemptCounters = pgTable('attempt_counters', {
  /** Keyed hash of the limit's name and its subject. */
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: defineInstantColumn().notNull(),
});

export const verificationCodes = pgTable('verification_codes', {
  /** Keyed hash of the code's purpose and subject. */
  key: text().primaryKey(),
  codeHash: text().notNull(),
  /** The number that received the code. */
  phone: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineInstantColumn().notNull(),
});
