import { CONTRACT_ROLES } from '@domivo/domain';
import type { NotNull } from 'drizzle-orm';
import {
  boolean,
  index,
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
import { flats } from '../addresses/tables';
import { defineUserColumn } from '../users/tables';

/** A billing account. Synchronization writes every column except `flatId`. */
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
    flatId: uuid().references(() => flats.id),
    /** When the account, with its balance, was requested from billing. */
    synchronizedAt: defineInstantColumn().notNull(),
    /** Start of the latest synchronization of this contract alone. */
    ledgerSynchronizedAt: defineInstantColumn(),
  },
  table => [
    index('contracts_number_index').on(table.number),
    index('contracts_flat_index').on(table.flatId),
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
    /** The contract's phone that received the link code, if one was used. */
    confirmedPhone: text(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.contractId] }),
    index('contract_links_contract_index').on(table.contractId),
  ],
);
