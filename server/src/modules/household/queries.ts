import type {
  Household,
  InvitedRole,
  ReceivedInvitation,
} from '@domivo/domain';
import { and, eq, gt, ne, type SQL, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { NOW, selectIsoInstant } from '../../database/columns';
import type { Executor } from '../../database/connection';
import type { ServerContext } from '../../ServerContext';
import { IS_LINK_ACTIVE, selectEndDate } from '../contracts/links';
import { selectContractTimeZone, VERIFIED_PHONE } from '../contracts/queries';
import { contractLinks, contracts } from '../contracts/tables';
import { users } from '../users/tables';
import { householdInvitations as invitations } from './tables';

export const IS_PENDING = gt(invitations.expiresAt, NOW);
export const IS_INVITED_LINK = ne(contractLinks.role, 'owner');

/** A password user has no phone, and so matches no invitation. */
export function matchInvitee(userId: string): SQL {
  return eq(
    invitations.phone,
    sql`(select invitee.phone from ${users} invitee where invitee.id = ${userId})`,
  );
}

export async function getHousehold(
  executor: Executor,
  config: Config,
  contractId: string,
): Promise<Household> {
  const zoneName = selectContractTimeZone(config, contractId);
  return {
    members: await executor
      .select({
        id: users.id,
        phone: sql<string>`${users.phone}`,
        name: contractLinks.memberName,
        role: sql<InvitedRole>`${contractLinks.role}`,
        endDate: selectEndDate(contractLinks.endsAt, zoneName),
      })
      .from(contractLinks)
      .innerJoin(users, eq(users.id, contractLinks.userId))
      .where(
        and(
          eq(contractLinks.contractId, contractId),
          IS_INVITED_LINK,
          IS_LINK_ACTIVE,
        ),
      )
      .orderBy(contractLinks.createdAt),
    invitations: await executor
      .select({
        id: invitations.id,
        phone: invitations.phone,
        name: invitations.memberName,
        role: invitations.role,
        endDate: selectEndDate(invitations.endsAt, zoneName),
        expiresAt: selectIsoInstant(invitations.expiresAt),
      })
      .from(invitations)
      .where(and(eq(invitations.contractId, contractId), IS_PENDING))
      .orderBy(invitations.createdAt),
  };
}

/** Selects pending invitations with their contract and their sender's phone. */
export function listPendingInvitations(
  { database, config }: ServerContext,
  condition: SQL,
): Promise<(ReceivedInvitation & { phone: string })[]> {
  return database
    .select({
      id: invitations.id,
      phone: invitations.phone,
      address: contracts.address,
      inviterPhone: VERIFIED_PHONE,
      role: invitations.role,
      endDate: selectEndDate(
        invitations.endsAt,
        selectContractTimeZone(config, invitations.contractId),
      ),
    })
    .from(invitations)
    .innerJoin(contracts, eq(contracts.id, invitations.contractId))
    .innerJoin(users, eq(users.id, invitations.inviterId))
    .where(and(condition, IS_PENDING))
    .orderBy(invitations.createdAt);
}
