import { date, pgTable } from 'drizzle-orm/pg-core';
import { defineContractColumn } from '../contracts/tables';

/** The latest reminder of each contract. */
export const chargeReminders = pgTable('charge_reminders', {
  contractId: defineContractColumn().primaryKey(),
  /** In the contract's time zone. */
  chargeDate: date().notNull(),
});
