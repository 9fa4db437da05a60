import { CALL_STATES } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineSubstringIndex } from '../addresses/substringIndex';
import { contractLinks, defineContractColumn } from '../contracts/tables';
import { intercoms } from '../doors/tables';
import { users } from '../users/tables';

export const callStateEnum = pgEnum('call_state', CALL_STATES);

export const calls = pgTable(
  'calls',
  {
    id: uuid().primaryKey(),
    intercomId: uuid()
      .notNull()
      .references(() => intercoms.id, { onDelete: 'cascade' }),
    state: callStateEnum().notNull().default('ringing'),
    doorOpened: boolean().notNull().default(false),
    /** Whether a device has shown the call in the foreground. */
    isPresented: boolean().notNull().default(false),
    isForwarded: boolean().notNull().default(false),
    startedAt: defineInstantColumn().notNull().defaultNow(),
    answeredAt: defineInstantColumn(),
    answerUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Null while the call is active. */
    endedAt: defineInstantColumn(),
    // The columns below are cleared when the call ends.
    offerSdp: text(),
    answerSdp: text(),
    answerSessionId: uuid(),
    declinedUserIds: uuid().array().notNull().default([]),
  },
  table => [
    index('calls_intercom_index').on(table.intercomId),
    index('calls_answer_user_index').on(table.answerUserId),
    index('calls_active_index')
      .on(table.startedAt)
      .where(sql`${table.endedAt} is null`),
  ],
);

/** The contracts that a call rang. A later resident's contract has no rows. */
export const contractCalls = pgTable(
  'contract_calls',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    contractId: defineContractColumn(),
    callId: uuid()
      .notNull()
      .references(() => calls.id, { onDelete: 'cascade' }),
    /** A copy of the call's, so that one index orders the history. */
    startedAt: defineInstantColumn().notNull().defaultNow(),
  },
  table => [
    unique('contract_calls_call_key').on(table.callId, table.contractId),
    index('contract_calls_history_index').on(
      table.contractId,
      table.startedAt,
      table.id,
    ),
  ],
);

/** A row is deleted with its link: on contract closure and on data deletion. */
export const callForwardings = pgTable(
  'call_forwardings',
  { contractId: uuid().notNull(), userId: uuid().notNull() },
  table => [
    primaryKey({ columns: [table.contractId, table.userId] }),
    foreignKey({
      name: 'call_forwardings_link_fk',
      columns: [table.userId, table.contractId],
      foreignColumns: [contractLinks.userId, contractLinks.contractId],
    }).onDelete('cascade'),
  ],
);

/** Kamailio reads this table to authenticate panels. */
export const sipAccounts = pgTable(
  'sip_accounts',
  {
    intercomId: uuid()
      .primaryKey()
      .references(() => intercoms.id, { onDelete: 'cascade' }),
    username: text().notNull().unique('sip_accounts_username_key'),
    /** The digest authentication hash: MD5 of "username:realm:password". */
    ha1: text('ha1').notNull(),
    issuedAt: defineInstantColumn().notNull(),
  },
  table => [defineSubstringIndex('sip_accounts_text_index', table.username)],
);

export type CallRecord = typeof calls.$inferSelect;
