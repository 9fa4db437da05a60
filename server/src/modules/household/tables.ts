import type { InvitedRole } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { contractRoleEnum, defineContractColumn } from '../contracts/tables';
import { defineUserColumn } from '../users/tables';

/** An unanswered invitation. Accepting replaces it with a contract link. */
export const householdInvitations = pgTable(
  'household_invitations',
  {
    id: uuid().primaryKey().defaultRandom(),
    contractId: defineContractColumn(),
    inviterId: defineUserColumn(),
    phone: text().notNull(),
    // These four columns are copied to the link.
    role: contractRoleEnum().$type<InvitedRole>().notNull(),
    memberName: text(),
    confirmedPhone: text(),
    endsAt: defineInstantColumn(),
    createdAt: defineInstantColumn().notNull().defaultNow(),
    /** The deadline for an answer; never after `endsAt`. */
    expiresAt: defineInstantColumn().notNull(),
  },
  table => [
    unique('household_invitations_phone_key').on(table.phone, table.contractId),
    index('household_invitations_contract_index').on(table.contractId),
    index('household_invitations_inviter_index').on(table.inviterId),
    check('household_invitations_role_check', sql`${table.role} <> 'owner'`),
  ],
);

export type InvitationRecord = typeof householdInvitations.$inferSelect;
