import { CONTRACT_ROLES } from '@domivo/domain';
import { type NotNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  type PgUUIDBuilderInitial,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineAmountColumn,
  defineInstantColumn,
} from '../../database/columns';
import { defineSubstringIndex } from '../addresses/substringIndex';
import { flats } from '../addresses/tables';
import { defineUserColumn } from '../users/tables';
import { selectSearchVector } from './searchVector';

/** A billing account. Synchronization writes every column except the flat's. */
export const contracts = pgTable(
  'contracts',
  {
    id: uuid().primaryKey().defaultRandom(),
    billingAccountId: text().notNull().unique('contracts_billing_account_key'),
    /** Not unique: billing can reuse the number of a closed contract. */
    number: text().notNull(),
    holderName: text(),
    address: text().notNull(),
    phone: text(),
    balance: defineAmountColumn().notNull(),
    currency: text().notNull(),
    isClosed: boolean().notNull(),
    nextChargeAt: defineInstantColumn(),
    /** Sum of the active services' prices. */
    monthlyFee: defineAmountColumn().notNull().default(0),
    /** With copies of the flat's parents, which save frequent reads a join. */
    flatId: uuid(),
    entranceId: uuid(),
    buildingId: uuid(),
    /** Shown to staff in the console. It restricts nothing that a household sees. */
    flatAssignedAt: defineInstantColumn().notNull().defaultNow(),
    /** When the account, with its balance, was requested from billing. */
    synchronizedAt: defineInstantColumn().notNull(),
    /** Start of the latest synchronization of this contract alone. */
    ledgerSynchronizedAt: defineInstantColumn(),
    /** The balance before the oldest cached charge, at that synchronization. */
    openingBalance: defineAmountColumn(),
    balanceChangedAt: defineInstantColumn(),
  },
  table => [
    defineSubstringIndex(
      'contracts_text_index',
      table.number,
      table.holderName,
      table.address,
      table.phone,
    ),
    index('contracts_building_index').on(table.buildingId),
    index('contracts_number_index').on(table.number),
    index('contracts_number_prefix_index').on(
      table.number.op('text_pattern_ops'),
    ),
    index('contracts_phone_index').on(table.phone),
    index('contracts_search_index').using('gin', selectSearchVector(table)),
    index('contracts_flat_index').on(table.flatId),
    foreignKey({
      name: 'contracts_flat_fk',
      columns: [table.flatId, table.entranceId, table.buildingId],
      foreignColumns: [flats.id, flats.entranceId, flats.buildingId],
    }).onUpdate('cascade'),
    check(
      'contracts_flat_check',
      sql`num_nulls(${table.flatId}, ${table.entranceId}, ${table.buildingId}) in (0, 3)`,
    ),
  ],
);

export function defineContractColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => contracts.id);
}

export const contractRoleEnum = pgEnum('contract_role', CONTRACT_ROLES);

/** A user's access to an open contract. No other table grants access. */
export const contractLinks = pgTable(
  'contract_links',
  {
    userId: defineUserColumn(),
    contractId: defineContractColumn(),
    role: contractRoleEnum().notNull(),
    /** The contract's phone when the owner, or a member's inviter, was confirmed. */
    confirmedPhone: text(),
    /** The name that the owner gave an invited user. */
    memberName: text(),
    /** From this time the link grants nothing: queries apply IS_LINK_ACTIVE. */
    endsAt: defineInstantColumn(),
    /** Stored on the link, with which its notifications are deleted. */
    unreadNotificationCount: integer().notNull().default(0),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.contractId] }),
    index('contract_links_contract_index').on(table.contractId),
    index('contract_links_end_index')
      .on(table.endsAt)
      .where(sql`${table.endsAt} is not null`),
  ],
);
