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
    // Triggers keep these copies current, so that staff search without joins.
    complexId: uuid(),
    buildingId: uuid(),
    complexName: text(),
    buildingAddress: text(),
    flatNumber: text(),
    contractNumber: text(),
    holderName: text(),
    phone: text(),
    /** The copied texts except the flat's number, in lower case. */
    searchText: text(),
  },
  table => {
    const sortKeys = [
      sql`(${table.status} = 'pending')`,
      table.createdAt,
      table.id,
    ] as const;
    return [
      index('memberships_list_index').on(...sortKeys),
      index('memberships_flat_number_index').on(table.flatNumber, ...sortKeys),
      index('memberships_complex_index').on(table.complexId),
      index('memberships_building_index').on(table.buildingId),
      index('memberships_flat_index').on(table.flatId),
    ];
  },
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
