import { bigint, pgTable } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../database/columns';

/** A row says that a live process is still running the queue's job `jobId`. */
export const jobLeases = pgTable('job_leases', {
  jobId: bigint({ mode: 'number' }).primaryKey(),
  expiresAt: defineInstantColumn().notNull(),
});
