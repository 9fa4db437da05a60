import { boolean, index, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineContractColumn } from '../contracts/tables';

/**
 * Each contract that rang has its own copy. Delete rows only with
 * deleteSnapshots, which also deletes their files.
 */
export const callSnapshots = pgTable(
  'call_snapshots',
  {
    id: uuid().primaryKey().defaultRandom(),
    contractId: defineContractColumn(),
    /** Not a foreign key, whose cascade would leave the file behind. */
    callId: uuid().notNull(),
    /** The row precedes its file, so that a crash leaves no file without expiry. */
    isStored: boolean().notNull().default(false),
    expiresAt: defineInstantColumn().notNull(),
  },
  table => [
    unique('call_snapshots_call_key').on(table.contractId, table.callId),
    index('call_snapshots_expiry_index').on(table.expiresAt),
  ],
);
