import { and, eq, inArray, not, or } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../database/connection';
import { requireFound } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import type { AccountChanges } from '../billing/hooks';
import {
  type ContractUser,
  deleteLinks,
  IS_LINK_ENDED,
  matchInvalidConfirmation,
  matchLink,
} from '../contracts/links';
import type { UserErasure } from '../users/hooks';
import { deleteInvitations } from './invitees';
import { IS_INVITED_LINK, IS_PENDING, matchInvitee } from './queries';
import { householdInvitations as invitations } from './tables';

/** Throws `not_found` for an owner, whom only billing's changes unlink. */
export async function removeMember(
  context: ServerContext,
  member: ContractUser,
): Promise<void> {
  const [link] = await runTransaction(context.database, transaction =>
    deleteLinks(context, transaction, and(matchLink(member), IS_INVITED_LINK)),
  );
  requireFound(link, 'member', member.userId);
}

/** Queries already ignore these rows; their deletion runs the hooks and events. */
export async function deleteEndedAccess(context: ServerContext): Promise<void> {
  await runTransaction(context.database, transaction =>
    deleteLinks(context, transaction, IS_LINK_ENDED),
  );
  await runTransaction(context.database, transaction =>
    deleteInvitations(transaction, not(IS_PENDING)),
  );
}

export async function deleteInvalidInvitations(
  transaction: Transaction,
  { contractIds }: AccountChanges,
): Promise<void> {
  await deleteInvitations(
    transaction,
    and(
      inArray(invitations.contractId, contractIds),
      matchInvalidConfirmation(invitations),
    ),
  );
}

export async function eraseInvitations(
  transaction: Transaction,
  { userId }: UserErasure,
): Promise<void> {
  await deleteInvitations(
    transaction,
    or(matchInvitee(userId), eq(invitations.inviterId, userId)),
  );
}
