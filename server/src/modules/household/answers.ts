// The ends of a pending invitation: acceptance, refusal and withdrawal.
import { and, eq, type SQL, type SQLWrapper } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../database/connection';
import { insertRowIfAbsent } from '../../database/rows';
import { defineStatement, type Placeholders } from '../../database/statements';
import { requireFound } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import {
  deleteLinks,
  IS_LINK_ENDED,
  matchLink,
  matchPermittedUser,
  publishContractUpdates,
} from '../contracts/links';
import { contractLinks, contracts } from '../contracts/tables';
import { defineInvitationDeletion } from './invitees';
import { IS_PENDING, matchInvitee } from './queries';
import {
  householdInvitations as invitations,
  type InvitationRecord,
} from './tables';

interface InvitationSelector {
  userId: string;
  invitationId: string;
}

/** The function throws `not_found` unless the invitation is pending and matches. */
function definePendingDeletion(
  matchUser: (userId: SQLWrapper) => SQL,
): (
  transaction: Transaction,
  selector: InvitationSelector,
) => Promise<InvitationRecord> {
  const deleteInvitations = defineInvitationDeletion<InvitationSelector>(
    ({ userId, invitationId }) =>
      and(eq(invitations.id, invitationId), IS_PENDING, matchUser(userId)),
  );
  return async (transaction, selector) => {
    const [invitation] = await deleteInvitations(transaction, selector);
    return requireFound(invitation, 'invitation', selector.invitationId);
  };
}

export const deleteReceivedInvitation = definePendingDeletion(matchInvitee);

export const deleteSentInvitation = definePendingDeletion(userId =>
  matchPermittedUser(userId, invitations.contractId, 'household'),
);

/** Takes the lock under which an invitation is stored. */
const lockInvitingContract = defineStatement(
  (executor, { invitationId }: Placeholders<{ invitationId: string }>) =>
    executor
      .select({ id: contracts.id })
      .from(contracts)
      .innerJoin(invitations, eq(invitations.contractId, contracts.id))
      .where(eq(invitations.id, invitationId))
      .for('no key update', { of: contracts }),
);

/** Links the user to the invitation's contract, and returns the contract's id. */
export function acceptInvitation(
  context: ServerContext,
  userId: string,
  invitationId: string,
): Promise<string> {
  return runTransaction(context.database, async transaction => {
    await lockInvitingContract(transaction, { invitationId });
    const { contractId, role, memberName, confirmedPhone, endsAt } =
      await deleteReceivedInvitation(transaction, { userId, invitationId });
    const member = { userId, contractId };
    const link = { ...member, role, memberName, confirmedPhone, endsAt };
    if (!(await insertRowIfAbsent(transaction, contractLinks, link))) {
      // A user who has become an owner since the invitation remains one.
      await deleteLinks(
        context,
        transaction,
        and(matchLink(member), IS_LINK_ENDED),
      );
      await insertRowIfAbsent(transaction, contractLinks, link);
    }
    await publishContractUpdates(transaction, [member]);
    return contractId;
  });
}
