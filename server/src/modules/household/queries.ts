import type {
  Household,
  InvitedRole,
  ReceivedInvitation,
  SentInvitation,
} from '@domivo/domain';
import { and, eq, gt, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Config } from '../../config';
import { NOW, selectIsoInstant } from '../../database/columns';
import { defineStatement, type Placeholders } from '../../database/statements';
import type { ServerContext } from '../../ServerContext';
import { IS_LINK_ACTIVE, selectEndDate } from '../contracts/links';
import { selectContractTimeZone, VERIFIED_PHONE } from '../contracts/queries';
import { contractLinks, contracts } from '../contracts/tables';
import { users } from '../users/tables';
import { householdInvitations as invitations } from './tables';

export const IS_PENDING = gt(invitations.expiresAt, NOW);
export const IS_INVITED_LINK = ne(contractLinks.role, 'owner');

export interface HouseholdQueries {
  getHousehold(contractId: string): Promise<Household>;
  listReceivedInvitations(userId: string): Promise<ReceivedInvitation[]>;
}

export function matchMembers(contractId: SQLWrapper): SQL | undefined {
  return and(
    eq(contractLinks.contractId, contractId),
    IS_INVITED_LINK,
    IS_LINK_ACTIVE,
  );
}

export function matchSentInvitations(contractId: SQLWrapper): SQL | undefined {
  return and(eq(invitations.contractId, contractId), IS_PENDING);
}

/** A password user has no phone, and so matches no invitation. */
export function matchInvitee(userId: SQLWrapper): SQL {
  return eq(
    invitations.phone,
    sql`(select invitee.phone from ${users} invitee where invitee.id = ${userId})`,
  );
}

/** The fields of the query's `household_invitations` row. */
export function selectSentInvitation(config: Config): {
  [Name in keyof SentInvitation]: SQL<SentInvitation[Name]>;
} {
  const zoneName = selectContractTimeZone(config, invitations.contractId);
  return {
    id: sql`${invitations.id}`,
    phone: sql`${invitations.phone}`,
    name: sql`${invitations.memberName}`,
    role: sql`${invitations.role}`,
    endDate: selectEndDate(invitations.endsAt, zoneName),
    expiresAt: selectIsoInstant(invitations.expiresAt),
  };
}

export function prepareHouseholdQueries({
  database,
  config,
}: ServerContext): HouseholdQueries {
  const invitationFields = selectSentInvitation(config);
  const selectHousehold = defineStatement(
    (executor, { contractId }: Placeholders<{ contractId: string }>) =>
      unionAll(
        executor
          .select({
            ...invitationFields,
            createdAt: sql`${invitations.createdAt}`,
          })
          .from(invitations)
          .where(matchSentInvitations(contractId)),
        executor
          .select({
            id: users.id,
            phone: sql<string>`${users.phone}`,
            name: contractLinks.memberName,
            role: sql<InvitedRole>`${contractLinks.role}`,
            endDate: selectEndDate(
              contractLinks.endsAt,
              selectContractTimeZone(config, contractId),
            ),
            expiresAt: sql<string>`null`,
            createdAt: sql`${contractLinks.createdAt}`,
          })
          .from(contractLinks)
          .innerJoin(users, eq(users.id, contractLinks.userId))
          .where(matchMembers(contractId)),
      ).orderBy(sql`created_at`),
  );

  const selectReceivedInvitations = defineStatement(
    (executor, { userId }: Placeholders<{ userId: string }>) =>
      executor
        .select({
          id: invitations.id,
          address: contracts.address,
          inviterPhone: VERIFIED_PHONE,
          role: invitations.role,
          endDate: invitationFields.endDate,
        })
        .from(invitations)
        .innerJoin(contracts, eq(contracts.id, invitations.contractId))
        .innerJoin(users, eq(users.id, invitations.inviterId))
        .where(and(matchInvitee(userId), IS_PENDING))
        .orderBy(invitations.createdAt),
  );

  return {
    async getHousehold(contractId) {
      const rows = await selectHousehold(database, { contractId });
      return {
        members: rows.filter(row => !row.expiresAt),
        invitations: rows.filter(row => row.expiresAt),
      };
    },
    listReceivedInvitations: userId =>
      selectReceivedInvitations(database, { userId }),
  };
}

/** Returns no row unless the invitation is pending. */
export const selectInvitationPhones = defineStatement(
  (executor, { invitationId }: Placeholders<{ invitationId: string }>) =>
    executor
      .select({ phone: invitations.phone, inviterPhone: VERIFIED_PHONE })
      .from(invitations)
      .innerJoin(contracts, eq(contracts.id, invitations.contractId))
      .innerJoin(users, eq(users.id, invitations.inviterId))
      .where(and(eq(invitations.id, invitationId), IS_PENDING)),
);
