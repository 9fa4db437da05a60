import { STAFF_ROLES } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  json,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { complexes } from '../addresses/tables';

export const staffRoleEnum = pgEnum('staff_role', STAFF_ROLES);

/** An account is deactivated and never deleted: the audit log refers to it. */
export const staffAccounts = pgTable(
  'staff_accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    username: text().notNull().unique('staff_accounts_username_key'),
    fullName: text().notNull(),
    role: staffRoleEnum().notNull(),
    complexId: uuid().references(() => complexes.id),
    /** Argon2id, in PHC string format. */
    passwordHash: text().notNull(),
    isActive: boolean().notNull().default(true),
    createdAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [
    index('staff_accounts_complex_index').on(table.complexId),
    check(
      'staff_accounts_complex_check',
      sql`(${table.role} in ('dispatcher', 'guard')) = (${table.complexId} is not null)`,
    ),
  ],
);

export const staffSessions = pgTable(
  'staff_sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => staffAccounts.id),
    expiresAt: defineInstantColumn().notNull(),
  },
  table => [index('staff_sessions_account_index').on(table.accountId)],
);

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** Null for the server's command. */
    accountId: uuid().references(() => staffAccounts.id),
    resourceName: text().notNull(),
    action: text().notNull(),
    recordId: text(),
    details: json().$type<Record<string, unknown>>().notNull(),
    createdAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [
    index('audit_entries_account_index').on(table.accountId, table.id),
    index('audit_entries_resource_index').on(table.resourceName, table.id),
    index('audit_entries_record_index').on(table.recordId, table.id),
  ],
);
