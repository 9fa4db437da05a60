import { and, eq, not, or } from 'drizzle-orm';
import { matchAnyId } from '../../database/batchedCalls';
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
import { defineInvitationDeletion } from './invitees';
import { IS_INVITED_LINK, IS_PENDING, matchInvitee } from './queries';
import { householdInvitations as invitations } from './tables';

const deleteExpiredInvitations = defineInvitationDeletion(() =>
  not(IS_PENDING),
);

const deleteUnconfirmedInvitations = defineInvitationDeletion<{
  contractIds: string[];
}>(({ contractIds }) =>
  and(
    matchAnyId(invitations.contractId, contractIds),
    matchInvalidConfirmation(invitations),
  ),
);

const deleteUserInvitations = defineInvitationDeletion<{ userId: string }>(
  ({ userId }) => or(matchInvitee(userId), eq(invitations.inviterId, userId)),
);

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
    deleteExpiredInvitations(transaction, {}),
  );
}

export async function deleteInvalidInvitations(
  transaction: Transaction,
  { contractIds }: AccountChanges,
): Promise<void> {
  await deleteUnconfirmedInvitations(transaction, { contractIds });
}

export async function eraseInvitations(
  transaction: Transaction,
  { userId }: UserErasure,
): Promise<void> {
  await deleteUserInvitations(transaction, { userId });
}
