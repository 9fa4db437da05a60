import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** Operator-wide values that staff edit, by the name of their staff resource. */
export const operatorSettings = pgTable('operator_settings', {
  name: text().primaryKey(),
  value: jsonb().notNull(),
});
