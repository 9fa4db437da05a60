import { MEMBERSHIP_STATUSES } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { complexes, flats } from '../addresses/tables';
import { defineContractColumn } from '../contracts/tables';

export const membershipStatusEnum = pgEnum(
  'membership_status',
  MEMBERSHIP_STATUSES,
);

/**
 * A contract's registration for its current flat, which all of its users share.
 * Ending a membership deletes the row.
 */
export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    contractId: defineContractColumn().unique('memberships_contract_key'),
    flatId: uuid()
      .notNull()
      .references(() => flats.id),
    status: membershipStatusEnum().notNull(),
    createdAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [
    index('memberships_list_index').on(
      sql`(${table.status} = 'pending')`,
      table.createdAt,
      table.id,
    ),
    index('memberships_flat_index').on(table.flatId),
  ],
);

export const managementContacts = pgTable('management_contacts', {
  id: uuid().primaryKey().defaultRandom(),
  complexId: uuid()
    .notNull()
    .unique('management_contacts_complex_key')
    .references(() => complexes.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  phone: text().notNull(),
});
